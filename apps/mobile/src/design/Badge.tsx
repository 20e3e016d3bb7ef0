import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { getTint, radius, spacing, toneColorNames, type Tone } from './tokens';

const MAX_COUNT = 99;

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const color = toneColorNames[tone];
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon icon={icon} size={12} color={color} />}
      <Text variant="caption" weight="bold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface CountBadgeProps {
  count: number;
}

export function CountBadge({ count }: CountBadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.count, { backgroundColor: colors.accent }]}>
      <Text variant="caption" weight="extraBold" color="onAccent" style={styles.label}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: 8,
  },
  label: { fontSize: 11, flexShrink: 1 },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
