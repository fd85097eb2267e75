import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { ChoiceOption } from '../../../domain/exercises/types';
import { BRAND, createThemedStyles, RADII, SPACING } from '../../../theme';
import { AppText, Badge, Column, Icon, Row, Touchable } from '../../atoms';
import { MarkupText } from '../../molecules';

const PICTURE_SIZE = 64;

interface ChoiceOptionsProps {
  options: ChoiceOption[];
  selectedIndex: number | null;
  /** Marks the correct and the incorrect option, and disables the list. */
  revealedAnswerIndex?: number;
  /** For each option that answers another question of the task, that question's number. */
  usedQuestionNumbers?: Partial<Record<number, number>>;
  onSelect?: (optionIndex: number) => void;
}

function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}

function OptionContent({ option: { title, text, picture } }: { option: ChoiceOption }): ReactElement {
  if (picture) {
    return (
      <Row accessible role="img" aria-label={text} gap="md" wraps>
        {picture.images.map((image, index) => (
          <SvgXml key={index} xml={image} width={PICTURE_SIZE} height={PICTURE_SIZE} />
        ))}
        {picture.caption !== undefined && <AppText variant="heading">{picture.caption}</AppText>}
      </Row>
    );
  }
  return (
    <>
      {title !== undefined && (
        <AppText variant="label" language="es">
          {title}
        </AppText>
      )}
      <MarkupText markup={text} variant={title === undefined ? 'reading' : 'body'} language="es" />
    </>
  );
}

export function ChoiceOptions({
  options,
  selectedIndex,
  revealedAnswerIndex,
  usedQuestionNumbers,
  onSelect,
}: ChoiceOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRevealed = revealedAnswerIndex !== undefined;
  return (
    <Column role="radiogroup" gap="sm">
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        const isCorrect = index === revealedAnswerIndex;
        const isIncorrect = isRevealed && isSelected && !isCorrect;
        const usedQuestionNumber = usedQuestionNumbers?.[index];
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            disabled={isRevealed}
            onPress={() => onSelect?.(index)}
            style={[
              styles.option,
              isSelected && styles.selected,
              isCorrect && styles.correct,
              isIncorrect && styles.incorrect,
            ]}
          >
            <View style={[styles.letter, isSelected && styles.selectedLetter, isIncorrect && styles.incorrectLetter]}>
              <AppText weight="bold" color={isSelected ? 'onPrimary' : 'text'}>
                {getOptionLetter(index)}
              </AppText>
            </View>
            <Column isFlexible gap="xs" align="flex-start">
              <OptionContent option={option} />
              {usedQuestionNumber !== undefined && (
                <Badge tone="orange" label={t('exercises.usedFor', { number: usedQuestionNumber })} />
              )}
            </Column>
            {isCorrect && <Icon name="check" color="green" label={t('exercises.correctOption')} />}
            {isIncorrect && <Icon name="close" color="red" label={t('exercises.incorrectOption')} />}
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: BRAND.lime, backgroundColor: surfaces.lime },
  correct: { borderColor: colors.green, backgroundColor: surfaces.green },
  incorrect: { borderColor: colors.red, backgroundColor: surfaces.red },
  letter: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: surfaces.neutral,
  },
  selectedLetter: { backgroundColor: colors.primary },
  incorrectLetter: { backgroundColor: colors.red },
}));
