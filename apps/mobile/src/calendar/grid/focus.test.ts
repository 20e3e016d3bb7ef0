import type { AgendaEvent } from '../agenda';
import { getFocusMinute } from './focus';

const NOW = Date.parse('2027-02-09T13:30:00-05:00');
const earlyAppointment = { contactId: 'contact', start: '2027-02-10T06:30:00-05:00' };

function getFocusHour(day: string) {
  return getFocusMinute(day, [earlyAppointment as AgendaEvent], NOW, 'America/Bogota') / 60;
}

it('opens today shortly before the current time', () => {
  expect(getFocusHour('2027-02-09')).toBe(11);
});

it('opens another day at its first appointment', () => {
  expect(getFocusHour('2027-02-10')).toBe(6);
});

it('opens an empty day at the start of the working day', () => {
  expect(getFocusHour('2027-02-11')).toBe(8);
});
