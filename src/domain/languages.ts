export const UI_LANGUAGES = ['zh-Hant', 'zh-Hans', 'ja', 'en'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function matchUiLanguage(languageTag: string): UiLanguage | undefined {
  const [language, ...subtags] = languageTag.split('-');
  if (language === 'ja' || language === 'en') return language;
  if (language !== 'zh') return undefined;
  if (subtags.includes('Hans')) return 'zh-Hans';
  return subtags.some(subtag => subtag === 'Hant' || TRADITIONAL_CHINESE_REGIONS.includes(subtag))
    ? 'zh-Hant'
    : 'zh-Hans';
}

/** Returns the first supported language among the device's BCP 47 tags. The script outranks the region. */
export function selectUiLanguage(deviceLanguageTags: string[]): UiLanguage {
  return deviceLanguageTags.map(matchUiLanguage).find(language => language !== undefined) ?? 'zh-Hant';
}

export function isChinese(language: UiLanguage): boolean {
  return language.startsWith('zh');
}
