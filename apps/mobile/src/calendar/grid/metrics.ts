export const HOUR_HEIGHT = 72;
export const GUTTER_WIDTH = 60;
export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function getMinuteOffset(minute: number): number {
  return (minute / 60) * HOUR_HEIGHT;
}
