import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TEXT_LIMITS } from '../../api/textLimits';
import { useShowToast } from '../../context/ToastContext';
import { useSubmitReport, type ReportDraft } from '../../hooks/data/useSubmitReport';
import { formatLengthError } from '../../i18n/formatters';
import { Button, IconButton, TextField } from '../atoms';
import { ChipGroup, Sheet } from '../molecules';

const CATEGORIES = ['spanish', 'translation', 'answer', 'audio', 'other'] as const;

export function ReportButton({ contentId }: { contentId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const submitReport = useSubmitReport();
  const [isOpen, setIsOpen] = useState(false);
  const [category, setCategory] = useState<ReportDraft['category']>('spanish');
  const [comment, setComment] = useState('');
  const lengthError = formatLengthError(t, comment, TEXT_LIMITS.reportComment);

  function finishReport(): void {
    setIsOpen(false);
    setComment('');
    showToast({ text: t('report.thanks') });
  }

  return (
    <>
      <IconButton icon="flag" label={t('report.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('report.title')} onClose={() => setIsOpen(false)}>
          <ChipGroup
            wraps
            options={CATEGORIES.map(value => ({ value, label: t(`report.categories.${value}`) }))}
            value={category}
            onChange={setCategory}
          />
          <TextField
            multiline
            label={t('report.comment')}
            value={comment}
            onChangeText={setComment}
            errorText={lengthError}
            style={styles.comment}
          />
          <Button
            label={t('report.send')}
            isDisabled={lengthError !== undefined}
            isLoading={submitReport.isPending}
            onPress={() =>
              submitReport.mutate({ content_id: contentId, category, comment }, { onSuccess: finishReport })
            }
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ comment: { minHeight: 96 } });
