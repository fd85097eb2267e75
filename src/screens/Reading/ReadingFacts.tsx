import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, Row } from '../../components/atoms';
import { LevelBadge } from '../../components/molecules';
import { estimateReadingMinutes, type ReadingSummary } from '../../domain/lessons';

export function ReadingFacts({ reading }: { reading: ReadingSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wraps gap="xs">
      <Badge tone="orange" label={t(`reading.types.${reading.type}`)} />
      <LevelBadge level={reading.level} />
      <AppText variant="caption" color="neutral">
        {t('reading.length', { count: reading.wordCount, minutes: estimateReadingMinutes(reading) })}
      </AppText>
    </Row>
  );
}
