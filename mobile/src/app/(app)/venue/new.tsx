import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, ErrorNotice, FormField, goBack, Labelled, Rows, Screen, Text, toast } from '@/components/ui';
import { CityPicker } from '@/components/venues/CityPicker';
import type { Place } from '@/components/venues/describe';
import { useAddVenueMutation } from '@/store/venues';

type Club = { name: string; address: string; courtCount: string; indoor: boolean | null; place: Place | null };

/** Checks with the server's own schema. Offline it cannot be loaded, and the request that follows says why. */
function fits(fact: 'name' | 'address' | 'courtCount', value: unknown, message: string): Promise<string | true> {
  return import('@padel/contract').then(
    ({ venueFacts }) => venueFacts[fact].safeParse(value).success || message,
    () => true,
  );
}

export default function NewVenueScreen(): ReactElement {
  const { t } = useTranslation(['venues', 'common']);
  const params = useLocalSearchParams<{ name?: string; then?: 'back' }>();
  const [addVenue, { isLoading, error }] = useAddVenueMutation();
  const { control, handleSubmit } = useForm<Club>({
    defaultValues: { name: params.name ?? '', address: '', courtCount: '', indoor: null, place: null },
  });

  const submit = handleSubmit(async ({ name, address, courtCount, indoor, place }) => {
    if (!place) return;
    const { data } = await addVenue({
      body: { name, address, indoor, lat: place.lat, lng: place.lng, courtCount: Number(courtCount) || null },
    });
    if (!data) return;
    toast(t('add.done', { name: data.name }));
    if (params.then === 'back') goBack();
    else router.replace({ pathname: '/venue/[id]', params: { id: data.id } });
  });
  const roofs = [true, false, null].map((value) => ({ value, label: t(value === null ? 'add.unsure' : value ? 'indoor' : 'outdoor') }));

  return (
    <Screen title={t('add.title')} footer={<Button grow label={t('add.submit')} loading={isLoading} onPress={submit} />}>
      <Text color="muted">{t('add.lead')}</Text>
      <FormField
        control={control}
        name="name"
        label={t('add.name')}
        rules={{ validate: (_, { name }) => fits('name', name, t('add.nameInvalid')) }}
      />
      <Controller
        control={control}
        name="place"
        rules={{ required: t('add.placeMissing') }}
        render={({ field, fieldState }) => (
          <Labelled hideLabel label={t('add.place')} hint={t('add.placeHint')} error={fieldState.error?.message}>
            <Rows>
              <CityPicker label={t('add.place')} value={field.value} onChange={field.onChange} />
            </Rows>
          </Labelled>
        )}
      />
      <FormField
        control={control}
        name="address"
        label={t('add.address')}
        placeholder={t('common:optional')}
        rules={{ validate: (_, { address }) => fits('address', address, t('add.addressInvalid')) }}
      />
      <FormField
        control={control}
        name="courtCount"
        label={t('add.courts')}
        placeholder={t('common:optional')}
        inputMode="numeric"
        rules={{
          validate: (_, { courtCount }) => courtCount.trim() === '' || fits('courtCount', Number(courtCount), t('add.courtsInvalid')),
        }}
      />
      <Controller
        control={control}
        name="indoor"
        render={({ field }) => <ChipGroup label={t('add.roof')} options={roofs} value={field.value} onChange={field.onChange} />}
      />
      <ErrorNotice error={error} onRetry={submit} />
    </Screen>
  );
}
