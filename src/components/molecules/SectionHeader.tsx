import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row } from '../atoms';

export function SectionHeader({
  title,
  subtitle,
  action,
}: {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="neutral">
            {subtitle}
          </AppText>
        )}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 36 } });
