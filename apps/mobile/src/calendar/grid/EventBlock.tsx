import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Appointment, BusyTime } from '@/api/generated';
import { useBranches } from '@/company';
import { getContactName } from '@/contacts/labels';
import {
  Column,
  getTint,
  Icon,
  radius,
  spacing,
  Text,
  toneColorNames,
  Touchable,
  useTheme,
  type IconComponent,
  type Tone,
} from '@/design';
import { getFirstName, getInitials, useTimeZone } from '@/format';
import { useAppNavigation } from '@/navigation';
import { useMember } from '@/state';
import { isAppointment, type AgendaEvent } from '../agenda';
import type { PositionedEvent } from '../dayLayout';
import {
  formatShortTimeRange,
  formatTimeRange,
  getAppearance,
  getAppointmentTitle,
} from '../labels';
import { getMinuteOffset } from './metrics';

/** Below this height a block has room for one line. */
const MIN_HEIGHT_FOR_DETAIL = 48;
const MIN_HEIGHT_FOR_TWO_TITLE_LINES = 68;
const NARROW_LINE_HEIGHT = 13;
/** Extends a half-hour block to a 44-point target. */
const HIT_SLOP = { top: 5, bottom: 5 };

interface EventBlockProps {
  position: PositionedEvent<AgendaEvent>;
  /** For the week view, whose columns fit only a few letters a line. */
  isNarrow: boolean;
}

interface BlockLayout {
  height: number;
  isNarrow: boolean;
  columnCount: number;
}

export function EventBlock({ position, isNarrow }: EventBlockProps) {
  const { event, startMinute, endMinute, column, columnCount } = position;
  const layout = { height: getMinuteOffset(endMinute - startMinute), isNarrow, columnCount };
  const frame = {
    top: getMinuteOffset(startMinute),
    height: layout.height,
    left: `${(100 * column) / columnCount}%`,
    width: `${100 / columnCount}%`,
  } as const;
  return (
    <View style={[styles.frame, frame]}>
      {isAppointment(event) ? (
        <AppointmentBlock appointment={event} layout={layout} />
      ) : (
        <BusyBlock busyTime={event} layout={layout} />
      )}
    </View>
  );
}

function AppointmentBlock({
  appointment,
  layout,
}: {
  appointment: Appointment;
  layout: BlockLayout;
}) {
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const title = getAppointmentTitle(appointment);
  const note = useAppointmentNote(appointment);
  return (
    <Touchable
      aria-label={[title, formatTimeRange(appointment, timeZone), note].filter(Boolean).join(', ')}
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
      style={styles.fill}
    >
      <BlockContent
        {...getAppearance(appointment)}
        layout={layout}
        title={layout.isNarrow ? getContactName(appointment.contact) : title}
        detail={[formatShortTimeRange(appointment, timeZone), note].filter(Boolean).join(' · ')}
      />
    </Touchable>
  );
}

/** Returns the one fact most worth the block's second line. */
function useAppointmentNote(appointment: Appointment): string | undefined {
  const { t } = useTranslation('calendar');
  const branch = useBranches().data?.find(item => item.id === appointment.branchId);
  const member = useMember(appointment.memberId);
  if (appointment.reminderState === 'failed') {
    return t('reminders.failed');
  }
  if (appointment.isBookedByAssistant) {
    return t('bookedByAssistant');
  }
  if (appointment.reminderState === 'sent') {
    return t('reminders.sent');
  }
  return branch?.name ?? (member && getFirstName(member.displayName));
}

function BusyBlock({ busyTime, layout }: { busyTime: BusyTime; layout: BlockLayout }) {
  const { t } = useTranslation('calendar');
  const timeZone = useTimeZone();
  const memberName = getFirstName(useMember(busyTime.memberId)?.displayName ?? '');
  const title = [t('busy'), memberName].filter(Boolean).join(' · ');
  return (
    <View
      accessible
      aria-label={`${title}, ${formatTimeRange(busyTime, timeZone)}`}
      style={styles.busy}
    >
      <BlockContent
        icon={CalendarClock}
        tone="neutral"
        layout={layout}
        title={layout.isNarrow ? t('busy') : title}
        detail={`${formatShortTimeRange(busyTime, timeZone)} · ${t('busySource')}`}
      />
    </View>
  );
}

/** One word a line, so that none breaks in the middle; one initial a line in a shared column. */
function getNarrowLines(title: string, { height, columnCount }: BlockLayout): string[] {
  const lines = columnCount > 1 ? [...getInitials(title)] : title.split(' ');
  return lines.slice(0, Math.floor((height - spacing.sm) / NARROW_LINE_HEIGHT));
}

interface BlockContentProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  detail: string;
  layout: BlockLayout;
}

function BlockContent({ icon, tone, title, detail, layout }: BlockContentProps) {
  const { colors } = useTheme();
  const colorName = toneColorNames[tone];
  const tint = { backgroundColor: getTint(colors[colorName]) };
  const { height, isNarrow } = layout;

  // The opaque layer keeps the hour lines from showing through the tint.
  return (
    <View
      style={[styles.block, isNarrow && styles.narrowBlock, { backgroundColor: colors.background }]}
    >
      {isNarrow ? (
        <View style={[styles.narrowContent, tint, { borderColor: colors[colorName] }]}>
          {getNarrowLines(title, layout).map((line, index) => (
            <Text
              key={index}
              weight="semiBold"
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
              style={styles.narrowTitle}
            >
              {line}
            </Text>
          ))}
        </View>
      ) : (
        <View style={[styles.content, tint]}>
          <View style={styles.icon}>
            <Icon icon={icon} size={14} color={colorName} />
          </View>
          <Column fill gap="none">
            <Text
              weight="bold"
              maxFontSizeMultiplier={1.2}
              numberOfLines={height < MIN_HEIGHT_FOR_TWO_TITLE_LINES ? 1 : 2}
              style={styles.title}
            >
              {title}
            </Text>
            {height >= MIN_HEIGHT_FOR_DETAIL && (
              <Text
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
              >
                {detail}
              </Text>
            )}
          </Column>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingTop: 2, paddingHorizontal: 1, pointerEvents: 'box-none' },
  fill: { flex: 1 },
  // A press passes through to the slot, since staff may book over busy time.
  busy: { flex: 1, pointerEvents: 'none' },
  block: { flex: 1, borderRadius: radius.chip, overflow: 'hidden' },
  content: { flex: 1, flexDirection: 'row', gap: 6, paddingHorizontal: spacing.sm, paddingTop: 7 },
  icon: { paddingTop: 2 },
  title: { fontSize: 13, lineHeight: 18 },
  narrowBlock: { borderRadius: spacing.xs },
  narrowContent: { flex: 1, borderTopWidth: 2, padding: 2 },
  narrowTitle: { fontSize: 10, lineHeight: NARROW_LINE_HEIGHT, letterSpacing: -0.3 },
});
