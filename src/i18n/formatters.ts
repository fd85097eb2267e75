import { partition } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { ApiError } from '../api/apiError';
import type { ExamTaskSummary } from '../domain/exams/types';
import { getOralTaskFormat, type OralCardSummary } from '../domain/speaking/oralTasks';
import { DownloadError } from '../services/downloads/downloadError';
import type zhHant from './zh-Hant.json';

type Feature = keyof (typeof zhHant)['features'];

/** Describes a tag such as 'pret.1pl' in the learner's words. */
export function formatFormTag(t: TFunction, tag: string): string {
  return tag
    .split('.')
    .map(feature => t(`features.${feature as Feature}`))
    .join(' · ');
}

/** Lists the imperative last, because it is the least likely reading of a form such as "habla". */
export function formatFormTags(t: TFunction, tags: string[]): string[] {
  const [imperativeTags, otherTags] = partition(tags, tag => tag.startsWith('imp.'));
  return [...otherTags, ...imperativeTags].map(tag => formatFormTag(t, tag));
}

export function formatError(t: TFunction, error: unknown): string {
  if (error instanceof ApiError) return t(`errors.api.${error.code}`);
  return error instanceof DownloadError ? t(`downloads.failures.${error.failure}`) : t('errors.unexpected');
}

export function formatExamTaskTitle(t: TFunction, { test, taskNumber, genre }: ExamTaskSummary): string {
  return t('exams.taskTitle', { test: t(`activities.${test}`), taskNumber, genre: t(`exams.genres.${genre}`) });
}

export function formatWritingTaskTitle(t: TFunction, { taskNumber }: { taskNumber: number }): string {
  return `${t('activities.writing')} Tarea ${taskNumber}`;
}

export function formatOralTaskTitle(t: TFunction, task: Pick<OralCardSummary, 'level' | 'taskNumber'>): string {
  return `Tarea ${task.taskNumber} · ${t(`speaking.kinds.${getOralTaskFormat(task).kind}`)}`;
}

/** Formats a duration as m:ss. */
export function formatClockTime(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / 1e6;
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}

/** Returns undefined if text is within maxLength. Inputs show this instead of cutting pasted text short. */
export function formatLengthError(t: TFunction, text: string, maxLength: number): string | undefined {
  return text.length > maxLength ? t('errors.tooLong', { maxLength, length: text.length }) : undefined;
}
