import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { BackButton, Button, IconButton, Inline, Tag } from '@/components/ui';
import { sizes, spacing } from '@/theme';

type HeaderProps = { matchId: string; watching: number; narrow: boolean; onEnd: () => void };

export function ScorerHeader({ matchId, watching, narrow, onEnd }: HeaderProps): ReactElement {
  const { t } = useTranslation('scoring');
  return (
    <Inline>
      <BackButton />
      <Inline grow wrap gap="none" style={styles.room}>
        <View style={styles.firstLine} />
        <Tag
          icon="ellipse"
          label={watching > 0 ? t(narrow ? 'scorer.watchingShort' : 'scorer.watching', { viewers: watching }) : t('scorer.live')}
        />
      </Inline>
      <SyncStatus matchId={matchId} />
      <Button small variant="outline" color="coral" label={t('scorer.end')} onPress={onEnd} />
      <View role="heading" aria-level={1} aria-label={t('scorer.title')} style={styles.title} />
    </Inline>
  );
}

const ROOM_BESIDE_ICON = 6;

type ActionsProps = {
  matchId: string;
  decided: boolean;
  canUndo: boolean;
  narrow: boolean;
  onUndo: () => void;
  onEnd: () => void;
  onShare: () => void;
  onHandsFree: () => void;
};

export function ScorerActions({ matchId, decided, canUndo, narrow, onUndo, onEnd, onShare, onHandsFree }: ActionsProps): ReactElement {
  const { t } = useTranslation('scoring');
  const openCamera = (mode: 'stream' | 'record'): void => router.push(`/match/${matchId}/camera?mode=${mode}`);
  return (
    <Inline style={styles.actions}>
      <Button
        grow
        variant="outline"
        icon={t('scorer.undo').length <= ROOM_BESIDE_ICON ? 'arrow-undo' : undefined}
        label={t('scorer.undo')}
        disabled={!canUndo}
        onPress={onUndo}
        style={styles.tall}
      />
      {decided ? (
        <Button grow iconAfter="arrow-forward" label={t('scorer.finish')} onPress={onEnd} style={[styles.tall, styles.finish]} />
      ) : (
        <>
          <IconButton large={!narrow} icon="share-outline" label={t('scorer.share')} onPress={onShare} />
          <IconButton large={!narrow} icon="radio-outline" label={t('scorer.stream')} onPress={() => openCamera('stream')} />
          <IconButton large={!narrow} icon="videocam-outline" label={t('scorer.record')} onPress={() => openCamera('record')} />
          <IconButton large={!narrow} icon="volume-medium-outline" label={t('scorer.options')} onPress={onHandsFree} />
        </>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // A Live tag that does not fit beside the sync tag wraps out of sight instead of being cut.
  room: { height: sizes.touch, overflow: 'hidden' },
  firstLine: { height: sizes.touch },
  title: { position: 'absolute' },
  actions: { gap: 6 },
  tall: { minHeight: 56, paddingHorizontal: spacing.xs },
  finish: { flex: 1.6 },
});
