import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/atoms';
import { EmptyState, QueryView } from '../../../components/molecules';
import { TabScreen } from '../../../components/templates';
import { useStudyLevel } from '../../../hooks/access/useAccess';
import { useAppNavigation } from '../../../navigation/types';
import { SavedWordList } from './components/SavedWordList';
import { useSavedWordsQuery } from './hooks/useWordBook';

export function WordBookScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const level = useStudyLevel();
  const wordsQuery = useSavedWordsQuery();
  const hasWords = Boolean(wordsQuery.data?.length);
  return (
    <TabScreen
      title={t('tabs.WordBook')}
      scrolls={!hasWords}
      actions={
        <IconButton icon="transfer" label={t('transfer.title')} onPress={() => navigation.navigate('WordTransfer')} />
      }
    >
      <QueryView query={wordsQuery}>
        {words =>
          hasWords ? (
            <SavedWordList words={words} />
          ) : (
            <EmptyState
              icon="save"
              title={t('wordBook.emptyTitle')}
              message={t('wordBook.emptyMessage')}
              action={{ label: t('wordBook.emptyAction', { level }), onPress: () => navigation.navigate('Vocabulary') }}
            />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
