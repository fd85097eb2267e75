import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../context/RuntimeContext';
import { checkResponse, type AnswerVerdict, type ExerciseResponse } from '../../../domain/exercises/checkAnswer';
import { replayPracticeQueue, type PracticeQueue } from '../../../domain/practiceQueue';
import { createAnswerEvent, type NewStudyEvent } from '../../../domain/study/events';
import type { Question } from '../../../domain/study/questions';
import { useAppendEvents } from '../../../hooks/data/useAppendEvents';

export interface SessionOptions {
  questions: Question[];
  /** Stored together with the last correct answer. */
  completionEvent?: NewStudyEvent;
  /** For each question, an event to store together with its correct answer. */
  passEvents?: NewStudyEvent[];
}

export interface ExerciseSession extends PracticeQueue<Question, AnswerVerdict> {
  /** The current question's answer, while its feedback is shown. */
  answer: { response: ExerciseResponse; verdict: AnswerVerdict } | null;
  /** True once the last question about the current recording is answered. Before that, it would reveal answers. */
  showsTranscript: boolean;
  submitResponse: (response: ExerciseResponse) => void;
  showNextQuestion: () => void;
}

export function useExerciseSession({ questions, completionEvent, passEvents }: SessionOptions): ExerciseSession {
  const { device } = useServices();
  const appendEvents = useAppendEvents();
  const [verdicts, setVerdicts] = useState<AnswerVerdict[]>([]);
  const [answer, setAnswer] = useState<ExerciseSession['answer']>(null);
  const queue = replayPracticeQueue(questions, verdicts, verdict => verdict === 'correct');

  function submitResponse(response: ExerciseResponse): void {
    const question = queue.currentItem;
    if (!question || answer) return;
    const verdict = checkResponse(question.exercise, response);
    const events = [createAnswerEvent(question, response)];
    if (verdict === 'correct') {
      const passEvent = passEvents?.[questions.indexOf(question)];
      if (passEvent) events.push(passEvent);
      if (completionEvent && queue.passedCount + 1 === questions.length) events.push(completionEvent);
    }
    Keyboard.dismiss();
    device.playHaptic(verdict === 'correct' ? 'success' : 'error');
    setAnswer({ response, verdict });
    appendEvents.mutate(events, { onError: () => setAnswer(null) });
  }

  function showNextQuestion(): void {
    if (answer) setVerdicts([...verdicts, answer.verdict]);
    setAnswer(null);
  }

  const audioKey = queue.currentItem?.exercise.recording?.audioKey;
  const isLastOfRecording = questions
    .slice(queue.steps.length + 1)
    .every(({ exercise }) => exercise.recording?.audioKey !== audioKey);
  const showsTranscript = answer !== null && audioKey !== undefined && isLastOfRecording;

  return { ...queue, answer, showsTranscript, submitResponse, showNextQuestion };
}
