import { readDocument } from '../../test/content';
import { submitCorrectAnswer, completeExercises, openLesson } from '../support/actions';
import { test } from '../support/fixtures';

test('grammar', async ({ phone, t, captureScreen }) => {
  const { titleEs, exercises } = await readDocument('grammar_item', 'gustar');
  await phone.launchApp({ settings: { hasAcceptedAiNotice: false } });
  await phone.pressButton(t('activities.grammar'));
  await captureScreen('grammar-list');
  await phone.pressButton(t('activities.conjugation'));
  await captureScreen('grammar-drill-setup');
  await phone.pressButton(t('drill.start'));
  await captureScreen('grammar-drill-question');
  await phone.pressButton(t('exercises.dontKnow'));
  await captureScreen('grammar-drill-incorrect');
  await phone.goBack();
  await phone.goBack();
  await openLesson(phone, 'grammar', titleEs);
  await captureScreen('grammar-lesson');
  await phone.getText(t('grammar.mistake')).scrollIntoViewIfNeeded();
  await captureScreen('grammar-lesson-end');
  await phone.pressButton(t('grammar.aiExplain'));
  await captureScreen('grammar-ai-notice');
  await phone.pressButton(t('ai.noticeConfirm'));
  await captureScreen('grammar-ai-empty');
  await phone.pressButton(t('grammar.explainLesson'));
  await phone.getText(t('ai.costAndRemaining', { count: 4 })).waitFor();
  await captureScreen('grammar-ai-explanation');
  await phone.goBack();
  await phone.pressButton(t('grammar.practise', { count: exercises.length }));
  await submitCorrectAnswer(phone, exercises[0]!);
  await captureScreen('grammar-exercise-correct');
  await phone.pressButton(t('common.continue'));
  await completeExercises(phone, exercises.slice(1, -1));
  await captureScreen('grammar-exercise-order');
  await completeExercises(phone, exercises.slice(-1));
  await captureScreen('grammar-exercise-summary');
});

test('reading', async ({ phone, t, captureScreen }) => {
  const { titleEs, paragraphs, questions } = await readDocument('reading_text', 'a1-text-05');
  await phone.launchApp();
  await phone.pressButton(new RegExp(`^${t('activities.reading')} \\d`));
  await captureScreen('reading-list');
  await phone.getText(titleEs).click();
  await phone.pressButton(t('audio.nextSentence'));
  await phone.page
    .getByText(/\p{L}{6,}/u.exec(paragraphs.flat()[2]!.es)![0], { exact: true })
    .first()
    .click();
  await captureScreen('reading-lookup');
  await phone.pressButton(t('lookup.close'));
  await phone.pressButton(t('reading.showNotes'));
  await phone.getText(t('reading.grammarNotes')).scrollIntoViewIfNeeded();
  await captureScreen('reading-notes');
  await phone.pressButton(t('reading.answerQuestions', { count: 3 }));
  await captureScreen('reading-question');
  await phone.page
    .getByRole('radio')
    .nth((questions[0]!.answerIndex + 1) % 3)
    .click();
  await captureScreen('reading-question-incorrect');
});

test('listening', async ({ phone, t, captureScreen }) => {
  await phone.launchApp({ controls: { network: 'offline' } });
  await phone.getText(t('home.listeningCaption')).click();
  await phone.selectOption(t('listening.tabs.news'));
  await captureScreen('listening-news-offline');
  await phone.setControls({ network: 'server unavailable' });
  await phone.getText(t('errors.title')).waitFor();
  await captureScreen('listening-news-error');
  await phone.setControls({ network: 'online' });
  await phone.pressButton(t('common.retry'));
  await phone.getText('informativo matinal').waitFor();
  await captureScreen('listening-news');
  await phone.getText('informativo matinal').click();
  await phone.getText('episodio 250').waitFor();
  await captureScreen('listening-episodes');
  await phone.getText('episodio 250').click();
  await captureScreen('listening-player');
  await phone.page.route('**/sample-episode.mp3', route => route.abort());
  await phone.pressButton(new RegExp(`^${t('audio.play')}$`));
  await phone.getText(t('news.audioUnavailable')).waitFor();
  await captureScreen('listening-player-failed');
  await phone.goBack();
  await phone.goBack();
  await phone.selectOption(t('listening.tabs.dialogues'));
  await captureScreen('listening-dialogues');
  await phone.pressButton(t('listening.generate'));
  await phone.getText(t('ai.disclaimer')).waitFor();
  await captureScreen('listening-dialogue');
});
