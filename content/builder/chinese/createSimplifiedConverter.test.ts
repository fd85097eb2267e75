import { SOURCE_DIRECTORY } from '../paths';
import { createSimplifiedConverter } from './createSimplifiedConverter';

const convertToSimplified = createSimplifiedConverter(SOURCE_DIRECTORY);

it.each([
  ['社群媒體', '社交媒体'],
  ['受詞', '宾语'],
  ['馬鈴薯', '土豆'],
  ['搭計程車去 Madrid。', '搭出租车去 Madrid。'],
])('converts %s to %s', (traditional, expectedSimplified) => {
  expect(convertToSimplified(traditional)).toBe(expectedSimplified);
});
