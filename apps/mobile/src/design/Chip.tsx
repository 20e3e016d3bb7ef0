import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNumber } from '@/format';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { MIN_TOUCH_SIZE, radius, SCREEN_MARGIN, spacing } from './tokens';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Shown after the label when above zero. */
  count?: number;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  count = 0,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const { colors } = useTheme();
  const color = isSelected ? 'onAccent' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.border };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, surface]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text weight="bold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count > 0 && (
          <Text weight="bold" color={isSelected ? color : 'accent'} style={styles.count}>
            {formatNumber(count)}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** Wraps onto more lines inside padded content. The default scrolls from edge to edge. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ wrap = false, children }: ChipRowProps) {
  if (wrap) {
    return <View style={styles.wrappedRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolledRow}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  label: { fontSize: 13, flexShrink: 1 },
  count: { fontSize: 13 },
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrolledRow: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
});
