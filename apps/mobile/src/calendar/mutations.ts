import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { appointmentsApi } from '@/api/appointmentsApi';
import type { Appointment, AppointmentCreate } from '@/api/generated';
import { googleCalendarApi } from '@/api/googleCalendarApi';
import { useToast } from '@/design';
import { useErrorToast } from '@/forms';
import { getChangedValues } from '@/forms/getChangedValues';
import { useNative } from '@/native';
import { appointmentKeys, googleCalendarKey } from './queries';

/** Creates an appointment, or sends the fields that differ from `original`. */
export function useSaveAppointment(original?: Appointment) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (values: AppointmentCreate) => {
      if (!original) {
        return appointmentsApi.create(values);
      }
      const originalValues = { ...original, start: new Date(original.start).toISOString() };
      return appointmentsApi.update(original.id, getChangedValues(values, originalValues));
    },
    onSuccess: appointment => {
      client.setQueryData(appointmentKeys.detail(appointment.id), appointment);
      void client.invalidateQueries({ queryKey: appointmentKeys.all });
    },
  });
}

export function useCancelAppointment() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (appointmentId: string) => appointmentsApi.cancel(appointmentId),
    onSuccess: () => void client.invalidateQueries({ queryKey: appointmentKeys.all }),
    onError: useErrorToast('calendar'),
  });
}

/** Opens Google's consent page in the system browser, since Google refuses embedded ones. */
export function useConnectGoogle() {
  const { links } = useNative();
  return useMutation({
    mutationFn: async () => links.openUrl((await googleCalendarApi.startAuthorization()).url),
    onError: useErrorToast('calendar'),
  });
}

export function useSynchronizeGoogle() {
  const { t } = useTranslation('calendar');
  const showToast = useToast();
  return useMutation({
    mutationFn: googleCalendarApi.synchronize,
    onSuccess: () => showToast({ message: t('google.synchronizing') }),
    onError: useErrorToast('calendar'),
  });
}

export function useDisconnectGoogle() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: googleCalendarApi.disconnect,
    onSuccess: () => client.invalidateQueries({ queryKey: googleCalendarKey }),
    onError: useErrorToast('calendar'),
  });
}
