import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Agenda } from '@/api/generated';
import {
  Column,
  Icon,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design';
import { formatWithPattern, useTimeZone } from '@/format';
import { findHoliday, listEvents } from '../agenda';
import { getEventsOfDay } from '../dayLayout';
import type { Day } from '../days';
import { EventCard } from '../EventCard';
import { describeDay, formatLongDay, formatCompactTimeRange } from '../labels';

interface DaySectionProps {
  day: Day;
  isToday: boolean;
  agenda: Agenda;
  onSelectDay: (day: Day) => void;
  onBook: (day: Day) => void;
}

/** One day of the week view: its date, which opens the day view, beside its events. */
export function DaySection({ day, isToday, agenda, onSelectDay, onBook }: DaySectionProps) {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const holiday = findHoliday(agenda, day);
  const events = getEventsOfDay(listEvents(agenda), day, timeZone).sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );

  return (
    <Row align="flex-start" gap="md" style={styles.section}>
      <Touchable
        aria-label={describeDay(day, agenda, timeZone)}
        accessibilityHint={t('openDayHint')}
        onPress={() => onSelectDay(day)}
        style={[styles.date, isToday && { backgroundColor: colors.accent }]}
      >
        <Text
          variant="label"
          color={isToday ? 'onAccent' : 'textMuted'}
          maxFontSizeMultiplier={1.3}
        >
          {isToday ? t('today') : formatWithPattern(day, 'EEE', timeZone)}
        </Text>
        <Text variant="heading" color={isToday ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
          {formatWithPattern(day, 'd', timeZone)}
        </Text>
      </Touchable>
      <Column fill gap="xs">
        {holiday && (
          <Row gap="xs" style={styles.holiday}>
            <Icon icon={PartyPopper} size={14} color="danger" />
            <Text variant="caption" weight="semiBold" color="danger" style={styles.text}>
              {t('holiday', { name: holiday.name })}
            </Text>
          </Row>
        )}
        {events.map(event => (
          <EventCard
            key={event.id}
            event={event}
            timeText={formatCompactTimeRange(event, timeZone)}
            titleLineCount={2}
            detailLineCount={2}
            style={styles.event}
          />
        ))}
        {events.length === 0 && (
          <Touchable
            aria-label={t('bookDay', { day: formatLongDay(day, timeZone) })}
            onPress={() => onBook(day)}
            style={styles.freeDay}
          >
            <Text color="textMuted" style={styles.text}>
              {t('freeDay')}
            </Text>
            <Icon icon={Plus} size={18} color="accent" />
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.sm },
  date: {
    width: 48,
    minHeight: 48,
    alignItems: 'center',
    paddingTop: 5,
    paddingBottom: 3,
    borderRadius: radius.control,
  },
  holiday: { paddingHorizontal: spacing.sm },
  text: { flex: 1 },
  event: { minHeight: MIN_TOUCH_SIZE },
  freeDay: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
});
