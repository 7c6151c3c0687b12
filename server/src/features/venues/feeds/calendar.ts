// A court's iCalendar file tells when it is taken. The hours that are left of its day are free.
import { runInNewContext } from 'node:vm';
import { TZDate } from '@date-fns/tz';
import ICAL from 'ical.js';
import { DAY, HOUR } from '../../../clock';
import { DAYS_AHEAD, type Slot } from '../slots';

type Component = InstanceType<typeof ICAL.Component>;
type Property = InstanceType<typeof ICAL.Property>;
type Time = InstanceType<typeof ICAL.Time>;
type Recur = InstanceType<typeof ICAL.Recur>;
type Period = { start: number; end: number };

export type Window = Period & { timeZone: string };
export type Court = { courtLabel: string; opensAt: number; closesAt: number; timeZone: string; now: Date };

const READING_MS = 3000;
const STEPS_PER_RULE = 5000;

const overlap = (one: Period, other: Period): boolean => one.start < other.end && other.start < one.end;
const holds = (outer: Period, inner: Period): boolean => outer.start <= inner.start && inner.end <= outer.end;
const wordOf = (component: Component, name: string): string => String(component.getFirstPropertyValue(name)).toUpperCase();

/** A zone that the file does not define is looked up by its name, and a floating time is the venue's. */
function instantOf(time: Time, property: Property, { timeZone }: Window): number {
  if (!time.isDate && time.zone.tzid !== 'floating') return time.toUnixTime() * 1000;
  const zone = property.getFirstParameter('tzid') ?? timeZone;
  const instant = +new TZDate(time.year, time.month - 1, time.day, time.hour, time.minute, time.second, zone);
  if (Number.isNaN(instant)) throw new Error(`it uses the unknown time zone "${zone}"`);
  return instant;
}

function instantsOf(component: Component, name: string, window: Window): number[] {
  return component
    .getAllProperties(name)
    .flatMap((property) => property.getValues().map((time: Time) => instantOf(time, property, window)));
}

function periodOf(period: InstanceType<typeof ICAL.Period>, property: Property, window: Window): Period {
  return { start: instantOf(period.start, property, window), end: instantOf(period.getEnd(), property, window) };
}

const dayOf = (time: Time): number => Date.UTC(time.year, time.month - 1, time.day);

/** The times of a rule around a period. The library alone walks there from the first, and looks for a next one for ever. */
function* timesAround(rule: Recur, first: Time, { start, end }: Period): Generator<Time> {
  // Two days cover every zone, so that times are left out without the costly look at theirs.
  const [from, to] = [start - 2 * DAY, end + 2 * DAY];
  const begin = first.clone();
  if (!rule.count && rule.freq !== 'MONTHLY' && rule.freq !== 'YEARLY') {
    // Such a rule repeats itself after as many weeks as its interval.
    const cycleDays = 7 * rule.interval;
    begin.adjust(Math.max(0, Math.floor((from - DAY - dayOf(first)) / DAY / cycleDays)) * cycleDays, 0, 0, 0);
  }
  const times = rule.iterator(begin);
  const fits = times.check_contracting_rules.bind(times);
  let steps = 0;
  times.check_contracting_rules = () => {
    if (++steps > STEPS_PER_RULE) throw new Error('an event repeats too often');
    return dayOf(times.last) > to || fits();
  };
  for (let time = times.next(); time && dayOf(time) <= to; time = times.next()) if (dayOf(time) >= from) yield time;
}

/** When an event takes place, leaving out the occurrences that start at a time in `moved`. */
function occurrences(event: Component, window: Window, moved: number[] = []): Period[] {
  const startProperty = event.getFirstProperty('dtstart');
  if (!startProperty) throw new Error('an event has no DTSTART');
  const { startDate, endDate } = new ICAL.Event(event, { exceptions: [] });
  const length = instantOf(endDate, event.getFirstProperty('dtend') ?? startProperty, window) - instantOf(startDate, startProperty, window);
  const from = (time: Time, property: Property): Period => {
    const start = instantOf(time, property, window);
    return { start, end: start + length };
  };

  const periods = [from(startDate, startProperty)];
  for (const property of event.getAllProperties('rdate')) {
    periods.push(
      ...property.getValues().map((value) => (value instanceof ICAL.Period ? periodOf(value, property, window) : from(value, property))),
    );
  }
  for (const property of event.getAllProperties('rrule')) {
    const rule = (property.getFirstValue() as Recur).clone();
    const until = rule.until ? instantOf(rule.until, startProperty, window) + (rule.until.isDate ? DAY - 1 : 0) : Infinity;
    const last = Math.min(until, window.end);
    if (last + length < window.start) continue;
    rule.until = null;
    for (const time of timesAround(rule, startDate, { start: window.start - length, end: last })) {
      const period = from(time, startProperty);
      if (period.start > last) break;
      periods.push(period);
    }
  }
  const skipped = new Set([...instantsOf(event, 'exdate', window), ...moved]);
  return periods.filter((period) => !skipped.has(period.start) && overlap(period, window));
}

