import { type Day, getInstant, getMinuteInZone, MINUTES_PER_DAY, shiftDay } from './days';

/** Shorter events are drawn this long, so that their title fits and a thumb can press them. */
const MIN_DRAWN_MINUTES = 30;

/** On a 320-point screen, a fifth column would leave no room for a title. */
export const MAX_COLUMN_COUNT = 4;
const LAST_COLUMN = MAX_COLUMN_COUNT - 1;

export interface TimedEvent {
  start: string;
  end: string;
}

export interface PositionedEvent<Event> {
  event: Event;
  startMinute: number;
  endMinute: number;
  column: number;
  columnCount: number;
}

/** A block in the last column that replaces the events that do not fit. */
export interface Overflow<Event> {
  startMinute: number;
  endMinute: number;
  hiddenCount: number;
  /** Every event that overlaps the block, hidden or not. */
  events: Event[];
}

export function getEventsOfDay<Event extends TimedEvent>(
  events: readonly Event[],
  day: Day,
  timeZone: string,
): Event[] {
  const dayStart = getInstant(day, 0, timeZone);
  const dayEnd = getInstant(shiftDay(day, 1), 0, timeZone);
  return events.filter(event => new Date(event.start) < dayEnd && new Date(event.end) > dayStart);
}

/** Clips `events` to `day` and puts those that overlap in columns side by side. */
export function layoutDay<Event extends TimedEvent>(
  events: readonly Event[],
  day: Day,
  timeZone: string,
): PositionedEvent<Event>[] {
  const positionedEvents = getEventsOfDay(events, day, timeZone)
    .map(event => ({ event, ...clipToDay(event, day, timeZone), column: 0, columnCount: 1 }))
    .sort((a, b) => a.startMinute - b.startMinute || b.endMinute - a.endMinute);
  groupOverlappingEvents(positionedEvents).forEach(assignColumns);
  return positionedEvents;
}

/** Limits the result of `layoutDay` to `MAX_COLUMN_COUNT` columns. */
export function limitColumns<Event>(positions: readonly PositionedEvent<Event>[]) {
  const overflowGroups = groupOverlappingEvents(
    positions.filter(({ column }) => column >= LAST_COLUMN),
  ).filter(group => group.length > 1);
  const hiddenPositions = new Set(overflowGroups.flat());
  return {
    visiblePositions: positions
      .filter(position => !hiddenPositions.has(position))
      .map(position => ({
        ...position,
        columnCount: Math.min(position.columnCount, MAX_COLUMN_COUNT),
      })),
    overflows: overflowGroups.map(group => createOverflow(group, positions)),
  };
}

function createOverflow<Event>(
  hiddenPositions: readonly PositionedEvent<Event>[],
  allPositions: readonly PositionedEvent<Event>[],
): Overflow<Event> {
  const startMinute = Math.min(...hiddenPositions.map(position => position.startMinute));
  const endMinute = Math.max(...hiddenPositions.map(position => position.endMinute));
  const events = allPositions
    .filter(position => position.startMinute < endMinute && position.endMinute > startMinute)
    .map(position => position.event);
  return { startMinute, endMinute, hiddenCount: hiddenPositions.length, events };
}

function clipToDay(event: TimedEvent, day: Day, timeZone: string) {
  const startsEarlier = new Date(event.start) < getInstant(day, 0, timeZone);
  const endsLater = new Date(event.end) >= getInstant(shiftDay(day, 1), 0, timeZone);
  const startMinute = Math.min(
    startsEarlier ? 0 : getMinuteInZone(event.start, timeZone),
    MINUTES_PER_DAY - MIN_DRAWN_MINUTES,
  );
  const endMinute = endsLater ? MINUTES_PER_DAY : getMinuteInZone(event.end, timeZone);
  return { startMinute, endMinute: Math.max(endMinute, startMinute + MIN_DRAWN_MINUTES) };
}

function groupOverlappingEvents<Event>(sortedEvents: PositionedEvent<Event>[]) {
  const groups: PositionedEvent<Event>[][] = [];
  let groupEndMinute = 0;
  for (const event of sortedEvents) {
    if (event.startMinute >= groupEndMinute) {
      groups.push([]);
    }
    groups[groups.length - 1]?.push(event);
    groupEndMinute = Math.max(groupEndMinute, event.endMinute);
  }
  return groups;
}

function assignColumns<Event>(group: PositionedEvent<Event>[]): void {
  const columnEndMinutes: number[] = [];
  for (const event of group) {
    const freeColumn = columnEndMinutes.findIndex(endMinute => endMinute <= event.startMinute);
    event.column = freeColumn === -1 ? columnEndMinutes.length : freeColumn;
    columnEndMinutes[event.column] = event.endMinute;
  }
  for (const event of group) {
    event.columnCount = columnEndMinutes.length;
  }
}
