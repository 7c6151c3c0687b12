import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polyline } from 'react-native-svg';
import { colors } from '@/theme';

const HEIGHT = 64;
const MARGIN = 3;
/** A lead of a point or two should not fill the chart. */
const SMALLEST_REACH = 4;

type Props = {
  /** The lead in points after each point. */
  leads: readonly number[];
  /** How many points had been played when each set but the last ended. */
  setEnds: readonly number[];
  label: string;
};

export function MomentumChart({ leads, setEnds, label }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const top = Math.max(SMALLEST_REACH, ...leads);
  const bottom = Math.min(-SMALLEST_REACH, ...leads);
  const x = (played: number): number => MARGIN + (played / leads.length) * (width - 2 * MARGIN);
  const y = (lead: number): number => MARGIN + ((top - lead) / (top - bottom)) * (HEIGHT - 2 * MARGIN);
  const points = [0, ...leads].map((lead, played) => `${x(played).toFixed(1)},${y(lead).toFixed(1)}`).join(' ');

  return (
    <View accessible role="img" aria-label={label} style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Line x1={0} x2={width} y1={y(0)} y2={y(0)} stroke={colors.line} />
          {setEnds.map((played) => (
            <Line key={played} x1={x(played)} x2={x(played)} y1={0} y2={HEIGHT} stroke={colors.line} strokeDasharray="3 3" />
          ))}
          <Polyline points={points} fill="none" stroke={colors.green} strokeWidth={2.25} strokeLinejoin="round" strokeLinecap="round" />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
