import { localeOf } from './i18n';

/** Says the text in place of whatever is still being said. A device with no voice stays silent. */
export function speak(text: string, language: string): void {
  import('expo-speech')
    .then(async (speech) => {
      await speech.stop();
      speech.speak(text, { language: localeOf(language) });
    })
    .catch(() => undefined);
}
