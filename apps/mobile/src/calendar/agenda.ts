import type { Agenda, Appointment, BusyTime } from '@/api/generated';

export type AgendaEvent = Appointment | BusyTime;

export const EMPTY_AGENDA: Agenda = { appointments: [], busyTimes: [], holidays: [] };

export function isAppointment(event: AgendaEvent): event is Appointment {
  return 'contactId' in event;
}

export function listEvents(agenda: Agenda): AgendaEvent[] {
  return [...agenda.appointments, ...agenda.busyTimes];
}

/** Keeps one member's events, or everyone's when `memberId` is null. */
export function filterAgenda(agenda: Agenda, memberId: string | null): Agenda {
  if (memberId === null) {
    return agenda;
  }
  return {
    ...agenda,
    appointments: agenda.appointments.filter(event => event.memberId === memberId),
    busyTimes: agenda.busyTimes.filter(event => event.memberId === memberId),
  };
}

export function findHoliday(agenda: Agenda, day: string) {
  return agenda.holidays.find(holiday => holiday.day === day);
}
