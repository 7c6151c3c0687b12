import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CourtSeats } from '@/components/scoring/CourtSeats';
import { RulesFields } from '@/components/scoring/RulesFields';
import { fillSeats } from '@/components/scoring/seats';
import { Button, Column, DateTimeField, Notice, Rows, Screen, Section, Text } from '@/components/ui';
import { VenuePicker } from '@/components/venues/VenuePicker';
import { errorText } from '@/lib/errors';
import { toApiError } from '@/lib/http';
import { DiscardGuard } from './DiscardGuard';
import { MvpPicker } from './MvpPicker';
import { NoteField } from './NoteField';
import { followMvp, scoreChanged, type ResultValues } from './resultValues';
import { entryProblem } from './scoreEntry';
import { ScoreFields } from './ScoreFields';

type Props = {
  initial: ResultValues;
  /** Given all four seats. Rejects with the reason. */
  save: (values: ResultValues) => Promise<unknown>;
  onSaved: () => void;
  /** Makes it an edit. Starts again from the server's latest version. */
  reload?: () => void;
};

export function ResultForm({ initial, save, onSaved, reload }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { t: scoring } = useTranslation('scoring');
  const { control, handleSubmit, formState } = useForm<ResultValues>({ defaultValues: initial });
  const { field: rules } = useController({ control, name: 'rules' });
  const { field: players } = useController({ control, name: 'players' });
  const { field: entries } = useController({ control, name: 'entries' });
  const { field: endedAt } = useController({ control, name: 'endedAt' });
  const { field: venue } = useController({ control, name: 'venue' });
  const { field: mvpSlot } = useController({ control, name: 'mvpSlot' });
  const { field: note } = useController({ control, name: 'note' });
  const [failure, setFailure] = useState<unknown>(null);
  const [saved, setSaved] = useState(false);

  const lineUp = fillSeats(players.value, scoring);
  const rescored = !reload || scoreChanged(initial, { ...initial, rules: rules.value, entries: entries.value });
  const problem = rescored ? entryProblem(rules.value, entries.value, t) : null;
  const shownProblem = formState.isSubmitted ? problem : null;

  const submit = handleSubmit(async (values) => {
    setFailure(null);
    if (!problem) await save({ ...values, players: lineUp }).then(() => setSaved(true), setFailure);
  });
  // Only once the guard has been lifted.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave();
  }, [saved]);

  const stale = reload && toApiError(failure).code === 'version_conflict' ? { label: t('form.reload'), onPress: reload } : undefined;
  const footer = (
    <Column grow>
      {shownProblem && <Notice tone="coral" text={t('form.checkScore')} />}
      {!!failure && <Notice tone="coral" text={errorText(failure)} action={stale} />}
      <Button
        label={t(reload ? 'form.saveChanges' : 'form.saveResult')}
        loading={formState.isSubmitting || saved}
        onPress={() => void submit()}
      />
    </Column>
  );

  return (
    <Screen title={t(reload ? 'summary.edit' : 'typeResult')} footer={footer}>
      <RulesFields value={rules.value} onChange={rules.onChange} />
      <Section title={t('form.players')}>
        <CourtSeats
          players={players.value}
          onChange={(reseated) => {
            mvpSlot.onChange(followMvp({ players: players.value, mvpSlot: mvpSlot.value }, reseated));
            players.onChange(reseated);
          }}
        />
        {players.value.length < lineUp.length && <Text variant="caption">{scoring('setup.emptyHint')}</Text>}
      </Section>
      <Section title={t('form.score')}>
        <ScoreFields rules={rules.value} players={lineUp} value={entries.value} onChange={entries.onChange} problem={shownProblem} />
        {reload && rescored && <Notice text={t('form.retyped')} />}
      </Section>
      <DateTimeField mode="datetime" label={t('form.ended')} value={endedAt.value} onChange={endedAt.onChange} />
      <Rows>
        <VenuePicker value={venue.value} onChange={venue.onChange} />
      </Rows>
      {reload && <MvpPicker players={lineUp} value={mvpSlot.value} onChange={mvpSlot.onChange} />}
      <NoteField value={note.value} onChange={note.onChange} />
      {reload && <Text variant="caption">{t('form.recomputes')}</Text>}
      <DiscardGuard active={formState.isDirty && !saved} />
    </Screen>
  );
}
