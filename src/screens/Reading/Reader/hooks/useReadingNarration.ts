import { useEffect, useEffectEvent, useState } from 'react';
import type { ReadingText } from '../../../../domain/lessons';
import { useNarration, type NarrationControls } from '../../../../hooks/audio/useNarration';

interface ReadingNarration extends NarrationControls {
  selectSentence: (sentenceIndex: number) => void;
}

/** The reading's narration. A sentence can be selected even if the phone has no audio source. */
export function useReadingNarration(reading: ReadingText, initialSentenceIndex: number): ReadingNarration {
  const lines = reading.paragraphs.flat().map(sentence => ({ text: sentence.spoken ?? sentence.es }));
  const controls = useNarration(
    { title: reading.titleEs, lines, clip: { level: reading.level, audioKey: reading.id } },
    { preloads: true },
  );
  const { isLoaded, runCommand } = controls;
  const [selectedIndex, setSelectedIndex] = useState(initialSentenceIndex);

  function selectSentence(sentenceIndex: number): void {
    setSelectedIndex(sentenceIndex);
    if (isLoaded) runCommand(narration => narration.seekToSentence(sentenceIndex));
  }

  const restoreSelection = useEffectEvent(() => selectSentence(selectedIndex));
  useEffect(() => {
    if (isLoaded) restoreSelection();
  }, [isLoaded]);

  return { ...controls, sentenceIndex: isLoaded ? controls.sentenceIndex : selectedIndex, selectSentence };
}
