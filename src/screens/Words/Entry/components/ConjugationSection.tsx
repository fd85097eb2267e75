import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../../components/atoms';
import { ChipGroup, SectionHeader } from '../../../../components/molecules';
import { getSubjectPronoun } from '../../../../domain/exercises/conjugationQuestions';
import {
  ALTERNATIVE_TENSES,
  type ConjugationTable,
  type TableTense,
} from '../../../../domain/spanish/conjugation/conjugationTable';
import { useAppNavigation } from '../../../../navigation/types';
import { FormTable } from './FormTable';

interface ConjugationSectionProps {
  entryId: string;
  table: ConjugationTable;
  /** The tags of the form that the learner looked up. */
  matchedTags: string[];
}

export function ConjugationSection({ entryId, table, matchedTags }: ConjugationSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isMatched = (tense: TableTense, person = ''): boolean =>
    matchedTags.some(tag =>
      [tense, ALTERNATIVE_TENSES[tense] ?? tense].some(name => tag.startsWith(`${name}.${person}`)),
    );
  const [selectedTense, setSelectedTense] = useState(
    table.tenses.find(({ tense }) => isMatched(tense))?.tense ?? 'pres',
  );
  const forms = table.tenses.find(({ tense }) => tense === selectedTense)?.forms ?? [];

  return (
    <>
      <SectionHeader
        title={t('entry.conjugation')}
        action={
          <Button
            variant="link"
            isCompact
            label={t('entry.drill')}
            onPress={() => navigation.push('ConjugationDrill', { entryId })}
          />
        }
      />
      <ChipGroup
        options={table.tenses.map(({ tense }) => ({ value: tense, label: t(`features.${tense}`) }))}
        value={selectedTense}
        onChange={setSelectedTense}
      />
      <FormTable
        rows={forms.map(({ person, form, alternativeForm, isIrregular }) => ({
          label: getSubjectPronoun(selectedTense, person),
          form: alternativeForm ? `${form} / ${alternativeForm}` : form,
          isIrregular,
          isHighlighted: isMatched(selectedTense, person),
        }))}
      />
      <FormTable
        rows={[
          { label: t('features.ger'), ...table.gerund, isHighlighted: matchedTags.some(tag => tag.startsWith('ger')) },
          {
            label: t('features.part'),
            ...table.participle,
            isHighlighted: matchedTags.some(tag => tag.startsWith('part')),
          },
        ]}
      />
      {[...forms, table.gerund, table.participle].some(form => form.isIrregular) && (
        <AppText variant="caption" color="neutral">
          {t('entry.irregularLegend')}
        </AppText>
      )}
    </>
  );
}
