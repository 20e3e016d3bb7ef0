import { type Day, getInstant, getMinuteInZone, MINUTES_PER_DAY, shiftDay } from './days';

/** Shorter events are drawn this long, so that their title fits and a thumb can press them. */
const MIN_DRAWN_MINUTES = 30;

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
