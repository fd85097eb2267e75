import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Row, Touchable } from '../../../../components/atoms';
import {
  calculateNextInterval,
  REVIEW_RATINGS,
  type CardSchedule,
  type ReviewRating,
} from '../../../../domain/flashcards/scheduling';
import { RADII, SPACING, useTheme, type Tone } from '../../../../theme';

const RATING_TONES: Record<ReviewRating, Tone> = { again: 'red', hard: 'orange', good: 'lime', easy: 'blue' };
const REPETITION_RATINGS: ReviewRating[] = ['again', 'good'];

interface RatingButtonsProps {
  /** Null for a repetition, whose rating sets no interval. */
  schedule: CardSchedule | null;
  onRate: (rating: ReviewRating) => void;
}

export function RatingButtons({ schedule, onRate }: RatingButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { surfaces } = useTheme();
  return (
    <Row align="stretch">
      {(schedule ? REVIEW_RATINGS : REPETITION_RATINGS).map(rating => (
        <Touchable
          key={rating}
          onPress={() => onRate(rating)}
          style={[styles.button, { backgroundColor: surfaces[RATING_TONES[rating]] }]}
        >
          <AppText variant="label" color={RATING_TONES[rating]} isCentered>
            {t(`flashcards.ratings.${rating}`)}
          </AppText>
          {schedule && (
            <AppText variant="caption" color={RATING_TONES[rating]} isCentered>
              {t('common.days', { count: calculateNextInterval(schedule, rating) })}
            </AppText>
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 64, justifyContent: 'center', paddingVertical: SPACING.xs, borderRadius: RADII.card },
});
