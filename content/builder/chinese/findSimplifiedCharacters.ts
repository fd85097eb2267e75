import { memoize, range } from 'es-toolkit';
import { Converter } from 'opencc-js';

const convertToTraditional = Converter({ from: 'cn', to: 'tw' });

// Big5 A440–C67E holds Taiwan's 5,401 common characters. OpenCC also converts some of them (台, 后, 里), because
// Simplified Chinese merged other characters into them.
const big5Decoder = new TextDecoder('big5');
const COMMON_TRADITIONAL_CHARACTERS = new Set(
  range(0xa440, 0xc67f).map(code => big5Decoder.decode(Uint8Array.of(Math.floor(code / 256), code % 256))),
);

const isSimplifiedCharacter = memoize(
  (character: string) => !COMMON_TRADITIONAL_CHARACTERS.has(character) && convertToTraditional(character) !== character,
);

export function findSimplifiedCharacters(text: string): string[] {
  return (text.match(/\p{Script=Han}/gu) ?? []).filter(character => isSimplifiedCharacter(character));
}
