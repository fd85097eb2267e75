import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, IconTile, ProgressBar, Row, Touchable } from '../../../../components/atoms';
import { countCompleted, type LevelProgress } from '../../../../domain/plan/levelProgress';
import { useIsCompactScreen } from '../../../../hooks/app/useIsCompactScreen';
import { useAppNavigation } from '../../../../navigation/types';
import { SPACING } from '../../../../theme';
import { ACTIVITY_STYLES } from '../../../../theme/activities';

type Skill = { name: keyof typeof ACTIVITY_STYLES; onPress: () => void } & (
  { caption: string } | { doneCount: number; totalCount: number }
);

function SkillTile({ skill }: { skill: Skill }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsCompactScreen();
  const { icon, tone } = ACTIVITY_STYLES[skill.name];
  return (
    <Touchable onPress={skill.onPress} style={styles.tile}>
      <Card isGrowing justify="space-between" style={styles.card}>
        <Row style={isStacked && styles.stacked}>
          <IconTile icon={icon} tone={tone} />
          <Column style={styles.texts}>
            <AppText variant="label">{t(`activities.${skill.name}`)}</AppText>
            <AppText variant="caption" color="neutral">
              {'caption' in skill
                ? skill.caption
                : t('common.fraction', { done: skill.doneCount, total: skill.totalCount })}
            </AppText>
          </Column>
        </Row>
        {'doneCount' in skill && <ProgressBar value={skill.doneCount} maxValue={skill.totalCount} tone={tone} />}
      </Card>
    </Touchable>
  );
}

export function SkillGrid({ progress }: { progress: LevelProgress }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { grammarItems, readings, completedLessonIds } = progress;
  const skills: Skill[] = [
    {
      name: 'vocabulary',
      doneCount: progress.learnedWordCount,
      totalCount: progress.wordCount,
      onPress: () => navigation.navigate('Vocabulary'),
    },
    {
      name: 'grammar',
      doneCount: countCompleted(grammarItems, completedLessonIds),
      totalCount: grammarItems.length,
      onPress: () => navigation.navigate('GrammarList'),
    },
    {
      name: 'reading',
      doneCount: countCompleted(readings, completedLessonIds),
      totalCount: readings.length,
      onPress: () => navigation.navigate('ReadingList'),
    },
    { name: 'listening', caption: t('home.listeningCaption'), onPress: () => navigation.navigate('Listening') },
    { name: 'speaking', caption: t('home.speakingCaption'), onPress: () => navigation.navigate('Speaking') },
    {
      name: 'dictionary',
      caption: t('home.dictionaryCaption'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Dictionary' }),
    },
  ];
  return (
    <Column gap="sm">
      {chunk(skills, 2).map((row, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {row.map(skill => (
            <SkillTile key={skill.name} skill={skill} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { padding: SPACING.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  texts: { flexShrink: 1 },
});
