import { sum } from 'es-toolkit';
import { listSummaries } from '../../database/content/documents';
import { countVocabularyByTopic } from '../../database/content/vocabulary';
import type { LocalSources } from '../../database/types';
import { getLocalValue, setLocalValue } from '../../database/user/localValues';
import { listAttempts, listCompletedLessonIds, listMistakes } from '../../database/user/progress';
import { countEventsOfDay } from '../../database/user/statistics';
import { countDueItems, countLearnedWords } from '../../database/user/wordBook';
import { findWeakerGroupIndex } from '../../domain/exams/scoreHistory';
import type { Level } from '../../domain/levels';
import { findNextLessons, type LevelProgress } from '../../domain/plan/levelProgress';
import { planDay } from '../../domain/plan/planDay';
import type { PlanStep } from '../../domain/plan/types';
import { canOpenMistake, getMistakePracticeId } from '../../domain/study/mistakes';
import { countDaysBetween, type StudyDay } from '../../domain/studyDay';

const EPOCH_DAY = '1970-01-01';

export interface PlanParameters {
  today: StudyDay;
  level: Level;
  isPremium: boolean;
  dailyMinutes: number;
  daysUntilExam: number | null;
}

/** remainingCount is 0 once the step is complete. A lesson counts as one item. */
export type TrackedStep = PlanStep & { remainingCount: number };

export interface DailyPlan {
  progress: LevelProgress;
  dueCardCount: number;
  steps: TrackedStep[];
}

export async function loadLevelProgress({ content, userDatabase }: LocalSources, level: Level): Promise<LevelProgress> {
  return {
    level,
    wordCount: sum(Object.values(await countVocabularyByTopic(content, { level }))),
    learnedWordCount: await countLearnedWords(userDatabase, level),
    grammarItems: await listSummaries(content, 'grammar_item', level),
    readings: await listSummaries(content, 'reading_text', level),
    oralCards: await listSummaries(content, 'oral_card', level),
    exams: await listSummaries(content, 'mock_exam', level),
    completedLessonIds: await listCompletedLessonIds(userDatabase, level),
  };
}

/** The steps are stored, so that they stay the same until the day or one of the parameters changes. */
async function loadSteps(
  { userDatabase }: LocalSources,
  parameters: PlanParameters,
  progress: LevelProgress,
  dueCardCount: number,
): Promise<PlanStep[]> {
  const signature = JSON.stringify(parameters);
  const storedPlan = await getLocalValue(userDatabase, 'dailyPlan');
  if (storedPlan?.signature === signature) return storedPlan.steps;

  const { today, level, isPremium, dailyMinutes, daysUntilExam } = parameters;
  const mistakes = await listMistakes(userDatabase);
  const steps = planDay({
    dailyMinutes,
    daysUntilExam,
    dueCardCount,
    dayNumber: countDaysBetween(EPOCH_DAY, today),
    weakerGroupIndex: findWeakerGroupIndex(await listAttempts(userDatabase, level)),
    newWordCount: progress.wordCount - progress.learnedWordCount,
    mistakeCount: mistakes.filter(mistake => canOpenMistake(mistake, isPremium) && mistake.correctDay !== today).length,
    nextLessons: findNextLessons(progress),
  });
  await setLocalValue(userDatabase, 'dailyPlan', { signature, steps });
  return steps;
}

export async function loadDailyPlan(sources: LocalSources, parameters: PlanParameters): Promise<DailyPlan> {
  const { userDatabase } = sources;
  const { today, level } = parameters;
  const progress = await loadLevelProgress(sources, level);
  const dueCardCount = await countDueItems(userDatabase, today);
  const ratedCount = await countEventsOfDay(userDatabase, today, 'wordRated');
  const savedCount = await countEventsOfDay(userDatabase, today, 'wordSaved');

  function countRemainingItems(step: PlanStep): number {
    if ('lessonId' in step) return progress.completedLessonIds.has(step.lessonId) ? 0 : 1;
    if (step.kind === 'review') return Math.min(dueCardCount, step.itemCount - ratedCount);
    if (step.kind === 'newWords')
      return Math.min(progress.wordCount - progress.learnedWordCount, step.itemCount - savedCount);
    return progress.completedLessonIds.has(getMistakePracticeId(today)) ? 0 : step.itemCount;
  }

  const steps = await loadSteps(sources, parameters, progress, dueCardCount);
  return {
    progress,
    dueCardCount,
    steps: steps.map(step => ({ ...step, remainingCount: Math.max(0, countRemainingItems(step)) })),
  };
}
