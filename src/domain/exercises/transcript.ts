import type { Exercise, Passage } from './types';

/** Returns the texts to show once a question is answered: its passages, or the transcript of its recording. */
export function getReviewPassages({ passages, recording }: Exercise): Passage[] | undefined {
  return recording ? [{ text: recording.lines.map(line => `${line.speaker}: ${line.text}`).join('\n') }] : passages;
}
