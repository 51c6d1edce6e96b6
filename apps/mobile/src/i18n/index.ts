import type { Language } from '@lowtide/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en.json';
import sv from './sv.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The type makes a key that is missing from a language a compile error. */
const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  sv: { translation: sv },
};

export const i18n = createInstance().use(initReactI18next);

void i18n.init({ resources, lng: 'en', interpolation: { escapeValue: false } });
