import './plurals';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources, type Language } from '@/locales';
import { setPageLanguage } from './page';
import { createSignal } from './signal';
import { storage } from './storage';

export type LanguageChoice = Language | 'system';

const KEY = 'language';

export const languageChoice = createSignal<LanguageChoice>('system');

function languageOf(choice: LanguageChoice): Language {
  if (choice !== 'system') return choice;
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find((code): code is Language => code !== null && code in resources) ?? 'en';
}

export const i18n = createInstance();
i18n.on('languageChanged', setPageLanguage);
void i18n.use(initReactI18next).init({
  resources,
  lng: languageOf('system'),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});
languageChoice.subscribe((choice) => void i18n.changeLanguage(languageOf(choice)));

export function currentLanguage(): Language {
  return languageOf(languageChoice.get());
}

/** The device's own variant of a language, such as de-AT or en-US, which decides how dates are written. */
export function localeOf(language: string): string {
  return getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? (language === 'en' ? 'en-GB' : language);
}

export async function loadLanguage(): Promise<void> {
  languageChoice.set((await storage.read<LanguageChoice>(KEY)) ?? 'system');
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  languageChoice.set(choice);
  await storage.write(KEY, choice);
}
