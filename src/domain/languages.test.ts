import { selectUiLanguage } from './languages';

it.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-GB'], 'zh-Hant'],
  [['zh-Hans-TW'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['es-ES', 'ja-JP'], 'ja'],
  [['ko-KR'], 'zh-Hant'],
])('maps the device languages %j to %s', (languageTags, expectedLanguage) => {
  expect(selectUiLanguage(languageTags)).toBe(expectedLanguage);
});
