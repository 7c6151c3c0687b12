import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { grounds } from './paints';

type Props = { icon: IconName; tone?: Tone; size?: number; square?: boolean };

export function IconDisc({ icon, tone = 'green', size = 44, square }: Props): ReactElement {
  const shape = { width: size, height: size, borderRadius: square ? size / 3 : size / 2 };
  return (
    <View style={[styles.disc, shape, grounds[tones[tone].ground]]}>
      <Icon name={icon} size={Math.round(size * 0.44)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
