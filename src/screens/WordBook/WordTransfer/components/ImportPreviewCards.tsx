import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkupText, Notice, TitledCard } from '../../../../components/molecules';
import { formatHeadword } from '../../../../domain/wordLists';
import type { ImportPreview } from '../../../../services/study/wordTransfer';

export function ImportPreviewCards({
  preview: { newWords, alreadySavedCount, unrecognizedTerms },
}: {
  preview: ImportPreview;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {unrecognizedTerms.length > 0 && (
        <Notice
          tone="orange"
          icon="alert"
          title={t('transfer.unrecognized', { count: unrecognizedTerms.length })}
          message={unrecognizedTerms.join(', ')}
        />
      )}
      {alreadySavedCount > 0 && (
        <Notice icon="saved" message={t('transfer.alreadySaved', { count: alreadySavedCount })} />
      )}
      {newWords.length > 0 && (
        <TitledCard title={t('transfer.recognized', { count: newWords.length })}>
          {newWords.map(({ term, entry }) => {
            const isHeadword = term === entry.lemma || term === formatHeadword(entry);
            return (
              <MarkupText
                key={entry.id}
                markup={`${isHeadword ? '' : `${term} → `}**${formatHeadword(entry)}**  ${entry.meaning}`}
              />
            );
          })}
        </TitledCard>
      )}
    </>
  );
}
