import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getWordAudioKey } from '../../domain/audio/audioKeys';
import type { EntrySummary } from '../../domain/lexicon';
import { useNarration } from '../../hooks/audio/useNarration';
import type { NarrationRequest } from '../../services/audio/createNarration';
import { Button, IconButton, type IconButtonProps } from '../atoms';

interface PlayOptions extends Pick<IconButtonProps, 'variant' | 'size'> {
  /** Plays on mount, if an audio source exists. */
  autoPlays?: boolean;
  /** Makes it a text button, which also keeps the Spanish out of its accessible name. */
  label?: string;
}

export function PlayButton({
  text,
  clip,
  autoPlays = false,
  label,
  ...buttonProps
}: PlayOptions & { text: string; clip?: NarrationRequest['clip'] }): ReactElement {
  const { t } = useTranslation();
  const { status, isLoaded, runCommand } = useNarration({ lines: [{ text }], clip }, { preloads: autoPlays });
  const isPlaying = status === 'playing';
  const togglePlayback = (): void =>
    runCommand(narration => (isPlaying ? narration.stop() : narration.playFromSentence(0)));

  const startPlayback = useEffectEvent(togglePlayback);
  useEffect(() => {
    if (autoPlays && isLoaded) startPlayback();
  }, [autoPlays, isLoaded]);

  const icon = isPlaying ? 'stop' : 'speaker';
  if (label !== undefined)
    return <Button variant="muted" isCompact icon={icon} label={label} onPress={togglePlayback} {...buttonProps} />;
  return (
    <IconButton
      icon={icon}
      label={isPlaying ? t('audio.stop') : t('audio.playText', { text })}
      onPress={togglePlayback}
      {...buttonProps}
    />
  );
}

export function PlayWordButton({ entry, ...options }: PlayOptions & { entry: EntrySummary }): ReactElement {
  return (
    <PlayButton text={entry.lemma} clip={{ level: entry.level, audioKey: getWordAudioKey(entry.id) }} {...options} />
  );
}
