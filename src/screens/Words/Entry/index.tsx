import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, Button, Column, Row } from '../../../components/atoms';
import { Headword, LevelBadge, SectionHeader, WordClassBadge } from '../../../components/molecules';
import { MeaningCard, PlayWordButton, ReportButton } from '../../../components/organisms';
import { QueryScreen, Screen } from '../../../components/templates';
import { getWordAudioKey } from '../../../domain/audio/audioKeys';
import type { Entry } from '../../../domain/lexicon';
import { buildConjugationTable } from '../../../domain/spanish/conjugation/conjugationTable';
import { useSaveEntry } from '../../../hooks/data/useSaveEntry';
import { formatFormTag } from '../../../i18n/formatters';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { ConjugationSection } from './components/ConjugationSection';
import { FormTable } from './components/FormTable';
import { useEntryQuery } from './hooks/useEntryQuery';

function EntryDetails({ entry, matchedTags }: { entry: Entry; matchedTags: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isSaved, saveEntry } = useSaveEntry(entry);
  const conjugationTable = entry.verbInflection && buildConjugationTable(entry.lemma, entry.verbInflection);
  const isIrregular = conjugationTable?.tenses.some(({ forms }) => forms.some(form => form.isIrregular));
  const clip = { level: entry.level, audioKey: getWordAudioKey(entry.id) };

  const footer = (
    <Row align="stretch">
      <Button
        isFlexible
        variant="muted"
        icon="microphone"
        label={t('pronunciation.practise')}
        onPress={() => navigation.push('Pronunciation', { text: entry.lemma, translation: entry.meaning, clip })}
      />
      <Button
        isFlexible
        variant={isSaved ? 'accent' : 'primary'}
        icon={isSaved ? 'saved' : 'save'}
        label={t(isSaved ? 'wordBook.saved' : 'wordBook.save')}
        onPress={saveEntry}
      />
    </Row>
  );

  return (
    <Screen headerAction={<ReportButton contentId={entry.id} />} footer={footer}>
      <Row gap="md">
        <Column isFlexible gap="xs">
          <Headword entry={entry} variant="display" />
          <Row wraps>
            <AppText language="ipa" color="neutral">
              {entry.ipa}
            </AppText>
            {entry.gender && <Badge label={t('partsOfSpeech.noun')} />}
            <WordClassBadge entry={entry} />
            {isIrregular && <Badge tone="red" label={t('entry.irregular')} />}
            <LevelBadge level={entry.level} />
          </Row>
        </Column>
        <PlayWordButton entry={entry} variant="accent" size={56} />
      </Row>
      <MeaningCard entry={entry} />
      {conjugationTable && <ConjugationSection entryId={entry.id} table={conjugationTable} matchedTags={matchedTags} />}
      {entry.nominalForms.length > 0 && (
        <>
          <SectionHeader title={t('entry.forms')} />
          <FormTable
            rows={entry.nominalForms.map(({ form, tag }) => ({
              label: formatFormTag(t, tag),
              form,
              isHighlighted: matchedTags.includes(tag),
            }))}
          />
        </>
      )}
    </Screen>
  );
}

export function EntryScreen({ route }: ScreenProps<'Entry'>): ReactElement {
  const { entryId, tags = [] } = route.params;
  return (
    <QueryScreen query={useEntryQuery(entryId)}>
      {entry => <EntryDetails entry={entry} matchedTags={tags} />}
    </QueryScreen>
  );
}
