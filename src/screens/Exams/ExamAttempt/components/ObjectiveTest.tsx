import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Column, IconButton, ProgressBar, Row } from '../../../../components/atoms';
import { BadgeButton, Notice, Sheet } from '../../../../components/molecules';
import { Screen } from '../../../../components/templates';
import { isAnswered } from '../../../../domain/exams/attempt';
import { createAttemptEvents, createObjectiveSubmissionEvents } from '../../../../domain/exams/attemptEvents';
import type { ObjectiveTestName } from '../../../../domain/exams/formats';
import { listExamQuestions } from '../../../../domain/exams/taskQuestions';
import { useAppendEvents } from '../../../../hooks/data/useAppendEvents';
import { PAGE_MARGIN, SIZES } from '../../../../theme';
import type { AttemptProps } from '../../useAttempts';
import { ExamQuestionView } from './ExamQuestionView';
import { QuestionGrid } from './QuestionGrid';
import { TestTimer } from './TestTimer';

export function ObjectiveTest({ exam, attempt, test }: AttemptProps & { test: ObjectiveTestName }): ReactElement {
  const { t } = useTranslation();
  const appendEvents = useAppendEvents();
  const questions = listExamQuestions(exam).filter(({ task }) => task.test === test);
  const itemIds = questions.map(({ exercise }) => exercise.id);
  const blankItemIds = itemIds.filter(id => !isAnswered(attempt, id));
  const [questionIndex, setQuestionIndex] = useState(Math.max(0, itemIds.indexOf(blankItemIds[0] ?? '')));
  const [isGridOpen, setIsGridOpen] = useState(false);
  const question = questions[questionIndex];
  if (!question) throw new RangeError(`questionIndex must be below ${questions.length}; received ${questionIndex}`);

  const itemId = question.exercise.id;
  const isFlagged = attempt.flags[itemId] ?? false;
  const isLastQuestion = questionIndex === questions.length - 1;
  const submitTest = (): void => appendEvents.mutate(createObjectiveSubmissionEvents(attempt, exam, test));

  function showQuestion(index: number): void {
    setQuestionIndex(index);
    setIsGridOpen(false);
  }

  const footer = (
    <Row align="stretch">
      <IconButton
        variant="muted"
        size={SIZES.button}
        icon="grid"
        label={t('exams.allQuestions')}
        onPress={() => setIsGridOpen(true)}
      />
      <Button
        isFlexible
        variant="muted"
        label={t('exams.previous')}
        isDisabled={questionIndex === 0}
        onPress={() => showQuestion(questionIndex - 1)}
      />
      <Button
        isFlexible
        label={t(isLastQuestion ? 'exams.finish' : 'exams.next')}
        onPress={() => (isLastQuestion ? setIsGridOpen(true) : showQuestion(questionIndex + 1))}
      />
    </Row>
  );

  return (
    <Screen
      title={t(`exams.tests.${test}`)}
      backIcon="close"
      headerAction={<TestTimer attempt={attempt} test={test} onExpire={submitTest} />}
      scrolls={false}
      footer={footer}
    >
      <Column style={styles.status}>
        <Row gap="xs">
          {exam[test].map(({ id, items }) => (
            <Column key={id} isFlexible>
              <ProgressBar value={items.filter(item => isAnswered(attempt, item.id)).length} maxValue={items.length} />
            </Column>
          ))}
        </Row>
        <Row justify="space-between">
          <AppText weight="bold">
            {t('exams.position', {
              taskNumber: question.task.taskNumber,
              number: questionIndex + 1,
              total: questions.length,
            })}
          </AppText>
          <BadgeButton
            icon="flag"
            tone={isFlagged ? 'orange' : 'neutral'}
            label={t(isFlagged ? 'exams.flagged' : 'exams.flag')}
            onPress={() =>
              appendEvents.mutate(createAttemptEvents(attempt, { type: 'itemFlagged', itemId, isFlagged: !isFlagged }))
            }
          />
        </Row>
      </Column>
      <ExamQuestionView
        attempt={attempt}
        question={question}
        itemIds={itemIds}
        onSelectItem={id => showQuestion(itemIds.indexOf(id))}
      />
      {isGridOpen && (
        <Sheet
          title={t('exams.allQuestions')}
          onClose={() => setIsGridOpen(false)}
          footer={
            <>
              {blankItemIds.length > 0 && (
                <Notice tone="orange" icon="alert" message={t('exams.blankCount', { count: blankItemIds.length })} />
              )}
              <Button label={t('exams.submit')} isLoading={appendEvents.isPending} onPress={submitTest} />
            </>
          }
        >
          <QuestionGrid attempt={attempt} tasks={exam[test]} onSelect={showQuestion} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: PAGE_MARGIN } });
