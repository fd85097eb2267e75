import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sentence } from '../../domain/lessons';
import { stripMarkup } from '../../domain/markup';
import { useAppNavigation } from '../../navigation/types';
import type { NarrationRequest } from '../../services/audio/createNarration';
import { AppText, IconButton, Row } from '../atoms';
import { ListRow } from '../molecules';
import { PlayButton } from './PlayButton';
import { TappableText } from './TappableText';

export function ExampleRow({ sentence, clip }: { sentence: Sentence; clip?: NarrationRequest['clip'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const text = stripMarkup(sentence.spoken ?? sentence.es);
  const translation = stripMarkup(sentence.zh);
  return (
    <ListRow
      title={<TappableText markup={sentence.es} />}
      subtitle={
        <AppText color="neutral" language="zh">
          {translation}
        </AppText>
      }
      action={
        <Row gap="none">
          <IconButton
            icon="microphone"
            label={t('pronunciation.practiseSentence')}
            onPress={() => navigation.push('Pronunciation', { text, translation, clip })}
          />
          <PlayButton variant="muted" text={text} clip={clip} />
        </Row>
      }
    />
  );
}
