import type { ReactElement } from 'react';
import { AppText, Column } from '../../atoms';
import { LabelledBar, NumberedItem, TitledCard } from '../../molecules';
import type { TranslatedText } from '../../../domain/lessons';
import type { Chart } from '../../../domain/speaking/oralTasks';

function BilingualText({ text: { es, zh } }: { text: TranslatedText }): ReactElement {
  return (
    <Column>
      <AppText weight="semiBold" language="es">
        {es}
      </AppText>
      <AppText variant="caption" color="neutral" language="zh">
        {zh}
      </AppText>
    </Column>
  );
}

export function TaskInstructions({
  instructions,
  points,
}: {
  instructions: TranslatedText;
  points: TranslatedText[];
}): ReactElement {
  return (
    <Column gap="md">
      <BilingualText text={instructions} />
      {points.map((point, index) => (
        <NumberedItem key={point.es} number={index + 1}>
          <BilingualText text={point} />
        </NumberedItem>
      ))}
    </Column>
  );
}

export function ChartCard({ chart: { title, bars } }: { chart: Chart }): ReactElement {
  const maxPercent = Math.max(...bars.map(bar => bar.percent));
  return (
    <TitledCard title={title}>
      {bars.map(({ label, percent }) => (
        <LabelledBar
          key={label}
          label={label}
          valueText={`${percent} %`}
          value={percent}
          maxValue={maxPercent}
          tone="purple"
        />
      ))}
    </TitledCard>
  );
}
