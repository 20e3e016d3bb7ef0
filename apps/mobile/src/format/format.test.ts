import {
  formatClockTime,
  formatDate,
  formatDateTime,
  formatDuration,
  formatFileSize,
  formatIsoDate,
  formatListTime,
  formatMinutes,
  formatPesos,
  formatPhone,
  formatRelativeTime,
  formatTime,
  getInitials,
  NBSP,
  normalizeForSearch,
} from '.';

const BOGOTA = 'America/Bogota';
const NOW = '2027-02-09T10:30:00-05:00';
const replaceNbsp = (text: string) => text.replaceAll(NBSP, ' ');

describe('numbers', () => {
  it.each([
    [0, '$ 0'],
    [999.6, '$ 1.000'],
    [1250000, '$ 1.250.000'],
    [-45000, '-$ 45.000'],
  ])('formats %d pesos as %s', (amount, expected) => {
    expect(replaceNbsp(formatPesos(amount))).toBe(expected);
  });

  it('keeps an amount on one line', () => {
    expect(formatPesos(7000)).toBe('$\u00a07.000');
  });

  it.each([
    [1, '1 KB'],
    [248 * 1024, '248 KB'],
    [1023 * 1024, '1 MB'],
    [1258291, '1,2 MB'],
    [25 * 1024 * 1024, '25 MB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(replaceNbsp(formatFileSize(sizeBytes))).toBe(expected);
  });

  it.each([
    [8, '0:08'],
    [59.9, '0:59'],
    [300, '5:00'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });

  it.each([
    [45, '45 min'],
    [120, '2 h'],
    [90, '1 h 30 min'],
  ])('formats %d minutes as %s', (minutes, expected) => {
    expect(replaceNbsp(formatMinutes(minutes))).toBe(expected);
  });
});

describe('dates', () => {
  it.each([
    ['00:05', '12:05 a. m.'],
    ['12:00', '12:00 p. m.'],
    ['15:30', '3:30 p. m.'],
  ])('formats the clock time %s as %s', (clockTime, expected) => {
    expect(replaceNbsp(formatClockTime(clockTime))).toBe(expected);
  });

  it('shows an instant in the given time zone', () => {
    expect(replaceNbsp(formatTime('2027-02-18T20:30:00Z', BOGOTA))).toBe('3:30 p. m.');
  });

  it('does not shift a calendar date', () => {
    expect(replaceNbsp(formatDate('2027-04-01', BOGOTA, NOW))).toBe('1 abr');
  });

  it('keeps a late evening in its local day', () => {
    expect(formatIsoDate(new Date('2027-04-02T02:00:00Z'), BOGOTA)).toBe('2027-04-01');
  });

  it('names the year when it is not the current one', () => {
    expect(replaceNbsp(formatDate('2026-12-24', BOGOTA, NOW))).toBe('24 dic 2026');
  });

  it.each([
    ['2027-02-09T15:18:00Z', '10:18 a. m.'],
    ['2027-02-09T03:00:00Z', 'Ayer'],
    ['2027-02-07T15:00:00Z', 'Dom'],
    ['2027-02-02T15:00:00Z', '2 feb'],
  ])('lists %s as %s', (instant, expected) => {
    expect(replaceNbsp(formatListTime(instant, BOGOTA, NOW))).toBe(expected);
  });

  it.each([
    ['2027-02-10T14:00:00Z', 'Mañana, 9:00 a. m.'],
    ['2027-02-18T14:00:00Z', 'Jue 18 feb, 9:00 a. m.'],
  ])('formats the date and time %s as %s', (instant, expected) => {
    expect(replaceNbsp(formatDateTime(instant, BOGOTA, NOW))).toBe(expected);
  });

  it.each([
    ['2027-02-09T15:29:40Z', 'Ahora'],
    ['2027-02-09T15:28:00Z', 'Hace 2 min'],
    ['2027-02-09T12:10:00Z', 'Hace 3 h'],
  ])('describes %s as %s', (instant, expected) => {
    expect(replaceNbsp(formatRelativeTime(instant, BOGOTA, NOW))).toBe(expected);
  });
});

describe('text', () => {
  it.each([
    ['+573105550142', '310 555 0142'],
    ['+525555550103', '+52 55 5555 0103'],
    ['anónimo', 'anónimo'],
  ])('formats the phone %s as %s', (phone, expected) => {
    expect(replaceNbsp(formatPhone(phone))).toBe(expected);
  });

  it.each([
    ['Juan Camilo Ríos', 'JC'],
    ['María de los Ángeles', 'MÁ'],
    ['🌸 ángela', 'Á'],
    ['+57 310 555 0142', ''],
  ])('takes the initials of %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });

  it('ignores case and accents in a search', () => {
    expect(normalizeForSearch(' ÁNGELA Muñoz')).toBe('angela munoz');
  });
});
