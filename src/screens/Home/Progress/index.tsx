import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../components/atoms';
import { LabelledBar, QueryView, StatCard, TitledCard } from '../../../components/molecules';
import { Screen } from '../../../components/templates';
import { countCompleted } from '../../../domain/plan/levelProgress';
import { useStudyLevel } from '../../../hooks/access/useAccess';
import type { ScreenProps } from '../../../navigation/types';
import { LEVEL_TONES } from '../../../theme/activities';
import { ActivityHeatmap } from './components/ActivityHeatmap';
import { ForecastChart } from './components/ForecastChart';
import { ScoreChart } from './components/ScoreChart';
import { ACCURACY_DAY_COUNT, HEATMAP_WEEK_COUNT, useProgressQuery } from './hooks/useProgressQuery';

const WORD_STATES = [
  { state: 'new', tone: 'blue' },
  { state: 'learning', tone: 'orange' },
  { state: 'mastered', tone: 'lime' },
  { state: 'known', tone: 'neutral' },
] as const;

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation();
  const studyLevel = useStudyLevel();
  return (
    <Screen title={t('progress.title')}>
      <QueryView query={useProgressQuery(studyLevel)} skeleton="detail">
        {({ streakDayCount, reviewAccuracy, wordCounts, activity, forecast, levels, scoreHistory }) => {
          const wordCount = sum(WORD_STATES.map(({ state }) => wordCounts[state]));
          return (
            <>
              <StatCard
                stats={[
                  { value: streakDayCount, label: t('progress.streak') },
                  { value: wordCount, label: t('progress.wordsLearned') },
                  {
                    value: reviewAccuracy === null ? '–' : `${Math.round(reviewAccuracy * 100)}%`,
                    label: t('progress.accuracy', { count: ACCURACY_DAY_COUNT }),
                  },
                ]}
              />
              <TitledCard title={t('progress.examScores', { level: studyLevel })}>
                {scoreHistory.length > 0 ? (
                  <ScoreChart history={scoreHistory} />
                ) : (
                  <>
                    <AppText color="neutral">{t('progress.noScores')}</AppText>
                    <Button
                      variant="muted"
                      label={t('progress.takeExam')}
                      onPress={() => navigation.popTo('Tabs', { screen: 'Exams' })}
                    />
                  </>
                )}
              </TitledCard>
              <TitledCard title={t('progress.recentWeeks', { count: HEATMAP_WEEK_COUNT })}>
                <ActivityHeatmap days={activity} />
              </TitledCard>
              <TitledCard title={t('progress.forecast', { count: forecast.length })}>
                <ForecastChart days={forecast} />
              </TitledCard>
              <TitledCard title={t('progress.wordStatesTitle')}>
                {WORD_STATES.map(({ state, tone }) => (
                  <LabelledBar
                    key={state}
                    label={t(`progress.wordStates.${state}`)}
                    valueText={String(wordCounts[state])}
                    value={wordCounts[state]}
                    maxValue={wordCount}
                    tone={tone}
                  />
                ))}
              </TitledCard>
              <TitledCard title={t('progress.lessons')}>
                {levels.map(({ level, grammarItems, readings, completedLessonIds }) => {
                  const lessons = [...grammarItems, ...readings];
                  const doneCount = countCompleted(lessons, completedLessonIds);
                  return (
                    <LabelledBar
                      key={level}
                      label={level}
                      valueText={t('common.fraction', { done: doneCount, total: lessons.length })}
                      value={doneCount}
                      maxValue={lessons.length}
                      tone={LEVEL_TONES[level]}
                    />
                  );
                })}
              </TitledCard>
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
