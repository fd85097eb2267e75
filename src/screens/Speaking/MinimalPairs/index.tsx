import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, IconButton, Row } from '../../../components/atoms';
import { Notice, QueryView } from '../../../components/molecules';
import { PlayButton } from '../../../components/organisms';
import { Screen } from '../../../components/templates';
import type { EntryMatch } from '../../../database/content/lookup';
import { getWordAudioKey } from '../../../domain/audio/audioKeys';
import { formatFormTags } from '../../../i18n/formatters';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { usePairWordsQuery } from './hooks/usePairWordsQuery';

function PairWord({ match: { entry, form, tags } }: { match: EntryMatch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const clip = tags.length === 0 ? { level: entry.level, audioKey: getWordAudioKey(entry.id) } : undefined;
  const translation = tags.length === 0 ? entry.meaning : `${entry.lemma} · ${formatFormTags(t, tags)[0] ?? ''}`;
  return (
    <Column isFlexible gap="sm">
      <Column isGrowing>
        <AppText variant="title" weight="bold" language="es" isCentered>
          {form}
        </AppText>
        <AppText variant="caption" color="neutral" isCentered numberOfLines={2}>
          {translation}
        </AppText>
      </Column>
      <Row justify="center">
        <PlayButton variant="muted" text={form} clip={clip} />
        <IconButton
          variant="accent"
          icon="microphone"
          label={t('pronunciation.practiseWord', { word: form })}
          onPress={() => navigation.push('Pronunciation', { text: form, translation, clip })}
        />
      </Row>
    </Column>
  );
}

export function MinimalPairsScreen({ route }: ScreenProps<'MinimalPairs'>): ReactElement {
  const { difficulty } = route.params;
  const { t } = useTranslation();
  return (
    <Screen title={t('speaking.minimalPairs')}>
      <Notice
        tone="blue"
        icon="tip"
        title={t(`difficulties.${difficulty}.title`)}
        message={t(`difficulties.${difficulty}.tip`)}
      />
      <QueryView query={usePairWordsQuery(difficulty)}>
        {pairs =>
          pairs.map((pair, index) => (
            <Card key={index}>
              <Row align="stretch">
                {pair.map(match => (
                  <PairWord key={match.form} match={match} />
                ))}
              </Row>
            </Card>
          ))
        }
      </QueryView>
    </Screen>
  );
}
