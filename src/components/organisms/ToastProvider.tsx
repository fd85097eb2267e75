import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type ToastMessage } from '../../context/ToastContext';
import { useAnimatedProgress } from '../../hooks/app/useAnimatedProgress';
import { BRAND, DARK_THEME, PAGE_MARGIN, RADII, SIZES, SPACING, ThemeContext } from '../../theme';
import { AppText, Button, Icon, Row } from '../atoms';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
const ICONS_BY_KIND = {
  success: { name: 'checkCircle', color: 'lime' },
  info: { name: 'info', color: 'blue' },
  error: { name: 'alert', color: 'red' },
} as const;

function Toast({ message, onDismiss }: { message: ToastMessage; onDismiss: () => void }): ReactElement {
  const { text, kind = 'success', action } = message;
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedProgress();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      onDismiss,
      message.action || message.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message, onDismiss]);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View role="alert" style={[styles.toast, { top: insets.top + SPACING.sm, opacity }]}>
      <Row isFlexible style={styles.message}>
        <Icon {...ICONS_BY_KIND[kind]} size={20} />
        <AppText weight="semiBold">{text}</AppText>
      </Row>
      {action && <Button variant="link" isCompact label={action.label} onPress={runAction} />}
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const dismissToast = useCallback(() => setMessage(null), []);
  return (
    <ToastContext value={setMessage}>
      {children}
      <ThemeContext value={DARK_THEME}>{message && <Toast message={message} onDismiss={dismissToast} />}</ThemeContext>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: BRAND.lavender,
    backgroundColor: BRAND.indigo,
    boxShadow: '0 8px 24px rgba(13, 17, 43, 0.3)',
    pointerEvents: 'box-none',
  },
  // Touches pass through the message to the header under it.
  message: { paddingVertical: SPACING.sm, pointerEvents: 'none' },
});
