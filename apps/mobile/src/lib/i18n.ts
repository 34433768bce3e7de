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

const resources = { en: { translation: en } };
const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getLocales().find(({ languageCode }) => languageCode && languageCode in resources)?.languageCode ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Nothing is escaped, as text is never shown as markup.
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});

/** The language is chosen once, at launch, so this serves inside and outside components alike. */
export const t = i18n.t.bind(i18n);
