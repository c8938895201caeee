// Hermes has no Intl.PluralRules; without it, i18next applies English plural rules to Serbian.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import memoize from 'lodash/memoize';
import type { Language } from '../domain/settings/settings';
import { en } from './en';
import { sr } from './sr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createI18n(language: Language): I18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { en: { translation: en }, sr: { translation: sr } },
    initAsync: false,
    // The strings go to native text views, which interpret no markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/**
 * Returns the i18next instance that is fixed to `language`. There is no global language, because
 * the server translates for many users at once.
 */
export const getI18n: (language: Language) => I18n = memoize(createI18n);
