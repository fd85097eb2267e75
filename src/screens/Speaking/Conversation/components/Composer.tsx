import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TEXT_LIMITS } from '../../../../api/textLimits';
import { IconButton } from '../../../../components/atoms';
import { SpanishInput } from '../../../../components/molecules';
import { SpeechFailureNotice, Waveform } from '../../../../components/organisms';
import { useIsKeyboardVisible } from '../../../../hooks/app/useIsKeyboardVisible';
import { useIsOnline } from '../../../../hooks/app/useIsOnline';
import { useDictation } from '../../../../hooks/audio/useDictation';
import { formatLengthError } from '../../../../i18n/formatters';
import { SIZES } from '../../../../theme';
import type { Conversation } from '../hooks/useConversation';

/** Dictated text is added to the draft, so the learner can check it, and a failed turn keeps it. */
export function Composer({
  conversation: { draft, setDraft, sendTurn, isAwaitingTurn, isAwaitingReport },
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const appendToDraft = (transcript: string): string => `${draft} ${transcript}`.trim();
  const { isListening, liveTranscript, failure, startListening, stopListening } = useDictation(transcript =>
    setDraft(appendToDraft(transcript)),
  );
  const lengthError = formatLengthError(t, draft, TEXT_LIMITS.learnerText);
  const isBusy = isAwaitingTurn || isAwaitingReport;

  const actions = (
    <>
      <IconButton
        variant="accent"
        size={SIZES.button}
        icon={isListening ? 'stop' : 'microphone'}
        label={t(isListening ? 'speech.stopSpeaking' : 'speech.startSpeaking')}
        isDisabled={isBusy}
        onPress={isListening ? stopListening : startListening}
      />
      {draft.trim() !== '' && !isListening && (
        <IconButton
          variant="primary"
          size={SIZES.button}
          icon="send"
          label={t('speaking.send')}
          isDisabled={isBusy || !isOnline || lengthError !== undefined}
          onPress={() => sendTurn(draft.trim())}
        />
      )}
    </>
  );

  return (
    <>
      {!isKeyboardVisible && <SpeechFailureNotice failure={failure} />}
      {isListening && <Waveform />}
      <SpanishInput
        multiline
        autoCapitalize="sentences"
        label={t('speaking.reply')}
        placeholder={t(isListening ? 'speech.listening' : 'speaking.reply')}
        value={isListening ? appendToDraft(liveTranscript) : draft}
        onChangeText={setDraft}
        editable={!isListening && !isBusy}
        errorText={lengthError}
        actions={actions}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 } });
