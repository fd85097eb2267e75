import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getReviewPassages } from '../../../domain/exercises/transcript';
import type { Question } from '../../../domain/study/questions';
import { formatLengthError } from '../../../i18n/formatters';
import { RADII } from '../../../theme';
import { AppText, Badge, Button, Row } from '../../atoms';
import { SpanishInput } from '../../molecules';
import {
  AnswerExplanation,
  ChoiceOptions,
  Passages,
  QuestionPanes,
  QuestionPrompt,
  RecordingPlayer,
} from '../../organisms';
import { SessionScreen } from '../SessionScreen';
import type { ExerciseSession } from './useExerciseSession';
import { WordOrderInput } from './WordOrderInput';

const MAX_ANSWER_LENGTH = 200;
const MAX_VISIBLE_OPTION_COUNT = 4;

export function QuestionStep({
  question: { exercise, source },
  session,
}: {
  question: Question;
  session: ExerciseSession;
}): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const { answer, showsTranscript, submitResponse } = session;
  const passages = showsTranscript ? getReviewPassages(exercise) : exercise.passages;
  const lengthError = formatLengthError(t, draft, MAX_ANSWER_LENGTH);
  const canSubmit = draft.trim() !== '' && lengthError === undefined;

  function showNextQuestion(): void {
    setDraft('');
    session.showNextQuestion();
  }

  const footer = answer ? (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.feedback}>
        <AnswerExplanation exercise={exercise} verdict={answer.verdict} />
      </ScrollView>
      <Button label={t('common.continue')} onPress={showNextQuestion} />
    </>
  ) : (
    exercise.type !== 'choice' && (
      <Row align="stretch">
        <Button isFlexible variant="muted" label={t('exercises.dontKnow')} onPress={() => submitResponse('')} />
        <Button isFlexible label={t('exercises.check')} isDisabled={!canSubmit} onPress={() => submitResponse(draft)} />
      </Row>
    )
  );

  return (
    <SessionScreen completedCount={session.passedCount} totalCount={session.totalCount} scrolls={false} footer={footer}>
      <QuestionPanes
        header={
          exercise.recording &&
          !showsTranscript && (
            <RecordingPlayer recording={exercise.recording} level={'level' in source ? source.level : null} />
          )
        }
        passage={passages && <Passages passages={passages} />}
        passageKey={passages?.[0]?.text}
        questionKey={String(session.steps.length)}
        showsQuestionEnd={
          answer !== null && (exercise.type !== 'choice' || exercise.options.length <= MAX_VISIBLE_OPTION_COUNT)
        }
      >
        <Row>
          <AppText variant="caption" weight="semiBold" color="neutral">
            {exercise.instructions ?? t(`exercises.instructions.${exercise.type}`)}
          </AppText>
          {session.isRepetition && <Badge tone="orange" icon="repeat" label={t('exercises.secondTry')} />}
        </Row>
        <QuestionPrompt exercise={exercise} />
        {exercise.type === 'choice' && (
          <ChoiceOptions
            options={exercise.options}
            selectedIndex={answer && Number(answer.response)}
            revealedAnswerIndex={answer ? exercise.answerIndex : undefined}
            onSelect={submitResponse}
          />
        )}
        {exercise.type === 'cloze' && (
          <SpanishInput
            autoFocus
            label={t('exercises.yourAnswer')}
            value={draft}
            onChangeText={setDraft}
            errorText={lengthError}
            editable={!answer}
            returnKeyType="done"
            onSubmitEditing={canSubmit ? () => submitResponse(draft) : undefined}
          />
        )}
        {exercise.type === 'order' && (
          <WordOrderInput exercise={exercise} isDisabled={answer !== null} onChange={setDraft} />
        )}
      </QuestionPanes>
    </SessionScreen>
  );
}

const styles = StyleSheet.create({ feedback: { flexGrow: 0, borderRadius: RADII.card } });
