import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DAILY_MINUTE_OPTIONS } from '../../domain/plan/types';
import type { StudyDay } from '../../domain/studyDay';
import { useSetting } from '../../hooks/app/useSetting';
import { useToday } from '../../hooks/app/useToday';
import { useFormatDate } from '../../i18n/useFormatDate';
import { Card, IconButton, IconTile } from '../atoms';
import { Calendar, ChipGroup, ListCard, ListRow, SectionHeader, Sheet } from '../molecules';

export function StudyPlanForm(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const formatDate = useFormatDate();
  const [examDay, setExamDay] = useSetting('examDay');
  const [dailyMinutes, setDailyMinutes] = useSetting('dailyMinutes');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectExamDay(day: StudyDay): void {
    setExamDay(day);
    setIsCalendarOpen(false);
  }

  return (
    <>
      <Card gap="sm">
        <SectionHeader title={t('plan.dailyMinutes')} subtitle={t('plan.dailyMinutesHint')} />
        <ChipGroup<number>
          wraps
          options={DAILY_MINUTE_OPTIONS.map(value => ({ value, label: t('common.minutes', { count: value }) }))}
          value={dailyMinutes}
          onChange={setDailyMinutes}
        />
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="calendar" tone="orange" />}
          title={t('plan.examDay')}
          subtitle={examDay ? formatDate(parseISO(examDay), 'date') : t('plan.examDayHint')}
          action={
            examDay !== null && (
              <IconButton icon="clear" label={t('plan.clearExamDay')} onPress={() => setExamDay(null)} />
            )
          }
          onPress={() => setIsCalendarOpen(true)}
        />
      </ListCard>
      {isCalendarOpen && (
        <Sheet title={t('plan.examDay')} onClose={() => setIsCalendarOpen(false)}>
          <Calendar selectedDay={examDay} minDay={today} onSelect={selectExamDay} />
        </Sheet>
      )}
    </>
  );
}
