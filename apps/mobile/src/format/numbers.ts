export const NBSP = '\u00a0';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;

/** `1.250.000`, rounded to an integer. */
export function formatNumber(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** `$ 1.250.000` */
export function formatPesos(amount: number): string {
  const sign = Math.round(amount) < 0 ? '-' : '';
  return `${sign}$${NBSP}${formatNumber(Math.abs(amount))}`;
}

/** `86 %` for a `percent` of 86. */
export function formatPercent(percent: number): string {
  return `${formatNumber(percent)}${NBSP}%`;
}

/** `1,2`, with at most one decimal. */
export function formatDecimal(value: number): string {
  return String(Math.round(value * 10) / 10).replace('.', ',');
}

/** `248 KB` or `1,2 MB` */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KB);
  return kilobytes < 1000
    ? `${kilobytes}${NBSP}KB`
    : `${formatDecimal(sizeBytes / BYTES_PER_MB)}${NBSP}MB`;
}

/** `0:08`, for recordings and calls. */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.floor(totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** `45 min`, `2 h` or `1 h 30 min` */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes}${NBSP}min`;
  }
  return minutes === 0 ? `${hours}${NBSP}h` : `${hours}${NBSP}h ${minutes}${NBSP}min`;
}
