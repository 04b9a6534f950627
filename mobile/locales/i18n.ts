import { type Locale, LOCALES } from '@hongdee/contract/locales';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as th from './th';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the phone's languages that the app has, or English. */
function getDeviceLocale(): Locale {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((code): code is Locale => LOCALES.includes(code as Locale)) ?? 'en';
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, and i18next then picks `_one` in Thai too, so Thai defines both plural forms.
void i18n.use(initReactI18next).init({
  lng: getDeviceLocale(),
  resources: { en: { translation: { ...en } }, th: { translation: { ...th } } },
  interpolation: { escapeValue: false },
});

export function applyLocale(chosenLocale: Locale | null): void {
  void i18n.changeLanguage(chosenLocale ?? getDeviceLocale());
}
