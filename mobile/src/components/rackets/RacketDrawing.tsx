import type { RacketShape } from '@padel/contract';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/theme';

const HEADS: Record<RacketShape, string> = {
  round: 'M24 2a15 15 0 0 1 9 27l-6.5 7h-5L15 29a15 15 0 0 1 9-27Z',
  teardrop: 'M24 2c9 0 14.5 6 14.5 13S31 29 26.5 36h-5C17 29 9.5 22 9.5 15S15 2 24 2Z',
  diamond: 'M18 2h12c5 1 9 6 9 11 0 4-8 16-12.5 23h-5C17 29 9 17 9 13c0-5 4-10 9-11Z',
};
const HOLES = [10, 15, 20].flatMap((y) => [19, 24, 29].map((x) => ({ x, y })));

export function RacketDrawing({ shape, size = 44 }: { shape: RacketShape; size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={`${HEADS[shape]}M21 28h6l-3 5Z`} fillRule="evenodd" fill={colors.green} />
      <Path d="M24 37.5v8" stroke={colors.ink} strokeWidth={4.5} strokeLinecap="round" />
      {HOLES.map(({ x, y }) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={1.2} fill={colors.lime} />
      ))}
    </Svg>
  );
}
