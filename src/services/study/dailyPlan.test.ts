import { range, sumBy } from 'es-toolkit';

import { getContent, openMemoryDatabase } from '../../../test/content';
import { WORD_SAVED } from '../../../test/studyEvents';
import { migrateUserDatabase } from '../../database/user/migrateUserDatabase';
import { listDueItems } from '../../database/user/wordBook';
import { DAILY_MINUTE_OPTIONS, type PlanStep } from '../../domain/plan/types';
import { createLessonCompletedEvent, type NewStudyEvent } from '../../domain/study/events';
import { addStudyDays, getStudyDayEnd } from '../../domain/studyDay';
import { loadDailyPlan } from './dailyPlan';
import { StudyLog } from './studyLog';

const DAY_COUNT = 70;
const MISSED_DAY_INDEXES = range(30, 37);

async function createLearner(dailyMinutes: number) {
  const userDatabase = await openMemoryDatabase();
  await migrateUserDatabase(userDatabase);
  const content = await getContent();
  const getDay = (dayIndex: number) => addStudyDays('2027-01-10', dayIndex);

  async function listCompletionEvents(step: PlanStep, dayIndex: number): Promise<NewStudyEvent[]> {
    if ('lessonId' in step) return [createLessonCompletedEvent(step.kind, { id: step.lessonId, level: 'A1' })];
    if (step.kind === 'newWords')
      return range(step.itemCount).map(index => ({ subjectId: `${dayIndex}-${index}`, data: WORD_SAVED }));
    const dueItems = await listDueItems(userDatabase, getDay(dayIndex), step.itemCount);
    return dueItems.map((item, index) => ({
      subjectId: item.entryId,
      data: { type: 'wordRated', rating: index % 5 === 4 ? 'again' : 'good' },
    }));
  }

  return {
    loadSteps: async (dayIndex: number) => {
      const parameters = {
        today: getDay(dayIndex),
        isPremium: false,
        dailyMinutes,
        daysUntilExam: DAY_COUNT - dayIndex,
      };
      return (await loadDailyPlan({ content, userDatabase }, { ...parameters, level: 'A1' })).steps;
    },
    completeStep: async (step: PlanStep, dayIndex: number) => {
      const studyLog = new StudyLog(userDatabase, { getTime: () => getStudyDayEnd(getDay(dayIndex)) - 1 });
      await studyLog.appendEvents(await listCompletionEvents(step, dayIndex));
    },
  };
}

it.each(DAILY_MINUTE_OPTIONS)(
  'keeps every plan of 70 days, with a week missed, within %i minutes',
  async dailyMinutes => {
    const learner = await createLearner(dailyMinutes);
    const plannedMinutes: number[] = [];

    for (const dayIndex of range(DAY_COUNT).filter(index => !MISSED_DAY_INDEXES.includes(index))) {
      const steps = await learner.loadSteps(dayIndex);
      plannedMinutes.push(sumBy(steps, step => step.minutes));
      for (const step of steps) await learner.completeStep(step, dayIndex);
    }

    expect(plannedMinutes.filter(minutes => minutes === 0 || minutes > dailyMinutes)).toEqual([]);
  },
);

it('keeps the same steps after they are completed', async () => {
  const learner = await createLearner(30);
  const morningSteps = await learner.loadSteps(0);

  for (const step of morningSteps) await learner.completeStep(step, 0);

  expect(await learner.loadSteps(0)).toEqual(morningSteps.map(step => ({ ...step, remainingCount: 0 })));
});
