import type { ReactElement, ReactNode } from 'react';
import { AppText, Card, Icon, Row } from '../atoms';

/** isAi marks text that the language model wrote. */
export function TitledCard({
  title,
  isAi,
  children,
}: {
  title: string;
  isAi?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <Row>
        {isAi && <Icon name="sparkles" color="purple" size={18} />}
        <AppText role="heading" variant="label" color={isAi ? 'purple' : 'text'}>
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}
