import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { AppText, Button, Card } from '../../../../components/atoms';
import { SpanishInput } from '../../../../components/molecules';
import { SessionScreen } from '../../../../components/templates';
import { useAnimatedProgress } from '../../../../hooks/app/useAnimatedProgress';
import { useSetting } from '../../../../hooks/app/useSetting';
import type { Flashcard } from '../../../../services/study/savedWords';
import { RADII, SPACING } from '../../../../theme';
import type { FlashcardSession } from '../hooks/useFlashcardSession';
import { CardBack, CardFront } from './CardFaces';
import { RatingButtons } from './RatingButtons';

export function CardStep({ card, session }: { card: Flashcard; session: FlashcardSession }): ReactElement {
  const { t } = useTranslation();
  const [mode] = useSetting('flashcardMode');
  const [isFlipped, setIsFlipped] = useState(false);
  const [typedText, setTypedText] = useState('');
  const flipProgress = useAnimatedProgress(isFlipped ? 1 : 0, 280);
  const rotateY = flipProgress.interpolate({
    inputRange: [0, 1],
    outputRange: [isFlipped ? '-90deg' : '0deg', '0deg'],
  });
  const flipCard = (): void => setIsFlipped(true);

  const footer = (
    <>
      {isFlipped ? (
        <>
          <AppText variant="caption" color="neutral" isCentered>
            {t('flashcards.question')}
          </AppText>
          <RatingButtons schedule={session.isRepetition ? null : card} onRate={session.rateCard} />
        </>
      ) : (
        <>
          {mode === 'cloze' && (
            <SpanishInput
              autoFocus
              label={t('exercises.yourAnswer')}
              value={typedText}
              onChangeText={setTypedText}
              returnKeyType="done"
              onSubmitEditing={flipCard}
            />
          )}
          <Button label={t('flashcards.flip')} onPress={flipCard} />
        </>
      )}
      <Button
        variant="plain"
        isCompact
        icon="undo"
        label={t('flashcards.undo')}
        isDisabled={session.steps.length === 0}
        onPress={session.undoRating}
      />
    </>
  );

  return (
    <SessionScreen completedCount={session.passedCount} totalCount={session.totalCount} footer={footer}>
      <Animated.View style={[styles.container, { transform: [{ perspective: 1200 }, { rotateY }] }]}>
        <Pressable accessible={false} focusable={false} onPress={flipCard} style={styles.container}>
          <Card isGrowing align="center" justify="center" style={styles.card}>
            {isFlipped ? (
              <CardBack card={card} mode={mode} typedText={typedText} />
            ) : (
              <>
                <CardFront card={card} mode={mode} />
                <AppText variant="caption" color="neutral" isCentered>
                  {t(`flashcards.prompts.${mode}`)}
                </AppText>
              </>
            )}
          </Card>
        </Pressable>
      </Animated.View>
    </SessionScreen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: { paddingHorizontal: SPACING.xl, borderRadius: RADII.sheet, borderBottomWidth: 6 },
});
