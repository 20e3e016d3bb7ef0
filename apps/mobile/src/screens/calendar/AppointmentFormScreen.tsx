import { useTranslation } from 'react-i18next';
import { AppointmentForm } from '@/calendar/form/AppointmentForm';
import { useAppointment } from '@/calendar/queries';
import { useBranches } from '@/company';
import { PanelSkeleton, QueryPlaceholder, Screen, StackHeader } from '@/design';
import type { ScreenProps } from '@/navigation';

export function AppointmentFormScreen({ route }: ScreenProps<'AppointmentForm'>) {
  const { t } = useTranslation('calendar');
  const { appointmentId, ...preset } = route.params ?? {};
  const branchesQuery = useBranches();
  const appointmentQuery = useAppointment(appointmentId);
  const header = <StackHeader title={t(appointmentId ? 'form.editTitle' : 'newAppointment')} />;

  if (branchesQuery.data && (appointmentQuery.data || !appointmentId)) {
    return (
      <AppointmentForm
        header={header}
        branches={branchesQuery.data}
        appointment={appointmentQuery.data}
        preset={preset}
      />
    );
  }
  return (
    <Screen header={header}>
      <QueryPlaceholder
        query={branchesQuery.data ? appointmentQuery : branchesQuery}
        skeleton={<PanelSkeleton heights={[44, 64, 64, 64]} />}
      />
    </Screen>
  );
}
