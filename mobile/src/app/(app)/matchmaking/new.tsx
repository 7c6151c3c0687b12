import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, DateTimeField, ErrorNotice, Labelled, Rows, Screen, Stepper } from '@/components/ui';
import { CityPicker } from '@/components/venues/CityPicker';
import type { Place } from '@/components/venues/describe';
import { VenuePicker } from '@/components/venues/VenuePicker';
import type { PickedVenue } from '@/components/venues/VenueSheet';
import { formatLevel } from '@/lib/format';
import { usePostPlayRequestMutation } from '@/store/matchmaking';
import { useMe } from '@/store/session';

type Values = {
  from: Date;
  to: Date;
  place: { city?: Place; venue?: PickedVenue | null };
  radiusKm: number;
  levelMin: number;
  levelMax: number;
};

const RADII_KM = [5, 10, 25, 50];
const LEVELS = { min: 0.5, max: 7, step: 0.25 };
const MESSAGES = { to: 'form.windowInvalid', place: 'form.placeMissing', levelMax: 'form.levelsReversed' } as const;

function initialValues(level: number): Values {
  const from = startOfHour(addHours(new Date(), 2));
  const own = Math.round(level / LEVELS.step) * LEVELS.step;
  return {
    from,
    to: addHours(from, 3),
    place: {},
    radiusKm: 10,
    levelMin: Math.max(LEVELS.min, own - 0.75),
    levelMax: Math.min(LEVELS.max, own + 0.75),
  };
}

export default function NewPlayRequest(): ReactElement {
  const { t } = useTranslation('matchmaking');
  const { level } = useMe();
  const [defaultValues] = useState(() => initialValues(level));
  const { control, handleSubmit, setError } = useForm<Values>({ defaultValues });
  const [post, { isLoading, error }] = usePostPlayRequestMutation();

  const submit = handleSubmit(async ({ from, to, place: { city, venue }, ...rest }) => {
    const body = { ...rest, from: from.toISOString(), to: to.toISOString(), place: city, venueId: venue?.id };
    // Offline the server's schema cannot be loaded, and the request that follows says why.
    const contract = await import('@padel/contract').catch(() => undefined);
    const issues = contract?.newPlayRequest.safeParse(body).error?.issues ?? [];
    const faults = (['to', 'place', 'levelMax'] as const).filter(
      (name) => issues.some(({ path }) => path[0] === name) || (name === 'to' && to <= new Date()),
    );
    for (const name of faults) setError(name, { message: t(MESSAGES[name]) });
    if (faults.length === 0 && (await post({ body })).data) router.dismissTo('/play?tab=players');
  });

  return (
    <Screen title={t('title')} footer={<Button grow label={t('form.post')} loading={isLoading} onPress={submit} />}>
      <ErrorNotice error={error} onRetry={submit} />
      {(['from', 'to'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange }, fieldState }) => (
            <DateTimeField mode="datetime" label={t(`form.${name}`)} value={value} onChange={onChange} error={fieldState.error?.message} />
          )}
        />
      ))}
      <Controller
        control={control}
        name="place"
        render={({ field: { value, onChange }, fieldState }) => (
          <Labelled hideLabel label={t('form.place')} hint={t('form.placeHint')} error={fieldState.error?.message}>
            <Rows>
              <CityPicker label={t('form.place')} value={value.city} onChange={(city) => onChange({ city })} />
              <VenuePicker placeholder={t('form.orVenue')} value={value.venue} onChange={(venue) => onChange({ venue })} />
            </Rows>
          </Labelled>
        )}
      />
      <Controller
        control={control}
        name="radiusKm"
        render={({ field: { value, onChange } }) => (
          <ChipGroup
            label={t('form.radius')}
            options={RADII_KM.map((km) => ({ value: km, label: t('km', { km }) }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {(['levelMin', 'levelMax'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange }, fieldState }) => (
            <Labelled hideLabel label={t(`form.${name}`)} error={fieldState.error?.message}>
              <Stepper {...LEVELS} label={t(`form.${name}`)} format={formatLevel} value={value} onChange={onChange} />
            </Labelled>
          )}
        />
      ))}
    </Screen>
  );
}
