import { StyleSheet, View } from 'react-native';
import type { Agenda } from '@/api/generated';
import { fixedColors, radius, spacing, Text, Touchable, useTheme, type ColorName } from '@/design';
import { formatWithPattern, useTimeZone } from '@/format';
import { findHoliday } from '../agenda';
import { getEventsOfDay } from '../dayLayout';
import { getWeekDays, shiftDay, type Day } from '../days';
import { describeDay } from '../labels';
import { SwipePager } from '../SwipePager';

interface WeekStripProps {
  day: Day;
  today: Day;
  agenda: Agenda;

  onSelectDay: (day: Day) => void;
}

export function WeekStrip({ day, today, agenda, onSelectDay }: WeekStripProps) {
  return (
    <SwipePager
      onSwipe={direction => onSelectDay(shiftDay(day, 7 * direction))}
      style={styles.strip}
    >
      {getWeekDays(day).map(weekDay => (
        <DayButton
          key={weekDay}
          day={weekDay}
          agenda={agenda}
          isToday={weekDay === today}
          isSelected={weekDay === day}
          onPress={() => onSelectDay(weekDay)}
        />
      ))}
    </SwipePager>
  );
}

interface DayButtonProps {
  day: Day;
  agenda: Agenda;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ day, agenda, isToday, isSelected, onPress }: DayButtonProps) {
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const holiday = findHoliday(agenda, day);
  const count = getEventsOfDay(agenda.appointments, day, timeZone).length;

  function getColor(defaultColor: ColorName): ColorName {
    if (isSelected) {
      return 'onAccent';
    }
    if (holiday) {
      return 'danger';
    }
    return isToday ? 'accent' : defaultColor;
  }

  const dotColor = count > 0 ? colors[getColor('accent')] : fixedColors.transparent;
  return (
    <Touchable
      aria-label={describeDay(day, agenda, timeZone)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          isToday && { borderColor: colors.accent },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        <Text variant="caption" color={getColor('textMuted')} maxFontSizeMultiplier={1.3}>
          {formatWithPattern(day, 'EEEEE', timeZone).toUpperCase()}
        </Text>
        <Text
          variant="rowTitle"
          weight="bold"
          color={getColor('text')}
          maxFontSizeMultiplier={1.3}
          style={holiday && styles.holiday}
        >
          {formatWithPattern(day, 'd', timeZone)}
        </Text>
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 6, paddingVertical: spacing.sm },

  target: { flex: 1, alignItems: 'center' },
  day: {
    width: '88%',
    maxWidth: 44,
    alignItems: 'center',
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: fixedColors.transparent,
    borderRadius: radius.control,
  },
  holiday: { textDecorationLine: 'underline' },
  dot: { width: 4, height: 4, marginTop: 1, borderRadius: radius.full },
});
