import { layoutDay, limitColumns } from './dayLayout';

const TIME_ZONE = 'America/Bogota';

function createEvent(start: string, end: string) {
  return { start: `2027-02-09T${start}:00-05:00`, end: `2027-02-09T${end}:00-05:00` };
}

function getColumns(events: ReturnType<typeof createEvent>[]) {
  return layoutDay(events, '2027-02-09', TIME_ZONE).map(item => [item.column, item.columnCount]);
}

describe('layoutDay', () => {
  it('gives back-to-back events the full width', () => {
    expect(getColumns([createEvent('09:00', '10:00'), createEvent('10:00', '11:00')])).toEqual([
      [0, 1],
      [0, 1],
    ]);
  });

  it('puts overlapping events side by side and reuses a freed column', () => {
    const events = [
      createEvent('09:00', '12:00'),
      createEvent('09:30', '10:00'),
      createEvent('10:30', '11:00'),
    ];

    expect(getColumns(events)).toEqual([
      [0, 2],
      [1, 2],
      [1, 2],
    ]);
  });

  it('separates short events whose drawn boxes would overlap', () => {
    expect(getColumns([createEvent('09:00', '09:10'), createEvent('09:10', '09:20')])).toEqual([
      [0, 2],
      [1, 2],
    ]);
  });

  it('draws an event that crosses midnight on both days', () => {
    const events = [{ start: '2027-02-09T23:00:00-05:00', end: '2027-02-10T01:00:00-05:00' }];

    expect(layoutDay(events, '2027-02-09', TIME_ZONE)).toMatchObject([
      { startMinute: 23 * 60, endMinute: 24 * 60 },
    ]);
    expect(layoutDay(events, '2027-02-10', TIME_ZONE)).toMatchObject([
      { startMinute: 0, endMinute: 60 },
    ]);
  });

  it('omits an event that ends at midnight from the next day', () => {
    const events = [{ start: '2027-02-09T23:00:00-05:00', end: '2027-02-10T00:00:00-05:00' }];

    expect(layoutDay(events, '2027-02-10', TIME_ZONE)).toEqual([]);
  });
});

describe('limitColumns', () => {
  function createEvents(count: number, start: string, end: string) {
    return Array.from({ length: count }, () => createEvent(start, end));
  }

  function layoutWithLimit(events: ReturnType<typeof createEvent>[]) {
    return limitColumns(layoutDay(events, '2027-02-09', TIME_ZONE));
  }

  it('shows four simultaneous events', () => {
    const { visiblePositions, overflows } = layoutWithLimit(createEvents(4, '09:00', '10:00'));

    expect(visiblePositions).toHaveLength(4);
    expect(overflows).toEqual([]);
  });

  it('replaces the fourth and later simultaneous events with one block', () => {
    const events = createEvents(7, '09:00', '10:00');

    expect(layoutWithLimit(events)).toMatchObject({
      visiblePositions: [0, 1, 2].map(column => ({ column, columnCount: 4 })),
      overflows: [{ startMinute: 9 * 60, endMinute: 10 * 60, hiddenCount: 4, events }],
    });
  });

  it('shows an event that has the last column to itself later in the same group', () => {
    const lateEvent = createEvent('11:00', '12:00');

    const { visiblePositions } = layoutWithLimit([
      ...createEvents(3, '09:00', '12:00'),
      ...createEvents(2, '09:00', '10:00'),
      lateEvent,
    ]);

    expect(visiblePositions.at(-1)).toMatchObject({ event: lateEvent, column: 3, columnCount: 4 });
  });
});
