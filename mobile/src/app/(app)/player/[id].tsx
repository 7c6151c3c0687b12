import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FriendMatches } from '@/components/profile/FriendMatches';
import { ProfileActions } from '@/components/profile/ProfileActions';
import { ProfileBanner } from '@/components/profile/ProfileBanner';
import { ProfileFacts } from '@/components/profile/ProfileFacts';
import { ProfileMenu } from '@/components/profile/ProfileMenu';
import { EmptyState, QueryView, Screen } from '@/components/ui';
import { isGone } from '@/lib/http';
import { usePlayerProfileQuery } from '@/store/profiles';
import { useMe } from '@/store/session';

export default function Player(): ReactElement {
  const { t } = useTranslation('friends');
  const me = useMe();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlayerProfileQuery({ params: { id } });
  const profile = isGone(query.error) ? undefined : query.currentData;
  if (id === me.id) return <Redirect href="/profile" />;

  if (!profile) {
    const missing = <EmptyState icon="person-outline" title={t('profile.goneTitle')} message={t('profile.goneMessage')} />;
    return (
      <Screen title={t('profile.title')} banner="green">
        <QueryView query={query} missing={missing}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const isFriend = profile.relation === 'friend';
  return (
    <Screen
      title={t('profile.title')}
      banner="green"
      bannerContent={<ProfileBanner user={profile} />}
      actions={<ProfileMenu profile={profile} />}
      footer={<ProfileActions profile={profile} />}
      scroll={!isFriend}
    >
      {isFriend ? (
        <FriendMatches profile={profile} />
      ) : (
        <>
          <ProfileFacts profile={profile} />
          <EmptyState icon="lock-closed-outline" title={t('profile.privateTitle')} message={t('profile.privateMessage')} />
        </>
      )}
    </Screen>
  );
}
