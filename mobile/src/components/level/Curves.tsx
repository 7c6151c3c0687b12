import type { LevelChart } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { useDates } from '@/lib/dates';
import { formatLevel } from '@/lib/format';
import { colors, fonts, tones } from '@/theme';
import { nearest, plotOf, type Spot } from './plot';

/** Friends' curves differ in dash as well as in colour. */
export const FRIEND_LINES = [
  { tone: 'violet', dash: '5 4' },
  { tone: 'gold', dash: '10 4' },
  { tone: 'coral', dash: '1 5' },
] as const;

type Props = {
  mine: LevelChart;
  /** In the order of `FRIEND_LINES`. */
  friends: (LevelChart | undefined)[];
  selected: number;
  onSelect: (index: number) => void;
};

const HEIGHT = 176;
const MAX_DOTS = 25;
const AXIS = { fontSize: 11, fontFamily: fonts.body, fill: colors.muted };
const STROKE = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' } as const;

const pointsOf = (spots: Spot[]): string => spots.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

function tickFormat(days: number): Intl.DateTimeFormatOptions {
  if (days < 1) return { timeStyle: 'short' };
  return days < 200 ? { day: 'numeric', month: 'short' } : { month: 'short', year: 'numeric' };
}

export function Curves({ mine, friends, selected, onSelect }: Props): ReactElement {
  const { t } = useTranslation('level');
  const dates = useDates();
  const [width, setWidth] = useState(320);
  const box = { left: 32, top: 10, right: width - 8, bottom: HEIGHT - 24 };
  const plot = plotOf([mine, ...friends.filter((chart) => chart !== undefined)], box);
  const curve = plot.curveOf(mine);
  const matches = curve.slice(1, -1);
  const ball = matches[selected] ?? curve.at(-1);
  const ground = [box.right, curve[0]?.x ?? box.left].map((x) => ({ x, y: box.bottom }));
  const ends = { before: formatLevel(mine.start), after: formatLevel(mine.points.at(-1)?.after ?? mine.start) };
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    onSelect(nearest(matches, { x: nativeEvent.locationX, y: nativeEvent.locationY }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('chart.label')}. ${t('change.fromTo', ends)}`}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => matches.length > 0}
      onResponderGrant={touch}
      onResponderMove={touch}
      style={styles.chart}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={width} height={HEIGHT}>
          <Polygon points={pointsOf([...curve, ...ground])} fill={colors.greenTint} opacity={0.7} />
          {plot.levelTicks.map(({ y, label }) => (
            <G key={label}>
              <Line x1={box.left} x2={width} y1={y} y2={y} stroke={colors.line} />
              <SvgText {...AXIS} x={0} y={y + 4}>
                {label}
              </SvgText>
            </G>
          ))}
          {plot.timeTicks.map(({ x, at }) => (
            <SvgText key={at} {...AXIS} x={x - 8} y={HEIGHT - 4}>
              {dates.format(at, tickFormat(plot.days))}
            </SvgText>
          ))}
          {FRIEND_LINES.map(({ tone, dash }, index) => {
            const chart = friends[index];
            const look = { ...STROKE, stroke: colors[tones[tone].text], strokeWidth: 2, strokeDasharray: dash };
            return chart && <Polyline key={tone} points={pointsOf(plot.curveOf(chart))} {...look} />;
          })}
          <Polyline points={pointsOf(curve)} {...STROKE} stroke={colors.green} strokeWidth={2.75} />
          {matches.length <= MAX_DOTS && matches.map(({ x, y }, index) => <Circle key={index} cx={x} cy={y} r={3} fill={colors.green} />)}
          {ball && <Circle cx={ball.x} cy={ball.y} r={6} fill={colors.lime} stroke={colors.greenDark} strokeWidth={2} />}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, userSelect: 'none' },
  // Touches then land on the chart itself, and their location is measured from its corner.
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
