import type { Match } from '@padel/contract';
import { matchStatistics, otherTeam, type LoggedPoint } from '@padel/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayedWith } from '@/components/friends/PlayedWith';
import { SeatInvites } from '@/components/friends/SeatInvites';
import { WorkoutCard } from '@/components/health/WorkoutCard';
import { LevelChange } from '@/components/level/LevelChange';
import { teamName } from '@/components/scoring/format';
import { Standings } from '@/components/scoring/Standings';
import { SyncSheets } from '@/components/sync/SyncSheets';
import { Button, Confetti, goBack, IconButton, Notice, Screen, Text, toast } from '@/components/ui';
import { MatchRecordings } from '@/components/video/MatchRecordings';
import type { ScorerView } from '@/store/scoring';
import { useMe } from '@/store/session';
import { AmericanoRounds } from './AmericanoRounds';
import { GameByGame } from './GameByGame';
import { DeleteMatch, DisputeMatch } from './LeaveMatch';
import { MatchFacts } from './MatchFacts';
import { MvpPicker } from './MvpPicker';
import { NoteField } from './NoteField';
import { standpointOf } from './standpoint';
import { KeyStatistics, ServeStatistics } from './StatisticsCards';
import { SummaryBanner } from './SummaryBanner';
import { useJournal } from './useJournal';

type Props = { match: Match; points: LoggedPoint[] | null; view: ScorerView; justEnded: boolean };

/** Shown when a match ends, and as its page in History. A friend of a player sees it without the private parts. */
export function Summary({ match, points, view, justEnded }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { t: common } = useTranslation();
  const { t: health } = useTranslation('health');
  const me = useMe();
  const journal = useJournal(match, view);
  const standpoint = standpointOf(match, me.id);
  const { side, slot, result } = standpoint;
  const isOwner = match.ownerId === me.id;
  const isPlayer = isOwner || slot !== null;
  const isLive = result === 'live';
  // A match that was never opened on this device can be read offline, but the outbox cannot write to it.
  const canWrite = view.match !== null && !isLive;

  const statistics = points && matchStatistics(match, points, match.servePicks);
  const proven = !match.score.americano && statistics && statistics.momentum.length > 0 && statistics;
  const sides = { side, own: teamName(match, side), other: teamName(match, otherTeam(side)) };

  const save = async (): Promise<void> => {
    if (!(await journal.save())) return;
    toast(t('summary.saved'));
    if (justEnded) router.dismissTo('/');
    else goBack();
  };
  const open = async (page: 'edit' | 'photo'): Promise<void> => {
    if (await journal.save()) router.push(`/match/${match.id}/${page}`);
  };

  const editButton = isOwner && !isLive && (
    <IconButton onDark icon="create-outline" label={t('summary.edit')} onPress={() => void open('edit')} />
  );
  const footer = isLive ? (
    <Button
      grow
      label={t(isPlayer ? 'summary.resume' : 'summary.watch')}
      onPress={() => router.replace(`/match/${match.id}/${isPlayer ? 'score' : 'watch'}`)}
    />
  ) : (
    isPlayer && (
      <>
        <Button grow variant="secondary" icon="image-outline" label={health('photo.open')} onPress={() => void open('photo')} />
        {canWrite && <Button grow label={common('save')} onPress={() => void save()} />}
      </>
    )
  );

  return (
    <Screen
      title={t('summary.title')}
      banner="green"
      header={<SummaryBanner match={match} standpoint={standpoint} action={editButton} />}
      footer={footer}
      overlay={justEnded && result === 'won' && <Confetti />}
      offlineNotice={false}
    >
      {view.unsent && view.connection !== 'online' && <Notice icon="cloud-offline-outline" text={t('summary.unsent')} />}
      {match.players.map(
        (player) => player.disputed && <Notice key={player.slot} icon="flag" text={t('dispute.said', { name: player.name })} />,
      )}
      <LevelChange match={match} pending={view.unsent} />
      <Standings match={match} />
      {isPlayer && <MatchRecordings matchId={match.id} />}
      {proven && <KeyStatistics statistics={proven} sides={sides} deuceRule={match.deuceRule} />}
      {!isLive && ((isOwner && canWrite) || match.mvpSlot !== null) && (
        <MvpPicker players={match.players} value={journal.mvpSlot} onChange={isOwner && canWrite ? journal.setMvpSlot : undefined} />
      )}
      {canWrite ? <NoteField value={journal.note} onChange={journal.setNote} /> : !!match.note && <Text selectable>{match.note}</Text>}
      {isPlayer && !isLive && !view.unsent && <WorkoutCard matchId={match.id} />}
      <AmericanoRounds match={match} records={statistics?.sets ?? []} />
      {proven && <ServeStatistics statistics={proven} sides={sides} />}
      {proven && <GameByGame match={match} sets={proven.sets} sides={sides} />}
      {statistics?.hasTypedSets && statistics.momentum.length === 0 && <Text variant="caption">{t('stats.typedAll')}</Text>}
      {!statistics && view.missing === 'offline' && <Notice icon="cloud-offline-outline" text={t('stats.offline')} />}
      <MatchFacts match={match} />
      <SeatInvites match={match} />
      {isPlayer && <PlayedWith among={match.players.map(({ userId }) => userId)} />}
      {isOwner ? <DeleteMatch match={match} /> : isPlayer && <DisputeMatch match={match} />}
      {isPlayer && <SyncSheets matchId={match.id} />}
    </Screen>
  );
}
