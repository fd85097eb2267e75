import type { ReactNode } from 'react';
import { AppText } from '../../../../components/atoms';
import type { ExamAttempt } from '../../../../domain/exams/attempt';
import type { ExamTask } from '../../../../domain/exams/types';
import { createThemedStyles } from '../../../../theme';

interface GappedTextProps {
  text: string;
  task: ExamTask;
  attempt: ExamAttempt;
  currentItemId: string;
  onSelectItem: (itemId: string) => void;
}

/** Inline text in which each gap shows its chosen answer, and opens its question when tapped. */
export function GappedText({ text, task, attempt, currentItemId, onSelectItem }: GappedTextProps): ReactNode {
  const styles = useStyles();
  // split() puts the captured gap numbers at the odd indexes.
  return text.split(/\[(\d+)\]/).map((part, index) => {
    const item = index % 2 === 1 ? task.items[Number(part) - 1] : undefined;
    if (!item) return part;
    const isCurrent = item.id === currentItemId;
    const answer = (item.options ?? task.pool)?.[attempt.answers[item.id] ?? -1];
    return (
      <AppText
        key={item.id}
        variant="passage"
        weight="semiBold"
        color={isCurrent ? 'onAccent' : 'text'}
        onPress={() => onSelectItem(item.id)}
        style={isCurrent ? styles.currentGap : styles.gap}
      >
        {`\u00a0(${part})\u00a0${answer?.text ?? '_____'}\u00a0`}
      </AppText>
    );
  });
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  gap: { backgroundColor: surfaces.neutral },
  currentGap: { backgroundColor: colors.accent },
}));
