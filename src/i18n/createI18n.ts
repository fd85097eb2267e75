// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { UiLanguage } from '../domain/languages';
import en from './en.json';
import ja from './ja.json';
import zhHans from './zh-Hans.json';
import zhHant from './zh-Hant.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof zhHant };
  }
}

/** The type makes a key that is missing from any language a compile error. */
const RESOURCES: Record<UiLanguage, { translation: typeof zhHant }> = {
  'zh-Hant': { translation: zhHant },
  'zh-Hans': { translation: zhHans },
  ja: { translation: ja },
  en: { translation: en },
};

export function createI18n(language: UiLanguage): i18n {
  const instance = createInstance();
  void instance.init({ lng: language, resources: RESOURCES, initAsync: false, interpolation: { escapeValue: false } });
  return instance;
}
