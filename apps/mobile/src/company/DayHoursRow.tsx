import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  DatePicker,
  Icon,
  IconButton,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  spacing,
  Switch,
  Text,
  Touchable,
  useTheme,
} from '@/design';
import { capitalize, formatClockTime } from '@/format';
import {
  endsNextDay,
  formatWeekday,
  isAllDay,
  removeBreak,
  type Interval,
  type Weekday,
} from './weeklyHours';

/** Below this width, divided by the text scale, a full day name does not fit beside two times. */
const FULL_NAME_MIN_WIDTH = 380;
/** Fits the widest time at the normal text size, so that the times line up. */
const TIME_WIDTH = 76;

interface DayHoursRowProps {
  weekday: Weekday;
  intervals: Interval[];
  error?: string;
  onChange: (intervals: Interval[]) => void;
  onToggle: (isOpen: boolean) => void;
  onOpenMenu: () => void;
}

export function DayHoursRow(props: DayHoursRowProps) {
  const { weekday, intervals, error, onChange, onToggle, onOpenMenu } = props;
  const { t } = useTranslation('company');
  const { width, fontScale } = useWindowDimensions();
  const day = formatWeekday(weekday);
  const dayLabel =
    width / fontScale < FULL_NAME_MIN_WIDTH ? formatWeekday(weekday, 'abbreviated') : day;
  const isOpen = intervals.length > 0;

  function changeInterval(index: number, changes: Partial<Interval>) {
    onChange(intervals.map((item, at) => (at === index ? { ...item, ...changes } : item)));
  }

  function renderTimes(interval: Interval, index: number) {
    const context = index > 0 ? 'afterBreak' : undefined;
    return (
      <Row gap="xs">
        <TimeButton
          label={t('hours.opensAt', { day, context })}
          value={interval.opens}
          onChange={opens => changeInterval(index, { opens })}
        />
        <TimeButton
          label={t('hours.closesAt', { day, context })}
          value={interval.closes}
          onChange={closes => changeInterval(index, { closes })}
        />
      </Row>
    );
  }

  return (
    <View style={styles.day}>
      <Row gap="xs" wrap justify="flex-end">
        <Switch label={capitalize(day)} value={isOpen} onValueChange={onToggle} />
        <Touchable
          aria-label={t('hours.dayOptions', { day })}
          disabled={!isOpen}
          onPress={onOpenMenu}
          style={styles.name}
        >
          <Text weight="semiBold">{capitalize(dayLabel)}</Text>
          {isOpen && <Icon icon={ChevronDown} size={14} color="textMuted" />}
        </Touchable>
        {intervals[0] ? (
          renderTimes(intervals[0], 0)
        ) : (
          <Text color="textMuted">{t('hours.closed')}</Text>
        )}
      </Row>
      {intervals.slice(1).map((interval, offset) => (
        <Row key={offset} gap="xs" justify="flex-end">
          <IconButton
            icon={X}
            color="textMuted"
            label={t('hours.removeBreak', { day })}
            onPress={() => onChange(removeBreak(intervals, offset + 1))}
          />
          {renderTimes(interval, offset + 1)}
        </Row>
      ))}
      {intervals.some(isAllDay) && <DayNote text={t('hours.allDay')} />}
      {intervals.some(endsNextDay) && <DayNote text={t('hours.endsNextDay')} />}
      {error ? <DayNote text={error} isError /> : null}
    </View>
  );
}

function DayNote({ text, isError = false }: { text: string; isError?: boolean }) {
  return (
    <Text
      variant="caption"
      align="right"
      color={isError ? 'danger' : 'textMuted'}
      role={isError ? 'alert' : undefined}
      style={styles.note}
    >
      {text}
    </Text>
  );
}

interface TimeButtonProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

function TimeButton({ label, value, onChange }: TimeButtonProps) {
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const text = formatClockTime(value);
  const minWidth = TIME_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.timeTarget}
      >
        <View style={[styles.time, { minWidth, backgroundColor: colors.surfaceRaised }]}>
          <Text variant="caption" weight="semiBold" align="center">
            {text}
          </Text>
        </View>
      </Touchable>
      <DatePicker
        mode="time"
        minuteInterval={5}
        isOpen={isPickerOpen}
        value={value}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  name: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 2,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  timeTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  time: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
  },
  note: { paddingBottom: spacing.xs },
});
