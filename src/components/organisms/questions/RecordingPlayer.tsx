import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recording } from '../../../domain/exercises/types';
import type { Level } from '../../../domain/levels';
import { useNarration, type NarrationControls } from '../../../hooks/audio/useNarration';
import { AppText, Column, IconButton, ProgressBar, Row } from '../../atoms';
import { HeroCard } from '../../molecules';

export function useRecordingNarration({ audioKey, lines }: Recording, level: Level | null): NarrationControls {
  const { t } = useTranslation();
  return useNarration({ title: t('activities.listening'), lines, clip: { level, audioKey } });
}

interface RecordingCardProps {
  controls: NarrationControls;
  caption: string;
  isDisabled?: boolean;
}

export function RecordingCard({ controls, caption, isDisabled }: RecordingCardProps): ReactElement {
  const { t } = useTranslation();
  const isPlaying = controls.status === 'playing';
  return (
    <HeroCard>
      <Row gap="md">
        <IconButton
          variant="accent"
          size={52}
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'audio.pause' : 'audio.play')}
          isDisabled={isDisabled}
          onPress={() => controls.runCommand(narration => (isPlaying ? narration.pause() : narration.play()))}
        />
        <Column isFlexible gap="sm">
          <AppText weight="bold">{caption}</AppText>
          <ProgressBar value={controls.positionMs} maxValue={controls.durationMs} />
        </Column>
      </Row>
    </HeroCard>
  );
}

export function RecordingPlayer({ recording, level }: { recording: Recording; level: Level | null }): ReactElement {
  const { t } = useTranslation();
  return <RecordingCard controls={useRecordingNarration(recording, level)} caption={t('exercises.listen')} />;
}
