import { StyleSheet, View } from 'react-native';
import type { Stage } from '@/api/generated';
import { radius, toneColorNames, useTheme } from '@/design';
import { getStageTone } from './labels';

export function StageDot({ stage }: { stage: Stage }) {
  const { colors } = useTheme();
  const backgroundColor = colors[toneColorNames[getStageTone(stage)]];
  return <View style={[styles.dot, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.full },
});
