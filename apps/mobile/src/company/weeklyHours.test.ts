import {
  addLunchBreak,
  copyDayToWeek,
  getDayIntervals,
  removeBreak,
  SUGGESTED_HOURS,
  summarizeHours,
} from './weeklyHours';

const morning = { opens: '08:00', closes: '12:00' };
const afternoon = { opens: '14:00', closes: '18:00' };

it('splits a full day at lunch', () => {
  expect(addLunchBreak([{ opens: '08:00', closes: '18:00' }])).toEqual([morning, afternoon]);
});

it('splits a day that closes after midnight', () => {
  expect(addLunchBreak([{ opens: '08:00', closes: '02:00' }])).toEqual([
    morning,
    { opens: '14:00', closes: '02:00' },
  ]);
});

it('leaves a half day without a lunch break', () => {
  const halfDay = [{ opens: '07:00', closes: '14:00' }];

  expect(addLunchBreak(halfDay)).toEqual(halfDay);
});

it('joins both shifts when the break is removed', () => {
  expect(removeBreak([morning, afternoon], 1)).toEqual([{ opens: '08:00', closes: '18:00' }]);
});

it('copies both shifts of a day to the whole week', () => {
  const monday = [morning, afternoon].map(interval => ({ weekday: 1, ...interval }));

  const week = copyDayToWeek(monday, 1);

  expect(week).toHaveLength(14);
  expect(getDayIntervals(week, 0)).toEqual([morning, afternoon]);
});

it('summarises equal consecutive days as one range', () => {
  expect(summarizeHours(SUGGESTED_HOURS).map(({ days }) => days)).toEqual(['Lun a sáb']);
});

it('ends a range at a closed day', () => {
  const withoutWednesday = SUGGESTED_HOURS.filter(({ weekday }) => weekday !== 3);

  expect(summarizeHours(withoutWednesday).map(({ days }) => days)).toEqual([
    'Lun y mar',
    'Jue a sáb',
  ]);
});
