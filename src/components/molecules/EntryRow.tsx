import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EntrySummary } from '../../domain/lexicon';
import { useAppNavigation } from '../../navigation/types';
import { AppText, Icon, Row } from '../atoms';
import { Headword, WordClassBadge } from './Headword';
import { ListRow } from './ListRow';

interface EntryRowProps {
  entry: EntrySummary;
  isSaved?: boolean;
  detail?: ReactNode;
  action?: ReactNode;
  /** Called before the entry opens. */
  onOpen?: () => void;
}

export function EntryRow({ entry, isSaved, detail, action, onOpen }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={
        <Row wraps style={styles.title}>
          <Headword entry={entry} />
          <WordClassBadge entry={entry} />
          {isSaved && <Icon name="saved" color="lime" size={18} label={t('wordBook.saved')} />}
        </Row>
      }
      subtitle={
        <AppText color="neutral" numberOfLines={2}>
          {entry.meaning}
        </AppText>
      }
      detail={detail}
      action={action}
      onPress={() => {
        onOpen?.();
        navigation.push('Entry', { entryId: entry.id });
      }}
    />
  );
}

const styles = StyleSheet.create({ title: { rowGap: 0 } });
