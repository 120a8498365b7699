/** The `Date` header has a resolution of one second and includes latency. */
const CLOCK_TOLERANCE_MS = 10_000;

/** Returns the server's time minus the device's; 0 if they agree or `dateHeader` is not a date. */
export function getClockOffsetMs(dateHeader: string): number {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  return Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0;
}
