import type { PublicUser } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Row, Text } from '@/components/ui';
import { formatLevel, joinFacts } from '@/lib/format';
import { handleOf, nameOf } from './names';

type Props = {
  user: PublicUser;
  /** Follows the username. */
  fact?: string;
  /** Replaces the whole second line. */
  detail?: ReactNode;
  /** Buttons take the level's place, which moves into the second line. */
  actions?: ReactNode;
  /** Opens the profile when left out; null makes the row inert. */
  onPress?: (() => void) | null;
};

export function PlayerRow({ user, fact, detail, actions, onPress = () => router.push(`/player/${user.id}`) }: Props): ReactElement {
  const name = nameOf(user);
  const level = formatLevel(user.level);
  const facts = (
    <Text variant="caption" numberOfLines={2} grow>
      {joinFacts(handleOf(user), !!actions && level, fact)}
    </Text>
  );
  const figure = (
    <Text variant="figure" color="green">
      {level}
    </Text>
  );
  return (
    <Row
      label={name}
      leading={<Avatar name={name} url={user.avatarUrl} />}
      detail={detail ?? facts}
      trailing={!actions && figure}
      actions={actions}
      onPress={onPress ?? undefined}
    />
  );
}
