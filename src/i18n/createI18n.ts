import { createInstance, type i18n } from 'i18next';
import type { Language } from '../types/settings';
import * as en from './locales/en';
import * as id from './locales/id';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: { ...en } }, id: { translation: { ...id } } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
