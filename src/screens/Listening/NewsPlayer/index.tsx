import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/atoms';
import { HeroCard, Notice, OfflineBanner, PageHeading, TileIllustration } from '../../../components/molecules';
import { PlayerBar, Waveform } from '../../../components/organisms';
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
      <HeroCard>
        <Column gap="xl" style={styles.artwork}>
          <TileIllustration icon="radio" />
          {narration.status === 'playing' && <Waveform />}
        </Column>
      </HeroCard>
      <PageHeading
        title={episode.title}
        titleLanguage="es"
        subtitle={formatDate(Date.parse(episode.published_at), 'date')}
      />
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

const styles = StyleSheet.create({ artwork: { width: '100%', aspectRatio: 1.4, justifyContent: 'center' } });
