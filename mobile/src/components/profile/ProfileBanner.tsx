import type { PublicUser } from '@padel/contract';
import type { ReactElement } from 'react';
import { handleOf } from '@/components/friends/names';
import { Avatar, Column, Inline, Text } from '@/components/ui';

export function ProfileBanner({ user }: { user: Pick<PublicUser, 'displayName' | 'username' | 'avatarUrl'> }): ReactElement {
  return (
    <Inline gap="lg">
      <Avatar name={user.displayName} url={user.avatarUrl} size={76} ring="lime" />
      <Column grow gap="none">
        <Text variant="heading" heading={2} color="white">
          {user.displayName}
        </Text>
        <Text color="white">{handleOf(user)}</Text>
      </Column>
    </Inline>
  );
}
