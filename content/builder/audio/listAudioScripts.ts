import { getExampleAudioKey, getGrammarExampleAudioKey, getWordAudioKey } from '../../../src/domain/audio/audioKeys';
import type { Recording, Voice } from '../../../src/domain/exercises/types';
import type { Sentence } from '../../../src/domain/lessons';
import type { Level } from '../../../src/domain/levels';
import { stripMarkup } from '../../../src/domain/markup';
import { compileExam } from '../exams/compileExam';
import type { ExamSource } from '../exams/schema';
import type { Sources } from '../loadSources';

interface Segment {
  text: string;
  voice?: Voice;
}

interface AudioScript {
  audioKey: string;
  level: Level;
  segments: Segment[];
}

function createSegment(sentence: Sentence): Segment {
  return { text: stripMarkup(sentence.spoken ?? sentence.es) };
}

function listRecordings(source: ExamSource): Recording[] {
  const { listening, writing } = compileExam(source);
  const parts = [...listening, ...listening.flatMap(task => task.items), ...writing.flatMap(task => task.prompts)];
  return parts.flatMap(part => part.recording ?? []);
}

/** Returns what the pack builder must say for each audio key, with loanwords respelled as they are pronounced. */
export function listAudioScripts({ lexicon, grammarItems, readings, exams }: Sources): AudioScript[] {
  const scripts: AudioScript[] = [
    ...readings.map(({ id, level, paragraphs }) => ({
      audioKey: id,
      level,
      segments: paragraphs.flat().map(createSegment),
    })),
    ...exams.flatMap(exam =>
      listRecordings(exam).map(({ audioKey, lines }) => ({ audioKey, level: exam.level, segments: lines })),
    ),
    ...grammarItems.flatMap(({ id, level, examples }) =>
      examples.map((example, index) => ({
        audioKey: getGrammarExampleAudioKey(id, index),
        level,
        segments: [createSegment(example)],
      })),
    ),
    ...lexicon.flatMap(({ id, level, lemma, exampleEs }) =>
      level
        ? [
            { audioKey: getWordAudioKey(id), level, segments: [{ text: lemma }] },
            { audioKey: getExampleAudioKey(id), level, segments: [{ text: exampleEs }] },
          ]
        : [],
    ),
  ];

  const respellings = new Map(
    lexicon.flatMap(({ lemma, attributes }) => (attributes.spoken ? [[lemma, attributes.spoken] as const] : [])),
  );
  const respellText = (text: string): string =>
    respellings.get(text) ?? text.replace(/\p{L}+/gu, word => respellings.get(word.toLowerCase()) ?? word);
  return scripts.map(script => ({
    ...script,
    segments: script.segments.map(({ text, voice }) => ({ text: respellText(text), voice })),
  }));
}
