import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ApiSchemas } from '../../../api/types';
import { AppText, Button, Column, IconButton } from '../../../components/atoms';
import { PageHeading } from '../../../components/molecules';
import { NarratedLine, PlayerBar, TappableText } from '../../../components/organisms';
import { ExerciseRunner, QueryScreen, Screen, useScrollPadding } from '../../../components/templates';
import type { Question } from '../../../domain/study/questions';
import { useAiSessionQuery } from '../../../hooks/ai/useAiSessions';
import { useNarration } from '../../../hooks/audio/useNarration';
import { useSentenceScrolling } from '../../../hooks/audio/useSentenceScrolling';
import type { ScreenProps } from '../../../navigation/types';
import { SPACING } from '../../../theme';

type Dialogue = ApiSchemas['Dialogue'];

function listDialogueQuestions(sessionId: string, { lines, questions }: Dialogue): Question[] {
  const recording = {
    audioKey: sessionId,
    lines: lines.map(({ speaker, voice, spanish }) => ({ speaker, voice, text: spanish })),
  };
  return questions.map(({ prompt, options, answer_index: answerIndex, explanation }, index) => ({
    source: { kind: 'check' },
    exercise: {
      type: 'choice',
      id: `${sessionId}:${index}`,
      prompt,
      options: options.map(text => ({ text })),
      answerIndex,
      explanation,
      recording,
    },
  }));
}

function DialoguePlayer({
  dialogue,
  onStartQuestions,
}: {
  dialogue: Dialogue;
  onStartQuestions: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [showsTranscript, setShowsTranscript] = useState(true);
  const narration = useNarration(
    { lines: dialogue.lines.map(({ spanish, voice }) => ({ text: spanish, voice })) },
    { preloads: true },
  );
  const { scrollViewProps, handleSentenceLayout } = useSentenceScrolling(narration.sentenceIndex);

  return (
    <Screen
      title={t('listening.tabs.dialogues')}
      headerAction={
        <IconButton
          variant="muted"
          icon={showsTranscript ? 'hidden' : 'visible'}
          label={t(showsTranscript ? 'listening.hideTranscript' : 'listening.showTranscript')}
          onPress={() => setShowsTranscript(!showsTranscript)}
        />
      }
      scrolls={false}
      bottomBar={<PlayerBar controls={narration} />}
    >
      <ScrollView {...scrollViewProps} contentContainerStyle={useScrollPadding()}>
        <PageHeading title={dialogue.title} titleLanguage="es" subtitle={t('ai.disclaimer')} />
        {dialogue.lines.map(({ speaker, voice, spanish, translation }, index) => (
          <NarratedLine
            key={index}
            isCurrent={index === narration.sentenceIndex}
            startsParagraph={index === 0}
            action={
              <IconButton
                icon="speaker"
                label={t('listening.playLine', { number: index + 1 })}
                onPress={() => narration.runCommand(target => target.playFromSentence(index))}
              />
            }
            onLayout={event => handleSentenceLayout(index, event)}
          >
            <AppText variant="caption" weight="bold" color={voice === 'female' ? 'pink' : 'blue'}>
              {speaker}
            </AppText>
            {showsTranscript && <TappableText markup={spanish} />}
            <AppText color="neutral">{showsTranscript ? translation : '• • •'}</AppText>
          </NarratedLine>
        ))}
        <Column style={styles.ending}>
          <Button
            label={t('reading.answerQuestions', { count: dialogue.questions.length })}
            onPress={onStartQuestions}
          />
        </Column>
      </ScrollView>
    </Screen>
  );
}

export function DialogueScreen({ route, navigation }: ScreenProps<'Dialogue'>): ReactElement {
  const { sessionId, showsQuestions } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen query={useAiSessionQuery('dialogue', sessionId)}>
      {({ result: { reply } }) =>
        showsQuestions ? (
          <ExerciseRunner
            questions={listDialogueQuestions(sessionId, reply)}
            summaryMessage={t('listening.questionsDone')}
          />
        ) : (
          <DialoguePlayer
            dialogue={reply}
            onStartQuestions={() => navigation.push('Dialogue', { sessionId, showsQuestions: true })}
          />
        )
      }
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ ending: { paddingTop: SPACING.xl } });
