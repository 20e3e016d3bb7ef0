import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { useReportFileError } from '@/attachments';
import {
  getTint,
  IconButton,
  MIN_TOUCH_SIZE,
  Row,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design';
import { formatDecimal, formatDuration } from '@/format';
import { useNative } from '@/native';

import {
  cyclePlaybackSpeed,
  pausePlayback,
  resumePlayback,
  seekPlayback,
  startPlayback,
  usePlaybackStore,
} from './playback';
import { resampleWaveform } from './waveform';
import { WaveformBars } from './WaveformBars';

const BAR_COUNT = 24;
const ACCESSIBLE_SEEK_STEP_MS = 5000;

interface VoicePlayerProps {
  trackId: string;
  durationSec: number;
  waveform: readonly number[];
  /** Returns a local URI, downloading the audio if needed. */
  loadUri: () => Promise<string>;
}

export function VoicePlayer({ trackId, durationSec, waveform, loadUri }: VoicePlayerProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { player } = useNative();
  const reportError = useReportFileError();
  const playback = usePlaybackStore(state =>
    state.playback?.trackId === trackId ? state.playback : null,
  );
  const speed = usePlaybackStore(state => state.speed);
  const bars = useMemo(() => resampleWaveform(waveform, BAR_COUNT), [waveform]);
  const trackWidthRef = useRef(1);
  const durationMs = Math.max(durationSec, 1) * 1000;
  const positionMs = playback?.positionMs ?? 0;
  const isPlaying = playback?.status === 'playing';
  const speedText = `${formatDecimal(speed)}×`;

  function togglePlayback() {
    if (!playback) {
      return startPlayback(player, trackId, loadUri, 0);
    }
    return isPlaying ? pausePlayback(player) : resumePlayback(player);
  }

  function seekTo(targetMs: number) {
    const clampedMs = Math.min(Math.max(targetMs, 0), durationMs);
    if (!playback) {
      startPlayback(player, trackId, loadUri, clampedMs).catch(reportError);
    } else if (playback.status !== 'loading') {
      seekPlayback(player, clampedMs).catch(reportError);
    }
  }

  const seekToPointer = ({ x }: { x: number }) => seekTo((x / trackWidthRef.current) * durationMs);
  const seekGesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-6, 6],
      failOffsetY: [-10, 10],
      onUpdate: seekToPointer,
    }),
    useTapGesture({ runOnJS: true, testID: 'seek-tap', onActivate: seekToPointer }),
  );

  return (
    <Row>
      <IconButton
        variant="accent"
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'voice.pause' : 'voice.play')}
        isBusy={playback?.status === 'loading'}
        disabled={player.availability === 'unavailable'}
        onPress={() => void togglePlayback().catch(reportError)}
      />
      <GestureDetector gesture={seekGesture} touchAction="pan-y">
        <View
          accessible
          // On iOS, `role="slider"` does not enable the increment and decrement gestures.
          accessibilityRole="adjustable"
          aria-label={t('voice.position')}
          aria-valuetext={formatDuration(positionMs / 1000)}
          accessibilityActions={[
            { name: 'increment', label: t('voice.forward') },
            { name: 'decrement', label: t('voice.rewind') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            seekTo(
              positionMs +
                (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBLE_SEEK_STEP_MS,
            )
          }
          onLayout={event => {
            trackWidthRef.current = event.nativeEvent.layout.width;
          }}
          style={styles.track}
        >
          <WaveformBars bars={bars} progress={positionMs / durationMs} />
        </View>
      </GestureDetector>
      <Touchable
        aria-label={t('voice.speed', { speed: speedText })}
        onPress={() => cyclePlaybackSpeed(player).catch(reportError)}
        style={styles.speedTarget}
      >
        <View style={[styles.speed, { backgroundColor: getTint(colors.textMuted) }]}>
          <Text variant="caption" weight="bold" color={speed === 1 ? 'textMuted' : 'accent'}>
            {speedText}
          </Text>
        </View>
      </Touchable>
    </Row>
  );
}

/** The track's position while it plays, and its duration otherwise. */
export function usePlaybackTime(trackId: string | undefined, durationSec: number): string {
  return usePlaybackStore(({ playback }) =>
    formatDuration(
      playback && playback.trackId === trackId ? playback.positionMs / 1000 : durationSec,
    ),
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  speedTarget: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
  },
  speed: {
    minWidth: 36,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: 8,
  },
});
