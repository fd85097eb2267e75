import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, FONT_FAMILIES, MAX_FONT_SCALE, RADII, SIZES, SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export interface TextFieldProps extends TextInputProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  errorText?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorText,
  leading,
  trailing,
  style,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <Row
        style={[
          styles.field,
          Boolean(trailing) && styles.withTrailing,
          isFocused && styles.focused,
          errorText !== undefined && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.neutral}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </Row>
      {errorText !== undefined && (
        <AppText role="alert" variant="caption" color="red">
          {errorText}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withTrailing: { paddingRight: SPACING.xs },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
    color: colors.text,
  },
}));
