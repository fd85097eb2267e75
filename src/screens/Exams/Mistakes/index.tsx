import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, IconTile } from '../../../components/atoms';
import { EmptyState, ListCard, ListRow, Notice, QueryView } from '../../../components/molecules';
import { Screen } from '../../../components/templates';
import { getMistakeGroupKey, type MistakeSource } from '../../../domain/study/mistakes';
import { useSummariesQuery } from '../../../hooks/data/useDocuments';
import { formatExamTaskTitle } from '../../../i18n/formatters';
import type { ScreenProps } from '../../../navigation/types';
import { ACTIVITY_STYLES } from '../../../theme/activities';
import { useMistakesQuery } from '../useMistakes';

const SESSION_QUESTION_COUNT = 15;

export function MistakesScreen({ navigation }: ScreenProps<'Mistakes'>): ReactElement {
  const { t } = useTranslation();
  const mistakesQuery = useMistakesQuery();
  const lessons = useSummariesQuery('grammar_item').data ?? [];
  const questionCount = Math.min(mistakesQuery.data?.length ?? 0, SESSION_QUESTION_COUNT);
  const startPractice = (groupKey?: string): void =>
    navigation.navigate('MistakePractice', { groupKey, questionCount });

  function describeGroup(source: MistakeSource): { activity: keyof typeof ACTIVITY_STYLES; title: string } {
    const lesson = 'grammarId' in source ? lessons.find(({ id }) => id === source.grammarId) : undefined;
    if (lesson) return { activity: 'grammar', title: lesson.titleZh };
    if (source.kind === 'exam')
      return { activity: 'examTask', title: `${source.level} ${formatExamTaskTitle(t, source.task)}` };
    if (source.kind === 'reading') return { activity: 'reading', title: `${source.level} ${t('activities.reading')}` };
    if (source.kind === 'conjugation') return { activity: 'conjugation', title: t(`features.${source.tense}`) };
    return { activity: source.kind, title: t(`activities.${source.kind}`) };
  }

  return (
    <Screen
      title={t('activities.mistakes')}
      footer={
        questionCount > 0 && (
          <Button label={t('plan.retryMistakes', { count: questionCount })} onPress={startPractice} />
        )
      }
    >
      <QueryView query={mistakesQuery}>
        {mistakes =>
          mistakes.length === 0 ? (
            <EmptyState
              icon="notebook"
              title={t('mistakes.emptyTitle')}
              message={t('mistakes.emptyMessage')}
              action={{ label: t('mistakes.emptyAction'), onPress: () => navigation.navigate('GrammarList') }}
            />
          ) : (
            <>
              <Notice message={t('mistakes.rule')} />
              <ListCard>
                {uniqBy(mistakes, mistake => getMistakeGroupKey(mistake.source)).map(({ source }) => {
                  const groupKey = getMistakeGroupKey(source);
                  const groupMistakes = mistakes.filter(mistake => getMistakeGroupKey(mistake.source) === groupKey);
                  const correctOnceCount = groupMistakes.filter(mistake => mistake.correctDay !== null).length;
                  const { activity, title } = describeGroup(source);
                  return (
                    <ListRow
                      key={groupKey}
                      leading={<IconTile {...ACTIVITY_STYLES[activity]} />}
                      title={title}
                      subtitle={
                        correctOnceCount > 0
                          ? t('mistakes.correctOnce', { count: correctOnceCount })
                          : t(`activities.${activity}`)
                      }
                      detail={<Badge tone="red" label={String(groupMistakes.length)} />}
                      onPress={() => startPractice(groupKey)}
                    />
                  );
                })}
              </ListCard>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
