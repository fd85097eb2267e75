import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { createThemedStyles, RADII, SIZES } from '../../theme';
import { AppText, Column, Row, TextField, Touchable, type TextFieldProps } from '../atoms';

const SPANISH_CHARACTERS = ['á', 'é', 'í', 'ó', 'ú', 'ü', 'ñ', '¿', '¡'];

interface SpanishInputProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Controls shown beside the field. */
  actions?: ReactNode;
}

/** A text field with keys for the characters that a Chinese keyboard lacks. */
export function SpanishInput({ actions, ...fieldProps }: SpanishInputProps): ReactElement {
  const { value, onChangeText, editable = true } = fieldProps;
  const styles = useStyles();
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<{ start: number; end: number }>(null);
  const [requestedCursorIndex, setRequestedCursorIndex] = useState<number>();

  function insertCharacter(character: string): void {
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    selectionRef.current = { start: start + 1, end: start + 1 };
    onChangeText(value.slice(0, start) + character + value.slice(end));
    setRequestedCursorIndex(start + 1);
    inputRef.current?.focus();
  }

  return (
    <Column gap="sm">
      <Row align="flex-end">
        <Column isFlexible>
          <TextField
            ref={inputRef}
            accessibilityLanguage="es-ES"
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            onFocus={() => setHasBeenFocused(true)}
            selection={
              requestedCursorIndex === undefined
                ? undefined
                : { start: requestedCursorIndex, end: requestedCursorIndex }
            }
            onSelectionChange={({ nativeEvent: { selection } }) => {
              selectionRef.current = selection;
              setRequestedCursorIndex(undefined);
            }}
            {...fieldProps}
          />
        </Column>
        {actions}
      </Row>
      {editable && hasBeenFocused && (
        <Row gap="xs">
          {SPANISH_CHARACTERS.map(character => (
            <Touchable key={character} onPress={() => insertCharacter(character)} style={styles.key}>
              <AppText variant="reading" language="es">
                {character}
              </AppText>
            </Touchable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  key: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    backgroundColor: surfaces.neutral,
  },
}));
