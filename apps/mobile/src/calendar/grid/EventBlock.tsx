import { StyleSheet } from 'react-native';
import { useTimeZone } from '@/format';
import type { AgendaEvent } from '../agenda';
import type { PositionedEvent } from '../dayLayout';
import { EventCard } from '../EventCard';
import { formatShortTimeRange } from '../labels';
import { getMinuteOffset } from './metrics';

/** The heights that these lines need at `MAX_TEXT_SCALE`. */
const MIN_HEIGHT_FOR_DETAIL = 56;
const MIN_HEIGHT_FOR_TWO_TITLE_LINES = 78;
const MAX_TEXT_SCALE = 1.2;
/** More events than this side by side leave no room for an icon. */
const MAX_COLUMN_COUNT_WITH_ICON = 2;

/** An event at its time and in its column of the day's grid. */
export function EventBlock({ position }: { position: PositionedEvent<AgendaEvent> }) {
  const timeZone = useTimeZone();
  const { event, startMinute, endMinute, column, columnCount } = position;
  const height = getMinuteOffset(endMinute - startMinute);
  const frame = {
    top: getMinuteOffset(startMinute),
    height,
    left: `${(100 * column) / columnCount}%`,
    width: `${100 / columnCount}%`,
  } as const;
  return (
    <EventCard
      event={event}
      timeText={formatShortTimeRange(event, timeZone)}
      titleLineCount={height < MIN_HEIGHT_FOR_TWO_TITLE_LINES ? 1 : 2}
      detailLineCount={height < MIN_HEIGHT_FOR_DETAIL ? 0 : 1}
      hasIcon={columnCount <= MAX_COLUMN_COUNT_WITH_ICON}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.block, frame]}
    />
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', paddingTop: 2, paddingHorizontal: 1 },
});
