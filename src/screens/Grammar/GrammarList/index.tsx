import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, IconTile, Row } from '../../../components/atoms';
import { ChipGroup, ListRow } from '../../../components/molecules';
import { LessonList, LevelListScreen } from '../../../components/templates';
import { GRAMMAR_CATEGORIES, type GrammarCategory } from '../../../domain/lessons';
import type { Level } from '../../../domain/levels';
import { countCompleted } from '../../../domain/plan/levelProgress';
import { containsSearchText } from '../../../domain/spanish/text';
import { useStudyLevel } from '../../../hooks/access/useAccess';
import { useCompletedLessonIds, useSummariesQuery } from '../../../hooks/data/useDocuments';
import type { ScreenProps } from '../../../navigation/types';

export function GrammarListScreen({ navigation }: ScreenProps<'GrammarList'>): ReactElement {
  const { t } = useTranslation();
  const [level, setLevel] = useState(useStudyLevel());
  const [category, setCategory] = useState<GrammarCategory>();
  const [searchText, setSearchText] = useState('');
  const lessonsQuery = useSummariesQuery('grammar_item', level);
  const completedLessonIds = useCompletedLessonIds(level);
  const lessons = lessonsQuery.data ?? [];
  const categories = GRAMMAR_CATEGORIES.filter(value => lessons.some(lesson => lesson.category === value));

  function changeLevel(newLevel: Level): void {
    setLevel(newLevel);
    setCategory(undefined);
  }

  return (
    <LevelListScreen
      title={t('activities.grammar')}
      level={level}
      onLevelChange={changeLevel}
      searchLabel={t('grammar.search')}
      onSearch={setSearchText}
      filters={
        <ChipGroup
          options={[
            { value: undefined, label: t('common.all') },
            ...categories.map(value => ({ value, label: t(`grammar.categories.${value}`) })),
          ]}
          value={category}
          onChange={setCategory}
        />
      }
    >
      <LessonList
        key={level}
        query={lessonsQuery}
        lessons={lessons.filter(
          lesson =>
            (!category || lesson.category === category) &&
            containsSearchText([lesson.titleZh, lesson.titleEs], searchText),
        )}
        header={
          <Row justify="space-between">
            <AppText variant="caption" color="neutral">
              {t('common.completedCount', { done: countCompleted(lessons, completedLessonIds), total: lessons.length })}
            </AppText>
            <Button
              variant="link"
              isCompact
              icon="repeat"
              label={t('activities.conjugation')}
              onPress={() => navigation.navigate('ConjugationDrill', { level })}
            />
          </Row>
        }
        renderRow={lesson => (
          <ListRow
            leading={
              completedLessonIds.has(lesson.id) ? (
                <IconTile tone="lime" icon="check" label={t('common.completed')} />
              ) : (
                <IconTile tone="pink" text={String(lessons.indexOf(lesson) + 1)} />
              )
            }
            title={
              <AppText weight="bold" language="zh">
                {lesson.titleZh}
              </AppText>
            }
            subtitle={
              <AppText variant="caption" color="neutral" language="es" numberOfLines={2}>
                {lesson.titleEs}
              </AppText>
            }
            onPress={() => navigation.navigate('GrammarLesson', { grammarId: lesson.id })}
          />
        )}
      />
    </LevelListScreen>
  );
}
