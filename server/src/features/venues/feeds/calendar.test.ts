import { expect, test } from 'vitest';
import { calendarSlots } from './calendar';

// Clocks in Vienna go forward on Sunday 28 March 2027.
const court = { courtLabel: '1', opensAt: 8, closesAt: 22, timeZone: 'Europe/Vienna', now: new Date('2027-03-26T05:00Z') };
const component = (name: string, lines: string) => `BEGIN:${name}\r\n${lines.split(' ').join('\r\n')}\r\nEND:${name}`;
const event = (lines: string) => component('VEVENT', lines);
const slotsOf = (...parts: string[]) => calendarSlots(['BEGIN:VCALENDAR', ...parts, 'END:VCALENDAR'].join('\r\n'), court);
const starts = (slots, status: string) =>
  slots.filter((slot) => slot.status === status).map(({ startAt }) => startAt.toISOString().slice(8, 13));

test.each([
  ['no events', [], []],
  ['a floating time is the venue’s', [event('DTSTART:20270326T183000 DURATION:PT1H')], ['26T17', '26T18']],
  ['a zone that the file does not define', [event('DTSTART;TZID=Europe/London:20270326T180000 DURATION:PT1H')], ['26T18']],
  [
    'cancelled and transparent',
    ['STATUS:CANCELLED', 'TRANSP:TRANSPARENT'].map((how) => event(`DTSTART:20270326T180000Z DURATION:PT1H ${how}`)),
    [],
  ],
  [
    'an old daily booking across the change of clocks, with a day off',
    [event('DTSTART;TZID=Europe/Vienna:20200101T180000 DURATION:PT1H RRULE:FREQ=DAILY;UNTIL=20270329T160000Z EXDATE:20270327T170000Z')],
    ['26T17', '28T16', '29T16'],
  ],
  [
    'a moved occurrence, and another series at its old time',
    [
      event('UID:a DTSTART:20270326T100000Z DURATION:PT1H RRULE:FREQ=DAILY;COUNT=2'),
      event('UID:a RECURRENCE-ID:20270327T100000Z DTSTART:20270327T120000Z DURATION:PT1H'),
      event('UID:b DTSTART:20270301T100000Z DURATION:PT1H RDATE;VALUE=PERIOD:20270330T100000Z/PT2H'),
    ],
    ['26T10', '27T12', '30T10', '30T11'],
  ],
])('%s', (_name, events, taken) => {
  const slots = slotsOf(...events);
  expect(slots).toHaveLength(7 * 14);
  expect(starts(slots, 'taken')).toEqual(taken);
});

test('an all-day event takes the venue’s day', () => {
  expect(starts(slotsOf(event('DTSTART;VALUE=DATE:20270327')), 'taken')).toHaveLength(14);
});

test('hours outside a free/busy list are unknown', () => {
  const slots = slotsOf(component('VFREEBUSY', 'DTSTART:20270326T090000Z DTEND:20270326T120000Z FREEBUSY:20270326T100000Z/PT1H'));
  expect([starts(slots, 'free'), starts(slots, 'taken'), starts(slots, 'unknown').length]).toEqual([['26T09', '26T11'], ['26T10'], 95]);
});

test('opening hours in the file replace the operator’s', () => {
  const mornings = component('AVAILABLE', 'DTSTART:20270101T060000 DTEND:20270101T080000 RRULE:FREQ=WEEKLY;BYDAY=FR');
  expect(starts(slotsOf(component('VAVAILABILITY', mornings)), 'free')).toEqual(['26T05', '26T06']);
});

test('a broken calendar is refused, not taken for free', () => {
  expect(() => slotsOf(event('DTSTART;TZID=Nowhere:20270326T180000'))).toThrow('unknown time zone "Nowhere"');
  expect(() => slotsOf(event('RDATE;VALUE=PERIOD:20270330T100000Z/PT2H'))).toThrow('no DTSTART');
  expect(() => calendarSlots('BEGIN:VCALENDAR\r\nBEGIN:VEVENT\r\nDTSTART:2027', court)).toThrow('cannot be read');
});

test.each([
  ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', []],
  ['FREQ=HOURLY;BYMONTH=2;BYMONTHDAY=30', []],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SA', ['27T10']],
  ['FREQ=DAILY;INTERVAL=5', ['27T10', '01T10']],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', ['31T10']],
])('the endless rule %s is followed through the coming week alone', (rule, taken) => {
  expect(starts(slotsOf(event(`DTSTART:20010102T100000Z DURATION:PT1H RRULE:${rule}`)), 'taken')).toEqual(taken);
});

test('an event that repeats every second is refused', () => {
  expect(() => slotsOf(event('DTSTART:20010102T100000Z DURATION:PT1S RRULE:FREQ=SECONDLY'))).toThrow('repeats too often');
});
