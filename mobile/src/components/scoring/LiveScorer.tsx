import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SyncSheets } from '@/components/sync/SyncSheets';
import { ConfirmSheet, Screen } from '@/components/ui';
import { useMatchPart, useScoringActions } from '@/store/scoring';
import { spacing } from '@/theme';
import { ScorerActions, ScorerHeader } from './ScorerBars';
import { ScorerExtras, type ScorerSheet } from './ScorerExtras';
import { ScorerBoard, ScorerPads } from './ScorerScore';
import { useCourtControls } from './useCourtControls';
import { useHandsFree } from './useHandsFree';

/** Up to this height, a window that is wider than tall is a phone on its side. */
const PHONE_SIDEWAYS = 520;
const NARROW = 375;

/** The frame around the score. It reads nothing that an ordinary point changes, so a tap does not render it. */
export function LiveScorer({ matchId: id }: { matchId: string }): ReactElement {
  const { t } = useTranslation('scoring');
  const { width, height } = useWindowDimensions();
  const [sheet, setSheet] = useState<ScorerSheet | null>(null);
  const [handsFree, setHandsFree] = useHandsFree();
  const scorer = useScoringActions(id);
  const { point, takeBack } = useCourtControls(scorer);
  const { live, decided, canUndo, watching } = useMatchPart(id, ({ match, canUndo, presence }) => ({
    live: match?.state === 'live',
    decided: match?.score.decided ?? false,
    canUndo,
    watching: presence?.watching ?? 0,
  }));
  const sideways = width > height && (handsFree.big || height <= PHONE_SIDEWAYS);
  const scale = sideways ? Math.max(1, Math.min(width / 900, height / 420)) : 1;
  const narrow = sideways ? scale === 1 : width < NARROW;
  const close = (): void => setSheet(null);

  // The route leaves for the Summary once the match is closed. One that the server closed for lack of points needs no ending.
  const finish = (): void => {
    close();
    if (live) void scorer.end();
    else router.replace(`/match/${id}`);
  };
  const onEnd = (): void => (decided || !live ? finish() : setSheet('end'));

  const header = <ScorerHeader matchId={id} watching={watching} narrow={narrow} onEnd={onEnd} />;
  const board = <ScorerBoard matchId={id} scale={scale} />;
  const pads = <ScorerPads matchId={id} onPoint={point} onChangeServer={() => setSheet('server')} />;
  const actions = (
    <ScorerActions
      matchId={id}
      decided={decided}
      canUndo={canUndo}
      narrow={narrow}
      onUndo={takeBack}
      onEnd={onEnd}
      onShare={() => setSheet('share')}
      onHandsFree={() => setSheet('handsFree')}
    />
  );

  return (
    <Screen title={t('scorer.title')} header={sideways ? null : header} scroll={false} offlineNotice={false} wide={sideways}>
      {sideways ? (
        <View style={styles.sideways}>
          <View style={styles.pads}>{pads}</View>
          <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
            {header}
            <View style={styles.board}>{board}</View>
            {actions}
          </ScrollView>
        </View>
      ) : (
        <>
          {board}
          {pads}
          {actions}
        </>
      )}
      <ScorerExtras matchId={id} sheet={sheet} handsFree={handsFree} onHandsFree={setHandsFree} onClose={close} />
      {sheet === 'end' && (
        <ConfirmSheet
          visible
          danger
          title={t('scorer.endTitle')}
          message={t('scorer.endMessage')}
          confirmLabel={t('scorer.endConfirm')}
          cancelLabel={t('scorer.playOn')}
          onConfirm={finish}
          onClose={close}
        />
      )}
      <SyncSheets matchId={id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideways: { flex: 1, flexDirection: 'row', gap: spacing.md },
  pads: { flex: 3 },
  panel: { flex: 2, minWidth: 300 },
  panelContent: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  board: { gap: spacing.sm },
});
