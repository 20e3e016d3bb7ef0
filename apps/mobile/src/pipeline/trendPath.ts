export interface Point {
  x: number;
  y: number;
}

export interface ChartArea {
  width: number;
  height: number;
  padding: number;
}

/** Spreads `values` evenly across the area, from their minimum at the bottom to their maximum. */
export function scaleValues(values: readonly number[], area: ChartArea): Point[] {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  const innerWidth = area.width - 2 * area.padding;
  const innerHeight = area.height - 2 * area.padding;
  return values.map((value, index) => ({
    x: area.padding + innerWidth * (index / Math.max(1, values.length - 1)),
    y: area.padding + innerHeight * (range === 0 ? 0.5 : 1 - (value - minimum) / range),
  }));
}

/** Returns an SVG path through `points`. Its tangents are horizontal, so it never overshoots. */
export function buildCurvePath(points: readonly Point[]): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      if (!previous) {
        return `M${point.x},${point.y}`;
      }
      const middleX = (previous.x + point.x) / 2;
      return `C${middleX},${previous.y} ${middleX},${point.y} ${point.x},${point.y}`;
    })
    .join(' ');
}

/** Returns the rounded change from the first value to the last, or null if the first is 0. */
export function getPercentChange(values: readonly number[]): number | null {
  const first = values[0];
  const last = values[values.length - 1];
  return first && last !== undefined ? Math.round((100 * (last - first)) / first) : null;
}
