import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Column, Icon, Row, Touchable } from '../../../../components/atoms';
import { isAnswered, type ExamAttempt } from '../../../../domain/exams/attempt';
import type { ExamTask } from '../../../../domain/exams/types';
import { createThemedStyles, RADII, SIZES } from '../../../../theme';

interface QuestionGridProps {
  attempt: ExamAttempt;
  tasks: ExamTask[];
  onSelect: (questionIndex: number) => void;
}

export function QuestionGrid({ attempt, tasks, onSelect }: QuestionGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = tasks.flatMap(task => task.items);
  return (
    <>
      {tasks.map(task => (
        <Column key={task.id} gap="xs">
          <AppText variant="caption" weight="bold" color="neutral">{`Tarea ${task.taskNumber}`}</AppText>
          <Row wraps gap="xs">
            {task.items.map(item => {
              const questionIndex = items.indexOf(item);
              const hasAnswer = isAnswered(attempt, item.id);
              const isFlagged = attempt.flags[item.id];
              const label = t(hasAnswer ? 'exams.answeredQuestion' : 'exams.blankQuestion', {
                number: questionIndex + 1,
              });
              return (
                <Touchable
                  key={item.id}
                  aria-label={isFlagged ? `${label}, ${t('exams.flagged')}` : label}
                  onPress={() => onSelect(questionIndex)}
                  style={[styles.cell, hasAnswer && styles.answeredCell]}
                >
                  <AppText weight="bold" color={hasAnswer ? 'onPrimary' : 'text'}>
                    {questionIndex + 1}
                  </AppText>
                  {isFlagged && (
                    <View style={styles.flag}>
                      <Icon name="flag" color="orange" size={12} />
                    </View>
                  )}
                </Touchable>
              );
            })}
          </Row>
        </Column>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  cell: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.icon,
    backgroundColor: surfaces.neutral,
  },
  answeredCell: { backgroundColor: colors.primary },
  flag: {
    position: 'absolute',
    top: -5,
    right: -5,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: surfaces.orange,
  },
}));
