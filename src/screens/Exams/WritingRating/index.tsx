import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms';
import { OfflineBanner, SectionHeader, TitledCard } from '../../../components/molecules';
import { AiButton, AssessmentView, ModelAnswerCard, TappableText, TextDifference } from '../../../components/organisms';
import { GatedScreen, Screen } from '../../../components/templates';
import { EMPTY_WRITING } from '../../../domain/exams/attemptEvents';
import { applyCorrections } from '../../../domain/study/applyCorrections';
import type { ScreenProps } from '../../../navigation/types';
import { SelfRatingForm } from '../SelfRatingForm';
import { useAttemptQuery, type AttemptProps } from '../useAttempts';
import { useWritingAssessment } from './hooks/useWritingAssessment';

function WritingRating({ exam, attempt, taskId }: AttemptProps & { taskId: string }): ReactElement {
  const { t } = useTranslation();
  const task = exam.writing.find(({ id }) => id === taskId);
  const writing = attempt.writings[taskId] ?? EMPTY_WRITING;
  const prompt = task?.prompts[writing.promptIndex];
  if (!task || !prompt)
    throw new RangeError(`exam ${exam.id} has no task "${taskId}" with promptIndex ${writing.promptIndex}`);
  const { assessment, isPending, requestAssessment } = useWritingAssessment(attempt, task, writing);
  const isBlank = writing.text.trim() === '';

  return (
    <Screen title={`${t('activities.writing')} Tarea ${task.taskNumber}`}>
      <TitledCard title={t('writing.yourText')}>
        {isBlank ? (
          <AppText color="neutral">{t('writing.blank')}</AppText>
        ) : (
          <TextDifference
            original={writing.text}
            corrected={applyCorrections(writing.text, assessment?.corrections ?? [])}
          />
        )}
      </TitledCard>
      {assessment && (
        <>
          <AssessmentView assessment={assessment} level={exam.level} test="writing" />
          <TitledCard isAi title={t('writing.improved')}>
            <TappableText markup={assessment.improved_text} />
          </TitledCard>
        </>
      )}
      {!assessment && !isBlank && (
        <>
          <OfflineBanner feature="ai" />
          <AiButton label={t('writing.getFeedback')} isLoading={isPending} onPress={requestAssessment} />
          <SectionHeader title={t('writing.orRateYourself')} />
        </>
      )}
      <ModelAnswerCard text={prompt.modelAnswer} />
      {!assessment && !isBlank && (
        <SelfRatingForm attempt={attempt} test="writing" taskNumber={task.taskNumber} points={prompt.requiredPoints} />
      )}
    </Screen>
  );
}

export function WritingRatingScreen({ route }: ScreenProps<'WritingRating'>): ReactElement {
  const { attemptId, taskId } = route.params;
  return (
    <GatedScreen query={useAttemptQuery(attemptId)}>
      {({ exam, attempt }) => <WritingRating exam={exam} attempt={attempt} taskId={taskId} />}
    </GatedScreen>
  );
}
