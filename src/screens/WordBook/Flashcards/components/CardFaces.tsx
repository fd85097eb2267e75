import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, Column, Divider } from '../../../../components/atoms';
import { MarkupText, TileIllustration, WordClassBadge } from '../../../../components/molecules';
import { PlayWordButton, WordDisplay } from '../../../../components/organisms';
import { checkTypedAnswer } from '../../../../domain/exercises/checkAnswer';
import { createCloze, type FlashcardMode } from '../../../../domain/flashcards/modes';
import type { Flashcard } from '../../../../services/study/savedWords';

interface CardFaceProps {
  card: Flashcard;
  mode: FlashcardMode;
}

export function CardFront({ card: { entry, contextSentence }, mode }: CardFaceProps): ReactElement {
  const { t } = useTranslation();
  switch (mode) {
    case 'spanish':
      return <WordDisplay entry={entry} />;
    case 'listening':
      return (
        <Column gap="xl" align="center">
          <TileIllustration icon="headphones" />
          <PlayWordButton entry={entry} variant="accent" label={t('flashcards.playWord')} autoPlays />
        </Column>
      );
    case 'meaning':
      return (
        <>
          <WordClassBadge entry={entry} />
          <AppText variant="title" isCentered>
            {entry.meaning}
          </AppText>
        </>
      );
    case 'cloze':
      return (
        <>
          <AppText variant="heading" language="es" isCentered>
            {createCloze(contextSentence ?? entry.exampleEs).prompt}
          </AppText>
          <AppText color="neutral" isCentered>
            {entry.meaning}
          </AppText>
          {contextSentence === null && (
            <AppText color="neutral" language="zh" isCentered>
              {entry.exampleZh}
            </AppText>
          )}
        </>
      );
  }
}

export function CardBack({
  card: { entry, contextSentence },
  mode,
  typedText,
}: CardFaceProps & { typedText: string }): ReactElement {
  const { t } = useTranslation();
  const sentence = contextSentence ?? entry.exampleEs;
  const verdict =
    mode === 'cloze' && typedText.trim() !== '' ? checkTypedAnswer(typedText, [createCloze(sentence).answer]) : null;
  return (
    <>
      {verdict && (
        <Badge
          isLarge
          tone={verdict === 'correct' ? 'green' : 'red'}
          label={`${t(`exercises.verdicts.${verdict}`)} · ${typedText}`}
        />
      )}
      <WordDisplay entry={entry} />
      <Divider />
      <AppText variant="title" weight="bold" isCentered>
        {entry.meaning}
      </AppText>
      <Column>
        <MarkupText markup={sentence} variant="reading" language="es" emphasisColor="lime" isCentered />
        <AppText color="neutral" language="zh" isCentered>
          {contextSentence === null ? entry.exampleZh : t('flashcards.savedSentence')}
        </AppText>
      </Column>
    </>
  );
}
