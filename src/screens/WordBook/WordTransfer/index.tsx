import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText, Button } from '../../../components/atoms';
import { SpanishInput, TitledCard } from '../../../components/molecules';
import { Screen } from '../../../components/templates';
import { useShowToast } from '../../../context/ToastContext';
import { createWordSavedEvent } from '../../../domain/study/events';
import { MAX_IMPORT_TERM_COUNT, parseWordList } from '../../../domain/wordLists';
import { useLeaveConfirmation } from '../../../hooks/app/useLeaveConfirmation';
import { useAppendEvents } from '../../../hooks/data/useAppendEvents';
import { useSavedEntryIds } from '../../../hooks/data/useSaveEntry';
import { ImportPreviewCards } from './components/ImportPreviewCards';
import { useExportWordBook, usePreviewImport } from './hooks/useWordTransfer';

export function WordTransferScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const savedCount = useSavedEntryIds().size;
  const exportWordBook = useExportWordBook();
  const previewImport = usePreviewImport();
  const appendEvents = useAppendEvents();
  const [text, setText] = useState('');
  const terms = parseWordList(text);
  const newWords = previewImport.data?.newWords;
  useLeaveConfirmation(terms.length > 0);

  function changeText(newText: string): void {
    setText(newText);
    previewImport.reset();
  }

  function formatInputError(): string | undefined {
    if (terms.length > MAX_IMPORT_TERM_COUNT)
      return t('transfer.tooMany', { maxCount: MAX_IMPORT_TERM_COUNT, termCount: terms.length });
    return previewImport.isSuccess && terms.length === 0 ? t('transfer.noWords') : undefined;
  }

  function showPreview(): void {
    Keyboard.dismiss();
    previewImport.mutate(terms);
  }

  function importWords(): void {
    appendEvents.mutate(
      (newWords ?? []).map(({ entry }) => createWordSavedEvent(entry)),
      {
        onSuccess: eventIds => {
          // The unrecognized words stay in the field, so that the learner can correct them.
          changeText(previewImport.data?.unrecognizedTerms.join('\n') ?? '');
          showToast({ text: t('newWords.added', { count: eventIds.length }) });
        },
      },
    );
  }

  const footer = newWords?.length ? (
    <Button
      label={t('transfer.import', { count: newWords.length })}
      isLoading={appendEvents.isPending}
      onPress={importWords}
    />
  ) : (
    <Button
      label={t('transfer.preview')}
      isDisabled={text.trim() === '' || formatInputError() !== undefined}
      isLoading={previewImport.isPending}
      onPress={showPreview}
    />
  );

  return (
    <Screen title={t('transfer.title')} footer={footer}>
      <TitledCard title={t('transfer.importTitle')}>
        <AppText color="neutral">{t('transfer.importHint')}</AppText>
        <SpanishInput
          multiline
          label={t('transfer.wordList')}
          value={text}
          onChangeText={changeText}
          errorText={formatInputError()}
          style={styles.input}
        />
      </TitledCard>
      {previewImport.data && <ImportPreviewCards preview={previewImport.data} />}
      <TitledCard title={t('transfer.exportTitle')}>
        <AppText color="neutral">{t('transfer.exportHint')}</AppText>
        <Button
          variant="muted"
          icon="share"
          label={t('transfer.export', { count: savedCount })}
          isDisabled={savedCount === 0}
          isLoading={exportWordBook.isPending}
          onPress={exportWordBook.mutate}
        />
      </TitledCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 132 } });
