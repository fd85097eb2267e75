import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Notice, OfflineBanner } from '../../../components/molecules';
import { PlayerBar } from '../../../components/organisms';
import { QueryScreen, Screen } from '../../../components/templates';
import { useInitialLocalValueQuery } from '../../../hooks/data/useLocalValue';
import { useFormatDate } from '../../../i18n/useFormatDate';
import type { RootStackParamList, ScreenProps } from '../../../navigation/types';
import { useEpisodeNarration } from './hooks/useEpisodeNarration';

function NewsPlayer({
  programTitle,
  episode,
  initialPositionMs,
}: RootStackParamList['NewsPlayer'] & { initialPositionMs: number }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const narration = useEpisodeNarration(episode, initialPositionMs);
  return (
    <Screen title={programTitle} bottomBar={<PlayerBar controls={narration} hasSentences={false} />}>
      <OfflineBanner feature="news" />
      {narration.status === 'failed' && <Notice tone="red" icon="alert" message={t('news.audioUnavailable')} />}
      <EmptyState icon="radio" title={episode.title} message={formatDate(Date.parse(episode.published_at), 'date')} />
      <Notice message={t('news.credit')} />
    </Screen>
  );
}

export function NewsPlayerScreen({ route }: ScreenProps<'NewsPlayer'>): ReactElement {
  return (
    <QueryScreen query={useInitialLocalValueQuery(`positionMs:${route.params.episode.id}`)}>
      {positionMs => <NewsPlayer {...route.params} initialPositionMs={positionMs ?? 0} />}
    </QueryScreen>
  );
}
