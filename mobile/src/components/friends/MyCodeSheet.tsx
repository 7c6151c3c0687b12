import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Rows, ShareLinkSheet, toast, toastError } from '@/components/ui';
import { errorText } from '@/lib/errors';
import { itemsOf } from '@/store/api';
import { useFriendCodeQuery, useFriendRequestsInfiniteQuery, useResetFriendCodeMutation } from '@/store/friends';
import { useSocketEvent } from '@/store/hooks';
import { useMe } from '@/store/session';
import { handleOf } from './names';
import { RelatedRow } from './RelatedRow';

/** Requests that arrive while the code is held out, so that three people can scan and be accepted in a row. */
function JustArrived(): ReactElement | null {
  const [arrived, setArrived] = useState<string[]>([]);
  useSocketEvent('friend:request', ({ id }) => setArrived((ids) => [...ids, id]));
  const requests = itemsOf(useFriendRequestsInfiniteQuery().data).filter(({ id }) => arrived.includes(id));
  if (requests.length === 0) return null;
  return (
    <Rows>
      {requests.map(({ id, user, direction }) => (
        <RelatedRow key={id} user={{ ...user, relation: direction, requestId: id }} inert />
      ))}
    </Rows>
  );
}

export function MyCodeSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('friends');
  const me = useMe();
  const { data, error } = useFriendCodeQuery();
  const [resetCode, resetting] = useResetFriendCodeMutation();
  const [asking, setAsking] = useState(false);

  const reset = async (): Promise<void> => {
    await resetCode().unwrap();
    setAsking(false);
    toast(t('code.wasReset'));
  };
  const scan = (): void => {
    onClose();
    router.push('/scan');
  };
  if (asking) {
    return (
      <ConfirmSheet
        visible
        danger
        title={t('code.resetTitle')}
        message={t('code.resetMessage')}
        confirmLabel={t('code.reset')}
        loading={resetting.isLoading}
        onConfirm={() => void reset().catch(toastError)}
        onClose={() => setAsking(false)}
      />
    );
  }
  return (
    <ShareLinkSheet
      visible={visible}
      onClose={onClose}
      title={t('code.title')}
      subtitle={handleOf(me)}
      message={t('code.message')}
      url={data?.url}
      error={error && errorText(error)}
      action={{ label: t('scan.open'), icon: 'scan-outline', onPress: scan }}
    >
      <JustArrived />
      {data && <Button small variant="text" color="muted" label={t('code.reset')} onPress={() => setAsking(true)} />}
    </ShareLinkSheet>
  );
}
