import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  Column,
  getTint,
  Icon,
  MAX_FONT_SCALE,
  radius,
  spacing,
  Text,
  toneColorNames,
  Touchable,
  useTheme,
} from '@/design';
import type { AgendaEvent } from './agenda';
import { useEventSummary } from './useEventSummary';

interface EventCardProps {
  event: AgendaEvent;
  timeText: string;
  titleLineCount: number;
  /** 0 leaves out the time and the note. */
  detailLineCount: number;
  /** Shows a one-word title and no icon. */
  isNarrow?: boolean;
  hasNote?: boolean;
  /** Limits the text scale of a card whose height is fixed. */
  maxFontSizeMultiplier?: number;
  style: StyleProp<ViewStyle>;
}

/** An appointment, which opens when pressed, or busy time, through which a press passes. */
export function EventCard({
  event,
  timeText,
  titleLineCount,
  detailLineCount,
  isNarrow = false,
  hasNote = true,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
}: EventCardProps) {
  const { colors } = useTheme();
  const { icon, tone, title, shortTitle, note, accessibilityLabel, openDetail } =
    useEventSummary(event);
  const colorName = toneColorNames[tone];

  // The opaque layer keeps the grid's hour lines from showing through the tint.
  const content = (
    <View style={[styles.card, { backgroundColor: colors.background }]}>
      <View
        style={[
          styles.content,
          isNarrow && styles.narrowContent,
          { backgroundColor: getTint(colors[colorName]) },
        ]}
      >
        {!isNarrow && (
          <View style={styles.icon}>
            <Icon icon={icon} size={14} color={colorName} />
          </View>
        )}
        <Column fill gap="none">
          <Text
            weight="bold"
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            numberOfLines={titleLineCount}
            style={styles.title}
          >
            {isNarrow ? shortTitle : title}
          </Text>
          {detailLineCount > 0 && (
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={maxFontSizeMultiplier}
              numberOfLines={detailLineCount}
            >
              {[timeText, hasNote && note].filter(Boolean).join(' · ')}
            </Text>
          )}
        </Column>
      </View>
    </View>
  );

  return openDetail ? (
    <Touchable aria-label={accessibilityLabel} onPress={openDetail} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={[style, styles.busy]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, borderRadius: radius.chip, overflow: 'hidden' },
  content: { flexGrow: 1, flexDirection: 'row', gap: 6, padding: spacing.sm, paddingVertical: 6 },
  narrowContent: { paddingHorizontal: spacing.xs },
  icon: { paddingTop: 2 },
  title: { fontSize: 13, lineHeight: 18 },
  busy: { pointerEvents: 'none' },
});
