import { findEntry } from '../../../test/content';
import { createWordQuestion } from './wordQuestions';

it('never offers a synonym as a distractor', async () => {
  const [car, ...candidates] = await Promise.all(['coche', 'automóvil', 'casa'].map(findEntry));

  expect(JSON.stringify(createWordQuestion(car!, candidates))).not.toContain('automóvil');
});
