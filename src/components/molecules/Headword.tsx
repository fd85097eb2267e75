import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Level } from '../../domain/levels';
import type { EntrySummary, Gender, PartOfSpeech } from '../../domain/lexicon';
import type { TextVariant, Tone } from '../../theme';
import { LEVEL_TONES } from '../../theme/activities';
import { AppText, Badge } from '../atoms';

const WORD_CLASS_TONES: Partial<Record<Gender | PartOfSpeech, Tone>> = {
  m: 'blue',
  f: 'pink',
  mf: 'teal',
  verb: 'purple',
  adj: 'orange',
};
const MAX_DISPLAY_LENGTH = 10;

export function Headword({
  entry,
  variant = 'reading',
  isCentered,
}: {
  entry: EntrySummary;
  variant?: TextVariant;
  isCentered?: boolean;
}): ReactElement {
  const fittedVariant = variant === 'display' && entry.lemma.length > MAX_DISPLAY_LENGTH ? 'title' : variant;
  return (
    <AppText
      variant={fittedVariant}
      weight={variant === 'reading' ? 'bold' : undefined}
      language="es"
      isCentered={isCentered}
    >
      {entry.article !== null && (
        <AppText variant={fittedVariant} weight="regular" color="neutral">{`${entry.article} `}</AppText>
      )}
      {entry.lemma}
    </AppText>
  );
}

/** A noun's gender, or any other word's part of speech. */
export function WordClassBadge({ entry: { gender, pos } }: { entry: EntrySummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge label={gender ? t(`genders.${gender}`) : t(`partsOfSpeech.${pos}`)} tone={WORD_CLASS_TONES[gender ?? pos]} />
  );
}

export function LevelBadge({ level }: { level: Level | null }): ReactElement | null {
  return level && <Badge label={level} tone={LEVEL_TONES[level]} />;
}
