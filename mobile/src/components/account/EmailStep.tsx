import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, FormField, Notice, Text, useTask } from '@/components/ui';
import { canChooseServer } from '@/lib/server';
import { signInWithPasskey } from '@/store/account';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useServerConfigQuery } from '@/store/session';
import { accountRule } from './accountRule';
import { SamplePlayers } from './SamplePlayers';
import { ServerSetting } from './ServerSetting';
import { StepScreen } from './StepScreen';

export function EmailStep({ email, sendCode }: { email: string; sendCode: (email: string) => Promise<void> }): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const expired = useAppSelector(({ session }) => session.status === 'expired');
  const config = useServerConfigQuery();
  const { control, handleSubmit } = useForm({ defaultValues: { email } });
  const [noPasskey, setNoPasskey] = useState(false);

  const passkey = useTask(async () => setNoPasskey(!(await dispatch(signInWithPasskey()))));
  const code = useTask(sendCode);
  const submit = handleSubmit((values) => code.run(values.email.trim().toLowerCase()));
  const idle = !code.error && !passkey.error && !code.busy && !passkey.busy;

  return (
    <StepScreen
      step={1}
      title={t('email.title')}
      lead={t('email.lead')}
      footer={<Button grow label={t('email.send')} iconAfter="arrow-forward" loading={code.busy} onPress={submit} />}
    >
      {expired && <Notice text={t('expired')} />}
      {idle && <ErrorNotice error={config.error} onRetry={config.refetch} />}
      {config.data?.demo && <SamplePlayers />}
      <Button variant="outline" icon="finger-print" label={t('passkey.signIn')} loading={passkey.busy} onPress={passkey.run} />
      <ErrorNotice error={passkey.error} onRetry={passkey.run} />
      {noPasskey && !passkey.error && <Notice text={t('passkey.noneUsed')} />}
      <Text variant="caption" center>
        {t('email.or')}
      </Text>
      <FormField
        control={control}
        name="email"
        rules={accountRule('email', t('email.invalid'))}
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        hint={t('email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={code.error} onRetry={submit} />
      {canChooseServer && <ServerSetting onChanged={config.refetch} />}
    </StepScreen>
  );
}
