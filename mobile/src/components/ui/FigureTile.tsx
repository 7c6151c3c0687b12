import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, type Tone } from '@/theme';
import { grounds } from './paints';
import { Text } from './Text';

/** Tiles share the width of their `Inline` equally. */
export function FigureTile({ figure, caption, tone = 'green' }: { figure: string | number; caption: string; tone?: Tone }): ReactElement {
  const { ground, text } = tones[tone];
  return (
    <View accessible style={[styles.tile, grounds[ground]]}>
      <Text variant="heading" color={text} tabular center>
        {figure}
      </Text>
      <Text variant="caption" color={text} center>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
});
