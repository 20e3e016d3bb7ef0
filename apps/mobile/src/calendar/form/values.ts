import { addHours, startOfHour } from 'date-fns';
import { z } from 'zod';
import type { Appointment, AppointmentCreate } from '@/api/generated';
import { zAppointmentCreate } from '@/api/generated/zod.gen';
import { formatIsoDate, formatWithPattern, toZonedDate } from '@/format';

const DEFAULT_DURATION_MIN = 60;
const STANDARD_DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 180, 240, 480];

/** The server's rules, with the start split into a day and a time in the workspace's zone. */
export const appointmentFormSchema = zAppointmentCreate
  .omit({ start: true })
  .required()
  .extend({ day: z.iso.date(), time: z.iso.time() });

export type AppointmentFormValues = z.infer<typeof appointmentFormSchema>;

/** Values that the screen which opened the form has chosen. */
export interface AppointmentPreset {
  contactId?: string;
  memberId?: string;
  start?: string;
}

export function buildDefaultValues(
  appointment: Appointment | undefined,
  preset: AppointmentPreset & { memberId: string; branchId: string | null },
  timeZone: string,
): AppointmentFormValues {
  const start = preset.start ?? appointment?.start ?? startOfHour(addHours(Date.now(), 1));
  return {
    contactId: appointment?.contactId ?? preset.contactId ?? '',
    memberId: appointment?.memberId ?? preset.memberId,
    branchId: appointment ? appointment.branchId : preset.branchId,
    type: appointment?.type ?? 'meeting',
    title: appointment?.title ?? '',
    notes: appointment?.notes ?? '',
    day: formatIsoDate(start, timeZone),
    time: formatWithPattern(start, 'HH:mm', timeZone),
    durationMin: appointment?.durationMin ?? DEFAULT_DURATION_MIN,
    remind: appointment?.remind ?? true,
  };
}

export function getStart(day: string, time: string, timeZone: string): Date {
  return new Date(toZonedDate(`${day}T${time}`, timeZone).getTime());
}

export function buildRequest(
  { day, time, ...values }: AppointmentFormValues,
  timeZone: string,
): AppointmentCreate {
  return { ...values, start: getStart(day, time, timeZone).toISOString() };
}

/** The standard durations, plus `currentMin` if Google or the assistant set another one. */
export function listDurations(currentMin: number): number[] {
  return [...new Set([...STANDARD_DURATIONS_MIN, currentMin])].sort((a, b) => a - b);
}
