import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, IconTile } from '../../../../components/atoms';
import {
  ChipGroup,
  HeroCard,
  ListCard,
  ListRow,
  OfflineBanner,
  PageHeading,
  QueryView,
  SectionHeader,
  SegmentedControl,
} from '../../../../components/molecules';
import { AiButton } from '../../../../components/organisms';
import { useRuntime } from '../../../../context/RuntimeContext';
import { LEVELS } from '../../../../domain/levels';
import { CURRICULUM_TOPICS, type CurriculumTopic } from '../../../../domain/lexicon';
import { useAiRequest } from '../../../../hooks/ai/useAiRequest';
import { useAiSessionsQuery } from '../../../../hooks/ai/useAiSessions';
import { useSetting } from '../../../../hooks/app/useSetting';
import { useFormatDate } from '../../../../i18n/useFormatDate';
import { useAppNavigation } from '../../../../navigation/types';
import { storeAiResult } from '../../../../services/study/aiResults';
import { LEVEL_TONES } from '../../../../theme/activities';

export function DialoguesTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const formatDate = useFormatDate();
  const [level, setLevel] = useState(useSetting('targetLevel')[0]);
  const [topic, setTopic] = useState<CurriculumTopic>(CURRICULUM_TOPICS[0]);
  const request = useAiRequest('/ai/dialogue', 'newDialogue', async (reply, input) => {
    const sessionId = await storeAiResult(runtime, 'dialogue', input.level, { ...input, reply });
    if (navigation.isFocused()) navigation.navigate('Dialogue', { sessionId });
  });

  return (
    <>
      <OfflineBanner feature="ai" />
      <HeroCard>
        <PageHeading title={t('listening.newDialogue')} subtitle={t('listening.newDialogueHint')} />
        <SegmentedControl options={LEVELS.map(value => ({ value, label: value }))} value={level} onChange={setLevel} />
        <ChipGroup
          options={CURRICULUM_TOPICS.map(value => ({ value, label: t(`topics.${value}`) }))}
          value={topic}
          onChange={setTopic}
        />
        <AiButton
          variant="accent"
          label={t('listening.generate')}
          isLoading={request.isPending}
          onPress={() => request.sendRequest({ level, topic })}
        />
      </HeroCard>
      <SectionHeader title={t('listening.savedDialogues')} subtitle={t('listening.savedDialoguesHint')} />
      <QueryView query={useAiSessionsQuery('dialogue')}>
        {sessions => (
          <ListCard>
            {sessions.length === 0 && (
              <ListRow
                leading={<IconTile icon="headphones" tone="neutral" />}
                title={<AppText color="neutral">{t('listening.noDialogues')}</AppText>}
              />
            )}
            {sessions.map(({ id, createdAt, result }) => (
              <ListRow
                key={id}
                leading={<IconTile text={result.level} tone={LEVEL_TONES[result.level]} />}
                title={result.reply.title}
                subtitle={`${t(`topics.${result.topic}`)} · ${formatDate(createdAt, 'date')}`}
                onPress={() => navigation.navigate('Dialogue', { sessionId: id })}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
