import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/translations/en';

declare module 'i18next' {
  // eslint-disable-next-line ts/consistent-type-definitions -- only an interface can extend i18next's
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The blocks of Hebrew, Arabic and the other scripts that run from right to left. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/**
 * Keeps a name in such a script from reordering the English around it. The left-to-right mark is for a line that
 * starts with the name, as a line takes the direction of its first letter.
 */
export function isolate(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069` : text;
}

const resources = { en: { translation: en } };
const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getLocales().find(({ languageCode }) => languageCode && languageCode in resources)?.languageCode ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text is never shown as markup, so inserted values need no other escaping.
  interpolation: { escape: isolate },
  showSupportNotice: false,
});

/** The language is chosen once, at launch, so this serves inside and outside components alike. */
export const t = i18n.t.bind(i18n);
