import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getAnswerText, type AnswerVerdict } from '../../../domain/exercises/checkAnswer';
import type { Exercise } from '../../../domain/exercises/types';
import { RADII, SPACING, useTheme } from '../../../theme';
import { AppText, Column, Icon, Row } from '../../atoms';
import { MarkupText } from '../../molecules';
import { GrammarLink } from '../GrammarLink';
import { ReportButton } from '../ReportButton';

const VERDICT_TONES = { correct: 'green', accentError: 'orange', incorrect: 'red', blank: 'orange' } as const;

export function AnswerExplanation({
  exercise,
  verdict,
}: {
  exercise: Exercise;
  verdict: AnswerVerdict | 'blank';
}): ReactElement {
  const { t } = useTranslation();
  const tone = VERDICT_TONES[verdict];
  return (
    <Column aria-live="polite" gap="xs" style={[styles.panel, { backgroundColor: useTheme().surfaces[tone] }]}>
      <Row style={styles.header}>
        <Icon name={verdict === 'correct' ? 'checkCircle' : 'alert'} color={tone} />
        <Column isFlexible>
          <AppText variant="heading" color={tone}>
            {t(`exercises.verdicts.${verdict}`)}
          </AppText>
        </Column>
        <ReportButton contentId={exercise.id} />
      </Row>
      {verdict !== 'correct' && (
        <MarkupText weight="bold" markup={t('exercises.answerIs', { answer: getAnswerText(exercise) })} />
      )}
      {exercise.evidence !== undefined && <AppText weight="semiBold" language="es">{`«${exercise.evidence}»`}</AppText>}
      <MarkupText markup={exercise.explanation} language="zh" />
      <GrammarLink grammarId={exercise.grammarId} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, paddingTop: SPACING.xs, borderRadius: RADII.card },
  header: { marginRight: -SPACING.md },
});
