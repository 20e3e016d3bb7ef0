import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, Text, useRefreshControl } from '@/design';
import { formatClockTime, useTimeZone } from '@/format';
import type { AgendaEvent } from '../agenda';
import { getMinuteInZone, type Day } from '../days';
import { DayColumn } from './DayColumn';
import { getMinuteOffset, GUTTER_WIDTH, HOUR_HEIGHT, HOURS } from './metrics';
import { SwipePager } from './SwipePager';

const NOON = 12;
/** The grid opens two hours before the current time, kept within the working day. */
const INITIAL_LEAD_MINUTES = 120;
const EARLIEST_INITIAL_MINUTE = 7 * 60;
const LATEST_INITIAL_MINUTE = 13 * 60;

interface TimeGridProps {
  days: readonly Day[];
  events: readonly AgendaEvent[];
  memberId: string | null;
  onSwipe: (direction: number) => void;
  onRefresh: () => unknown;
}

export function TimeGrid({ days, events, memberId, onSwipe, onRefresh }: TimeGridProps) {
  const timeZone = useTimeZone();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToInitialTime() {
    if (hasScrolledRef.current) {
      return;
    }
    hasScrolledRef.current = true;
    const preferredMinute = getMinuteInZone(Date.now(), timeZone) - INITIAL_LEAD_MINUTES;
    const minute = Math.min(
      Math.max(preferredMinute, EARLIEST_INITIAL_MINUTE),
      LATEST_INITIAL_MINUTE,
    );
    scrollRef.current?.scrollTo({ y: getMinuteOffset(minute - (minute % 60)), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="time-grid"
      refreshControl={refreshControl}
      onContentSizeChange={scrollToInitialTime}
      contentContainerStyle={styles.content}
    >
      <SwipePager onSwipe={onSwipe}>
        <View aria-hidden style={styles.gutter}>
          {HOURS.map(hour => (
            <HourLabel key={hour} hour={hour} />
          ))}
        </View>
        <View style={styles.days}>
          {days.map((day, index) => (
            <DayColumn
              // Keyed by position, so that a swipe reuses the slots.
              key={index}
              day={day}
              events={events}
              isNarrow={days.length > 1}
              memberId={memberId}
            />
          ))}
        </View>
      </SwipePager>
    </ScrollView>
  );
}

function HourLabel({ hour }: { hour: number }) {
  const { t } = useTranslation('calendar');
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="right"
      maxFontSizeMultiplier={1}
      numberOfLines={1}
      style={styles.hour}
    >
      {hour === NOON ? t('noon') : formatClockTime(`${hour}:00`).replace(':00', '')}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxxl },
  gutter: { width: GUTTER_WIDTH, paddingTop: spacing.sm, paddingRight: spacing.sm },
  hour: { height: HOUR_HEIGHT, fontSize: 11 },
  days: { flex: 1, flexDirection: 'row', paddingTop: spacing.lg },
});
