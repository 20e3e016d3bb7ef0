import { useTranslation } from 'react-i18next';
import type { Appointment } from '@/api/generated';
import { PagedSection } from '@/contacts/PagedSection';
import { ListRow } from '@/design';
import { formatDateTime, getFirstName, useTimeZone } from '@/format';
import { useAppNavigation } from '@/navigation';
import { useMember } from '@/state';
import { getAppearance, getSubject } from './labels';
import { useContactAppointments } from './queries';

export function ContactAppointmentsSection({ contactId }: { contactId: string }) {
  const { t } = useTranslation('calendar');
  const appointments = useContactAppointments(contactId);
  return (
    <PagedSection title={t('contactSection.title')} list={appointments}>
      {appointment => <AppointmentRow key={appointment.id} appointment={appointment} />}
    </PagedSection>
  );
}

function AppointmentRow({ appointment }: { appointment: Appointment }) {
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const member = useMember(appointment.memberId);
  const details = [
    formatDateTime(appointment.start, timeZone),
    member && getFirstName(member.displayName),
  ];
  return (
    <ListRow
      {...getAppearance(appointment)}
      title={getSubject(appointment)}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.push('AppointmentDetail', { appointmentId: appointment.id })}
    />
  );
}
