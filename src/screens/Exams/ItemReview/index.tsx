import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Row } from '../../../components/atoms';
import { Chip } from '../../../components/molecules';
import {
  AnswerExplanation,
  ChoiceOptions,
  Passages,
  QuestionPanes,
  QuestionPrompt,
  RecordingPlayer,
} from '../../../components/organisms';
import { GatedScreen, Screen } from '../../../components/templates';
import { listExamQuestions } from '../../../domain/exams/taskQuestions';
import { checkResponse } from '../../../domain/exercises/checkAnswer';
import { getReviewPassages } from '../../../domain/exercises/transcript';
import { formatExamTaskTitle } from '../../../i18n/formatters';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { useAttemptQuery, type AttemptProps } from '../useAttempts';

function ItemReview({ exam, attempt }: AttemptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allQuestions = listExamQuestions(exam).filter(({ task }) => attempt.tests.includes(task.test));
  const missedQuestions = allQuestions.filter(({ exercise }) => attempt.answers[exercise.id] !== exercise.answerIndex);
  const [{ showsMissedOnly, questionIndex }, setPosition] = useState({
    showsMissedOnly: missedQuestions.length > 0,
    questionIndex: 0,
  });
  const questions = showsMissedOnly ? missedQuestions : allQuestions;
  const question = questions[questionIndex];
  if (!question) throw new RangeError(`questionIndex must be below ${questions.length}; received ${questionIndex}`);

  const { exercise, task } = question;
  const selectedIndex = attempt.answers[exercise.id] ?? null;
  const passages = getReviewPassages(exercise);
  const isLastQuestion = questionIndex === questions.length - 1;
  const stepQuestion = (offset: number): void =>
    setPosition({ showsMissedOnly, questionIndex: questionIndex + offset });

  return (
    <Screen
      title={`${questionIndex + 1} / ${questions.length}`}
      headerAction={
        missedQuestions.length > 0 && (
          <Chip
            role="checkbox"
            label={t('results.missedOnly')}
            isSelected={showsMissedOnly}
            onPress={() => setPosition({ showsMissedOnly: !showsMissedOnly, questionIndex: 0 })}
          />
        )
      }
      scrolls={false}
      footer={
        <Row align="stretch">
          <Button
            isFlexible
            variant="muted"
            label={t('exams.previous')}
            isDisabled={questionIndex === 0}
            onPress={() => stepQuestion(-1)}
          />
          <Button
            isFlexible
            label={t(isLastQuestion ? 'common.done' : 'exams.next')}
            onPress={() => (isLastQuestion ? navigation.goBack() : stepQuestion(1))}
          />
        </Row>
      }
    >
      <QuestionPanes
        passage={passages && <Passages passages={passages} />}
        passageKey={passages?.[0]?.text}
        questionKey={exercise.id}
      >
        <AppText variant="caption" weight="semiBold" color="neutral">
          {formatExamTaskTitle(t, task)}
        </AppText>
        <QuestionPrompt exercise={exercise} />
        <AnswerExplanation
          exercise={exercise}
          verdict={selectedIndex === null ? 'blank' : checkResponse(exercise, selectedIndex)}
        />
        <ChoiceOptions
          options={exercise.options}
          selectedIndex={selectedIndex}
          revealedAnswerIndex={exercise.answerIndex}
        />
        {exercise.recording && <RecordingPlayer recording={exercise.recording} level={exam.level} />}
      </QuestionPanes>
    </Screen>
  );
}

export function ItemReviewScreen({ route }: ScreenProps<'ItemReview'>): ReactElement {
  return (
    <GatedScreen query={useAttemptQuery(route.params.attemptId)}>
      {({ exam, attempt }) => <ItemReview exam={exam} attempt={attempt} />}
    </GatedScreen>
  );
}
