import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Agenda } from '@/api/generated';
import { Divider, SCREEN_MARGIN, spacing, useRefreshControl } from '@/design';
import { getWeekDays, getWeekStart, type Day } from '../days';
import { SwipePager } from '../SwipePager';
import { DaySection } from './DaySection';

interface WeekListProps {
  /** Any day of the week. */
  day: Day;
  today: Day;
  agenda: Agenda;
  onSelectDay: (day: Day) => void;
  onBook: (day: Day) => void;
  onSwipe: (direction: number) => void;
  onRefresh: () => unknown;
}

/** The week as a list of days, because seven columns on a phone are narrower than a thumb. */
export function WeekList({ day, today, onSwipe, onRefresh, ...sectionProps }: WeekListProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  const scrolledDayRef = useRef<Day | null>(null);
  const days = getWeekDays(day);
  const focusDay = days.includes(today) ? today : getWeekStart(day);

  // Once per week, so that a live update leaves the scroll position alone.
  function scrollToFocusDay({ nativeEvent }: LayoutChangeEvent) {
    if (scrolledDayRef.current !== focusDay) {
      scrolledDayRef.current = focusDay;
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    }
  }

  return (
    <ScrollView ref={scrollRef} refreshControl={refreshControl}>
      <SwipePager onSwipe={onSwipe}>
        <View style={styles.days}>
          {days.map(weekDay => (
            <View key={weekDay} onLayout={weekDay === focusDay ? scrollToFocusDay : undefined}>
              <DaySection {...sectionProps} day={weekDay} isToday={weekDay === today} />
              <Divider />
            </View>
          ))}
        </View>
      </SwipePager>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the floating button that returns to today.
  days: { flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxxl + spacing.lg },
});
