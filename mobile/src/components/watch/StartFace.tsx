import type { Match, WatchAccount, WatchSetup } from '@padel/contract';
import { FIXED_PAIRING, TEAMS } from '@padel/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { playerName, rulesText, scoreLine, type Named } from '@/components/scoring/format';
import { Button, Text, toast, toastError, Touchable } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { useLocalMatches, useStartMatch } from '@/store/scoring';
import { unpair, useWatchSetups } from '@/store/watch-device';
import { colors, radius, sizes, spacing } from '@/theme';
import { QuestionFace } from './QuestionFace';
import { Face } from './WatchCase';

type ChoiceProps = { verb: string; players: readonly Named[]; detail: string; live?: boolean; onPress: () => void };

function Choice({ verb, players, detail, live, onPress }: ChoiceProps): ReactElement {
  const [a, b] = TEAMS.map((team) => joinFacts(...FIXED_PAIRING[team].map((slot) => playerName(players, slot))));
  return (
    <Touchable onPress={onPress} style={[styles.choice, live && styles.live]}>
      <Text variant="overline" color="lime">
        {verb}
      </Text>
      <Text variant="label" color="white" numberOfLines={1}>
        {a}
      </Text>
      <Text variant="label" color="white" numberOfLines={1}>
        {b}
      </Text>
      <Text variant="caption" color="onGreen">
        {detail}
      </Text>
    </Touchable>
  );
}

type Props = { account: WatchAccount; onOpen: (matchId: string) => void; onUnpaired: () => Promise<void> };

export function StartFace({ account, onOpen, onUnpaired }: Props): ReactElement {
  const { t } = useTranslation('watch');
  const { t: scoringText } = useTranslation('scoring');
  const { running, unsent } = useLocalMatches();
  const setups = useWatchSetups(account);
  const startMatch = useStartMatch();
  const [leaving, setLeaving] = useState(false);

  const held = (verb: string, { id, players, score }: Match): ReactElement => (
    <Choice key={id} live verb={verb} players={players} detail={scoreLine(score)} onPress={() => onOpen(id)} />
  );
  const offered = (setup: WatchSetup, index: number): ReactElement => {
    const { rules } = setup;
    const players = setup.players.map((seat) => ({ ...seat, name: seat.name ?? scoringText('setup.guest', { slot: seat.slot }) }));
    const sets = rules.format !== 'americano' && scoringText('sets', { count: rules.setsToWin * 2 - 1 });
    const start = async (): Promise<void> => {
      const matchId = await startMatch({ ...setup, players });
      if (matchId) onOpen(matchId);
      else toast(scoringText('setup.notStored'));
    };
    return (
      <Choice key={index} verb={joinFacts(t('start'), sets)} players={players} detail={rulesText(rules, scoringText)} onPress={start} />
    );
  };

  if (leaving) {
    const actions = [
      { label: t('unpair.keep'), onPress: () => setLeaving(false) },
      { label: t('unpair.action'), onPress: () => void unpair(account).then(onUnpaired).catch(toastError) },
    ];
    return <QuestionFace title={t('unpair.title')} detail={t('unpair.hint')} actions={actions} />;
  }
  return (
    <Face>
      <Text variant="section" color="white" heading={1} center numberOfLines={1}>
        {account.name}
      </Text>
      {running.map((match) => held(t('join'), match))}
      {unsent.map((match) => held(t('notSent'), match))}
      {setups.map(offered)}
      <Button small variant="text" color="onGreen" label={t('unpair.action')} onPress={() => setLeaving(true)} />
    </Face>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: sizes.touch,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.nightRaised,
  },
  live: { backgroundColor: colors.greenDark },
});
