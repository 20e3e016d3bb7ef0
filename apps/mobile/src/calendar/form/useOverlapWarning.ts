import { useTranslation } from 'react-i18next';
import type { AgendaQuery } from '@/api/appointmentsApi';
import { useTimeZone } from '@/format';
import { useMember } from '@/state';
import { EMPTY_AGENDA, isAppointment, listEvents } from '../agenda';
import { formatTimeRange, getAppointmentTitle } from '../labels';
import { useOverlappingAgenda } from '../queries';

/** Returns a sentence that names what the member already has in `period`, or null. */
export function useOverlapWarning(period: AgendaQuery, ignoredId?: string): string | null {
  const { t } = useTranslation('calendar');
  const timeZone = useTimeZone();
  const member = useMember(period.memberId);
  const agenda = useOverlappingAgenda(period).data ?? EMPTY_AGENDA;
  const events = listEvents(agenda).filter(event => event.id !== ignoredId);
  const [first] = events;
  if (!first) {
    return null;
  }
  const name = isAppointment(first) ? `«${getAppointmentTitle(first)}»` : t('form.busyEvent');
  return t('form.overlap', {
    count: events.length,
    event: `${name} (${formatTimeRange(first, timeZone)})`,
    member: member?.displayName ?? '',
  });
}
