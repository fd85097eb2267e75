import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, type ViewProps } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/app/useIsKeyboardVisible';

/** Fills the window and shrinks above the keyboard. An edge-to-edge Android window does not resize by itself. */
export function KeyboardAvoider({ style, ...viewProps }: ViewProps): ReactElement {
  // Android's keyboard hide event has a wrong coordinate, which would leave padding behind.
  const isEnabled = useIsKeyboardVisible() || Platform.OS === 'ios';
  return (
    <KeyboardAvoidingView behavior="padding" enabled={isEnabled} style={[styles.container, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
