import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, PAGE_MARGIN, RADII, SIZES, SPACING } from '../../../theme';
import { Column, Icon, Touchable } from '../../atoms';

const RESIZE_BAR_HEIGHT = 26;

interface QuestionPanesProps {
  /** Does not scroll, and stays mounted between questions, so that a recording which they share keeps playing. */
  header?: ReactNode;
  /** The text to read. Its pane keeps its scroll position while passageKey stays the same. */
  passage?: ReactNode;
  passageKey?: string;
  /** The question's pane scrolls back to the top when this changes. */
  questionKey: string;
  /** Keeps the end of the question's pane in view when feedback makes the pane shorter. */
  showsQuestionEnd?: boolean;
  children: ReactNode;
}

/** Keeps a text and its question both within reach, in two panes that scroll separately. */
export function QuestionPanes({
  header,
  passage,
  passageKey,
  questionKey,
  showsQuestionEnd,
  children,
}: QuestionPanesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const questionPaneRef = useRef<ScrollView>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column isFlexible>
      <View style={styles.header}>{header}</View>
      {passage !== undefined && (
        <View style={[styles.passagePane, isExpanded && styles.expandedPane]}>
          <ScrollView key={passageKey} tabIndex={0} persistentScrollbar contentContainerStyle={styles.passage}>
            {passage}
          </ScrollView>
          <Touchable
            aria-label={t(isExpanded ? 'exercises.shrinkText' : 'exercises.enlargeText')}
            hitSlop={{ top: SIZES.touchTarget - RESIZE_BAR_HEIGHT }}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.resizeBar}
          >
            <Icon name={isExpanded ? 'collapse' : 'expand'} color="neutral" size={20} />
          </Touchable>
        </View>
      )}
      <ScrollView
        key={questionKey}
        ref={questionPaneRef}
        onLayout={() => {
          if (showsQuestionEnd) questionPaneRef.current?.scrollToEnd({ animated: false });
        }}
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
  header: { marginHorizontal: PAGE_MARGIN },
  passagePane: {
    maxHeight: '46%',
    marginHorizontal: PAGE_MARGIN,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  expandedPane: { maxHeight: '80%' },
  passage: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  resizeBar: {
    height: RESIZE_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  questionPane: { flex: 1 },
  question: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
}));
