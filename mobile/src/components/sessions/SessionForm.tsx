import type { PlaySession } from '@padel/contract';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '@/components/history/DiscardGuard';
import { Button, DateTimeField, ErrorNotice, FormField, goBack, Rows, Screen, Stepper } from '@/components/ui';
import { VenuePicker } from '@/components/venues/VenuePicker';
import { useDates } from '@/lib/dates';
import { useChangeSessionMutation, useCreateSessionMutation } from '@/store/sessions';
import { Invitees, type Invitee } from './Invitees';

type Values = Pick<PlaySession, 'title' | 'venue' | 'durationMin'> & { startAt: Date; invitees: Invitee[] };

function initialValues(session: PlaySession | undefined, invitees: Invitee[]): Values {
  if (!session) return { title: '', venue: null, startAt: startOfHour(addHours(new Date(), 2)), durationMin: 90, invitees };
  const { title, venue, startAt, durationMin, players, host } = session;
  return {
    title,
    venue,
    startAt: new Date(startAt),
    durationMin,
    invitees: players.map(({ user }) => user).filter(({ id }) => id !== host.id),
  };
}

/** Offline the server's schema cannot be loaded, and the request that follows says why. */
function titleFits(title: string): Promise<boolean> {
  return import('@padel/contract').then(
    ({ sessionFacts }) => sessionFacts.title.safeParse(title).success,
    () => true,
  );
}

const isAhead = (time: Date): boolean => time.getTime() > Date.now();
const idsOnlyIn = (these: Invitee[], others: Invitee[]): string[] =>
  these.map(({ id }) => id).filter((id) => !others.some((other) => other.id === id));

/** Edits `session`, or plans a new one with `invitees`. */
export function SessionForm({ session, invitees = [] }: { session?: PlaySession; invitees?: Invitee[] }): ReactElement {
  const { t } = useTranslation(['sessions', 'common']);
  const dates = useDates();
  const [initial] = useState(() => initialValues(session, invitees));
  const { control, handleSubmit, formState } = useForm<Values>({ defaultValues: initial });
  const [create, creating] = useCreateSessionMutation();
  const [change, changing] = useChangeSessionMutation();
  const { data: saved, error, isLoading } = session ? changing : creating;
  const editing = session !== undefined;

  // After the render in which the guard lets go.
  useEffect(() => {
    if (saved && editing) goBack();
    else if (saved) router.replace(`/session/${saved.id}`);
  }, [saved, editing]);

  const submit = handleSubmit(({ title, venue, startAt, durationMin, invitees: chosen }) => {
    const facts = { title, venueId: venue?.id ?? null, startAt: startAt.toISOString(), durationMin };
    if (!session) return create({ body: { ...facts, inviteeIds: idsOnlyIn(chosen, []) } });
    // Only the differences, so that whoever joined by link meanwhile stays.
    const guests = { inviteeIds: idsOnlyIn(chosen, initial.invitees), removeIds: idsOnlyIn(initial.invitees, chosen) };
    return change({ params: { id: session.id }, body: { ...facts, ...guests } });
  });

  return (
    <Screen
      title={t(editing ? 'edit' : 'plan')}
      footer={<Button grow label={t(editing ? 'common:save' : 'form.create')} loading={isLoading} onPress={submit} />}
    >
      <ErrorNotice error={error} onRetry={submit} />
      <FormField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titleExample')}
        rules={{ validate: async (_, { title }) => (await titleFits(title)) || t('form.titleInvalid') }}
      />
      <Controller
        control={control}
        name="startAt"
        rules={{ validate: (start) => isAhead(start) || (editing && +start === +initial.startAt) || t('form.startPast') }}
        render={({ field: { value, onChange }, fieldState }) => (
          <DateTimeField mode="datetime" label={t('form.start')} value={value} onChange={onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="durationMin"
        render={({ field: { value, onChange } }) => (
          <Stepper label={t('form.duration')} min={30} max={720} step={30} format={dates.duration} value={value} onChange={onChange} />
        )}
      />
      <Rows>
        <Controller control={control} name="venue" render={({ field }) => <VenuePicker value={field.value} onChange={field.onChange} />} />
      </Rows>
      <Controller control={control} name="invitees" render={({ field }) => <Invitees value={field.value} onChange={field.onChange} />} />
      <DiscardGuard active={formState.isDirty && !saved} />
    </Screen>
  );
}
