import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms';
import { OfflineBanner, SectionHeader, TitledCard } from '../../components/molecules';
import { AiButton, AssessmentView, ModelAnswerCard, TappableText, TextDifference } from '../../components/organisms';
import { getWritingPrompt } from '../../domain/exams/writingTasks';
import { applyCorrections } from '../../domain/study/applyCorrections';
import { useWritingAssessment, type WritingSubmission } from './useWritingAssessment';

interface WritingFeedbackProps extends WritingSubmission {
  /** Shown under the model answer while the text has no AI assessment. */
  selfAssessment: ReactNode;
}

export function WritingFeedback({ selfAssessment, ...submission }: WritingFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const { exam, task, writing } = submission;
  const { assessment, isPending, requestAssessment } = useWritingAssessment(submission);
  const isBlank = writing.text.trim() === '';
  const needsAssessment = !assessment && !isBlank;

  return (
    <>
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
      {needsAssessment && (
        <>
          <OfflineBanner feature="ai" />
          <AiButton label={t('writing.getFeedback')} isLoading={isPending} onPress={requestAssessment} />
          <SectionHeader title={t('writing.orCompare')} />
        </>
      )}
      <ModelAnswerCard text={getWritingPrompt(task, writing.promptIndex).modelAnswer} />
      {needsAssessment && selfAssessment}
    </>
  );
}
