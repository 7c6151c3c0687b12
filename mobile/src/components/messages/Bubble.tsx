import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Text } from '@/components/ui';
import { colors, radius, spacing } from '@/theme';

type Props = { own: boolean; body: string; caption: string; failed?: boolean; card?: ReactNode; children?: ReactNode };

export function Bubble({ own, body, caption, failed, card, children }: Props): ReactElement {
  return (
    <Column gap="xs" style={[styles.message, own && styles.right]}>
      {card && (
        <Card flush style={styles.card}>
          {card}
        </Card>
      )}
      {!!body && (
        <View style={[styles.bubble, own && styles.own]}>
          <Text selectable color={own ? 'white' : 'ink'}>
            {body}
          </Text>
        </View>
      )}
      <Text variant="caption" color={failed ? 'coral' : 'muted'} style={own && styles.ownCaption}>
        {caption}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', paddingVertical: spacing.xs },
  right: { alignItems: 'flex-end' },
  card: { width: '85%' },
  ownCaption: { textAlign: 'right' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  own: { backgroundColor: colors.green },
});
