import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, PAGE_MARGIN, RADII, SIZES, SPACING } from '../../../theme';
import { Column, IconButton } from '../../atoms';

interface QuestionPanesProps {
  /** Stays mounted between questions, so that a recording which they share keeps playing. */
  player?: ReactNode;
  /** The text to read. Its pane keeps its scroll position while passageKey stays the same. */
  passage?: ReactNode;
  passageKey?: string;
  /** The question's pane scrolls back to the top when this changes. */
  questionKey: string;
  children: ReactNode;
}

/** Keeps a text and its question both within reach, in two panes that scroll separately. */
export function QuestionPanes({
  player,
  passage,
  passageKey,
  questionKey,
  children,
}: QuestionPanesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column isFlexible>
      <View style={styles.player}>{player}</View>
      {passage !== undefined && (
        <View style={[styles.passagePane, isExpanded && styles.expandedPane]}>
          <ScrollView key={passageKey} tabIndex={0} persistentScrollbar contentContainerStyle={styles.passage}>
            {passage}
          </ScrollView>
          <View style={styles.resizeButton}>
            <IconButton
              variant="muted"
              icon={isExpanded ? 'collapse' : 'expand'}
              label={t(isExpanded ? 'exercises.shrinkText' : 'exercises.enlargeText')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        </View>
      )}
      <ScrollView
        key={questionKey}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.questionPane}
        contentContainerStyle={styles.question}
      >
        {children}
      </ScrollView>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  player: { marginHorizontal: PAGE_MARGIN },
  passagePane: {
    maxHeight: '42%',
    marginHorizontal: PAGE_MARGIN,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  expandedPane: { maxHeight: '80%' },
  passage: { padding: SPACING.lg, paddingBottom: SIZES.touchTarget },
  resizeButton: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
  questionPane: { flex: 1 },
  question: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
}));
