import { memo, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tag, Touchable, useDebounced } from '@/components/ui';
import { useSyncView } from '@/store/scoring';
import { sizes } from '@/theme';
import { StatusSheet } from './StatusSheet';

/** A tap that is confirmed this quickly does not make the tag flicker. */
const SLOW_MS = 600;

const StatusTag = memo(function StatusTag({ onOpen, ...tag }: ComponentProps<typeof Tag> & { onOpen: (open: true) => void }) {
  const { t } = useTranslation('sync');
  return (
    <Touchable label={t('tag.name', { status: tag.label })} onPress={() => onOpen(true)} style={styles.target}>
      <Tag {...tag} />
    </Touchable>
  );
});

export function SyncStatus({ matchId }: { matchId: string }): ReactElement {
  const { t } = useTranslation('sync');
  const view = useSyncView(matchId);
  const [open, setOpen] = useState(false);
  const { waiting, unsent, connection, questions, parked, presence } = view;
  const slow = useDebounced(unsent, SLOW_MS) && unsent;

  function tag(): ComponentProps<typeof Tag> {
    const queued = (): string => t('tag.waiting', { count: waiting });
    if (questions.length > 0) return { tone: 'coral', icon: 'alert-circle', label: t('tag.question') };
    if (parked.length > 0) return { tone: 'coral', icon: 'alert-circle', label: t('tag.parked') };
    if (connection !== 'online') return { tone: 'gold', icon: 'cloud-offline-outline', label: waiting > 0 ? queued() : t('tag.offline') };
    if (slow) return { tone: 'gold', icon: 'time-outline', label: waiting > 0 ? queued() : t('tag.sending') };
    const withWatch = presence?.devices.some(({ kind }) => kind === 'watch');
    return { icon: withWatch ? 'watch-outline' : 'checkmark', label: t('tag.synced') };
  }

  return (
    <>
      <StatusTag {...tag()} onOpen={setOpen} />
      {open && <StatusSheet view={view} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
});
