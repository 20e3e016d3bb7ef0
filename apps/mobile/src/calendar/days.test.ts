import { getInstant, getMinuteInZone, getWeekDays } from './days';

describe('days', () => {
  it('reads the clock in the given zone', () => {
    expect(getMinuteInZone('2027-04-02T02:00:00Z', 'America/Bogota')).toBe(21 * 60);
  });

  it("converts a clock time in the workspace's zone to an instant", () => {
    const instant = getInstant('2027-03-15', 15 * 60 + 30, 'America/Bogota');

    expect(instant.toISOString()).toBe('2027-03-15T20:30:00.000Z');
  });

  it('ends the week on Sunday', () => {
    const days = getWeekDays('2027-02-14');

    expect([days[0], days[6]]).toEqual(['2027-02-08', '2027-02-14']);
  });
});
