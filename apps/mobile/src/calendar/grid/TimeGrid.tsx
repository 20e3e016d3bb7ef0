import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, Text, useRefreshControl } from '@/design';
import { formatClockTime, useTimeZone } from '@/format';
import type { AgendaEvent } from '../agenda';
import type { Day } from '../days';
import { DayColumn } from './DayColumn';
import { getFocusMinute } from './focus';
import { getMinuteOffset, GUTTER_WIDTH, HOUR_HEIGHT, HOURS } from './metrics';
import { SwipePager } from '../SwipePager';

const NOON = 12;

interface TimeGridProps {
  day: Day;
  events: readonly AgendaEvent[];
  isLoaded: boolean;
  memberId: string | null;
  onSwipe: (direction: number) => void;
  onRefresh: () => unknown;
}

export function TimeGrid({ day, events, isLoaded, memberId, onSwipe, onRefresh }: TimeGridProps) {
  const timeZone = useTimeZone();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  const [hasLayout, setHasLayout] = useState(false);

  // Only another day, or its events arriving, scroll the grid. A live update leaves it alone.
  const scrollToFocus = useEffectEvent(() => {
    const minute = getFocusMinute(day, events, Date.now(), timeZone);
    scrollRef.current?.scrollTo({ y: getMinuteOffset(minute), animated: false });
  });

  useEffect(() => scrollToFocus(), [day, hasLayout, isLoaded]);

  return (
    <ScrollView
      ref={scrollRef}
      testID="time-grid"
      refreshControl={refreshControl}
      onContentSizeChange={() => setHasLayout(true)}
      contentContainerStyle={styles.content}
    >
      <SwipePager onSwipe={onSwipe}>
        <View aria-hidden style={styles.gutter}>
          {HOURS.map(hour => (
            <HourLabel key={hour} hour={hour} />
          ))}
        </View>
        <View style={styles.day}>
          <DayColumn day={day} events={events} memberId={memberId} />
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
  day: { flex: 1, paddingTop: spacing.lg },
});
