import { selectAudioSource } from './playback';

const SOURCES = { clip: { isRecorded: false }, hasSystemVoice: true, isLongForm: false };

it.each([
  ['a recorded clip', { clip: { isRecorded: true } }, 'pack'],
  ['a synthesized word', {}, 'systemVoice'],
  ['a synthesized reading', { isLongForm: true }, 'pack'],
  ['a phone without a voice', { hasSystemVoice: false }, 'pack'],
  ['a phone without any source', { hasSystemVoice: false, clip: undefined }, null],
])('selects the automatic source for %s', (_description, changes, expectedSource) => {
  expect(selectAudioSource({ ...SOURCES, ...changes }, 'automatic')).toBe(expectedSource);
});

it('follows the preference if both sources exist', () => {
  expect(selectAudioSource(SOURCES, 'pack')).toBe('pack');
});
