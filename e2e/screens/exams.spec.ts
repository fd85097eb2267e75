import { launchWithHistory, openExam, submitObjectiveTest } from '../support/actions';
import { test } from '../support/fixtures';

test('exam runner', async ({ phone, t, captureScreen }) => {
  await phone.launchApp();
  await openExam(phone, 'A1', 1);
  await captureScreen('exam-overview');
  await phone.pressButton(t('exams.startWholeExam'));
  await phone.pressButton(t('exams.startTest'));
  await phone.selectOption('B');
  await phone.pressButton(t('exams.flag'));
  await captureScreen('exam-reading');
  await phone.pressButton(t('exams.allQuestions'));
  await captureScreen('exam-grid');
  await phone.pressButton(t('exams.blankQuestion', { number: 12 }));
  await captureScreen('exam-matching');
  await submitObjectiveTest(phone);
  await captureScreen('exam-break');
  await phone.pressButton(t('exams.startTest'));
  await captureScreen('exam-listening');
  await submitObjectiveTest(phone);
  await phone.pressButton(t('exams.startTest'));
  await captureScreen('exam-writing');
  await phone.pressButton(t('writing.nextTask'));
  await phone.getField(t('writing.yourText')).fill('Hola, Ana. Estoy en Madrid con mi familia.');
  await phone.getButton(t('exams.finish')).scrollIntoViewIfNeeded();
  await captureScreen('exam-writing-editor');
  await phone.pressButton(t('exams.finish'));
  await phone.pressButton(t('exams.submit'));
  await phone.pressButton(t('exams.startTest'));
  await captureScreen('exam-speaking');
  await phone.pressButton(t('rating.rateMyself'));
  await captureScreen('exam-speaking-alone');
  await phone.pressButton(t('rating.doneSpeaking'));
  await phone.getButton(t('rating.save')).scrollIntoViewIfNeeded();
  await captureScreen('exam-self-rating');
});

test('writing practice', async ({ phone, t, captureScreen }) => {
  await phone.launchApp();
  await openExam(phone, 'A1', 1);
  await phone.pressButton(`Tarea 2 · ${t('writing.practice')}`);
  await phone.getField(t('writing.yourText')).fill('Hola, Ana. Soy en Madrid con mi familia. Yo gusto la ciudad.');
  await phone.getButton(t('writing.check')).scrollIntoViewIfNeeded();
  await captureScreen('writing-practice');
  await phone.pressButton(t('writing.check'));
  await captureScreen('writing-practice-check');
  await phone.pressButton(t('writing.getFeedback'));
  await phone.getText(t('writing.improved')).waitFor();
  await captureScreen('writing-practice-feedback');
});

test('gapped text', async ({ phone, t, captureScreen }) => {
  await phone.launchApp({ controls: { subscription: 'premium' }, settings: { targetLevel: 'B1' } });
  await openExam(phone, 'B1', 1);
  await phone.pressButton(t('exams.tests.reading'));
  await phone.pressButton(t('exams.startTest'));
  await phone.pressButton(t('exams.allQuestions'));
  await phone.pressButton(t('exams.blankQuestion', { number: 25 }));
  await phone.selectOption('A');
  await phone.pressButton(t('exams.allQuestions'));
  await phone.pressButton(t('exams.blankQuestion', { number: 29 }));
  await captureScreen('exam-gaps');
  await phone.goBack();
  await phone.pressButton(t('activities.mistakes'));
  await captureScreen('result-mistakes-empty');
});

test('exam results', async ({ phone, t, captureScreen }) => {
  await launchWithHistory(phone);
  await phone.openTab('Exams');
  await captureScreen('result-exams-tab');
  await phone.pressButton(t('exams.examTitle', { level: 'A1', number: 3 }));
  await captureScreen('result');
  await phone.pressButton(`${t('activities.writing')} Tarea 2`);
  await captureScreen('result-writing');
  await phone.pressButton(t('writing.getFeedback'));
  await phone.getText(t('writing.improved')).waitFor();
  await captureScreen('result-writing-feedback');
  await phone.goBack();
  await phone.pressButton(t('results.review'));
  await captureScreen('result-item-review');
  await phone.goBack();
  await phone.goBack();
  await phone.pressButton(t('activities.mistakes'));
  await captureScreen('result-mistakes');
  await phone.pressButton(t('plan.retryMistakes', { count: 15 }));
  await captureScreen('result-mistake-practice');
});
