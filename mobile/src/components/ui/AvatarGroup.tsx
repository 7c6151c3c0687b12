import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Avatar } from './Avatar';
import { Inline } from './Layout';

export function AvatarGroup({
  people,
  size = 36,
}: {
  people: readonly { name: string; url?: string | null }[];
  size?: number;
}): ReactElement {
  return (
    <Inline gap="none">
      {people.map((person, index) => (
        <View key={index} style={index > 0 && styles.overlap}>
          <Avatar name={person.name} url={person.url} size={size} />
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  overlap: { marginLeft: -spacing.sm },
});
