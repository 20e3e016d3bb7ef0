import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/design';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

interface WaveformBarsProps {
  /** Heights from 0 to 1. */
  bars: readonly number[];
  /** The highlighted fraction, from 0 to 1. */
  progress: number;
}

export function WaveformBars({ bars, progress }: WaveformBarsProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.bars}>
      {bars.map((level, index) => {
        const isPlayed = index < progress * bars.length;
        const bar = {
          height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
          backgroundColor: isPlayed ? colors.accent : colors.textMuted,
          opacity: isPlayed ? 1 : 0.5,
        };
        return <View key={index} style={[styles.bar, bar]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bar: { width: 3, borderRadius: radius.full },
});
