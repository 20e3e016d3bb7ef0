import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ChannelIcon, type ChannelIconKind } from './brand/ChannelIcon';
import { IconTile, type IconComponent } from './Icon';
import { useTheme } from './ThemeProvider';
import type { Tone } from './tokens';

const SIZE = 216;
const CENTER = SIZE / 2;
const ORBIT_RADIUS = 90;
const SATELLITE_SIZE = 36;
const SATELLITE_TONES: readonly Tone[] = ['success', 'warning', 'assistant', 'accent', 'danger'];
const DOTS = [
  { angle: 0.9, radius: 7, color: 'success' },
  { angle: 2.6, radius: 5, color: 'warning' },
  { angle: 4, radius: 9, color: 'assistantAccent' },
  { angle: 5.6, radius: 4, color: 'accent' },
] as const;

/** `angle` is in radians, clockwise from the top. */
function getOrbitPoint(angle: number) {
  return { x: CENTER + ORBIT_RADIUS * Math.sin(angle), y: CENTER - ORBIT_RADIUS * Math.cos(angle) };
}

export interface OrbitIllustrationProps {
  icon: IconComponent;
  tone?: Tone;
  /** Channels or icons drawn on the orbit. Without any, the orbit has coloured dots. */
  satellites?: readonly (ChannelIconKind | IconComponent)[];
}

export function OrbitIllustration({ icon, tone, satellites = [] }: OrbitIllustrationProps) {
  const { colors } = useTheme();

  function renderSatellite(satellite: ChannelIconKind | IconComponent, index: number): ReactNode {
    const { x, y } = getOrbitPoint((2 * Math.PI * index) / satellites.length);
    const position = { left: x - SATELLITE_SIZE / 2, top: y - SATELLITE_SIZE / 2 };
    return (
      <View
        key={index}
        style={[styles.satellite, position, { backgroundColor: colors.background }]}
      >
        {typeof satellite === 'string' ? (
          <ChannelIcon kind={satellite} size={SATELLITE_SIZE} />
        ) : (
          <IconTile
            icon={satellite}
            size={SATELLITE_SIZE}
            tone={SATELLITE_TONES[index % SATELLITE_TONES.length]}
          />
        )}
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={ORBIT_RADIUS}
          fill="none"
          stroke={colors.borderStrong}
          strokeDasharray="3 3"
        />
        {satellites.length === 0 &&
          DOTS.map(dot => {
            const { x, y } = getOrbitPoint(dot.angle);
            return <Circle key={dot.angle} cx={x} cy={y} r={dot.radius} fill={colors[dot.color]} />;
          })}
      </Svg>
      <IconTile icon={icon} tone={tone} size={72} />
      {satellites.map(renderSatellite)}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  satellite: { position: 'absolute', borderRadius: SATELLITE_SIZE / 2 },
});
