import type { PublicUser } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Column, Row, Text } from '@/components/ui';
import { formatLevel, joinFacts } from '@/lib/format';
import { handleOf, nameOf } from './names';

type Props = {
  user: PublicUser;
  /** Follows the username. */
  fact?: string;
  /** Replaces the whole second line. */
  detail?: ReactNode;
  /** Buttons take the level's place, which moves under the username. */
  actions?: ReactNode;
  /** Opens the profile when left out; null makes the row inert. */
  onPress?: (() => void) | null;
};

export function PlayerRow({ user, fact, detail, actions, onPress = () => router.push(`/player/${user.id}`) }: Props): ReactElement {
  const name = nameOf(user);
  const level = formatLevel(user.level);
  const lines = actions ? [handleOf(user), joinFacts(level, fact)] : [joinFacts(handleOf(user), fact)];
  const facts = (
    <Column grow gap="none">
      {lines.map((line) => (
        <Text key={line} variant="caption" numberOfLines={actions ? 1 : 2}>
          {line}
        </Text>
      ))}
    </Column>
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
