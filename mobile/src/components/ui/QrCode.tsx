import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radius, spacing } from '@/theme';

export function QrCode({ value, label, size = 196 }: { value: string; label: string; size?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} color={colors.ink} backgroundColor={colors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: 'center', padding: spacing.lg, borderRadius: radius.md, backgroundColor: colors.white },
});
