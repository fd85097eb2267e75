import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '../../../api/textLimits';
import { AppText, Card, Column, IconButton, Row } from '../../../components/atoms';
import { Notice, SpanishInput } from '../../../components/molecules';
import { PlayButton, SpeechFailureNotice, VoiceRecorder, Waveform } from '../../../components/organisms';
import { Screen } from '../../../components/templates';
import { findDifficulties } from '../../../domain/pronunciation/difficulties';
import { scoreTranscript } from '../../../domain/pronunciation/scoreTranscript';
import { useDictation } from '../../../hooks/audio/useDictation';
import { formatLengthError } from '../../../i18n/formatters';
import type { ScreenProps } from '../../../navigation/types';
import { FeedbackSection } from './components/FeedbackSection';
import { HoldToSpeakButton } from './components/HoldToSpeakButton';
import { ScoreDetails } from './components/ScoreDetails';

export function PronunciationScreen({ route, navigation }: ScreenProps<'Pronunciation'>): ReactElement {
  const { text, translation, clip } = route.params;
  const { t } = useTranslation();
  const [transcript, setTranscript] = useState('');
  const [typedText, setTypedText] = useState('');
  const [prefersTyping, setPrefersTyping] = useState<boolean>();
  const dictation = useDictation(setTranscript);
  const isTyping = prefersTyping ?? (dictation.failure === 'permissionDenied' || dictation.failure === 'unavailable');
  const score = transcript && !dictation.isListening && !isTyping ? scoreTranscript(text, transcript) : null;
  const lengthError = formatLengthError(t, typedText, TEXT_LIMITS.learnerText);
  const validTypedText = lengthError ? '' : typedText.trim();

  return (
    <Screen
      title={t('pronunciation.title')}
      headerAction={
        <IconButton
          icon={isTyping ? 'microphone' : 'keyboard'}
          label={t(isTyping ? 'pronunciation.useVoice' : 'pronunciation.useKeyboard')}
          isDisabled={dictation.isListening}
          onPress={() => setPrefersTyping(!isTyping)}
        />
      }
      footer={
        isTyping ? (
          <SpanishInput
            label={t('pronunciation.typeHere')}
            value={typedText}
            onChangeText={setTypedText}
            errorText={lengthError}
          />
        ) : (
          <HoldToSpeakButton dictation={dictation} />
        )
      }
    >
      <SpeechFailureNotice failure={dictation.failure} />
      <Card>
        <Column gap="md" align="center">
          {score ? (
            <ScoreDetails score={score} transcript={transcript} />
          ) : (
            <>
              <AppText variant="caption" color="neutral">
                {t('pronunciation.instruction')}
              </AppText>
              <AppText variant="title" weight="bold" language="es" isCentered>
                {text}
              </AppText>
              <AppText color="neutral" language="zh" isCentered>
                {translation}
              </AppText>
            </>
          )}
        </Column>
        <Row wraps justify="center">
          <PlayButton label={t('pronunciation.model')} text={text} clip={clip} />
          <VoiceRecorder />
        </Row>
      </Card>
      {dictation.isListening && (
        <Card>
          <Waveform />
          <AppText variant="reading" isCentered>
            {dictation.liveTranscript || t('speech.listening')}
          </AppText>
        </Card>
      )}
      {findDifficulties(score?.words ?? []).map(difficulty => (
        <Notice
          key={difficulty}
          tone="blue"
          icon="tip"
          title={t(`difficulties.${difficulty}.title`)}
          message={t(`difficulties.${difficulty}.tip`)}
          action={{
            label: t('pronunciation.practisePairs'),
            onPress: () => navigation.navigate('MinimalPairs', { difficulty }, { pop: true }),
          }}
        />
      ))}
      <FeedbackSection target={text} transcript={isTyping ? validTypedText : transcript} isTyped={isTyping} />
      <AppText variant="caption" color="neutral" isCentered>
        {t('pronunciation.disclaimer')}
      </AppText>
    </Screen>
  );
}
