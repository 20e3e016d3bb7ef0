import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { spacing } from '../tokens';
import { Touchable, type TouchableProps } from '../Touchable';

export interface SheetRowContent {
  label: string;
  description?: string;
  icon?: IconComponent;
  /** Replaces `icon` with any element, such as an avatar. */
  leading?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface SheetRowProps extends SheetRowContent, Pick<TouchableProps, 'role' | 'aria-checked'> {
  trailing?: ReactNode;
  onPress: () => void;
}

export function SheetRow({
  label,
  description,
  icon,
  leading,
  trailing,
  isDestructive,
  ...touchableProps
}: SheetRowProps) {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable {...touchableProps} style={[styles.row, touchableProps.disabled && styles.disabled]}>
      {icon ? <Icon icon={icon} size={22} color={color} /> : leading}
      <Column fill gap="none">
        <Text variant="rowTitle" color={color}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
  disabled: { opacity: 0.45 },
});
