import { flattenObject, mapValues, omitBy } from 'es-toolkit';

import en from './en.json';
import ja from './ja.json';
import zhHans from './zh-Hans.json';
import zhHant from './zh-Hant.json';

function listPlaceholdersByKey(translations: object) {
  const textsByKey = omitBy(flattenObject(translations) as Record<string, string>, (_text, key) =>
    key.endsWith('_one'),
  );
  return mapValues(textsByKey, text => new Set(text!.match(/\{\{\w+/g)));
}

it.each(Object.entries({ en, ja, 'zh-Hans': zhHans }))(
  '%s has the keys and placeholders of zh-Hant',
  (_language, translations) => {
    expect(listPlaceholdersByKey(translations)).toEqual(listPlaceholdersByKey(zhHant));
  },
);
