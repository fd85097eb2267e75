import type { TFunction } from 'i18next';
import { getDocument } from '../../database/content/documents';
import { listEntries } from '../../database/content/entries';
import type { ContentSource } from '../../database/types';
import { listExamQuestions } from '../../domain/exams/taskQuestions';
import { listConjugationQuestions } from '../../domain/exercises/conjugationQuestions';
import { shuffleWithSeed } from '../../domain/random';
import type { Mistake } from '../../domain/study/mistakes';
import { listGrammarQuestions, listReadingQuestions, type Question } from '../../domain/study/questions';

/** Returns the questions of the mistake's source, which include its own. */
async function listSourceQuestions(
  content: ContentSource,
  { questionId, source }: Mistake,
  t: TFunction,
): Promise<Question[]> {
  switch (source.kind) {
    case 'grammar':
      return listGrammarQuestions(await getDocument(content, 'grammar_item', source.grammarId));
    case 'reading':
      return listReadingQuestions(await getDocument(content, 'reading_text', source.readingId));
    case 'exam':
      return listExamQuestions(await getDocument(content, 'mock_exam', source.examId));
    case 'conjugation':
      return (await listEntries(content, [source.entryId])).flatMap(entry =>
        listConjugationQuestions(entry, tense => t(`features.${tense}`)),
      );
    case 'correction': {
      const texts = shuffleWithSeed([source.original, source.corrected], questionId);
      const choice = { options: texts.map(text => ({ text })), answerIndex: texts.indexOf(source.corrected) };
      return [
        {
          source,
          exercise: {
            type: 'choice',
            id: questionId,
            prompt: t('mistakes.whichIsCorrect'),
            explanation: source.reason,
            grammarId: source.grammarId ?? undefined,
            ...choice,
          },
        },
      ];
    }
  }
}

export async function loadMistakeQuestions(
  content: ContentSource,
  mistakes: Mistake[],
  t: TFunction,
): Promise<Question[]> {
  const questions: Question[] = [];
  for (const mistake of mistakes) {
    const sourceQuestions = await listSourceQuestions(content, mistake, t);
    questions.push(...sourceQuestions.filter(question => question.exercise.id === mistake.questionId));
  }
  return questions;
}
