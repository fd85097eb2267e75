import { selectNextTopic } from './selectNextTopic';

const WORDS = [
  { id: 'el', topic: 'function' as const },
  { id: 'hola', topic: 'communication' as const },
  { id: 'adiós', topic: 'communication' as const },
];

it('starts a beginner with the communication topic', () => {
  expect(selectNextTopic(WORDS, new Set())).toBe('communication');
});

it('continues with the topic that is least learned', () => {
  expect(selectNextTopic(WORDS, new Set(['hola']))).toBe('function');
});
