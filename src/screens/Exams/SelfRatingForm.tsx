import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Column } from '../../components/atoms';
import { SegmentedControl, TitledCard } from '../../components/molecules';
import type { ExamAttempt } from '../../domain/exams/attempt';
import { createAttemptEvents } from '../../domain/exams/attemptEvents';
import { BANDS, listCriteria, type RatedTestName } from '../../domain/exams/ratingScales';
import type { TranslatedText } from '../../domain/lessons';
import { useAppendEvents } from '../../hooks/data/useAppendEvents';
import { useAppNavigation } from '../../navigation/types';
import { PointChecklist } from './PointChecklist';

interface SelfRatingFormProps {
  attempt: ExamAttempt;
  test: RatedTestName;
  taskNumber: number;
  points: TranslatedText[];
}

export function SelfRatingForm({ attempt, test, taskNumber, points }: SelfRatingFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const appendEvents = useAppendEvents();
  const criteria = listCriteria(attempt.level, test);
  const [bands, setBands] = useState(attempt.ratings[test][taskNumber]?.bands ?? {});

  const saveRating = (): void =>
    appendEvents.mutate(
      createAttemptEvents(attempt, { type: 'taskRated', test, taskNumber, rating: { bands, rater: 'self' } }),
      { onSuccess: () => navigation.goBack() },
    );

  return (
    <>
      <PointChecklist points={points} />
      <TitledCard title={t('rating.selfRating')}>
        <AppText variant="caption" color="neutral">
          {t('rating.bandsHint', { level: attempt.level })}
        </AppText>
        {criteria.map(criterion => (
          <Column key={criterion} gap="xs">
            <AppText weight="bold">{t(`rating.criteria.${criterion}.name`)}</AppText>
            <AppText variant="caption" color="neutral">
              {t(`rating.criteria.${criterion}.question`)}
            </AppText>
            <SegmentedControl<number | undefined>
              options={BANDS.map(value => ({ value, label: String(value) }))}
              value={bands[criterion]}
              onChange={band => setBands({ ...bands, [criterion]: band })}
            />
          </Column>
        ))}
        <Button
          label={t('rating.save')}
          isDisabled={criteria.some(criterion => bands[criterion] === undefined)}
          onPress={saveRating}
        />
      </TitledCard>
    </>
  );
}
