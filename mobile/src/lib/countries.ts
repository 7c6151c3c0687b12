import { getLocales } from 'expo-localization';
import german from 'i18n-iso-countries/langs/de.json';
import english from 'i18n-iso-countries/langs/en.json';

type Names = Record<string, string | string[]>;

const namesIn = (language: string): Names => (language === 'de' ? german : english).countries;

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export function countryName(code: string, language: string): string {
  return [namesIn(language)[code] ?? code].flat()[0] ?? code;
}

/** Matches a country's code, or any of its names in either language, whatever the accents. */
export function findCountries(search: string, language: string): { code: string; name: string }[] {
  const wanted = plain(search.trim());
  const collator = new Intl.Collator(language);
  return Object.keys(english.countries)
    .filter((code) => plain(code) === wanted || plain([namesIn('en')[code], namesIn('de')[code]].flat().join('\n')).includes(wanted))
    .map((code) => ({ code, name: countryName(code, language) }))
    .sort((one, other) => collator.compare(one.name, other.name));
}

export function deviceCountry(): string | null {
  const region = getLocales()[0]?.regionCode;
  return region && region in english.countries ? region : null;
}
