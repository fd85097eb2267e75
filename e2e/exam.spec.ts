import { readDocument } from '../test/content';
import type { ExamTask } from '../src/domain/exams/types';
import { openExam, submitSelfRating } from './support/actions';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function answerTasks(phone: Phone, tasks: ExamTask[]) {
  for (const { answerIndex } of tasks.flatMap(task => task.items)) {
    const option = phone.page.getByRole('radio').nth(answerIndex);
    await option.click();
    await expect(option).toBeChecked();
    await phone.pressButton(/^(Next|Finish)$/);
  }
}

test('a free learner completes an A1 exam offline, with a restart in the middle', async ({ phone, page }) => {
  const exam = await readDocument('mock_exam', 'a1-exam-1');
  await phone.launchApp({ controls: { network: 'offline' } });
  await openExam(phone, 'A1', 1);
  for (const name of ['Start full exam', 'Start test']) await phone.pressButton(name);

  await test.step('reading resumes with its answers and its time', async () => {
    await answerTasks(phone, exam.reading.slice(0, 2));
    await expect(phone.getText(/^44:[0-4]\d$/)).toBeVisible();
    await page.reload();
    await phone.openTab('Exams');
    for (const name of [/In progress$/, 'Start test']) await phone.pressButton(name);
    expect(await phone.getText(/^\d\d:\d\d$/).textContent()).toMatch(/^44:(5[0-4]|[0-4])/);
    await expect(phone.getText('Q12 of 25')).toBeVisible();
    await answerTasks(phone, exam.reading.slice(2));
    await phone.pressButton('Submit');
  });

  await test.step('listening', async () => {
    for (const name of ['Start test', /^Play$/]) await phone.pressButton(name);
    await expect(phone.getText('1 play left')).toBeVisible();
    await answerTasks(phone, exam.listening);
    await phone.pressButton('Submit');
  });

  await test.step('writing', async () => {
    await phone.pressButton('Start test');
    for (const task of exam.writing) {
      await phone.getField('Your text').fill(task.prompts[0]!.modelAnswer);
      await phone.pressButton(/^(Next task|Finish)$/);
    }
    await phone.pressButton('Submit');
  });

  await test.step('self-rating at band 2', async () => {
    await phone.pressButton('Start test');
    for (const taskIndex of [0, 1, 2]) {
      await page.getByRole('button', { name: 'Self-assess' }).nth(taskIndex).click();
      if (taskIndex < 2) await phone.pressButton('Start speaking');
      await phone.pressButton('Finish and self-assess');
      await submitSelfRating(phone, 2);
    }
    await phone.pressButton('See results');
    for (const { taskNumber } of exam.writing) {
      await phone.pressButton(`Writing Tarea ${taskNumber}`);
      await submitSelfRating(phone, 2);
    }
  });

  await expect(phone.getText('Estimate · APTO')).toBeVisible();
  await expect(page.getByText('41.67 / 50')).toHaveCount(2);
});
