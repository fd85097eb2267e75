import type { ReactElement } from 'react';
import { AppText, Card, Column, Row } from '../atoms';

export function StatCard({ stats }: { stats: { value: string | number; label: string }[] }): ReactElement {
  return (
    <Card>
      <Row align="flex-start">
        {stats.map(({ value, label }) => (
          <Column key={label} accessible isFlexible>
            <AppText variant="title" isCentered>
              {value}
            </AppText>
            <AppText variant="caption" color="neutral" isCentered>
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
