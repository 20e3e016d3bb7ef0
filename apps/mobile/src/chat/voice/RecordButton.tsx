import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, Icon, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/design';

import type { VoiceRecorder } from './useVoiceRecorder';

const CANCEL_DISTANCE = 90;
const LOCK_DISTANCE = 70;

interface RecordButtonProps {
  recorder: VoiceRecorder;
}

/** Hold to record, slide left to cancel, slide up to lock. */
export function RecordButton({ recorder }: RecordButtonProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { isBlocked } = recorder;
  const isHolding = recorder.status === 'holding';
  const scale = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isHolding ? 1.4 : 1, { duration: durations.fast }) }],
  }));
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    testID: 'record-gesture',
    onBegin: () => recorder.press(),
    onUpdate: ({ translationX, translationY }) => {
      if (recorder.session.status !== 'holding') {
        return;
      }
      if (translationX < -CANCEL_DISTANCE) {
        recorder.discard();
      } else if (translationY < -LOCK_DISTANCE) {
        recorder.lock();
      }
    },
    // A hold without movement may never activate, so only an active gesture reports interruption.
    onDeactivate: ({ canceled }) => recorder.release(canceled),
    onFinalize: () => recorder.release(false),
  });

  return (
    <View>
      {isHolding && (
        <View
          style={[
            styles.lockHint,
            { backgroundColor: colors.surfaceRaised, borderColor: colors.borderStrong },
          ]}
        >
          <Icon icon={Lock} size={16} color="textMuted" />
          <Icon icon={ChevronUp} size={16} color="textMuted" />
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <Animated.View
          accessible
          role="button"
          aria-label={t(isBlocked ? 'voice.blocked' : 'voice.record')}
          accessibilityActions={[{ name: 'activate', label: t('voice.record') }]}
          onAccessibilityAction={recorder.startLocked}
          style={[
            styles.button,
            { backgroundColor: isBlocked ? colors.surfaceRaised : colors.accent },
            scale,
          ]}
        >
          <Icon icon={isBlocked ? MicOff : Mic} color={isBlocked ? 'textMuted' : 'onAccent'} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  lockHint: {
    position: 'absolute',
    bottom: MIN_TOUCH_SIZE + spacing.xl,
    alignSelf: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingTop: spacing.md,
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
