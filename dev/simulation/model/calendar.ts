const HOUR_MS = 3_600_000;
/** Every zone's offset is a multiple of this. */
const STEP_MS = HOUR_MS / 4;
const MAX_ZONE_OFFSET_MS = 14 * HOUR_MS;

export interface Calendar {
  dayStartsMs: number[];
  startMs: number;
  endMs: number;
  cutoffMs: number;
}

/** Finds each instant by scanning `Intl`'s local time. The product calculates them with Luxon. */
export function findCalendar(startDate: string, lengthDays: number, timeZone: string): Calendar {
  // Swedish formats a time as `YYYY-MM-DD hh:mm`, which sorts as text.
  const createFormat = (zone: string) =>
    new Intl.DateTimeFormat('sv-SE', { timeZone: zone, dateStyle: 'short', timeStyle: 'short' });
  const localFormat = createFormat(timeZone);
  const utcFormat = createFormat('UTC');

  function findInstantMs(dayIndex: number, hour: number): number {
    const utcMs = Date.parse(startDate) + (24 * dayIndex + hour) * HOUR_MS;
    const localTime = utcFormat.format(utcMs);
    let instantMs = utcMs - MAX_ZONE_OFFSET_MS;
    while (localFormat.format(instantMs) < localTime) instantMs += STEP_MS;
    return instantMs;
  }

  return {
    dayStartsMs: Array.from({ length: lengthDays }, (_, dayIndex) => findInstantMs(dayIndex, 0)),
    startMs: findInstantMs(0, 0),
    endMs: findInstantMs(lengthDays, 0),
    cutoffMs: findInstantMs(lengthDays, 12),
  };
}
