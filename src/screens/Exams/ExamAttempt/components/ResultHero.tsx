import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, ProgressRing, Row } from '../../../../components/atoms';
import { HeroCard } from '../../../../components/molecules';
import type { ExamAttempt } from '../../../../domain/exams/attempt';
import {
  calculateExamResult,
  calculateTestScores,
  GROUP_PASS_SCORE,
  MAX_TEST_SCORE,
} from '../../../../domain/exams/scoring';

export function ResultHero({ attempt }: { attempt: ExamAttempt }): ReactElement {
  const { t } = useTranslation();
  const testScores = calculateTestScores(attempt);
  const result = calculateExamResult(testScores);
  const totalScore = sum(attempt.tests.map(test => testScores[test] ?? 0));
  const maxScore = attempt.tests.length * MAX_TEST_SCORE;

  const needsRating = attempt.tests.some(test => testScores[test] === undefined);

  function formatHeadline(): string {
    if (result) return result.isPass ? '¡Enhorabuena!' : t('results.missingScore', { score: result.missingScore });
    return t(needsRating ? 'results.needsRating' : 'results.testDone');
  }

  return (
    <HeroCard>
      <Row gap="lg">
        <ProgressRing size={104} fraction={totalScore / maxScore}>
          <AppText variant="title" maxFontSizeMultiplier={1}>
            {needsRating ? '–' : totalScore.toFixed(1)}
          </AppText>
          <AppText variant="caption" color="neutral" maxFontSizeMultiplier={1}>{`/ ${maxScore}`}</AppText>
        </ProgressRing>
        <Column isFlexible>
          {result && (
            <AppText variant="caption" weight="bold" color={result.isPass ? 'lime' : 'orange'}>
              {t('results.estimate', { verdict: result.isPass ? 'APTO' : 'NO APTO' })}
            </AppText>
          )}
          <AppText role="heading" variant="subtitle">
            {formatHeadline()}
          </AppText>
          {attempt.tests.length > 1 && (
            <AppText variant="caption" color="neutral">
              {t('results.rule', { score: GROUP_PASS_SCORE })}
            </AppText>
          )}
        </Column>
      </Row>
    </HeroCard>
  );
}
