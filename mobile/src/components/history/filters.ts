import type { HistoryFilter } from '@padel/contract';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';

export const FILTER_KINDS = ['result', 'format', 'rated', 'player', 'venue', 'period'] as const;
export const PERIODS = ['days30', 'months3', 'thisYear', 'lastYear'] as const;

export type FilterKind = (typeof FILTER_KINDS)[number];

/** One answer to a filter: how it reads, and what it asks the server for. */
export type Choice = { key: string; label: string; detail?: string; filter: HistoryFilter };
export type Chosen = Partial<Record<FilterKind, Choice>>;

export function filterOf(chosen: Chosen, search: string): HistoryFilter {
  const words = search.trim();
  return Object.assign(words ? { q: words } : {}, ...Object.values(chosen).map((choice) => choice?.filter));
}

/** Whole days by the player's own calendar, both included, in either order. */
export function daysBetween(one: Date, other: Date): HistoryFilter {
  const [first, last] = one <= other ? [one, other] : [other, one];
  return { from: startOfDay(first).toISOString(), to: addDays(startOfDay(last), 1).toISOString() };
}

export function periodFilter(period: (typeof PERIODS)[number], now: Date): HistoryFilter {
  const newYear = startOfYear(now);
  if (period === 'lastYear') return { from: subMonths(newYear, 12).toISOString(), to: newYear.toISOString() };
  const from = { days30: addDays(now, -30), months3: subMonths(now, 3), thisYear: newYear }[period];
  return { from: startOfDay(from).toISOString() };
}
