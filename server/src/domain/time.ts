export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function formatUtcDate(timeMs: number): string {
  return formatInstant(timeMs).slice(0, 'YYYY-MM-DD'.length);
}
