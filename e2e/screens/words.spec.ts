import { FLASHCARD_MODES } from '../../src/domain/flashcards/modes';
import { launchWithHistory, saveWord, searchDictionary } from '../support/actions';
import { test } from '../support/fixtures';

test('vocabulary', async ({ phone, t, captureScreen }) => {
  await launchWithHistory(phone, { controls: { subscription: 'premium' } });
  await phone.pressButton(new RegExp(`^${t('activities.vocabulary')} \\d+ /`));
  await phone.pressButton(t('vocabulary.allTopics'));
  await captureScreen('words-topics');
  await phone.selectOption(t('topics.travel'));
  await captureScreen('words-vocabulary');
  await phone.pressButton(t('vocabulary.learn', { count: 10 }));
  await captureScreen('words-new-word');
  for (let index = 0; index < 10; index++) await phone.pressButton(t('newWords.next'));
  await captureScreen('words-new-word-check');
  await phone.goBack();
  await phone.selectOption('B1');
  await phone.pressButton(t('common.search'));
  await phone.getField(t('vocabulary.search')).fill('zzz');
  await captureScreen('words-vocabulary-no-results');
  await phone.pressButton(t('common.closeSearch'));
  await phone.setControls({ subscription: 'lapsed' });
  await phone.getText(t('access.lockedTitle', { level: 'B1' })).waitFor();
  await captureScreen('words-vocabulary-locked');
});

test('dictionary', async ({ phone, t, captureScreen }) => {
  await phone.launchApp();
  await phone.openTab('Dictionary');
  await captureScreen('words-dictionary-empty');
  await searchDictionary(phone, 'bibloteca');
  await captureScreen('words-dictionary-typo');
  await searchDictionary(phone, '城市');
  await captureScreen('words-dictionary-meaning');
  await searchDictionary(phone, 'fuimos');
  await captureScreen('words-dictionary');
  await searchDictionary(phone, 'hicimos');
  await phone.pressButton('hicimos');
  await captureScreen('words-entry-verb');
  await phone.pressButton(t('report.title'));
  await captureScreen('words-report');
  await phone.goBack();
  await phone.goBack();
  await searchDictionary(phone, 'profesoras');
  await phone.pressButton('profesoras');
  await captureScreen('words-entry-noun');
  await phone.setControls({ voice: 'none' });
  await phone.pressButton(new RegExp(`^${t('audio.playText', { text: 'profesor' })}$`));
  await captureScreen('words-no-voice');
  await phone.goBack();
  await phone.goBack();
  await phone.pressButton(t('common.clearText'));
  await captureScreen('words-dictionary-recent');
});

test('word book', async ({ phone, t, captureScreen }) => {
  await phone.launchApp({ controls: { network: 'offline' } });
  await phone.openTab('WordBook');
  await captureScreen('cards-empty-offline');
  await saveWord(phone, 'ciudad');
  await captureScreen('cards-saved-toast');
  await phone.openTab('WordBook');
  await phone.pressButton(t('transfer.title'));
  await phone.getField(t('transfer.wordList')).fill('1. hicimos\n2. el zumo 果汁\n3. ciudades\n4. asdfg');
  await phone.pressButton(t('transfer.preview'));
  await captureScreen('cards-import');
  await phone.pressButton(t('transfer.import', { count: 2 }));
  await phone.goBack();
  await captureScreen('cards-leave-confirmation');
  await phone.pressButton(t('leave.confirm'));
  await phone.page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen('cards-word-book');
  for (const mode of FLASHCARD_MODES.toReversed()) {
    await phone.selectOption(t(`flashcards.modes.${mode}`));
    await phone.pressButton(t('wordBook.startFlashcards'));
    await captureScreen(`cards-front-${mode}`);
    await phone.goBack();
  }
  await phone.pressButton(t('wordBook.startFlashcards'));
  for (const rating of ['again', 'hard', 'easy', 'good'] as const) {
    await phone.pressButton(t('flashcards.flip'));
    if (rating === 'again') await captureScreen('cards-back');
    await phone.pressButton(t(`flashcards.ratings.${rating}`));
  }
  await captureScreen('cards-summary');
});
