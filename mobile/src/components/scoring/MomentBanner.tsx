import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { grounds, Icon, Text } from '@/components/ui';
import { radius, spacing, tones } from '@/theme';
import { boardSizes } from './boardSizes';
import type { Scored } from './format';
import { nameMoment, type NamedMoment } from './moment';

const LIGHT = { calm: tones.neutral, notable: tones.green, big: tones.gold, won: tones.lime };
const DARK = { ...LIGHT, calm: { ground: 'nightRaised', text: 'onGreen' }, notable: tones.glass } as const;

type Look = { dark?: boolean; scale?: number };

/** Always the same height, so that what it says never moves the pads. */
export function MomentBanner({ match, dark, scale }: Look & { match: Scored }): ReactElement {
  const { t } = useTranslation('scoring');
  return <Banner {...nameMoment(match, t)} dark={dark} scale={scale} />;
}

const Banner = memo(function Banner({ text, hint, weight, icon, dark, scale = 1 }: Look & NamedMoment) {
  const tone = (dark ? DARK : LIGHT)[weight];
  const size = boardSizes(scale);
  const hintSize = { fontSize: 12 * scale, lineHeight: 15 * scale };
  const height = { height: 44 * scale, borderRadius: radius.md * Math.min(scale, 2) };
  return (
    <View testID="moment" style={[styles.banner, height, grounds[tone.ground]]}>
      <View style={styles.line}>
        {icon && <Icon name={icon} size={16 * scale} color={tone.text} />}
        <Text
          variant="strong"
          color={tone.text}
          center
          numberOfLines={hint ? 1 : 2}
          allowFontScaling={false}
          style={[styles.text, size.caption]}
        >
          {text}
        </Text>
      </View>
      {!!hint && (
        <Text variant="caption" color={tone.text} center numberOfLines={1} allowFontScaling={false} style={hintSize}>
          {hint}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingHorizontal: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
