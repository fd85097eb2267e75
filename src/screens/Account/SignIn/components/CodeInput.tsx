import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText, Row } from '../../../../components/atoms';
import { extractCode, SIGN_IN_CODE_LENGTH } from '../../../../domain/signInInput';
import { createThemedStyles, RADII } from '../../../../theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over six boxes, so that paste and one-time code autofill work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden>
        {range(SIGN_IN_CODE_LENGTH).map(index => (
          <View
            key={index}
            style={[styles.box, isInvalid && styles.invalidBox, index === code.length && styles.activeBox]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.2}>
              {code.charAt(index)}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('signIn.code')}
        value={code}
        onChangeText={text => onChange(extractCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.icon,
    borderWidth: 2,
    borderColor: colors.border,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.red },
  // iOS ignores touches on a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
