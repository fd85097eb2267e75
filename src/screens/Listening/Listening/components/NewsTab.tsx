import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../components/atoms';
import { EmptyState, ListCard, ListRow, Notice, OfflineBanner, QueryView } from '../../../../components/molecules';
import { useAppNavigation } from '../../../../navigation/types';
import { useProgramsQuery } from '../../useNewsQueries';

export function NewsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const programsQuery = useProgramsQuery();
  return (
    <>
      {programsQuery.data && <OfflineBanner feature="news" />}
      <QueryView query={programsQuery}>
        {programs =>
          programs.length === 0 ? (
            <EmptyState
              icon="radio"
              title={t('news.emptyTitle')}
              message={t('news.emptyMessage')}
              action={{ label: t('common.retry'), onPress: () => void programsQuery.refetch() }}
            />
          ) : (
            <>
              <ListCard>
                {programs.map(program => (
                  <ListRow
                    key={program.id}
                    leading={<IconTile icon="radio" tone="purple" />}
                    title={program.title}
                    subtitle={t('news.episodeCount', { count: program.episode_count })}
                    onPress={() => navigation.navigate('Episodes', { program })}
                  />
                ))}
              </ListCard>
              <Notice message={t('news.credit')} />
            </>
          )
        }
      </QueryView>
    </>
  );
}
