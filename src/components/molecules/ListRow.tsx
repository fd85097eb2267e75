import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, Column, Icon, Row, Touchable } from '../atoms';

interface ListRowProps {
  title: string | ReactElement;
  subtitle?: string | ReactElement;
  leading?: ReactNode;
  /** Shown before the chevron, inside the pressable area. */
  detail?: ReactNode;
  /** A control of its own, which replaces the chevron. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, detail, action, onPress }: ListRowProps): ReactElement {
  const body = (
    <Row gap="md" style={styles.body}>
      {leading}
      <Column isFlexible>
        {typeof title === 'string' ? <AppText weight="bold">{title}</AppText> : title}
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="neutral">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Column>
      {detail}
      {onPress && !action && <Icon name="next" color="neutral" size={20} />}
    </Row>
  );
  return (
    <Row gap="xs">
      <Column isFlexible>{onPress ? <Touchable onPress={() => onPress()}>{body}</Touchable> : body}</Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 56, paddingVertical: SPACING.md } });
