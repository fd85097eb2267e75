import { sum } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Row } from '../../../components/atoms';
import { ChipGroup, OptionSheet } from '../../../components/molecules';
import { LevelListScreen } from '../../../components/templates';
import { PARTS_OF_SPEECH, TOPICS, type PartOfSpeech, type Topic } from '../../../domain/lexicon';
import { useStudyLevel } from '../../../hooks/access/useAccess';
import { VocabularyList } from './components/VocabularyList';
import { useWordCountsByTopic } from './hooks/useVocabulary';

export function VocabularyScreen(): ReactElement {
  const { t } = useTranslation();
  const [level, setLevel] = useState(useStudyLevel());
  const [pos, setPos] = useState<PartOfSpeech>();
  const [topic, setTopic] = useState<Topic>();
  const [searchText, setSearchText] = useState('');
  const [isTopicSheetOpen, setIsTopicSheetOpen] = useState(false);
  const countsByTopic = useWordCountsByTopic({ level, pos });
  const wordCount = topic ? (countsByTopic[topic] ?? 0) : sum(Object.values(countsByTopic));

  const filters = (
    <>
      <ChipGroup
        options={[
          { value: undefined, label: t('common.all') },
          ...PARTS_OF_SPEECH.map(value => ({ value, label: t(`partsOfSpeech.${value}`) })),
        ]}
        value={pos}
        onChange={setPos}
      />
      <Row justify="space-between">
        <Button
          variant="link"
          isCompact
          icon="expand"
          label={topic ? t(`topics.${topic}`) : t('vocabulary.allTopics')}
          onPress={() => setIsTopicSheetOpen(true)}
        />
        {searchText === '' && (
          <AppText variant="caption" color="neutral">
            {t('vocabulary.wordCount', { count: wordCount })}
          </AppText>
        )}
      </Row>
      {isTopicSheetOpen && (
        <OptionSheet
          title={t('vocabulary.topic')}
          options={[
            { value: undefined, label: t('vocabulary.allTopics') },
            ...TOPICS.filter(value => countsByTopic[value]).map(value => ({
              value,
              label: t(`topics.${value}`),
              description: t('vocabulary.wordCount', { count: countsByTopic[value] ?? 0 }),
            })),
          ]}
          value={topic}
          onChange={setTopic}
          onClose={() => setIsTopicSheetOpen(false)}
        />
      )}
    </>
  );

  return (
    <LevelListScreen
      title={t('activities.vocabulary')}
      level={level}
      onLevelChange={setLevel}
      searchLabel={t('vocabulary.search')}
      onSearch={setSearchText}
      filters={filters}
    >
      <VocabularyList filter={{ level, topic, pos, searchText }} />
    </LevelListScreen>
  );
}
