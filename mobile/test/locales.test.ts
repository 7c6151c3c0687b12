import { errorStatus } from '@padel/contract';
import { errorText } from '@/lib/errors';
import { resources } from '@/locales';

const flatten = (node, path = []) =>
  typeof node === 'string' ? [[path.join('.'), node]] : Object.entries(node).flatMap(([key, child]) => flatten(child, [...path, key]));
const english = new Map(flatten(resources.en));
const german = new Map(flatten(resources.de));
const placeholders = (text) => [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((name) => name !== 'count').sort();

test('English and German have the same keys', () => {
  expect([...german.keys()].sort()).toEqual([...english.keys()].sort());
});

test('no text is empty, and a translation fills in the same values', () => {
  const faulty = [...english].filter(
    ([key, text]) => !text || !german.get(key) || `${placeholders(text)}` !== `${placeholders(german.get(key))}`,
  );
  expect(faulty).toEqual([]);
});

test('every plural has both forms', () => {
  const plurals = [...english.keys()].filter((key) => key.endsWith('_one'));
  expect(plurals.filter((key) => !english.has(key.replace(/_one$/, '_other')))).toEqual([]);
});

test('an error is worded by its code, else by the server', () => {
  expect(errorText({ status: errorStatus.username_taken, code: 'username_taken', message: 'taken' })).toBe(
    'That username is taken. Try another.',
  );
  expect(errorText({ status: 400, code: 'from_a_newer_server', message: 'Say this' })).toBe('Say this');
  expect(errorText(undefined)).toBe('That didn’t work. Try again.');
});
