import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApiSchemas } from '../../../../api/types';
import { AppText, Card, Column, IconButton, Logo, Row } from '../../../../components/atoms';
import { CorrectionCard, PlayButton, TappableText } from '../../../../components/organisms';
import type { Exchange } from '../../../../database/user/aiSessions';
import { createThemedStyles, RADII, SPACING } from '../../../../theme';

interface ExaminerBubbleProps {
  turn: ApiSchemas['ExaminerTurn'];
  showsHelp: boolean;
  autoPlays: boolean;
}

function ExaminerBubble({ turn: { spanish, translation }, showsHelp, autoPlays }: ExaminerBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [showsTranslation, setShowsTranslation] = useState(false);
  return (
    <Row align="flex-end" style={styles.examinerTurn}>
      <View>
        <Logo size={28} />
      </View>
      <Card gap="none" style={styles.examinerBubble}>
        {showsHelp ? (
          <TappableText markup={spanish} />
        ) : (
          <AppText variant="reading" language="es">
            {spanish}
          </AppText>
        )}
        {showsTranslation && <AppText color="neutral">{translation}</AppText>}
        <Row gap="none" style={styles.bubbleActions}>
          <PlayButton text={spanish} autoPlays={autoPlays} />
          {showsHelp && (
            <IconButton
              icon="translate"
              label={t(showsTranslation ? 'reading.hideTranslation' : 'reading.showTranslation')}
              onPress={() => setShowsTranslation(!showsTranslation)}
            />
          )}
        </Row>
      </Card>
    </Row>
  );
}

interface TranscriptProps {
  exchanges: Exchange[];
  /** Corrections, translations and word lookup. */
  showsHelp: boolean;
}

/** An examiner turn that arrives while the transcript is on screen is read aloud. */
export function Transcript({ exchanges, showsHelp }: TranscriptProps): ReactElement {
  const styles = useStyles();
  const [initialExchangeCount] = useState(exchanges.length);
  return (
    <>
      {exchanges.map(({ learnerText, reply }, index) => (
        <Fragment key={index}>
          {learnerText !== null && (
            <Column gap="xs" style={styles.learnerTurn}>
              <View style={styles.learnerBubble}>
                <AppText variant="reading" color="onPrimary" language="es">
                  {learnerText}
                </AppText>
              </View>
              {showsHelp &&
                reply.corrections.map((correction, correctionIndex) => (
                  <CorrectionCard key={correctionIndex} correction={correction} />
                ))}
            </Column>
          )}
          <ExaminerBubble turn={reply} showsHelp={showsHelp} autoPlays={index >= initialExchangeCount} />
        </Fragment>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  examinerTurn: { paddingRight: SPACING.xl },
  examinerBubble: { flexShrink: 1, paddingTop: SPACING.md, paddingBottom: 0 },
  bubbleActions: { marginLeft: -SPACING.md },
  learnerTurn: { paddingLeft: SPACING.xxxl },
  learnerBubble: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderBottomRightRadius: 4,
    backgroundColor: colors.primary,
  },
}));
