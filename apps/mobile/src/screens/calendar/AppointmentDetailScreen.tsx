import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import type { Appointment } from '@/api/generated';
import { AppointmentActions } from '@/calendar/AppointmentActions';
import { formatLongDay, formatTimeRange, getAppearance, getSubject } from '@/calendar/labels';
import { useAppointment } from '@/calendar/queries';
import { ReminderList } from '@/calendar/ReminderList';
import { useBranches } from '@/company';
import { ContactLinkRow } from '@/contacts/ContactLinkRow';
import {
  Badge,
  Banner,
  Column,
  IconButton,
  IconTile,
  ListPanel,
  ListRow,
  NotesSection,
  NotFoundScreen,
  Panel,
  PanelSkeleton,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  StackHeader,
  Text,
} from '@/design';
import { formatMinutes, useTimeZone } from '@/format';
import type { ScreenProps } from '@/navigation';
import { useMember } from '@/state';

export function AppointmentDetailScreen({ route, navigation }: ScreenProps<'AppointmentDetail'>) {
  const { t } = useTranslation('calendar');
  const { appointmentId } = route.params;
  const query = useAppointment(appointmentId);

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <NotFoundScreen
        icon={CalendarX}
        title={t('detail.goneTitle')}
        message={t('detail.goneMessage')}
      />
    );
  }

  const scheduled = query.data?.status === 'scheduled' ? query.data : undefined;
  const editButton = scheduled && (
    <IconButton
      icon={Pencil}
      label={t('form.editTitle')}
      onPress={() => navigation.push('AppointmentForm', { appointmentId })}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('detail.title')} actions={editButton} />}
      footer={scheduled && <AppointmentActions appointment={scheduled} />}
    >
      <QueryView query={query} skeleton={<PanelSkeleton heights={[130, 170, 112]} />}>
        {appointment => (
          <ScrollContent onRefresh={query.refetch}>
            {!scheduled && (
              <Banner tone="danger" icon={CalendarX} message={t('detail.cancelled')} />
            )}
            <AppointmentSummary appointment={appointment} />
            <AppointmentParticipants appointment={appointment} />
            {scheduled && <ReminderList appointment={appointment} />}
            <NotesSection notes={appointment.notes} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function AppointmentSummary({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('calendar');
  const timeZone = useTimeZone();
  return (
    <Panel>
      <Row gap="md" align="flex-start">
        <IconTile {...getAppearance(appointment)} size={48} />
        <Column fill gap="none">
          <Text variant="heading" role="heading">
            {getSubject(appointment)}
          </Text>
          <Text variant="message" weight="semiBold">
            {formatLongDay(appointment.start, timeZone)}
          </Text>
          <Text color="textMuted">{formatTimeRange(appointment, timeZone)}</Text>
        </Column>
      </Row>
      <Row wrap gap="xs">
        <Badge
          label={`${t(`types.${appointment.type}`)} · ${formatMinutes(appointment.durationMin)}`}
        />
        {appointment.isBookedByAssistant && (
          <Badge label={t('bookedByAssistant')} tone="assistant" icon={Sparkles} />
        )}
        {appointment.googleEventId && appointment.status === 'scheduled' && (
          <Badge label={t('detail.inGoogle')} tone="success" icon={CalendarCheck} />
        )}
      </Row>
    </Panel>
  );
}

function AppointmentParticipants({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('calendar');
  const member = useMember(appointment.memberId);
  const branch = useBranches().data?.find(item => item.id === appointment.branchId);
  return (
    <ListPanel>
      <ContactLinkRow contactId={appointment.contactId} contact={appointment.contact} />
      {member && (
        <ListRow icon={UserRound} title={member.displayName} subtitle={t('form.member')} />
      )}
      {branch && <ListRow icon={MapPin} title={branch.name} subtitle={branch.address} />}
    </ListPanel>
  );
}
