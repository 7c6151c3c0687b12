import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerRow } from '@/components/friends/PlayerRow';
import { Button, EmptyState, List, Sheet, toastError } from '@/components/ui';
import { useBlockedPlayersInfiniteQuery, useUnblockPlayerMutation } from '@/store/friends';

export function BlockedSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('friends');
  const blocked = useBlockedPlayersInfiniteQuery();
  const [unblockPlayer] = useUnblockPlayerMutation();
  const unblock = (userId: string): void => void unblockPlayer({ params: { userId } }).unwrap().catch(toastError);
  return (
    <Sheet visible scroll={false} title={t('own.blockedPlayers')} onClose={onClose}>
      <List
        grouped
        query={blocked}
        keyOf={({ id }) => id}
        renderItem={(user) => (
          <PlayerRow
            user={user}
            onPress={null}
            actions={
              <Button
                small
                variant="secondary"
                label={t('own.unblock')}
                name={t('own.unblockNamed', { name: user.displayName })}
                onPress={() => unblock(user.id)}
              />
            }
          />
        )}
        empty={<EmptyState icon="ban-outline" title={t('own.nobodyBlocked')} message={t('own.nobodyBlockedMessage')} />}
      />
    </Sheet>
  );
}
