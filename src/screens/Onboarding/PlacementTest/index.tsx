import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../components/atoms';
import { ChoiceOptions, QuestionPrompt } from '../../../components/organisms';
import { QueryScreen, SessionScreen, SummaryScreen } from '../../../components/templates';
import type { ChoiceExercise } from '../../../domain/exercises/types';
import { LEVELS } from '../../../domain/levels';
import { suggestLevel } from '../../../domain/plan/placement';
import { useSetting } from '../../../hooks/app/useSetting';
import { useAppNavigation } from '../../../navigation/types';
import { usePlacementExercisesQuery } from './hooks/usePlacementExercisesQuery';

function PlacementTest({ exercises }: { exercises: ChoiceExercise[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [, setTargetLevel] = useSetting('targetLevel');
  const [results, setResults] = useState<boolean[]>([]);
  const exercise = exercises[results.length];
  const level = suggestLevel(results);

  if (level) {
    const acceptLevel = (): void => {
      setTargetLevel(level);
      navigation.goBack();
    };
    return (
      <SummaryScreen
        title={t('placement.resultTitle', { level })}
        message={t('placement.resultMessage', { correctCount: results.filter(Boolean).length, total: results.length })}
        ringText={level}
        ringFraction={(LEVELS.indexOf(level) + 1) / LEVELS.length}
        actions={<Button label={t('placement.accept', { level })} onPress={acceptLevel} />}
      />
    );
  }

  return (
    <SessionScreen
      completedCount={results.length}
      totalCount={exercises.length}
      footer={
        <Button variant="muted" label={t('exercises.dontKnow')} onPress={() => setResults([...results, false])} />
      }
    >
      <AppText variant="caption" color="neutral">
        {t('placement.hint')}
      </AppText>
      {exercise && <QuestionPrompt exercise={exercise} />}
      {exercise && (
        <ChoiceOptions
          key={exercise.id}
          options={exercise.options}
          selectedIndex={null}
          onSelect={index => setResults([...results, index === exercise.answerIndex])}
        />
      )}
    </SessionScreen>
  );
}

export function PlacementTestScreen(): ReactElement {
  return (
    <QueryScreen query={usePlacementExercisesQuery()}>
      {exercises => <PlacementTest exercises={exercises} />}
    </QueryScreen>
  );
}
