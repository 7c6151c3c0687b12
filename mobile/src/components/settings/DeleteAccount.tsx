import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, ErrorNotice, useTask } from '@/components/ui';
import { deleteAccount } from '@/store/deletion';
import { useAppDispatch } from '@/store/hooks';
import { useSyncEngine } from '@/store/scoring-engine';
import { useMe } from '@/store/session';

export function DeleteAccount(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const engine = useSyncEngine();
  const { id } = useMe();
  const [asking, setAsking] = useState(false);
  const { run, busy, error } = useTask(() => dispatch(deleteAccount(id, engine)));

  return (
    <>
      <Button variant="danger" icon="trash-outline" label={t('deletion.action')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        loading={busy}
        onConfirm={() => void run()}
        onClose={() => setAsking(false)}
      >
        <ErrorNotice error={error} />
      </ConfirmSheet>
    </>
  );
}
