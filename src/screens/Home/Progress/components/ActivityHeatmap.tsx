import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../../components/atoms';
import { useTheme } from '../../../../theme';
import type { DayCount } from '../hooks/useProgressQuery';

/** The smallest number of study events that reaches each of the theme's heatmap colours after the first. */
const INTENSITY_THRESHOLDS = [1, 15, 40, 80];

export function ActivityHeatmap({ days }: { days: DayCount[] }): ReactElement {
  const { t } = useTranslation();
  const { heatmapColors } = useTheme();
  const getColor = (count: number): string | undefined =>
    heatmapColors[INTENSITY_THRESHOLDS.filter(threshold => count >= threshold).length];
  return (
    <Row
      accessible
      role="img"
      aria-label={t('progress.activeDays', { count: days.filter(({ count }) => count > 0).length })}
      gap="xs"
      align="flex-start"
    >
      {chunk(days, 7).map((week, weekIndex) => (
        <Column key={weekIndex} isFlexible gap="xs">
          {week.map(({ day, count }) => (
            <View key={day} style={[styles.cell, { backgroundColor: getColor(count) }]} />
          ))}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { aspectRatio: 1, borderRadius: 4 } });
