import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Column, Row } from '../../../../components/atoms';
import { useFormatDate } from '../../../../i18n/useFormatDate';
import { createThemedStyles, RADII } from '../../../../theme';
import type { DayCount } from '../hooks/useProgressQuery';

const MAX_BAR_HEIGHT = 72;

export function ForecastChart({ days }: { days: DayCount[] }): ReactElement {
  const styles = useStyles();
  const formatDate = useFormatDate();
  const maxCount = Math.max(1, ...days.map(({ count }) => count));
  return (
    <Row align="flex-end">
      {days.map(({ day, count }, index) => (
        <Column key={day} accessible isFlexible gap="xs">
          <AppText variant="caption" color="neutral" isCentered numberOfLines={1}>
            {count}
          </AppText>
          <View style={[styles.bar, index === 0 && styles.todayBar, { height: (MAX_BAR_HEIGHT * count) / maxCount }]} />
          <AppText
            variant="caption"
            weight={index === 0 ? 'bold' : 'regular'}
            color={index === 0 ? 'text' : 'neutral'}
            isCentered
          >
            {formatDate(parseISO(day), 'weekday')}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { minHeight: 4, borderRadius: RADII.badge, backgroundColor: colors.border },
  todayBar: { backgroundColor: colors.primary },
}));
