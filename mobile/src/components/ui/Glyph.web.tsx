import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

/** Draws from the page's own cut of the icon font, a tenth of the file that the library would fetch. */
export function Glyph({ name, size, color }: { name: keyof typeof glyphs; size: number; color: string }): ReactElement {
  const look = { color, fontSize: size, lineHeight: size, width: size };
  return (
    <Text aria-hidden style={[styles.glyph, look]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'Ionicons', userSelect: 'none', flexShrink: 0 },
});
