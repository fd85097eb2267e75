import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, Card, Column, Row } from '../../../../components/atoms';
import { LabelledBar } from '../../../../components/molecules';
import type { ExamAttempt } from '../../../../domain/exams/attempt';
import type { TestName } from '../../../../domain/exams/formats';
import {
  calculateGroupScores,
  calculateTestScores,
  GROUP_PASS_SCORE,
  MAX_GROUP_SCORE,
  MAX_TEST_SCORE,
  TEST_GROUPS,
} from '../../../../domain/exams/scoring';
import { ACTIVITY_STYLES } from '../../../../theme/activities';

export function GroupCards({ attempt }: { attempt: ExamAttempt }): ReactElement {
  const { t } = useTranslation();
  const testScores = calculateTestScores(attempt);
  const groupScores = calculateGroupScores(testScores);

  function formatTestLabel(test: TestName): string {
    const ratings = test === 'writing' || test === 'speaking' ? Object.values(attempt.ratings[test]) : [];
    const raters = uniq(ratings.flatMap(rating => rating?.rater ?? []));
    return [t(`activities.${test}`), ...raters.map(rater => t(`results.raters.${rater}`))].join(' · ');
  }

  return (
    <>
      {TEST_GROUPS.map((groupTests, groupIndex) => {
        const tests = groupTests.filter(test => attempt.tests.includes(test));
        const groupScore = groupScores[groupIndex];
        if (tests.length === 0) return null;
        return (
          <Card key={groupIndex}>
            <Row wraps>
              <Column isGrowing>
                <AppText variant="label">{t('exams.group', { number: groupIndex + 1 })}</AppText>
              </Column>
              {groupScore !== undefined && (
                <>
                  {groupScore >= GROUP_PASS_SCORE ? (
                    <Badge tone="green" icon="check" label={t('results.groupPassed')} />
                  ) : (
                    <Badge tone="red" label={t('results.groupFailed', { score: GROUP_PASS_SCORE })} />
                  )}
                  <AppText variant="heading">{`${groupScore.toFixed(2)} / ${MAX_GROUP_SCORE}`}</AppText>
                </>
              )}
            </Row>
            {tests.map(test => {
              const score = testScores[test];
              return (
                <LabelledBar
                  key={test}
                  label={formatTestLabel(test)}
                  valueText={score === undefined ? t('results.unrated') : `${score.toFixed(2)} / ${MAX_TEST_SCORE}`}
                  value={score ?? 0}
                  maxValue={MAX_TEST_SCORE}
                  tone={ACTIVITY_STYLES[test].tone}
                />
              );
            })}
          </Card>
        );
      })}
    </>
  );
}
