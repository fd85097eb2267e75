import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../../components/atoms';
import { MarkupText, NumberedItem, TitledCard } from '../../../../components/molecules';
import { GrammarLink } from '../../../../components/organisms';
import type { ReadingText } from '../../../../domain/lessons';

export function ReadingNotes({ reading }: { reading: ReadingText }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TitledCard title={t('reading.overview')}>
        <MarkupText markup={reading.explanation} language="zh" />
      </TitledCard>
      <TitledCard title={t('reading.learningPoints')}>
        {reading.learningPoints.map((point, index) => (
          <NumberedItem key={point} number={index + 1}>
            <MarkupText markup={point} language="zh" />
          </NumberedItem>
        ))}
      </TitledCard>
      <TitledCard title={t('reading.grammarNotes')}>
        {reading.grammarNotes.map(({ grammarId, note }) => (
          <Column key={note}>
            <MarkupText markup={note} language="zh" />
            <GrammarLink grammarId={grammarId} />
          </Column>
        ))}
      </TitledCard>
    </>
  );
}
