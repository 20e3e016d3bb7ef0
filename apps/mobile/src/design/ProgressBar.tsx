import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';
import { useTheme } from './ThemeProvider';
import { radius, toneColorNames, type Tone } from './tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({ progress, label, tone = 'accent', height = 8 }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: colors.surfaceRaised }]}
    >
      <View
        style={[
          styles.track,
          { height, width: `${percent}%`, backgroundColor: colors[toneColorNames[tone]] },
        ]}
      />
    </View>
  );
}

interface StepProgressProps {
  /** Counted from 1. */
  step: number;
  stepCount: number;
}

export function StepProgress({ step, stepCount }: StepProgressProps) {
  const { colors } = useTheme();
  return (
    <Row aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.step, { backgroundColor: index < step ? colors.accent : colors.border }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, overflow: 'hidden' },
  step: { flex: 1, height: 4, borderRadius: radius.full },
});
