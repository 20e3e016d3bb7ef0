import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  getTint,
  Icon,
  radius,
  Row,
  spacing,
  Text,
  useTheme,
  type ColorName,
  type Colors,
  type IconComponent,
} from '@/design';

const LONG_PRESS_DELAY_MS = 350;

export type BubbleTone = 'inbound' | 'outbound' | 'assistant' | 'note' | 'transparent';

function getBackgroundColor(tone: BubbleTone, colors: Colors): string | undefined {
  return {
    inbound: colors.surfaceRaised,
    outbound: colors.bubbleOutbound,
    assistant: getTint(colors.assistantAccent),
    note: getTint(colors.warning),
    transparent: undefined,
  }[tone];
}

interface BubbleProps {
  tone: BubbleTone;
  /** Defaults to the left for the `inbound` tone and to the right for the others. */
  side?: 'left' | 'right';
  /** A fixed width, for content that fills the bubble, such as an image. */
  width?: number;
  /** Called by a tap and by a long press. */
  onOpenMenu?: () => void;
  testID?: string;
  children: ReactNode;
}

export function Bubble({
  tone,
  side = tone === 'inbound' ? 'left' : 'right',
  width,
  onOpenMenu,
  testID,
  children,
}: BubbleProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      testID={testID}
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      // Screen readers reach the text and controls inside one by one.
      accessible={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={({ pressed }) => [
        styles.bubble,
        styles[side],
        { width, backgroundColor: getBackgroundColor(tone, colors) },
        pressed && onOpenMenu && styles.pressed,
      ]}
    >
      {children}
    </Pressable>
  );
}

interface BubbleLabelProps {
  text: string;
  icon?: IconComponent;
  color?: ColorName;
}

/** A short line at the top of a bubble, such as its author. */
export function BubbleLabel({ text, icon, color = 'textMuted' }: BubbleLabelProps) {
  return (
    <Row gap="xs">
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="caption" weight="bold" color={color} numberOfLines={1} style={styles.label}>
        {text}
      </Text>
    </Row>
  );
}

/** A panel inside a bubble. */
export function BubbleInset({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return <View style={[styles.inset, { backgroundColor: colors.background }]}>{children}</View>;
}

/** Pulls media closer to the bubble's edges than text sits. */
export function BubbleMedia({ children }: { children: ReactNode }) {
  return <View style={styles.media}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radius.bubble,
  },
  left: { alignSelf: 'flex-start', borderBottomLeftRadius: 5 },
  right: { alignSelf: 'flex-end', borderBottomRightRadius: 5 },
  pressed: { opacity: 0.8 },
  label: { flexShrink: 1 },
  inset: { marginHorizontal: -spacing.xs, borderRadius: radius.control, overflow: 'hidden' },
  media: { marginHorizontal: -spacing.xs },
});
