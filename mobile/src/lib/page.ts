import { Platform } from 'react-native';

/** What a browser shows around the app. A phone has neither. */
export function setPageTitle(title: string): void {
  if (Platform.OS === 'web') document.title = title;
}

export function setPageLanguage(language: string): void {
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
