import { formatWeekRange } from './labels';

it.each([
  ['2027-02-10', '8 – 14 feb'],
  ['2027-01-01', '28 dic – 3 ene'],
])('formats the week of %s as %s', (day, expected) => {
  expect(formatWeekRange(day, 'America/Bogota')).toBe(expected);
});
