import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, Column, Icon, Row, Touchable } from '../../../../components/atoms';
import { Headword, LevelBadge, WordClassBadge } from '../../../../components/molecules';
import { SaveButton } from '../../../../components/organisms';
import type { EntryMatch } from '../../../../database/content/lookup';
import { formatFormTags } from '../../../../i18n/formatters';
import { useAppNavigation } from '../../../../navigation/types';
import { SPACING } from '../../../../theme';
import { useAddRecentEntry } from '../hooks/useDictionary';

export function MatchCard({ match: { entry, form, tags } }: { match: EntryMatch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addRecentEntry = useAddRecentEntry();

  function openEntry(): void {
    addRecentEntry(entry.id);
    navigation.push('Entry', { entryId: entry.id, tags });
  }

  return (
    <Card style={styles.card}>
      <Row align="flex-start" gap="none">
        <Touchable onPress={openEntry} style={styles.body}>
          <Column gap="xs" align="flex-start">
            <Row wraps style={styles.heading}>
              {tags.length > 0 && (
                <AppText variant="reading" color="neutral" language="es">
                  {form}
                </AppText>
              )}
              {tags.length > 0 && <Icon name="arrow" color="neutral" size={16} />}
              <Headword entry={entry} variant="title" />
              <WordClassBadge entry={entry} />
              <LevelBadge level={entry.level} />
            </Row>
            <AppText variant="label" weight="regular">
              {entry.meaning}
            </AppText>
            {formatFormTags(t, tags).map(label => (
              <Badge key={label} tone="lime" label={label} />
            ))}
          </Column>
        </Touchable>
        <SaveButton entry={entry} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: SPACING.sm, paddingTop: SPACING.md },
  body: { flex: 1, paddingTop: SPACING.xs },
  heading: { rowGap: 0, alignSelf: 'stretch' },
});
