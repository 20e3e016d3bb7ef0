import { buildFilterQuery } from './boardFilters';

it.each([
  ['past', undefined, '2027-03-30'],
  ['thisWeek', '2027-03-29', '2027-04-04'],
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['nextMonth', '2027-04-01', '2027-04-30'],
  ['thisQuarter', '2027-01-01', '2027-03-31'],
] as const)('turns %s on 31 March into a range of dates', (closePeriod, closeFrom, closeTo) => {
  const query = buildFilterQuery({ ownerId: null, closePeriod }, '2027-03-31', 'America/Bogota');

  expect(query).toEqual({ closeFrom, closeTo });
});
