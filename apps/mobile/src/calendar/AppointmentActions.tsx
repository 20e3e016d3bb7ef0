import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Appointment } from '@/api/generated';
import { Button, DatePicker, Row, useConfirm, useToast } from '@/design';
import { useAppNavigation } from '@/navigation';
import { useCancelAppointment } from './mutations';

export function AppointmentActions({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('calendar');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const cancellation = useCancelAppointment();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function cancelAppointment() {
    const isConfirmed = await confirm({
      title: t('detail.cancelTitle'),
      message: t('detail.cancelMessage'),
      confirmLabel: t('detail.cancel'),
      cancelLabel: t('detail.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate(appointment.id, {
        onSuccess: () => {
          navigation.goBack();
          showToast({ message: t('detail.cancelDone') });
        },
      });
    }
  }

  return (
    <Row>
      <Button
        variant="dangerLink"
        label={t('detail.cancel')}
        isBusy={cancellation.isPending}
        requiresNetwork
        onPress={() => void cancelAppointment()}
        style={styles.button}
      />
      <Button
        icon={CalendarClock}
        label={t('detail.reschedule')}
        requiresNetwork
        onPress={() => setIsPickerOpen(true)}
        style={styles.mainButton}
      />
      <DatePicker
        isOpen={isPickerOpen}
        mode="datetime"
        minuteInterval={5}
        value={appointment.start}
        // The form shows overlaps and reminder problems before the new time is saved.
        onChange={start =>
          navigation.push('AppointmentForm', { appointmentId: appointment.id, start })
        }
        onClose={() => setIsPickerOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  mainButton: { flexGrow: 2 },
});
