import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, ProgressRing, Row } from '../../../../components/atoms';
import type { PronunciationScore } from '../../../../domain/pronunciation/scoreTranscript';
import { RADII, SPACING, useTheme } from '../../../../theme';

const MIN_CLOSE_PERCENT = 60;

function getVerdict(percent: number): 'perfect' | 'close' | 'tryAgain' {
  if (percent === 100) return 'perfect';
  return percent >= MIN_CLOSE_PERCENT ? 'close' : 'tryAgain';
}

export function ScoreDetails({
  score: { words, matchedCount, percent },
  transcript,
}: {
  score: PronunciationScore;
  transcript: string;
}): ReactElement {
  const { t } = useTranslation();
  const { surfaces } = useTheme();
  return (
    <>
      <ProgressRing size={108} fraction={percent / 100}>
        <AppText variant="display" maxFontSizeMultiplier={1}>
          {percent}
        </AppText>
      </ProgressRing>
      <Column aria-live="polite">
        <AppText variant="heading" isCentered>
          {t(`pronunciation.verdicts.${getVerdict(percent)}`)}
        </AppText>
        <AppText color="neutral" isCentered>
          {t('pronunciation.matched', { matchedCount, total: words.length })}
        </AppText>
      </Column>
      <Row wraps gap="xs" justify="center" style={styles.words}>
        {words.map(({ word, status }, index) => {
          const tone = status === 'matched' ? 'green' : 'red';
          return (
            <Row key={index} gap="xs" style={[styles.word, { backgroundColor: surfaces[tone] }]}>
              <AppText variant="heading" color={tone} language="es">
                {word}
              </AppText>
              {status !== 'matched' && (
                <Icon
                  name={status === 'missed' ? 'clear' : 'alert'}
                  color="red"
                  size={16}
                  label={t(`pronunciation.${status}`)}
                />
              )}
            </Row>
          );
        })}
      </Row>
      <AppText color="neutral" isCentered>
        {t('pronunciation.heard', { transcript })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  words: { alignSelf: 'stretch' },
  word: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADII.icon },
});
