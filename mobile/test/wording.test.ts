import { findCountries } from '@/lib/countries';
import { datesFor } from '@/lib/dates';
import { formatChange, initials } from '@/lib/format';
import { originOf, reachOf } from '@/lib/reach';

test('days go by the calendar, not by blocks of 24 hours', () => {
  const lateEvening = new Date(2027, 0, 6, 23, 30);
  expect(datesFor('en').day(new Date(2027, 0, 7, 0, 15), lateEvening)).toBe('Tomorrow');
  expect(datesFor('en').day(new Date(2027, 0, 6, 0, 15), lateEvening)).toBe('Today');
  expect(datesFor('de').dayAndTime(new Date(2027, 0, 8, 18), lateEvening)).toBe('Fr., 8. Jan. · 18:00');
});

test.each([
  [0, '0 min'],
  [59.7, '1 h'],
  [84, '1 h 24 min'],
])('%d minutes read as %s', (minutes, text) => expect(datesFor('en').duration(minutes)).toBe(text));

test.each([
  [0.06, '+0.06'],
  [-0.04, '−0.04'],
  [-0.001, '±0.00'],
])('a change of %d reads as %s', (change, text) => expect(formatChange(change)).toBe(text));

test.each([
  ['Lena Maria Berger', 'LB'],
  ['lena_b', 'LB'],
  ['🎾 Öz', '🎾Ö'],
  ['___', '?'],
])('the initials of %s are %s', (name, letters) => expect(initials(name)).toBe(letters));

test.each([
  ['http://localhost:3000/live/x', 'machine'],
  ['http://127.0.0.1/', 'machine'],
  ['http://192.168.1.20:3000/', 'network'],
  ['http://172.31.0.2/', 'network'],
  ['http://club.local/', 'network'],
  ['http://172.32.0.2/', 'internet'],
  ['https://padel.example.org/', 'internet'],
])('%s reaches the %s', (url, reach) => expect(reachOf(url)).toBe(reach));

test.each([
  [' Padel.Example.org/ ', 'https://padel.example.org'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['http://padel.example.org/live/x', 'http://padel.example.org'],
  ['ftp://padel.example.org', null],
  ['', null],
])('the server address "%s" means %s', (typed, origin) => expect(originOf(typed)).toBe(origin));

test('a country is found in either language, whatever the accents', () => {
  expect(findCountries('osterr', 'en')).toEqual([{ code: 'AT', name: 'Austria' }]);
  expect(findCountries('Germany', 'de')).toEqual([{ code: 'DE', name: 'Deutschland' }]);
});
