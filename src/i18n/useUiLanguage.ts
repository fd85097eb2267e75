import { useTranslation } from 'react-i18next';
import type { UiLanguage } from '../domain/languages';

export const LANGUAGE_NAMES: Record<UiLanguage, string> = {
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
  ja: '日本語',
  en: 'English',
};

export function useUiLanguage(): UiLanguage {
  return useTranslation().i18n.language as UiLanguage;
}
