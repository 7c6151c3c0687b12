import type { RelatedUser } from '@padel/contract';
import { useTranslation } from 'react-i18next';
import { toast, toastError } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import {
  useAcceptFriendRequestMutation,
  useCancelFriendRequestMutation,
  useDeclineFriendRequestMutation,
  useSendFriendRequestMutation,
} from '@/store/friends';

type Friendship = Record<'add' | 'accept' | 'decline' | 'cancel', () => void> & { busy: boolean };

/** The steps of a friend request with one player. Each says how it went. */
export function useFriendship({ id: userId, requestId, displayName: name }: RelatedUser): Friendship {
  const { t } = useTranslation('friends');
  const [send, sending] = useSendFriendRequestMutation();
  const [accept, accepting] = useAcceptFriendRequestMutation();
  const [decline, declining] = useDeclineFriendRequestMutation();
  const [cancel, cancelling] = useCancelFriendRequestMutation();
  const request = { params: { id: requestId ?? '' } };
  const report = (state: 'pending' | 'accepted'): void => {
    haptics.success();
    toast(t(`request.${state}`, { name }));
  };

  return {
    busy: [sending, accepting, declining, cancelling].some(({ isLoading }) => isLoading),
    add: () =>
      void send({ body: { userId } })
        .unwrap()
        .then(({ state }) => report(state), toastError),
    accept: () =>
      void accept(request)
        .unwrap()
        .then(() => report('accepted'), toastError),
    decline: () => void decline(request).unwrap().catch(toastError),
    cancel: () => void cancel(request).unwrap().catch(toastError),
  };
}
