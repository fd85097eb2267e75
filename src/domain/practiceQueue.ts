export interface PracticeStep<TItem, TOutcome> {
  item: TItem;
  outcome: TOutcome;
  /** True if the item had already been failed earlier in the session. */
  isRepetition: boolean;
}

export interface PracticeQueue<TItem, TOutcome> {
  /** Undefined once the session is complete. */
  currentItem: TItem | undefined;
  isRepetition: boolean;
  passedCount: number;
  totalCount: number;
  steps: PracticeStep<TItem, TOutcome>[];
}

/** Replays outcomes over items. A failed item returns at the end of the queue until it is passed. */
export function replayPracticeQueue<TItem, TOutcome>(
  items: TItem[],
  outcomes: TOutcome[],
  isPass: (outcome: TOutcome) => boolean,
): PracticeQueue<TItem, TOutcome> {
  const queue = [...items];
  const steps: PracticeStep<TItem, TOutcome>[] = [];
  for (const [index, outcome] of outcomes.entries()) {
    const item = queue[index];
    if (item === undefined) break;
    steps.push({ item, outcome, isRepetition: index >= items.length });
    if (!isPass(outcome)) queue.push(item);
  }
  return {
    currentItem: queue[steps.length],
    isRepetition: steps.length >= items.length,
    passedCount: steps.filter(step => isPass(step.outcome)).length,
    totalCount: items.length,
    steps,
  };
}
