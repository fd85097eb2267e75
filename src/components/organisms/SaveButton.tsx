import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntrySummary } from '../../domain/lexicon';
import { useSaveEntry } from '../../hooks/data/useSaveEntry';
import { IconButton, type IconButtonProps } from '../atoms';

interface SaveButtonProps extends Pick<IconButtonProps, 'variant'> {
  entry: EntrySummary;
  contextSentence?: string;
}

export function SaveButton({ entry, contextSentence, variant }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isSaved, saveEntry } = useSaveEntry(entry, contextSentence);
  const label = t(isSaved ? 'wordBook.savedWord' : 'wordBook.saveWord', { word: entry.lemma });
  return (
    <IconButton
      icon={isSaved ? 'saved' : 'save'}
      label={label}
      variant={variant ?? (isSaved ? 'link' : 'plain')}
      onPress={saveEntry}
    />
  );
}
