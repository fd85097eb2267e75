import { addDays } from 'date-fns/addDays';
import { getStudyDay } from '../../src/domain/studyDay';
import { LANGUAGE_NAMES } from '../../src/i18n/useUiLanguage';
import { launchWithHistory } from '../support/actions';
import { test } from '../support/fixtures';

test('onboarding', async ({ phone, t, language, captureScreen }) => {
  await phone.launchApp({ settings: { hasCompletedOnboarding: false } });
  await captureScreen('start-welcome');
  await phone.pressButton(LANGUAGE_NAMES[language]);
  await captureScreen('start-language');
  await phone.goBack();
  await phone.pressButton(t('welcome.start'));
  await captureScreen('start-level');
  await phone.pressButton(t('placement.start'));
  await captureScreen('start-placement-question');
  for (let index = 0; index < 5; index++) await phone.pressButton(t('exercises.dontKnow'));
  await captureScreen('start-placement-result');
  await phone.goBack();
  await phone.selectOption('B1');
  await phone.pressButton(t('common.continue'));
  await captureScreen('start-plan');
  await phone.pressButton(t('plan.examDay'));
  await captureScreen('start-plan-calendar');
  await phone.goBack();
  await phone.pressButton(t('onboarding.finish'));
  await captureScreen('home-locked-target');
  await phone.pressButton(t('progress.title'));
  await captureScreen('home-progress-empty');
});

test('home with history', async ({ phone, t, captureScreen }) => {
  await phone.spendAiUses(2);
  await launchWithHistory(phone, { settings: { examDay: getStudyDay(addDays(Date.now(), 68).getTime()) } });
  await phone.getText('AI 3/5').waitFor();
  await captureScreen('home');
  await phone.page.mouse.move(150, 300);
  await phone.page.mouse.wheel(0, 2000);
  await captureScreen('home-plan');
  await phone.pressButton(t('progress.title'));
  await captureScreen('home-progress');
  await phone.getText(t('progress.lessons')).scrollIntoViewIfNeeded();
  await captureScreen('home-progress-end');
  await phone.goBack();
  await phone.pressButton(t('home.target', { level: 'A1' }));
  await captureScreen('home-level-picker');
});

test('start-up failure', async ({ phone, t, captureScreen }) => {
  await phone.page.route('**/*.db', route => route.abort());
  await phone.launchApp();
  await phone.getText(t('errors.crashTitle')).waitFor();
  await captureScreen('start-failure');
});
