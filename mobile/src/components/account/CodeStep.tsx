import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ErrorNotice, FormField, Notice, toast, useTask } from '@/components/ui';
import { signInWithCode } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';
import { useServerConfigQuery } from '@/store/session';
import { typography } from '@/theme';
import { accountRule } from './accountRule';
import { StepScreen } from './StepScreen';

type Props = { email: string; requestId: string; sendCode: (email: string) => Promise<void>; onBack: () => void };

export function CodeStep({ email, requestId, sendCode, onBack }: Props): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const inTerminal = useServerConfigQuery().data?.codeDelivery === 'terminal';
  const { control, handleSubmit, reset } = useForm({ defaultValues: { code: '' } });

  const verify = useTask((code: string) => dispatch(signInWithCode(requestId, code)));
  const submit = handleSubmit(({ code }) => verify.run(code));
  const resend = useTask(async () => {
    await sendCode(email);
    reset();
    toast(t('code.resent'));
  });

  return (
    <StepScreen
      step={2}
      title={t('code.title')}
      lead={t(inTerminal ? 'code.leadTerminal' : 'code.lead', { email })}
      onBack={onBack}
      footer={<Button grow label={t('code.submit')} loading={verify.busy} onPress={submit} />}
    >
      {inTerminal && <Notice icon="terminal-outline" text={t('code.terminal')} />}
      <FormField
        control={control}
        name="code"
        rules={accountRule('signInCode', t('code.invalid'))}
        label={t('code.label')}
        hint={t('code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
        style={styles.code}
      />
      <ErrorNotice error={verify.error} onRetry={submit} />
      <ErrorNotice error={resend.error} onRetry={resend.run} />
      <Button variant="text" label={t('code.resend')} loading={resend.busy} onPress={resend.run} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.title, minHeight: 60, letterSpacing: 6, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
