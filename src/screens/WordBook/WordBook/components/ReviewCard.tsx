import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Column } from '../../../../components/atoms';
import { ChipGroup, HeroCard } from '../../../../components/molecules';
import { FLASHCARD_MODES } from '../../../../domain/flashcards/modes';
import { NEW_WORD_BATCH_SIZE } from '../../../../domain/plan/types';
import { useStudyLevel } from '../../../../hooks/access/useAccess';
import { useSetting } from '../../../../hooks/app/useSetting';
import { useAppNavigation } from '../../../../navigation/types';

export function ReviewCard({ dueCardCount, wordCount }: { dueCardCount: number; wordCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const level = useStudyLevel();
  const [mode, setMode] = useSetting('flashcardMode');
  return (
    <HeroCard>
      <Column>
        <AppText variant="title">
          {dueCardCount > 0 ? t('wordBook.dueToday', { count: dueCardCount }) : t('wordBook.nothingDue')}
        </AppText>
        <AppText color="neutral">{t('wordBook.savedCount', { count: wordCount })}</AppText>
      </Column>
      {dueCardCount > 0 ? (
        <>
          <ChipGroup
            options={FLASHCARD_MODES.map(value => ({ value, label: t(`flashcards.modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          <Button
            variant="accent"
            icon="cards"
            label={t('wordBook.startFlashcards')}
            onPress={() => navigation.navigate('Flashcards', { cardCount: dueCardCount })}
          />
        </>
      ) : (
        <Button
          variant="accent"
          icon="word"
          label={t('plan.learnWords', { count: NEW_WORD_BATCH_SIZE })}
          onPress={() => navigation.navigate('NewWords', { level, wordCount: NEW_WORD_BATCH_SIZE })}
        />
      )}
    </HeroCard>
  );
}
