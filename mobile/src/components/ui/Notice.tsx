import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, tones, type Tone } from '@/theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { grounds } from './paints';
import { Text } from './Text';

type Props = { text: string; tone?: Tone; icon?: IconName; action?: Action };

/** A tinted line that stays on the screen. Coral ones are errors, and interrupt a screen reader. */
export function Notice({ text, tone = 'gold', icon, action }: Props): ReactElement {
  const { ground, text: ink } = tones[tone];
  const failed = tone === 'coral';
  return (
    <View role={failed ? 'alert' : 'status'} style={[styles.notice, grounds[ground]]}>
      <Icon name={icon ?? (failed ? 'alert-circle' : 'information-circle')} size={18} color={ink} />
      <Text variant="label" color={ink} grow style={styles.text}>
        {text}
      </Text>
      {action && <Button {...action} small variant="text" color={ink} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  text: { paddingVertical: spacing.md },
  action: { maxWidth: '45%', paddingHorizontal: spacing.xs },
});
