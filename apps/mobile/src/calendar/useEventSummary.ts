import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import type { Appointment } from '@/api/generated';
import { useBranches } from '@/company';
import type { IconComponent, Tone } from '@/design';
import { getFirstName, useTimeZone } from '@/format';
import { useAppNavigation } from '@/navigation';
import { useMember } from '@/state';
import { isAppointment, type AgendaEvent } from './agenda';
import { formatTimeRange, getAppearance, getAppointmentTitle, getSubject } from './labels';

export interface EventSummary {
  icon: IconComponent;
  tone: Tone;
  title: string;
  /** One word, for a narrow block. */
  shortTitle: string;
  /** The one fact most worth showing beside the time. */
  note: string | undefined;
  accessibilityLabel: string;
  /** Absent for busy time, which has no details. */
  openDetail?: () => void;
}

/** What the day and week views show of an appointment or of busy time. */
export function useEventSummary(event: AgendaEvent): EventSummary {
  const { t } = useTranslation('calendar');
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const branches = useBranches().data;
  const member = useMember(event.memberId);
  const memberName = member && getFirstName(member.displayName);

  function getNote({ reminderState, isBookedByAssistant, branchId }: Appointment) {
    if (reminderState === 'failed') {
      return t('reminders.failed');
    }
    if (isBookedByAssistant) {
      return t('bookedByAssistant');
    }
    if (reminderState === 'sent') {
      return t('reminders.sent');
    }
    return branches?.find(({ id }) => id === branchId)?.name ?? memberName;
  }

  const summary = isAppointment(event)
    ? {
        ...getAppearance(event),
        title: getAppointmentTitle(event),
        shortTitle: getFirstName(event.contact.name) || getSubject(event),
        note: getNote(event),
        openDetail: () => navigation.navigate('AppointmentDetail', { appointmentId: event.id }),
      }
    : {
        icon: CalendarClock,
        tone: 'neutral' as const,
        title: [t('busy'), memberName].filter(Boolean).join(' · '),
        shortTitle: t('busy'),
        note: undefined,
      };
  const labelParts = [summary.title, formatTimeRange(event, timeZone), summary.note];
  return { ...summary, accessibilityLabel: labelParts.filter(Boolean).join(', ') };
}
