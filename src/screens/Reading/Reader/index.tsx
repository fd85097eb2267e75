import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Button, Column, IconButton } from '../../../components/atoms';
import { PageHeading } from '../../../components/molecules';
import { NarratedLine, PlayerBar, ReportButton, TappableText } from '../../../components/organisms';
import { GatedScreen, QueryScreen, Screen } from '../../../components/templates';
import type { ReadingText } from '../../../domain/lessons';
import { useSetting } from '../../../hooks/app/useSetting';
import { useSentenceScrolling } from '../../../hooks/audio/useSentenceScrolling';
import { useDocumentQuery } from '../../../hooks/data/useDocuments';
import { useInitialLocalValueQuery, useStoreLocalValue } from '../../../hooks/data/useLocalValue';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { PAGE_MARGIN, SPACING } from '../../../theme';
import { ReadingFacts } from '../ReadingFacts';
import { ReadingNotes } from './components/ReadingNotes';
import { useReadingNarration } from './hooks/useReadingNarration';

function Reader({
  reading,
  initialSentenceIndex,
}: {
  reading: ReadingText;
  initialSentenceIndex: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [showsTranslations, setShowsTranslations] = useSetting('showsTranslations');
  const [showsNotes, setShowsNotes] = useState(false);
  const narration = useReadingNarration(reading, initialSentenceIndex);
  const { scrollViewProps, handleSentenceLayout } = useSentenceScrolling(
    narration.sentenceIndex,
    useStoreLocalValue(`sentenceIndex:${reading.id}`),
  );
  const sentences = reading.paragraphs.flatMap(paragraph =>
    paragraph.map((sentence, index) => ({ ...sentence, startsParagraph: index === 0 })),
  );

  const headerAction = (
    <>
      <ReportButton contentId={reading.id} />
      <IconButton
        icon="translate"
        variant={showsTranslations ? 'primary' : 'muted'}
        label={t(showsTranslations ? 'reading.hideTranslation' : 'reading.showTranslation')}
        onPress={() => setShowsTranslations(!showsTranslations)}
      />
    </>
  );

  return (
    <Screen
      title={t('activities.reading')}
      headerAction={headerAction}
      scrolls={false}
      bottomBar={<PlayerBar controls={narration} />}
    >
      <ScrollView {...scrollViewProps} contentContainerStyle={styles.content}>
        <Column gap="sm">
          <ReadingFacts reading={reading} />
          <PageHeading
            title={reading.titleEs}
            titleLanguage="es"
            subtitle={showsTranslations ? reading.titleZh : t('reading.tapHint')}
          />
        </Column>
        {sentences.map(({ es, zh, spoken, startsParagraph }, index) => (
          <NarratedLine
            key={index}
            isCurrent={index === narration.sentenceIndex}
            startsParagraph={startsParagraph}
            action={
              index === narration.sentenceIndex && (
                <IconButton
                  icon="microphone"
                  label={t('pronunciation.practiseSentence')}
                  onPress={() =>
                    navigation.push('Pronunciation', {
                      text: spoken ?? es,
                      translation: zh,
                      clip: { level: reading.level, audioKey: reading.id, sentenceIndex: index },
                    })
                  }
                />
              )
            }
            onPress={() => narration.selectSentence(index)}
            onLayout={event => handleSentenceLayout(index, event)}
          >
            <TappableText markup={es} />
            {showsTranslations && (
              <AppText color="neutral" language="zh">
                {zh}
              </AppText>
            )}
          </NarratedLine>
        ))}
        <Column gap="md" style={styles.ending}>
          <Button
            variant="muted"
            icon={showsNotes ? 'collapse' : 'tip'}
            label={t(showsNotes ? 'reading.hideNotes' : 'reading.showNotes')}
            onPress={() => setShowsNotes(!showsNotes)}
          />
          {showsNotes && <ReadingNotes reading={reading} />}
          <Button
            label={t('reading.answerQuestions', { count: reading.questions.length })}
            onPress={() => navigation.push('ReadingQuestions', { readingId: reading.id })}
          />
        </Column>
      </ScrollView>
    </Screen>
  );
}

export function ReaderScreen({ route }: ScreenProps<'Reader'>): ReactElement {
  const { readingId } = route.params;
  const positionQuery = useInitialLocalValueQuery(`sentenceIndex:${readingId}`);
  return (
    <GatedScreen query={useDocumentQuery('reading_text', readingId)}>
      {reading => (
        <QueryScreen query={positionQuery}>
          {sentenceIndex => <Reader reading={reading} initialSentenceIndex={sentenceIndex ?? 0} />}
        </QueryScreen>
      )}
    </GatedScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN },
  ending: { paddingVertical: SPACING.xl },
});
