import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  Column,
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  spacing,
  Text,
  useTheme,
} from '@/design';
import { formatDuration } from '@/format';

import { MAX_RECORDING_MS } from './RecordingSession';
import type { VoiceRecorder } from './useVoiceRecorder';
import { WaveformBars } from './WaveformBars';

const BAR_COUNT = 22;
const SILENCE = Array.from({ length: BAR_COUNT }, () => 0);

interface RecordingBarProps {
  recorder: VoiceRecorder;
}

/** Replaces the text field while a voice note is being recorded. */
export function RecordingBar({ recorder }: RecordingBarProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { status, durationMs, levels } = useStore(recorder.session.store);
  return (
    <Row fill>
      {status !== 'holding' && (
        <IconButton
          icon={Trash}
          variant="raised"
          color="danger"
          label={t('voice.discard')}
          onPress={recorder.discard}
        />
      )}
      <Row fill style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
        <View
          style={[
            styles.dot,
            { backgroundColor: status === 'stopped' ? colors.textMuted : colors.danger },
          ]}
        />
        <Text weight="bold" role="timer" style={styles.timer}>
          {formatDuration(durationMs / 1000)}
        </Text>
        {status === 'holding' && (
          <Row fill gap="none" justify="center">
            <Icon icon={ChevronLeft} size={16} color="textMuted" />
            <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.hint}>
              {t('voice.slideToCancel')}
            </Text>
          </Row>
        )}
        {status === 'locked' && (
          <Column fill>
            <WaveformBars
              bars={[...SILENCE, ...levels.slice(-BAR_COUNT)].slice(-BAR_COUNT)}
              progress={1}
            />
          </Column>
        )}
        {status === 'stopped' && (
          <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.hint}>
            {t(durationMs >= MAX_RECORDING_MS ? 'voice.limitReached' : 'voice.stopped')}
          </Text>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, borderRadius: radius.sheet },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  timer: { fontVariant: ['tabular-nums'] },
  hint: { flexShrink: 1 },
});
