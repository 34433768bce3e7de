import { createInstance } from 'i18next';
import { en } from '@/translations/en';

declare module 'i18next' {
  // eslint-disable-next-line ts/consistent-type-definitions -- only an interface can extend i18next's
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

// Nothing is escaped, as text is never shown as markup.
void i18n.init({ lng: 'en', resources: { en: { translation: en } }, initAsync: false, interpolation: { escapeValue: false }, showSupportNotice: false });

export const t = i18n.t.bind(i18n);
