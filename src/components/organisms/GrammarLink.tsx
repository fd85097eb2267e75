import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canAccessLevel } from '../../domain/access';
import { useIsPremium, useRequireLevel } from '../../hooks/access/useAccess';
import { useSummariesQuery } from '../../hooks/data/useDocuments';
import { useAppNavigation } from '../../navigation/types';
import { SIZES } from '../../theme';
import { AppText, Icon, Row, Touchable } from '../atoms';

/** Renders nothing if the content has no lesson with grammarId. */
export function GrammarLink({ grammarId }: { grammarId: string | null | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const requireLevel = useRequireLevel();
  const lesson = useSummariesQuery('grammar_item').data?.find(({ id }) => id === grammarId);
  if (!lesson) return null;
  return (
    <Touchable
      role="link"
      onPress={() => requireLevel(lesson.level, () => navigation.push('GrammarLesson', { grammarId: lesson.id }))}
    >
      <Row gap="xs" style={styles.link}>
        <AppText weight="bold" color="lime">
          {t('grammar.link', { title: lesson.titleZh })}
        </AppText>
        {canAccessLevel(lesson.level, isPremium) ? (
          <Icon name="next" color="lime" size={16} />
        ) : (
          <Icon name="lock" color="lime" size={16} label={t('access.locked')} />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { minHeight: SIZES.touchTarget } });
