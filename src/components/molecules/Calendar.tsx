import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { chunk } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, type StudyDay } from '../../domain/studyDay';
import { useFormatDate } from '../../i18n/useFormatDate';
import { createThemedStyles, RADII, SIZES } from '../../theme';
import { AppText, Column, IconButton, Row, Touchable } from '../atoms';

interface CalendarProps {
  selectedDay: StudyDay | null;
  minDay: StudyDay;
  onSelect: (day: StudyDay) => void;
}

export function Calendar({ selectedDay, minDay, onSelect }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useFormatDate();
  const [month, setMonth] = useState(() =>
    startOfMonth(parseISO(selectedDay && selectedDay > minDay ? selectedDay : minDay)),
  );
  const weeks = chunk(eachDayOfInterval({ start: startOfWeek(month), end: endOfWeek(endOfMonth(month)) }), 7);

  function renderDay(date: Date): ReactElement {
    const day = formatDay(date);
    if (!isSameMonth(date, month)) return <Column key={day} isFlexible />;
    const isSelected = day === selectedDay;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'date')}
        disabled={day < minDay}
        onPress={() => onSelect(day)}
        style={[styles.day, isSelected && styles.selectedDay, day < minDay && styles.pastDay]}
      >
        <AppText weight="semiBold" color={isSelected ? 'onPrimary' : 'text'}>
          {date.getDate()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Column style={styles.calendar}>
      <Row justify="space-between">
        <IconButton
          icon="back"
          label={t('plan.previousMonth')}
          isDisabled={formatDay(month) <= minDay}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="label">{formatDate(month, 'month')}</AppText>
        <IconButton icon="next" label={t('plan.nextMonth')} onPress={() => setMonth(addMonths(month, 1))} />
      </Row>
      <Row aria-hidden gap="none">
        {weeks[0]?.map(date => (
          <Column key={date.getDay()} isFlexible>
            <AppText variant="caption" color="neutral" isCentered>
              {formatDate(date, 'weekday')}
            </AppText>
          </Column>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {week.map(renderDay)}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Room for six weeks, so that the month buttons stay where they are.
  calendar: { minHeight: 7.5 * SIZES.touchTarget },
  day: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.icon,
  },
  selectedDay: { backgroundColor: colors.primary },
  pastDay: { opacity: 0.3 },
}));
