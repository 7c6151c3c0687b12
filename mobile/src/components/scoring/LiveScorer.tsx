import type { Match } from '@padel/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SyncSheets } from '@/components/sync/SyncSheets';
import { ConfirmSheet, Screen } from '@/components/ui';
import type { ScorerView } from '@/store/scoring';
import { spacing } from '@/theme';
import { Announcer } from './Announcer';
import { pairingIn } from './format';
import { HandsFreeSheet } from './HandsFreeSheet';
import { MomentBanner } from './MomentBanner';
import { Pads } from './Pads';
import { Scoreboard } from './Scoreboard';
import { ScorerActions, ScorerHeader } from './ScorerBars';
import { ServerSheet } from './ServerSheet';
import { ShareLiveSheet } from './ShareLiveSheet';
import { Standings } from './Standings';
import { useCourtControls } from './useCourtControls';
import { useHandsFree } from './useHandsFree';

/** Up to this height, a window that is wider than tall is a phone on its side. */
const PHONE_SIDEWAYS = 520;
const NARROW = 375;

export function LiveScorer({ scorer, match }: { scorer: ScorerView; match: Match }): ReactElement {
  const { t } = useTranslation('scoring');
  const { width, height } = useWindowDimensions();
  const [sheet, setSheet] = useState<'server' | 'share' | 'handsFree' | 'end' | null>(null);
  const [handsFree, setHandsFree] = useHandsFree();
  const { point, takeBack } = useCourtControls(scorer);
  const { id, score } = match;
  const sideways = width > height && (handsFree.big || height <= PHONE_SIDEWAYS);
  const scale = sideways ? Math.max(1, Math.min(width / 900, height / 420)) : 1;
  const close = (): void => setSheet(null);

  // The route leaves for the Summary once the match is closed. One that the server closed for lack of points needs no ending.
  const finish = (): void => {
    close();
    if (match.state === 'live') void scorer.end();
    else router.replace(`/match/${id}`);
  };
  const onEnd = (): void => (score.decided || match.state !== 'live' ? finish() : setSheet('end'));

  const header = <ScorerHeader matchId={id} watching={scorer.presence?.watching ?? 0} onEnd={onEnd} />;
  const board = (
    <>
      {score.americano ? <Standings match={match} scale={scale} /> : <Scoreboard match={match} scale={scale} />}
      <MomentBanner match={match} scale={scale} />
    </>
  );
  const pads = <Pads match={match} disabled={!scorer.canScore} onPoint={point} onChangeServer={() => setSheet('server')} />;
  const actions = (
    <ScorerActions
      matchId={id}
      decided={score.decided}
      canUndo={scorer.canUndo}
      narrow={sideways ? scale === 1 : width < NARROW}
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
      <Announcer match={match} lastPoint={scorer.points.at(-1)?.team} aloud={handsFree.aloud} />
      {sheet === 'server' && (
        <ServerSheet
          players={match.players}
          pairing={pairingIn(score)}
          server={score.servingSlot}
          onPick={(slot) => void scorer.pickServer(slot)}
          onClose={close}
        />
      )}
      {sheet === 'share' && <ShareLiveSheet matchId={id} onClose={close} />}
      {sheet === 'handsFree' && <HandsFreeSheet match={match} choices={handsFree} onChange={setHandsFree} onClose={close} />}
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
