import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/atoms';
import { ListCard, ListRow, OfflineBanner, SectionHeader } from '../../../components/molecules';
import { Screen } from '../../../components/templates';
import { DIFFICULTIES, MINIMAL_PAIRS } from '../../../domain/pronunciation/difficulties';
import type { ScreenProps } from '../../../navigation/types';
import { ConversationHistory } from '../ConversationHistory';
import { OralTaskPicker } from './components/OralTaskPicker';

export function SpeakingScreen({ navigation }: ScreenProps<'Speaking'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('activities.speaking')}>
      <OfflineBanner feature="ai" />
      <SectionHeader title={t('speaking.oralExam')} subtitle={t('speaking.oralExamHint')} />
      <OralTaskPicker />
      <SectionHeader title={t('speaking.minimalPairs')} subtitle={t('speaking.minimalPairsHint')} />
      <ListCard>
        {DIFFICULTIES.map(difficulty => (
          <ListRow
            key={difficulty}
            leading={<IconTile icon="waveform" tone="teal" />}
            title={t(`difficulties.${difficulty}.title`)}
            subtitle={MINIMAL_PAIRS[difficulty]
              .slice(0, 2)
              .map(pair => pair.join(' / '))
              .join(' · ')}
            onPress={() => navigation.navigate('MinimalPairs', { difficulty })}
          />
        ))}
      </ListCard>
      <ConversationHistory />
    </Screen>
  );
}
