import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/atoms';
import type { TaskRating } from '../../../../domain/study/events';

export function RatingBadge({ rating }: { rating: TaskRating | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!rating) return <Badge tone="purple" label={t('results.unrated')} />;
  if (!rating.rater) return <Badge tone="orange" label={t('exercises.verdicts.blank')} />;
  return <Badge tone="green" icon="check" label={t(`results.raters.${rating.rater}`)} />;
}