function eventPeriods(events: Component[], window: Window, counts: (event: Component) => boolean = () => true): Period[] {
  const moved = new Map<string, number[]>();
  for (const event of events) {
    const uid = wordOf(event, 'uid');
    moved.set(uid, [...(moved.get(uid) ?? []), ...instantsOf(event, 'recurrence-id', window)]);
  }
  return events
    .filter(counts)
    .flatMap((event) => occurrences(event, window, event.hasProperty('recurrence-id') ? [] : moved.get(wordOf(event, 'uid'))));
}

function rangeOf(component: Component, window: Window): Period {
  return { start: instantsOf(component, 'dtstart', window)[0] ?? -Infinity, end: instantsOf(component, 'dtend', window)[0] ?? Infinity };
}

/** `covered` is what the file speaks about, and `open` is null unless it gives opening hours. */
export type Bookings = { taken: Period[]; covered: Period[]; open: Period[] | null };

export function readCalendar(text: string, window: Window): Bookings {
  const parsed = ICAL.parse(text.trim()) as unknown[];
  const roots = (typeof parsed[0] === 'string' ? [parsed] : parsed).map((data) => new ICAL.Component(data as unknown[]));
  const all = (name: string): Component[] => roots.flatMap((root) => (root.name === name ? [root] : root.getAllSubcomponents(name)));
  const [events, busyLists, openings] = [all('vevent'), all('vfreebusy'), all('vavailability')];

  const blocks = (event: Component): boolean => wordOf(event, 'status') !== 'CANCELLED' && wordOf(event, 'transp') !== 'TRANSPARENT';
  const busy = busyLists
    .flatMap((list) => list.getAllProperties('freebusy'))
    .filter((property) => property.getFirstParameter('fbtype')?.toUpperCase() !== 'FREE')
    .flatMap((property) => property.getValues().map((period) => periodOf(period, property, window)));
  const open = openings.flatMap((opening) =>
    eventPeriods(opening.getAllSubcomponents('available'), window).filter((period) => overlap(period, rangeOf(opening, window))),
  );
  return {
    taken: [...eventPeriods(events, window, blocks), ...busy],
    covered: busyLists.length > 0 ? busyLists.map((list) => rangeOf(list, window)) : [window],
    open: openings.length > 0 ? open : null,
  };
}

/** One slot an hour for the coming week. */
export function calendarSlots(text: string, { courtLabel, opensAt, closesAt, timeZone, now }: Court): Slot[] {
  const window = { start: +now - DAY, end: +now + (DAYS_AHEAD + 1) * DAY, timeZone };
  let bookings: Bookings;
  try {
    // Each rule is bounded, but a file can hold any number of them.
    bookings = runInNewContext('read()', { read: () => readCalendar(text, window) }, { timeout: READING_MS });
  } catch (error) {
    throw new Error(`The calendar cannot be read: ${(error as Error).message}`);
  }
  const { taken, covered, open } = bookings;
  const today = new TZDate(now, timeZone);
  const hourOf = (day: number, hour: number): number =>
    +new TZDate(today.getFullYear(), today.getMonth(), today.getDate() + day, hour, timeZone);

  const slots: Slot[] = [];
  for (let day = 0; day < DAYS_AHEAD; day++) {
    const closes = hourOf(day, open ? 24 : closesAt);
    for (let start = hourOf(day, open ? 0 : opensAt); start < closes; start += HOUR) {
      const hour = { start, end: start + HOUR };
      if (open && !open.some((period) => holds(period, hour))) continue;
      const status = taken.some((period) => overlap(period, hour))
        ? 'taken'
        : covered.some((period) => holds(period, hour))
          ? 'free'
          : 'unknown';
      slots.push({ courtLabel, startAt: new Date(hour.start), endAt: new Date(hour.end), status });
    }
  }
  return slots;
}
