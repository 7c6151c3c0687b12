import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates, type Moment } from '@/lib/dates';
import { radius, spacing } from '@/theme';
import { Card } from './Card';
import { Column } from './Layout';
import { grounds } from './paints';
import { Text } from './Text';

type Props = {
  date: Moment;
  title: string;
  facts?: string;
  /** Usually a `Tag`. */
  trailing?: ReactNode;
  /** Sets the title in the figure font, for a score. */
  figure?: boolean;
  color?: 'green' | 'violet' | 'muted';
  onPress?: () => void;
  testID?: string;
};

export function DateCard({ date, title, facts, trailing, figure, color = 'green', onPress, testID }: Props): ReactElement {
  const dates = useDates();
  return (
    <Card onPress={onPress} testID={testID} style={styles.card}>
      <View style={[styles.block, grounds[color]]}>
        <Text variant="figure" color="white">
          {dates.format(date, { day: '2-digit' }).replace('.', '')}
        </Text>
        <Text variant="overline" color="white" style={styles.month}>
          {dates.format(date, { month: 'short' })}
        </Text>
      </View>
      <Column grow gap="none">
        <Text variant={figure ? 'figure' : 'strong'} numberOfLines={2}>
          {title}
        </Text>
        {!!facts && (
          <Text variant="caption" numberOfLines={2}>
            {facts}
          </Text>
        )}
      </Column>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  block: { minWidth: 48, minHeight: 48, alignItems: 'center', justifyContent: 'center', padding: spacing.xs, borderRadius: radius.md },
  month: { letterSpacing: 0.2, lineHeight: 13 },
  trailing: { maxWidth: '40%', alignItems: 'flex-end', gap: spacing.xs },
});
