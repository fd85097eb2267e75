import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getNextPlaybackRate } from '../../../domain/audio/playback';
import { useSetting } from '../../../hooks/app/useSetting';
import type { NarrationControls } from '../../../hooks/audio/useNarration';
import { createThemedStyles, PAGE_MARGIN, RADII, SIZES, SPACING } from '../../../theme';
import { AppText, Column, IconButton, Row, Touchable } from '../../atoms';
import { SeekSlider } from './SeekSlider';

const SKIP_SECONDS = 15;

/** Steps by sentence, or by SKIP_SECONDS for audio without sentence offsets. */
export function PlayerBar({
  controls,
  hasSentences = true,
}: {
  controls: NarrationControls;
  hasSentences?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [rate, setRate] = useSetting('playbackRate');
  const { status, positionMs, durationMs, sentenceIndex, isRepeating, isLoaded, runCommand } = controls;
  const isPlaying = status === 'playing';

  const seekTo = (newPositionMs: number): void => runCommand(narration => narration.seekTo(newPositionMs));
  const stepPosition = (direction: 1 | -1): void =>
    hasSentences
      ? runCommand(narration => narration.seekToSentence(sentenceIndex + direction))
      : seekTo(positionMs + direction * SKIP_SECONDS * 1000);

  function togglePlayback(): void {
    runCommand(narration => {
      narration.setRate(rate);
      if (isPlaying) narration.pause();
      else narration.play();
    });
  }

  const applyRate = useEffectEvent(() => runCommand(narration => narration.setRate(rate)));
  useEffect(() => {
    if (isLoaded) applyRate();
  }, [isLoaded, rate]);

  return (
    <Column style={[styles.bar, { paddingBottom: insets.bottom + SPACING.md }]}>
      <SeekSlider positionMs={positionMs} durationMs={durationMs} onSeek={seekTo} />
      <Row gap="none" justify="space-between">
        <Touchable
          aria-label={t('audio.speed', { rate })}
          onPress={() => setRate(getNextPlaybackRate(rate))}
          style={[styles.sideSlot, styles.rateButton]}
        >
          <AppText weight="bold" maxFontSizeMultiplier={1.2}>{`${rate}×`}</AppText>
        </Touchable>
        <IconButton
          icon={hasSentences ? 'skipBack' : 'rewind'}
          label={hasSentences ? t('audio.previousSentence') : t('audio.rewind', { count: SKIP_SECONDS })}
          onPress={() => stepPosition(-1)}
        />
        <IconButton
          variant="primary"
          size={58}
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'audio.pause' : 'audio.play')}
          onPress={togglePlayback}
        />
        <IconButton
          icon={hasSentences ? 'skipForward' : 'forward'}
          label={hasSentences ? t('audio.nextSentence') : t('audio.forward', { count: SKIP_SECONDS })}
          onPress={() => stepPosition(1)}
        />
        <Column style={styles.sideSlot}>
          {hasSentences && (
            <IconButton
              icon="repeat"
              variant={isRepeating ? 'accent' : 'muted'}
              label={t(isRepeating ? 'audio.stopRepeating' : 'audio.repeatSentence')}
              onPress={() => runCommand(narration => narration.setRepeating(!isRepeating))}
            />
          )}
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  bar: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: '0 -6px 20px rgba(13, 17, 43, 0.08)',
  },
  sideSlot: { width: 60, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  rateButton: { borderRadius: RADII.pill, backgroundColor: surfaces.neutral },
}));
