import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon, IconTile, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing, type Tone } from './tokens';
import { Touchable } from './Touchable';

/** A value goes under the title when the window has fewer points than this for each character. */
const MIN_WIDTH_PER_VALUE_CHARACTER = 26;

/** A single word, such as an email address, is truncated instead of broken across two lines. */
function getLineLimit(text: string): number {
  return /\s/.test(text) ? 2 : 1;
}

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Drawn on a tinted tile. `leading` takes any other element, such as an avatar. */
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  /** Bold text at the end of the row, such as an amount. */
  value?: string;
  /** Muted text at the end of the row, such as a date. */
  detail?: string;
  /** A badge or a control. A row with a control takes no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  hasChevron?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  detail,
  trailing,
  onPress,
  onLongPress,
  hasChevron = Boolean(onPress),
  accessibilityLabel,
  style,
  testID,
}: ListRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isValueLong = (value?.length ?? 0) * fontScale * MIN_WIDTH_PER_VALUE_CHARACTER > width;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text
          weight="bold"
          color={tone === 'danger' ? 'danger' : 'text'}
          numberOfLines={getLineLimit(title)}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={getLineLimit(subtitle)}>
            {subtitle}
          </Text>
        ) : null}
        {isValueLong && <Text weight="bold">{value}</Text>}
      </View>
      {value && !isValueLong ? (
        <Text weight="bold" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {detail ? (
        <Text variant="caption" color="textMuted" align="right" style={styles.value}>
          {detail}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );
  const sharedProps = { 'aria-label': accessibilityLabel, style: [styles.row, style], testID };

  if (!onPress) {
    return <View {...sharedProps}>{content}</View>;
  }
  return (
    <Touchable {...sharedProps} onPress={() => onPress()} onLongPress={onLongPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
});
