import { formatCompactTimeRange, formatWeekRange } from './labels';

it.each([
  ['2027-02-10', '8 – 14 feb'],
  ['2027-01-01', '28 dic – 3 ene'],
])('formats the week of %s as %s', (day, expected) => {
  expect(formatWeekRange(day, 'America/Bogota')).toBe(expected);
});

it.each([
  ['09:00', '10:00', '9:00 – 10:00 a. m.'],
  ['11:30', '13:00', '11:30 a. m. – 1:00 p. m.'],
])('formats the range from %s to %s as %s', (start, end, expected) => {
  const event = { start: `2027-02-09T${start}:00-05:00`, end: `2027-02-09T${end}:00-05:00` };

  expect(formatCompactTimeRange(event, 'America/Bogota').replace(/\s/g, ' ')).toBe(expected);
});
