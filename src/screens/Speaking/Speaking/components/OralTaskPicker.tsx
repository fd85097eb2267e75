import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, IconTile } from '../../../../components/atoms';
import { ChipGroup, ListCard, ListRow, QueryView, SegmentedControl } from '../../../../components/molecules';
import { LEVELS } from '../../../../domain/levels';
import { ORAL_TASK_FORMATS } from '../../../../domain/speaking/oralTasks';
import { useSetting } from '../../../../hooks/app/useSetting';
import { useCompletedLessonIds, useSummariesQuery } from '../../../../hooks/data/useDocuments';
import { formatOralTaskTitle } from '../../../../i18n/formatters';
import { useAppNavigation } from '../../../../navigation/types';

/** Every level is open, because the AI quota applies here instead of the access rule. */
export function OralTaskPicker(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [{ level, taskNumber }, setTask] = useState({ level: useSetting('targetLevel')[0], taskNumber: 1 });
  const completedLessonIds = useCompletedLessonIds(level);
  return (
    <>
      <SegmentedControl
        options={LEVELS.map(value => ({ value, label: value }))}
        value={level}
        onChange={newLevel => setTask({ level: newLevel, taskNumber: 1 })}
      />
      <ChipGroup
        options={ORAL_TASK_FORMATS[level].map((_format, index) => ({
          value: index + 1,
          label: formatOralTaskTitle(t, { level, taskNumber: index + 1 }),
        }))}
        value={taskNumber}
        onChange={newTaskNumber => setTask({ level, taskNumber: newTaskNumber })}
      />
      <QueryView query={useSummariesQuery('oral_card', level)}>
        {cards => (
          <ListCard>
            {cards
              .filter(card => card.taskNumber === taskNumber)
              .map(card => (
                <ListRow
                  key={card.id}
                  leading={
                    completedLessonIds.has(card.id) ? (
                      <IconTile tone="lime" icon="check" label={t('common.completed')} />
                    ) : (
                      <IconTile tone="blue" icon="conversation" />
                    )
                  }
                  title={
                    <AppText weight="bold" language="es">
                      {card.titleEs}
                    </AppText>
                  }
                  subtitle={card.titleZh}
                  onPress={() => navigation.navigate('OralTask', { cardId: card.id })}
                />
              ))}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
