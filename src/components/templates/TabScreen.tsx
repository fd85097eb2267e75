import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, SIZES, SPACING } from '../../theme';
import { AppText, Column, Row } from '../atoms';
import { OfflineBanner } from '../molecules';
import { Screen, useScrollPadding } from './Screen';

interface TabScreenProps {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Stays under the title while the content scrolls. */
  pinnedContent?: ReactNode;
  scrolls?: boolean;
  children: ReactNode;
}

/** The padding that lets scrolling content end above the floating tab bar. */
export function useTabScrollPadding(): ViewStyle {
  return { ...useScrollPadding(), paddingBottom: useSafeAreaInsets().bottom + SIZES.tabBar + SPACING.xxl };
}

export function TabScreen({
  title,
  leading,
  actions,
  pinnedContent,
  scrolls = true,
  children,
}: TabScreenProps): ReactElement {
  const scrollPadding = useTabScrollPadding();
  const header = (
    <Column gap="sm" style={styles.header}>
      <OfflineBanner />
      <Row style={styles.titleRow}>
        {leading}
        <Column isFlexible>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
        </Column>
        {actions}
      </Row>
      {pinnedContent}
    </Column>
  );
  return (
    <Screen header={header} scrolls={false}>
      {scrolls ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[scrollPadding, styles.content]}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
  titleRow: { minHeight: SIZES.touchTarget },
  content: { gap: SPACING.md },
});
