import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { getTint, radius, useTheme } from '@/design';
import { formatClockTime, formatIsoDate, useNow, useTimeZone } from '@/format';
import { useAppNavigation } from '@/navigation';
import type { AgendaEvent } from '../agenda';
import { layoutDay, limitColumns } from '../dayLayout';
import { getInstant, getMinuteInZone, type Day } from '../days';
import { formatLongDay } from '../labels';
import { EventBlock } from './EventBlock';
import { getMinuteOffset, HOUR_HEIGHT, HOURS } from './metrics';
import { OverflowBlock } from './OverflowBlock';

interface DayColumnProps {
  day: Day;
  events: readonly AgendaEvent[];

  /** The member of an appointment that starts from a slot; null leaves the form's default. */
  memberId: string | null;
}

export const DayColumn = memo(function DayColumn({ day, events, memberId }: DayColumnProps) {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const dayLabel = formatLongDay(day, timeZone);
  const { visiblePositions, overflows } = limitColumns(layoutDay(events, day, timeZone));

  function openSlot(hour: number) {
    const start = getInstant(day, hour * 60, timeZone).toISOString();
    navigation.navigate('AppointmentForm', { start, memberId: memberId ?? undefined });
  }

  return (
    <View>
      {HOURS.map(hour => (
        <Pressable
          key={hour}
          role="button"
          aria-label={t('slotLabel', { day: dayLabel, time: formatClockTime(`${hour}:00`) })}
          onPress={() => openSlot(hour)}
          style={({ pressed }) => [
            styles.slot,
            { borderColor: colors.border },
            pressed && { backgroundColor: getTint(colors.accent) },
          ]}
        />
      ))}
      <View style={styles.events}>
        {visiblePositions.map(position => (
          <EventBlock key={position.event.id} position={position} />
        ))}
        {overflows.map(overflow => (
          <OverflowBlock key={overflow.startMinute} overflow={overflow} />
        ))}
      </View>
      <CurrentTimeLine day={day} />
    </View>
  );
});

function CurrentTimeLine({ day }: { day: Day }) {
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const now = useNow();
  if (formatIsoDate(now, timeZone) !== day) {
    return null;
  }
  const color = { backgroundColor: colors.danger };
  const top = getMinuteOffset(getMinuteInZone(now, timeZone));
  return (
    <View testID="current-time" style={[styles.currentTime, color, { top }]}>
      <View style={[styles.currentTimeDot, color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { height: HOUR_HEIGHT, borderTopWidth: 1 },
  events: { ...StyleSheet.absoluteFill, left: 4, right: 12, pointerEvents: 'box-none' },
  currentTime: { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' },
  currentTimeDot: { top: -3, left: -4, width: 8, height: 8, borderRadius: radius.full },
});
