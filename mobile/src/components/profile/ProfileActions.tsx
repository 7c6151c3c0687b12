import type { Profile } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendship } from '@/components/friends/useFriendship';
import { Button } from '@/components/ui';

/** The pinned bar of another player's profile. */
export function ProfileActions({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('friends');
  const { add, accept, decline, cancel, busy } = useFriendship(profile);
  const { id, relation } = profile;

  if (relation === 'none') return <Button grow icon="person-add" label={t('request.addFriend')} loading={busy} onPress={add} />;
  if (relation === 'sent') return <Button grow variant="secondary" label={t('request.cancel')} loading={busy} onPress={cancel} />;
  if (relation === 'received') {
    return (
      <>
        <Button grow variant="secondary" label={t('request.decline')} disabled={busy} onPress={decline} />
        <Button grow label={t('request.accept')} disabled={busy} onPress={accept} />
      </>
    );
  }
  return (
    <>
      <Button
        grow
        variant="secondary"
        icon="chatbubble-outline"
        label={t('profile.message')}
        onPress={() => router.push(`/messages/with/${id}`)}
      />
      <Button grow icon="calendar-outline" label={t('profile.invite')} onPress={() => router.push(`/session/new?invite=${id}`)} />
    </>
  );
}
