import { selectCastilianVoices } from './voices';

const VOICES = [
  { id: 'missing', language: 'es-ES', isInstalled: false, isEnhanced: true },
  { id: 'american', language: 'es-US', isInstalled: true, isEnhanced: true },
  { id: 'castilian', language: 'es-ES', isInstalled: true, isEnhanced: false },
];

it('selects the installed es-ES voice', () => {
  expect(selectCastilianVoices(VOICES).map(voice => voice.id)).toEqual(['castilian']);
});

it('never selects another variety of Spanish', () => {
  expect(selectCastilianVoices(VOICES.slice(0, 2))).toEqual([]);
});

it("prefers any other voice to iOS's Eloquence voices", () => {
  const voices = ['com.apple.eloquence.es-ES.Shelley', 'Monica'].map(id => ({ ...VOICES[2]!, id }));

  expect(selectCastilianVoices(voices)[0]?.id).toBe('Monica');
});
