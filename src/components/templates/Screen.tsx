import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/app/useIsKeyboardVisible';
import { useAppNavigation } from '../../navigation/types';
import { createThemedStyles, PAGE_MARGIN, SIZES, SPACING, useTheme } from '../../theme';
import { AppText, Column, IconButton, KeyboardAvoider, Row } from '../atoms';
import { WordLookupCard, WordLookupProvider } from '../organisms';

export interface ScreenProps {
  title?: string | ReactElement;
  backIcon?: 'back' | 'close';
  headerAction?: ReactNode;
  /** Replaces the header with the back button, title and action. */
  header?: ReactNode;
  /** Set to false if children contains its own list or scroll view. */
  scrolls?: boolean;
  /** The content scrolls back to the top when this changes. */
  scrollKey?: string | number;
  /** The main actions, fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Like footer, but edge to edge and responsible for its own bottom inset. */
  bottomBar?: ReactNode;
  children?: ReactNode;
}

/** The padding of scrolling content that reaches the bottom of the screen. */
export function useScrollPadding(): ViewStyle {
  return {
    flexGrow: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: useSafeAreaInsets().bottom + SPACING.lg,
  };
}

function ScreenHeader({ title, backIcon = 'back', headerAction }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Row style={styles.header}>
      <Row style={styles.headerSide}>
        <IconButton icon={backIcon} label={t(`common.${backIcon}`)} onPress={() => navigation.goBack()} />
      </Row>
      {typeof title === 'string' ? (
        <AppText role="heading" variant="heading" isCentered numberOfLines={2}>
          {title}
        </AppText>
      ) : (
        title
      )}
      <Row justify="flex-end" gap="none" style={styles.headerSide}>
        <View style={styles.headerAction}>{headerAction}</View>
      </Row>
    </Row>
  );
}

export function Screen({
  header,
  scrolls = true,
  scrollKey,
  footer,
  bottomBar,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollPadding = useScrollPadding();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const hasBottomContent = Boolean(footer) || Boolean(bottomBar);

  return (
    <WordLookupProvider>
      {useIsFocused() && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <KeyboardAvoider style={[styles.page, { paddingTop: insets.top }]}>
        {header ?? <ScreenHeader {...headerProps} />}
        <Column isFlexible>
          {scrolls ? (
            <ScrollView
              key={scrollKey}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[scrollPadding, styles.content, hasBottomContent && styles.contentAboveFooter]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <WordLookupCard bottomInset={hasBottomContent ? 0 : bottomInset} />
        </Column>
        {Boolean(footer) && (
          <Column gap="sm" style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>
            {footer}
          </Column>
        )}
        {bottomBar}
      </KeyboardAvoider>
    </WordLookupProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  header: { minHeight: 56, paddingHorizontal: SPACING.sm },
  headerSide: { flexGrow: 1, minWidth: SIZES.touchTarget },
  headerAction: { minWidth: SIZES.touchTarget, flexDirection: 'row' },
  content: { gap: SPACING.md },
  contentAboveFooter: { paddingBottom: SPACING.md },
  footer: { maxHeight: '55%', paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.sm },
}));
