// A reading's audio key is its id, and an exam recording carries its own key.

export function getWordAudioKey(entryId: string): string {
  return entryId;
}

export function getExampleAudioKey(entryId: string): string {
  return `${entryId}-example`;
}

export function getGrammarExampleAudioKey(grammarId: string, exampleIndex: number): string {
  return `${grammarId}-example-${exampleIndex + 1}`;
}
