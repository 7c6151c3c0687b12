import type { LevelChart } from '@padel/contract';

export type Spot = { x: number; y: number };
export type Box = { left: number; top: number; right: number; bottom: number };

export type Plot = {
  levelTicks: { y: number; label: string }[];
  timeTicks: { x: number; at: number }[];
  days: number;
  /** A chart's start, each of its matches, and its level today. */
  curveOf(chart: LevelChart): Spot[];
};

const DAY = 86_400_000;
const MIN_SPAN = DAY / 24;
const LEVEL_STEPS = [5, 10, 20, 50, 100, 200];
const MAX_BANDS = 4;
// Leaves room to draw the step that a player's first match made.
const LEAD_IN = 0.04;

/** Round levels, in hundredths, from below the lowest to above the highest. */
function levelMarks(levels: number[]): number[] {
  const hundredths = levels.map((level) => Math.round(level * 100));
  const bandsFor = (step: number): [number, number] => [
    Math.floor(Math.min(...hundredths) / step),
    Math.ceil(Math.max(...hundredths) / step),
  ];
  const step = LEVEL_STEPS.find((size) => bandsFor(size)[1] - bandsFor(size)[0] <= MAX_BANDS) ?? 200;
  const [first, last] = bandsFor(step);
  const [low, high] = first === last ? [first - 1, last + 1] : [first, last];
  return Array.from({ length: high - low + 1 }, (_, index) => (low + index) * step);
}

/** Scales that fit all the charts. */
export function plotOf(charts: LevelChart[], box: Box): Plot {
  const to = Math.max(...charts.map((chart) => Date.parse(chart.to)));
  const earliest = Math.min(to - MIN_SPAN, ...charts.map((chart) => Date.parse(chart.from)));
  const leadIn = (to - earliest) * LEAD_IN;
  const from = earliest - leadIn;
  const marks = levelMarks(charts.flatMap(({ start, points }) => [start, ...points.map(({ after }) => after)]));
  const [low, high] = [Math.min(...marks), Math.max(...marks)];
  const xOf = (at: number): number => box.left + ((box.right - box.left) * (at - from)) / (to - from);
  const yOf = (level: number): number => box.bottom - ((box.bottom - box.top) * (level * 100 - low)) / (high - low);
  const decimals = marks.every((mark) => mark % 10 === 0) ? 1 : 2;

  return {
    days: (to - from) / DAY,
    levelTicks: marks.map((mark) => ({ y: yOf(mark / 100), label: (mark / 100).toFixed(decimals) })),
    timeTicks: [0, 1, 2].map((third) => earliest + ((to - earliest) * third) / 3).map((at) => ({ at, x: xOf(at) })),
    curveOf: ({ from: since, start, points }) => [
      { x: charts.length === 1 ? box.left : xOf(Date.parse(since) - leadIn), y: yOf(start) },
      ...points.map(({ at, after }) => ({ x: xOf(Date.parse(at)), y: yOf(after) })),
      { x: xOf(to), y: yOf(points.at(-1)?.after ?? start) },
    ],
  };
}

/** The index of the spot under a finger. Height counts a little, to tell the matches of one evening apart. */
export function nearest(spots: Spot[], finger: Spot): number {
  const distances = spots.map(({ x, y }) => Math.hypot(x - finger.x, (y - finger.y) / 4));
  return distances.indexOf(Math.min(...distances));
}
