import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, CountryPicker, ErrorNotice, FormField, Labelled, Rows, useTask } from '@/components/ui';
import { deviceCountry } from '@/lib/countries';
import { errorText } from '@/lib/errors';
import { toApiError } from '@/lib/http';
import { useAppDispatch } from '@/store/hooks';
import { signOut, useClaimUsernameMutation, useUpdateMeMutation } from '@/store/session';
import { accountRule } from './accountRule';
import { StepScreen } from './StepScreen';

type Profile = { username: string; displayName: string; country: string };

export function ProfileStep({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const [updateMe] = useUpdateMeMutation();
  const [claimUsername] = useClaimUsernameMutation();
  const { control, handleSubmit, setError } = useForm<Profile>({
    defaultValues: { username: '', displayName: '', country: deviceCountry() ?? '' },
  });

  // The username comes last, because having one is what ends this step.
  const save = useTask(async ({ username, displayName, country }: Profile) => {
    await updateMe({ body: { country, displayName: displayName.trim() || username.trim() } }).unwrap();
    const { error } = await claimUsername({ body: { username } });
    if (toApiError(error).code === 'username_taken') setError('username', { message: errorText(error) }, { shouldFocus: true });
    else if (error) throw error;
  });
  const submit = handleSubmit((profile) => save.run(profile));
  const leave = (): void => {
    onLeave();
    void dispatch(signOut());
  };

  return (
    <StepScreen
      step={3}
      title={t('profile.title')}
      lead={t('profile.lead')}
      onBack={leave}
      footer={<Button grow label={t('profile.submit')} iconAfter="arrow-forward" loading={save.busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="username"
        rules={accountRule('username', t('profile.usernameInvalid'))}
        label={t('profile.username')}
        hint={t('profile.usernameHint')}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <FormField
        control={control}
        name="displayName"
        rules={{ validate: (name) => name.trim() === '' || accountRule('displayName', t('profile.nameInvalid')).validate(name) }}
        label={t('profile.name')}
        placeholder={t('common:optional')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        onSubmitEditing={() => submit()}
      />
      <Controller
        control={control}
        name="country"
        rules={{ required: t('profile.countryMissing') }}
        render={({ field, fieldState }) => (
          <Labelled hideLabel label={t('common:country.label')} error={fieldState.error?.message}>
            <Rows>
              <CountryPicker value={field.value} onChange={field.onChange} />
            </Rows>
          </Labelled>
        )}
      />
      <ErrorNotice error={save.error} onRetry={submit} />
    </StepScreen>
  );
}
