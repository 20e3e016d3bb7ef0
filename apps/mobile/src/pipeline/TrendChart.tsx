import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '@/design';
import { buildCurvePath, scaleValues } from './trendPath';

const HEIGHT = 60;
const DOT_RADIUS = 4;

interface TrendChartProps {
  values: readonly number[];
  label: string;
}

export function TrendChart({ values, label }: TrendChartProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const points = scaleValues(values, { width, height: HEIGHT, padding: DOT_RADIUS + 1 });
  const first = points[0];
  const last = points[points.length - 1];
  const curve = buildCurvePath(points);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && first && last && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.32} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${curve} V${HEIGHT} H${first.x} Z`} fill={`url(#${gradientId})`} />
          <Path d={curve} fill="none" stroke={colors.accent} strokeWidth={2} />
          <Circle cx={last.x} cy={last.y} r={DOT_RADIUS} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
