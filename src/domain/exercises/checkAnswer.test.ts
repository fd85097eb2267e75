import { findEntry } from '../../../test/content';
import { checkResponse, checkTypedAnswer } from './checkAnswer';
import { listConjugationQuestions } from './conjugationQuestions';

it.each([
  ['hablo', 'habló', 'accentError'],
  ['ano', 'año', 'accentError'],
  ['cómo estás', '¿Cómo estás?', 'correct'],
  [' ＨＡＢＬＯ\u0301 ', 'habló', 'correct'],
  ['hablé', 'habló', 'incorrect'],
])('judges "%s" for "%s" as %s', (typedText, answer, expectedVerdict) => {
  expect(checkTypedAnswer(typedText, [answer])).toBe(expectedVerdict);
});

it('accepts "hablase" for "hablara"', async () => {
  const question = listConjugationQuestions(await findEntry('hablar'), String).find(({ tense }) => tense === 'subjRa');

  expect(checkResponse(question!.exercise, 'hablase')).toBe('correct');
});
