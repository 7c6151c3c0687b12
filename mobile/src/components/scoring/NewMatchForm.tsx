import { FIXED_PAIRING } from '@padel/rules';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LevelStakes, StakesTag } from '@/components/level/LevelStakes';
import { RacketPicker } from '@/components/rackets/RacketPicker';
import { Button, Column, Inline, Notice, Row, Rows, Screen, Section, Text } from '@/components/ui';
import { VenuePicker } from '@/components/venues/VenuePicker';
import { joinFacts } from '@/lib/format';
import { useFriends } from '@/store/friends';
import { useBeginMatch, type SetupForm } from '@/store/scoring-setup';
import { useMe } from '@/store/session';
import { CourtSeats } from './CourtSeats';
import { playerName, rulesText } from './format';
import { RulesFields } from './RulesFields';
import { fillSeats, refreshSeats } from './seats';
import { ServerSheet } from './ServerSheet';

export function NewMatchForm({ initial }: { initial: SetupForm }): ReactElement {
  const { t } = useTranslation('scoring');
  const { t: common } = useTranslation();
  const me = useMe();
  const begin = useBeginMatch();
  const { friends } = useFriends();
  const [pickingServer, setPickingServer] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm<SetupForm>({ defaultValues: initial });
  const { field: rules } = useController({ control, name: 'rules' });
  const { field: players } = useController({ control, name: 'players' });
  const { field: firstServer } = useController({ control, name: 'firstServer' });
  const { field: venue } = useController({ control, name: 'venue' });
  // The default racket may arrive after the form has opened, and holds until the player picks another.
  const [pickedRacket, setPickedRacket] = useState<SetupForm['racket']>();
  const racket = pickedRacket === undefined ? initial.racket : pickedRacket;

  const seats = refreshSeats(players.value, [me, ...friends]);
  const lineUp = fillSeats(seats, t);
  const iServe = lineUp.some(({ slot, userId }) => slot === firstServer.value && userId === me.id);
  const serverName = playerName(lineUp, firstServer.value);
  const { format, setsToWin, deuceRule } = rules.value;

  const start = handleSubmit(async (form) => {
    const id = await begin({ ...form, racket }, lineUp);
    if (id) router.replace(`/match/${id}/score`);
    else setError('root', { message: t('setup.notStored') });
  });

  const footer = (
    <Column grow>
      {formState.errors.root?.message && <Notice tone="coral" text={formState.errors.root.message} />}
      <Inline>
        <Column grow gap="none">
          <Text variant="strong">
            {format === 'americano'
              ? rulesText(rules.value, t)
              : joinFacts(t('sets', { count: 2 * setsToWin - 1 }), t(`deuceRule.${deuceRule}`))}
          </Text>
          <Text variant="caption">{iServe ? t('setup.youServe') : t('setup.theyServe', { name: serverName })}</Text>
        </Column>
        <Button
          label={t('setup.start')}
          iconAfter="arrow-forward"
          loading={formState.isSubmitting || formState.isSubmitSuccessful}
          onPress={() => void start()}
          style={styles.start}
        />
      </Inline>
    </Column>
  );

  return (
    <Screen title={t('setup.title')} footer={footer}>
      <RulesFields value={rules.value} onChange={rules.onChange} />
      <Section title={t('setup.players')} trailing={<StakesTag players={seats} format={format} />}>
        <CourtSeats players={seats} onChange={players.onChange} server={firstServer.value} />
        {seats.length < lineUp.length ? (
          <Text variant="caption">{t('setup.emptyHint')}</Text>
        ) : (
          <LevelStakes players={seats} format={format} onChange={players.onChange} />
        )}
      </Section>
      <Rows>
        <Row
          icon="hand-right-outline"
          label={t('setup.firstServer')}
          value={iServe ? common('you') : serverName}
          onPress={() => setPickingServer(true)}
        />
        <VenuePicker value={venue.value} onChange={venue.onChange} />
        <RacketPicker value={racket} onChange={setPickedRacket} />
      </Rows>
      {pickingServer && (
        <ServerSheet
          players={lineUp}
          pairing={FIXED_PAIRING}
          server={firstServer.value}
          onPick={firstServer.onChange}
          onClose={() => setPickingServer(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  start: { minWidth: '40%' },
});
