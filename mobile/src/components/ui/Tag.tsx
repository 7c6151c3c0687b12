import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { grounds } from './paints';
import { Text } from './Text';

/** As wide as its text in a row; in a column, put it in an `Inline`. */
export function Tag({ label, tone = 'green', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactElement {
  const { ground, text } = tones[tone];
  return (
    <View style={[styles.tag, grounds[ground]]}>
      {icon && <Icon name={icon} size={icon === 'ellipse' ? 7 : 12} color={text} />}
      <Text variant="label" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
