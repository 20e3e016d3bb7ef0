import { StyleSheet } from 'react-native';
import { formatWithPattern, useTimeZone } from '@/format';
import type { AgendaEvent } from '../agenda';
import type { PositionedEvent } from '../dayLayout';
import { EventCard } from '../EventCard';
import { formatShortTimeRange } from '../labels';
import { getMinuteOffset } from './metrics';

/** The heights that these lines need at `MAX_TEXT_SCALE`. */
const MIN_HEIGHT_FOR_DETAIL = 56;
const MIN_HEIGHT_FOR_TWO_TITLE_LINES = 78;
const MAX_TEXT_SCALE = 1.2;
/** With this many events side by side, a block is about one word wide. */
const NARROW_COLUMN_COUNT = 3;

/** An event at its time and in its column of the day's grid. */
export function EventBlock({ position }: { position: PositionedEvent<AgendaEvent> }) {
  const timeZone = useTimeZone();
  const { event, startMinute, endMinute, column, columnCount } = position;
  const height = getMinuteOffset(endMinute - startMinute);
  const isNarrow = columnCount >= NARROW_COLUMN_COUNT;
  const frame = {
    top: getMinuteOffset(startMinute),
    height,
    left: `${(100 * column) / columnCount}%`,
    width: `${100 / columnCount}%`,
  } as const;
  return (
    <EventCard
      event={event}
      timeText={
        isNarrow
          ? formatWithPattern(event.start, 'h:mm', timeZone)
          : formatShortTimeRange(event, timeZone)
      }
      titleLineCount={isNarrow || height < MIN_HEIGHT_FOR_TWO_TITLE_LINES ? 1 : 2}
      detailLineCount={height < MIN_HEIGHT_FOR_DETAIL ? 0 : 1}
      isNarrow={isNarrow}
      hasNote={columnCount === 1}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.block, frame]}
    />
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', paddingTop: 2, paddingHorizontal: 1 },
});
