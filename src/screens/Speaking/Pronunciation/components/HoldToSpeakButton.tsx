import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Icon, Touchable } from '../../../../components/atoms';
import type { DictationControls } from '../../../../hooks/audio/useDictation';
import { BRAND, createThemedStyles, RADII } from '../../../../theme';

const HOLD_DELAY_MS = 150;

/** Listens while held. A tap, which is also what a screen reader sends, starts or stops listening instead. */
export function HoldToSpeakButton({ dictation }: { dictation: DictationControls }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isHeldRef = useRef(false);
  const { isListening, startListening, stopListening } = dictation;

  function startHold(): void {
    isHeldRef.current = true;
    if (!isListening) startListening();
  }

  function endHold(): void {
    if (isHeldRef.current) stopListening();
    isHeldRef.current = false;
  }

  return (
    <Column gap="xs" align="center">
      <Touchable
        aria-label={t(isListening ? 'speech.stopSpeaking' : 'speech.startSpeaking')}
        delayLongPress={HOLD_DELAY_MS}
        onLongPress={startHold}
        onPressOut={endHold}
        onPress={() => (isListening ? stopListening() : startListening())}
        style={[styles.button, isListening && styles.listeningButton]}
      >
        <Icon name={isListening ? 'stop' : 'microphone'} color={isListening ? 'onAccent' : 'onPrimary'} size={34} />
      </Touchable>
      <AppText color="neutral" isCentered>
        {t(isListening ? 'pronunciation.releaseHint' : 'pronunciation.holdHint')}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  button: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 9,
    borderColor: colors.border,
    backgroundColor: colors.primary,
  },
  listeningButton: { borderColor: surfaces.lime, backgroundColor: BRAND.lime },
}));
