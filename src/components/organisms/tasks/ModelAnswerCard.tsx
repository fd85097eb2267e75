import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../atoms';
import { SectionHeader } from '../../molecules';
import { PlayButton } from '../PlayButton';
import { TappableText } from '../TappableText';

export function ModelAnswerCard({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <SectionHeader title={t('rating.modelAnswer')} action={<PlayButton label={t('audio.play')} text={text} />} />
      <TappableText markup={text} />
    </Card>
  );
}
