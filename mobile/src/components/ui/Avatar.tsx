import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initials } from '@/lib/format';
import { serverUrl } from '@/lib/server';
import { colors, radius, type ColorName } from '@/theme';
import { Gradient } from './Gradient';
import { grounds } from './paints';
import { Text } from './Text';

type Props = {
  name: string;
  url?: string | null;
  size?: number;
  /** One colour in place of the green-to-gold ring. */
  ring?: ColorName;
};

export function Avatar({ name, url, size = 44, ring }: Props): ReactElement {
  const box = { width: size, height: size };
  const letters = { fontSize: Math.round(size * 0.32), lineHeight: Math.round(size * 0.45) };
  return (
    <View aria-hidden style={[styles.ring, box, ring && grounds[ring]]}>
      {!ring && <Gradient name="ring" style={styles.fill} />}
      <View style={styles.face}>
        <Text variant="button" color="green" allowFontScaling={false} style={letters}>
          {initials(name)}
        </Text>
        {!!url && <Image source={serverUrl(url)} accessibilityLabel={name} recyclingKey={url} style={styles.fill} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderRadius: radius.pill },
  fill: { ...StyleSheet.absoluteFill, borderRadius: radius.pill },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.greenTint,
  },
});
