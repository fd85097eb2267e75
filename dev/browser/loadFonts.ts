import japaneseCss from '@fontsource-variable/noto-sans-jp/index.css?inline';
import simplifiedCss from '@fontsource-variable/noto-sans-sc/index.css?inline';
import traditionalCss from '@fontsource-variable/noto-sans-tc/index.css?inline';
import { findKey, without } from 'es-toolkit';
import { selectUiLanguage } from '../../src/domain/languages';
import { FONT_FAMILIES, FONT_WEIGHTS, type FontWeightName } from '../../src/theme/typography';

/** Loads the app's fonts, and adds Noto Sans CJK to each family in the role of the phone's fallback font. */
export function loadFonts(): void {
  const cssByLanguage = { ja: japaneseCss, 'zh-Hans': simplifiedCss, 'zh-Hant': traditionalCss, en: traditionalCss };
  const preferredCss = cssByLanguage[selectUiLanguage([...navigator.languages])];
  // For one family, a later @font-face rule takes precedence.
  const fallbackRules = Object.entries(FONT_FAMILIES).map(([weightName, family]) =>
    [...without([japaneseCss, simplifiedCss, traditionalCss], preferredCss), preferredCss]
      .join('')
      .replace(/font-family:[^;]+/g, `font-family: ${family}`)
      .replace(/font-weight:[^;]+/g, `font-weight: ${FONT_WEIGHTS[weightName as FontWeightName]}`),
  );
  const fontUrls = import.meta.glob<string>('../../assets/fonts/*.ttf', {
    query: '?url',
    import: 'default',
    eager: true,
  });
  const appRules = Object.entries(fontUrls).map(([path, url]) => {
    const family = path.replace(/^.*\/|\.ttf$/g, '');
    const weightName = findKey(FONT_FAMILIES, name => name === family) ?? 'regular';
    return `@font-face { font-family: ${family}; font-weight: ${FONT_WEIGHTS[weightName]}; src: url(${url}); }`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: [...fallbackRules, ...appRules].join('\n') }),
  );
}
