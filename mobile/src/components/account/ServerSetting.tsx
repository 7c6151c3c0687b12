import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Row, Rows, Sheet, toastError } from '@/components/ui';
import { request } from '@/lib/http';
import { originOf } from '@/lib/reach';
import { saveServerAddress, serverAddress } from '@/lib/server';

/** Where the phone app finds its server. An address is kept only once a server has answered there. */
export function ServerSetting({ onChanged }: { onChanged: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const address = useSyncExternalStore(serverAddress.subscribe, serverAddress.get);
  const [open, setOpen] = useState(address === '');
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { address } });

  const submit = handleSubmit(async (values) => {
    const origin = originOf(values.address);
    if (!origin) return setError('address', { message: t('server.invalid') });
    const health = await request('GET /health', undefined, { baseURL: origin }).catch(() => null);
    if (health?.status !== 'ok') return setError('address', { message: t('server.silent', { origin }) });
    await saveServerAddress(origin).catch(toastError);
    setOpen(false);
    onChanged();
  });

  return (
    <>
      <Rows>
        <Row icon="server-outline" label={t('server.title')} value={address || t('common:choose')} onPress={() => setOpen(true)} />
      </Rows>
      <Sheet
        visible={open}
        title={t('server.title')}
        onClose={() => setOpen(false)}
        footer={<Button grow label={t('common:save')} loading={formState.isSubmitting} onPress={submit} />}
      >
        <FormField
          control={control}
          name="address"
          label={t('server.label')}
          hint={t('server.hint')}
          placeholder="padel.example.org"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => submit()}
        />
      </Sheet>
    </>
  );
}
