import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiSchemas } from '../../../api/types';
import { AppText, Card, Column, ProgressRing, Row } from '../../atoms';
import { HeroCard, LabelledBar, MarkupText, SectionHeader } from '../../molecules';
import { listCriteria, MAX_BAND, type RatedTestName } from '../../../domain/exams/ratingScales';
import { calculateTaskBand } from '../../../domain/exams/scoring';
import type { Level } from '../../../domain/levels';
import { getAssessmentBands } from '../../../services/study/aiResults';
import { ACTIVITY_STYLES } from '../../../theme/activities';
import { CorrectionCard } from './CorrectionCard';

interface AssessmentViewProps {
  assessment: ApiSchemas['Assessment'];
  level: Level;
  test: RatedTestName;
}

export function AssessmentView({ assessment, level, test }: AssessmentViewProps): ReactElement {
  const { t } = useTranslation();
  const taskBand = calculateTaskBand(level, test, getAssessmentBands(assessment));
  return (
    <>
      <HeroCard>
        <Row gap="lg">
          <ProgressRing size={92} fraction={taskBand / MAX_BAND}>
            <AppText variant="title" maxFontSizeMultiplier={1}>
              {taskBand.toFixed(1)}
            </AppText>
            <AppText variant="caption" color="neutral" maxFontSizeMultiplier={1}>{`/ ${MAX_BAND}`}</AppText>
          </ProgressRing>
          <Column isFlexible>
            <AppText role="heading" variant="heading">
              {t('rating.aiEstimate', { level })}
            </AppText>
            <AppText variant="caption" color="neutral">
              {t(`rating.disclaimers.${test}`)}
            </AppText>
          </Column>
        </Row>
        <MarkupText markup={assessment.summary} />
      </HeroCard>
      <Card gap="lg">
        {listCriteria(level, test).map(criterion => {
          const { band = 0, evidence = '' } = assessment.ratings.find(rating => rating.criterion === criterion) ?? {};
          return (
            <Column key={criterion} gap="xs">
              <LabelledBar
                label={t(`rating.criteria.${criterion}.name`)}
                valueText={`${band} / ${MAX_BAND}`}
                value={band}
                maxValue={MAX_BAND}
                tone={ACTIVITY_STYLES[test].tone}
              />
              <MarkupText variant="caption" markup={evidence} />
            </Column>
          );
        })}
      </Card>
      {assessment.corrections.length > 0 && (
        <SectionHeader title={t('rating.corrections')} subtitle={t('rating.correctionsHint')} />
      )}
      {assessment.corrections.map((correction, index) => (
        <CorrectionCard key={index} correction={correction} />
      ))}
    </>
  );
}
