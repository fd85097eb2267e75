import { partition, sum } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, IconTile } from '../../../components/atoms';
import { HeroCard, ListCard, ListRow, PageHeading, QueryView } from '../../../components/molecules';
import { LevelGate, LevelTabs } from '../../../components/organisms';
import { TabScreen } from '../../../components/templates';
import { getCurrentTest } from '../../../domain/exams/attempt';
import { EXAM_FORMATS } from '../../../domain/exams/formats';
import type { Level } from '../../../domain/levels';
import { useStudyLevel } from '../../../hooks/access/useAccess';
import { useSummariesQuery } from '../../../hooks/data/useDocuments';
import { useAppNavigation } from '../../../navigation/types';
import { ACTIVITY_STYLES, LEVEL_TONES } from '../../../theme/activities';
import { AttemptList } from '../AttemptList';
import { useAttemptsQuery } from '../useAttempts';
import { useMistakesQuery } from '../useMistakes';

export function ExamsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const studyLevel = useStudyLevel();
  const [level = studyLevel, setLevel] = useState<Level>();
  const examsQuery = useSummariesQuery('mock_exam', level);
  const mistakeCount = useMistakesQuery().data?.length ?? 0;
  const [openAttempts, finishedAttempts] = partition(
    useAttemptsQuery(level).data ?? [],
    attempt => getCurrentTest(attempt) !== undefined,
  );

  return (
    <TabScreen title={t('tabs.Exams')}>
      <LevelTabs level={level} onChange={setLevel} />
      <LevelGate level={level}>
        <HeroCard>
          <PageHeading title={t('exams.headline', { level })} subtitle={t('exams.passRule')} />
        </HeroCard>
        <AttemptList title={t('exams.resume')} attempts={openAttempts} />
        <QueryView query={examsQuery}>
          {exams => (
            <ListCard>
              {exams.map(exam => (
                <ListRow
                  key={exam.id}
                  leading={<IconTile text={String(exam.examNumber)} tone={LEVEL_TONES[level]} />}
                  title={t('exams.examTitle', { level, number: exam.examNumber })}
                  subtitle={t('exams.examLength', { count: sum(Object.values(EXAM_FORMATS[level].minutes)) })}
                  onPress={() => navigation.navigate('ExamOverview', { examId: exam.id })}
                />
              ))}
            </ListCard>
          )}
        </QueryView>
      </LevelGate>
      <ListCard>
        <ListRow
          leading={<IconTile {...ACTIVITY_STYLES.mistakes} />}
          title={t('activities.mistakes')}
          subtitle={t('mistakes.openCount', { count: mistakeCount })}
          onPress={() => navigation.navigate('Mistakes')}
        />
      </ListCard>
      <AttemptList title={t('exams.history')} attempts={finishedAttempts} />
      <AppText variant="caption" color="neutral" isCentered>
        {t('common.disclaimer')}
      </AppText>
    </TabScreen>
  );
}
