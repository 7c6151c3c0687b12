import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, EmptyState, ErrorNotice, FormField, goBack, Notice, Screen, Text } from '@/components/ui';
import { errorText } from '@/lib/errors';
import { toApiError } from '@/lib/http';
import { serverUrl } from '@/lib/server';
import { useApproveWatchMutation } from '@/store/watch';
import { typography } from '@/theme';

export default function PairWatch(): ReactElement {
  const { t } = useTranslation('watch');
  const [approve, { data: paired, error, isLoading }] = useApproveWatchMutation();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const submit = handleSubmit((body) => approve({ body }));
  const { code: refusal, field } = toApiError(error);
  const codeError = field === 'code' ? (refusal === 'invalid_input' ? t('pair.invalid') : errorText(error)) : undefined;

  if (paired) {
    return (
      <Screen title={t('pair.title')} footer={<Button grow label={t('done')} onPress={goBack} />}>
        <EmptyState icon="watch-outline" title={t('pair.paired', { name: paired.name })} message={t('pair.pairedHint')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('pair.title')} footer={<Button grow label={t('pair.submit')} loading={isLoading} onPress={submit} />}>
      <Text color="muted">{t('pair.lead')}</Text>
      <FormField
        control={control}
        name="code"
        label={t('pair.label')}
        error={codeError}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
        style={styles.code}
      />
      {!codeError && <ErrorNotice error={error} onRetry={submit} />}
      <Notice icon="shield-checkmark-outline" text={t('pair.warning')} />
      <Card>
        <Text variant="section" heading={2}>
          {t('pair.noWatch')}
        </Text>
        <Text color="muted">{t('pair.noWatchHint')}</Text>
        <Text variant="strong" color="green" selectable>
          {serverUrl('/watch')}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.title, minHeight: 60, letterSpacing: 6, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
