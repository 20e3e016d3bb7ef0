/** Reduces or stretches `levels` to `barCount` peaks, scaled so that the loudest is 1. */
export function resampleWaveform(levels: readonly number[], barCount: number): number[] {
  const levelsPerBar = levels.length / barCount;
  const peaks = Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor(index * levelsPerBar);
    const end = Math.max(start + 1, Math.floor((index + 1) * levelsPerBar));
    return Math.max(0, ...levels.slice(start, end));
  });
  const maxPeak = Math.max(...peaks);
  return maxPeak === 0 ? peaks : peaks.map(peak => peak / maxPeak);
}
