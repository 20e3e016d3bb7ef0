import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './ThemeProvider';
import { getTint, toneColorNames, type ColorName, type Tone } from './tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
  strokeWidth = 2,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted rounded square. */
export function IconTile({ icon, tone = 'accent', size = 38 }: IconTileProps) {
  const { colors } = useTheme();
  const color = toneColorNames[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.27 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: getTint(colors[color]) }]}>
      <Icon icon={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
