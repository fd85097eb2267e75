import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, IconTile, Row, type IconName } from '../../../components/atoms';
import { Chip, ChipGroup, ListRow } from '../../../components/molecules';
import { LessonList, LevelListScreen } from '../../../components/templates';
import { READING_TYPES, type ReadingSummary, type ReadingType } from '../../../domain/lessons';
import { countCompleted } from '../../../domain/plan/levelProgress';
import { containsSearchText } from '../../../domain/spanish/text';
import { useStudyLevel } from '../../../hooks/access/useAccess';
import { useCompletedLessonIds, useSummariesQuery } from '../../../hooks/data/useDocuments';
import type { ScreenProps } from '../../../navigation/types';
import { ReadingFacts } from '../ReadingFacts';

const TYPE_ICONS: Record<ReadingType, IconName> = {
  email: 'mail',
  notice: 'megaphone',
  article: 'newspaper',
  other: 'book',
};

export function ReadingListScreen({ navigation }: ScreenProps<'ReadingList'>): ReactElement {
  const { t } = useTranslation();
  const [level, setLevel] = useState(useStudyLevel());
  const [type, setType] = useState<ReadingType>();
  const [showsUnreadOnly, setShowsUnreadOnly] = useState(false);
  const [searchText, setSearchText] = useState('');
  const readingsQuery = useSummariesQuery('reading_text', level);
  const completedLessonIds = useCompletedLessonIds(level);
  const readings = readingsQuery.data ?? [];

  const passesFilters = (reading: ReadingSummary): boolean =>
    (!type || reading.type === type) &&
    !(showsUnreadOnly && completedLessonIds.has(reading.id)) &&
    containsSearchText([reading.titleEs, reading.titleZh, t(`topics.${reading.topic}`)], searchText);

  return (
    <LevelListScreen
      title={t('activities.reading')}
      level={level}
      onLevelChange={setLevel}
      searchLabel={t('reading.search')}
      onSearch={setSearchText}
      filters={
        <ChipGroup
          options={[
            { value: undefined, label: t('common.all') },
            ...READING_TYPES.map(value => ({ value, label: t(`reading.types.${value}`) })),
          ]}
          value={type}
          onChange={setType}
        />
      }
    >
      <LessonList
        key={level}
        query={readingsQuery}
        lessons={readings.filter(passesFilters)}
        header={
          <Row justify="space-between">
            <AppText variant="caption" color="neutral">
              {t('common.completedCount', {
                done: countCompleted(readings, completedLessonIds),
                total: readings.length,
              })}
            </AppText>
            <Chip
              role="checkbox"
              label={t('reading.unreadOnly')}
              isSelected={showsUnreadOnly}
              onPress={() => setShowsUnreadOnly(!showsUnreadOnly)}
            />
          </Row>
        }
        renderRow={reading => (
          <ListRow
            leading={
              completedLessonIds.has(reading.id) ? (
                <IconTile tone="lime" icon="check" label={t('reading.read')} />
              ) : (
                <IconTile tone="orange" icon={TYPE_ICONS[reading.type]} />
              )
            }
            title={
              <AppText variant="label" language="es">
                {reading.titleEs}
              </AppText>
            }
            subtitle={
              <Column gap="xs">
                <AppText variant="caption" color="neutral" language="zh">
                  {reading.titleZh}
                </AppText>
                <ReadingFacts reading={reading} />
              </Column>
            }
            onPress={() => navigation.navigate('Reader', { readingId: reading.id })}
          />
        )}
      />
    </LevelListScreen>
  );
}
