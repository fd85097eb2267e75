import initSqlJs from 'sql.js';
import { wrapSqlJsDatabase } from '../../content/builder/database/wrapSqlJsDatabase';
import type { SqlDatabase } from '../../src/database/types';
import type { Exercise } from '../../src/domain/exercises/types';
import { normalizeInput } from '../../src/domain/spanish/text';
import { insertStudyHistory } from '../../test/studyHistory';
import { expect } from './fixtures';
import type { LaunchOptions, Phone } from './phone';

export async function launchWithUserData(
  phone: Phone,
  insertData: (database: SqlDatabase) => Promise<void>,
  options?: LaunchOptions,
) {
  const database = new (await initSqlJs()).Database();
  await insertData(wrapSqlJsDatabase(database));
  await phone.page.route('**/seed', route => route.fulfill({ contentType: 'text/html', body: '<title>Seed</title>' }));
  await phone.page.goto('/seed');
  // Writes the file where dev/browser/databases.ts keeps it, in idb-keyval's default store.
  await phone.page.evaluate(async base64 => {
    const file = await (await fetch(`data:;base64,${base64}`)).blob();
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval').put(file, 'databases/user.db');
    await new Promise(resolve => (request.onsuccess = resolve));
  }, Buffer.from(database.export()).toString('base64'));
  await phone.launchApp(options);
}

export function launchWithHistory(phone: Phone, options?: LaunchOptions) {
  return launchWithUserData(phone, database => insertStudyHistory(database, Date.now()), options);
}

export async function searchDictionary(phone: Phone, searchText: string) {
  await phone.openTab('Dictionary');
  await phone.getField(phone.t('dictionary.search')).fill(searchText);
}

export async function saveWord(phone: Phone, form: string, lemma = form) {
  await searchDictionary(phone, form);
  await phone.pressButton(phone.t('wordBook.saveWord', { word: lemma }));
  await expect(phone.getButton(phone.t('wordBook.savedWord', { word: lemma }))).toBeVisible();
}

/** Opens a lesson or text from Home by its Spanish title. */
export async function openLesson(phone: Phone, activity: 'grammar' | 'reading', titleEs: string) {
  await phone.pressButton(new RegExp(`^${phone.t(`activities.${activity}`)} \\d`));
  await phone.pressButton(phone.t('common.search'));
  await phone.getField(phone.t(`${activity}.search`)).fill(titleEs);
  await phone.getText(titleEs).click();
}

export async function submitCorrectAnswer(phone: Phone, exercise: Exercise) {
  if (exercise.type === 'choice') return phone.page.getByRole('radio').nth(exercise.answerIndex).click();
  if (exercise.type === 'cloze') await phone.getField(phone.t('exercises.yourAnswer')).fill(exercise.answers[0]!);
  else
    for (const word of normalizeInput(exercise.answers[0]!).split(' '))
      await phone.pressButton(new RegExp(`^${word}$`, 'i'));
  await phone.pressButton(phone.t('exercises.check'));
}

export async function completeExercises(phone: Phone, exercises: Exercise[]) {
  for (const exercise of exercises) {
    await submitCorrectAnswer(phone, exercise);
    await phone.pressButton(phone.t('common.continue'));
  }
}

export async function signIn(phone: Phone, email: string) {
  await phone.openTab('Settings');
  await phone.pressButton(phone.t('signIn.title'));
  await phone.getField(phone.t('signIn.email')).fill(email);
  const mailCount = (await phone.listSignInCodes(email)).length;
  // The server sends one mail a minute to an address, so a second phone has to wait.
  await expect(async () => {
    await phone.pressButton(phone.t('signIn.sendCode'));
    await expect(phone.getField(phone.t('signIn.code'))).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 90_000 });
  await phone.getField(phone.t('signIn.code')).fill(await phone.readSignInCode(email, mailCount + 1));
  await expect(phone.getText(phone.t('signIn.success'))).toBeVisible();
}

export async function openDownloads(phone: Phone) {
  await phone.openTab('Settings');
  await phone.pressButton(phone.t('downloads.title'));
}

export async function openExam(phone: Phone, level: string, number: number) {
  await phone.openTab('Exams');
  await phone.pressButton(new RegExp(`^${number} ${phone.t('exams.examTitle', { level, number })}`));
}

export async function sendTurn(phone: Phone, text: string) {
  await phone.getField(phone.t('speaking.reply')).fill(text);
  await phone.pressButton(phone.t('speaking.send'));
  await expect(phone.getButton(phone.t('speaking.send'))).toBeHidden();
}

export async function submitObjectiveTest(phone: Phone) {
  await phone.pressButton(phone.t('exams.allQuestions'));
  await phone.pressButton(phone.t('exams.submit'));
}

export async function submitSelfRating(phone: Phone, band: number) {
  await expect(phone.getButton(phone.t('rating.save'))).toBeVisible();
  for (const radio of await phone.page.getByRole('radio', { name: String(band), exact: true }).all())
    await radio.click();
  await phone.pressButton(phone.t('rating.save'));
}
