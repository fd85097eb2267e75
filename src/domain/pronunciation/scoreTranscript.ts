import { diffArrays } from 'diff';
import { listNumberReadings } from './numberReadings';
import { listSpokenWords, soundsTheSame } from './spokenWords';

export type WordResult =
  { word: string; status: 'matched' | 'missed' } | { word: string; status: 'substituted'; heardWord: string };

export interface PronunciationScore {
  words: WordResult[];
  matchedCount: number;
  /** From 0 to 100. */
  percent: number;
}

function alignWords(target: string, transcript: string): PronunciationScore {
  // With the target as the new side, common and added parts hold the target's spelling.
  const changes = diffArrays(listSpokenWords(transcript), listSpokenWords(target), { comparator: soundsTheSame });
  const words = changes.flatMap((change, changeIndex): WordResult[] => {
    if (change.removed) return [];
    if (!change.added) return change.value.map(word => ({ word, status: 'matched' }));
    const previousChange = changes[changeIndex - 1];
    const heardWords = previousChange?.removed ? previousChange.value : [];
    // A recognizer can divide the same sounds into other words: "a ver" and "haber".
    const isSameSound = soundsTheSame(heardWords.join(''), change.value.join(''));
    return change.value.map((word, wordIndex) => {
      if (isSameSound) return { word, status: 'matched' };
      const heardWord = heardWords[wordIndex];
      return heardWord === undefined ? { word, status: 'missed' } : { word, status: 'substituted', heardWord };
    });
  });
  const matchedCount = words.filter(({ status }) => status === 'matched').length;
  return { words, matchedCount, percent: Math.round((100 * matchedCount) / Math.max(words.length, 1)) };
}

/** Aligns the best reading of the transcript with the target word by word. Extra words in the transcript cost nothing. */
export function scoreTranscript(target: string, transcript: string): PronunciationScore {
  const [spokenTarget = target] = listNumberReadings(target);
  return listNumberReadings(transcript)
    .map(reading => alignWords(spokenTarget, reading))
    .reduce((bestScore, score) => (score.matchedCount > bestScore.matchedCount ? score : bestScore));
}
