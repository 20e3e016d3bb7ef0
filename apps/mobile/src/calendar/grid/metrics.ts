import { MIN_TOUCH_SIZE } from '@/design';

/** A half-hour block is a full touch target. */
export const HOUR_HEIGHT = 2 * MIN_TOUCH_SIZE;
export const GUTTER_WIDTH = 60;
export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function getMinuteOffset(minute: number): number {
  return (minute / 60) * HOUR_HEIGHT;
}
