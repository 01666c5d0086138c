import type { EpochMs, Schedule } from '@stakewalk/domain';
import { DateTime } from 'luxon';

const CUTOFF_HOUR = 12;

/** `startDate` is `YYYY-MM-DD` in `timeZone`, which must be a valid IANA zone. */
export function computeSchedule(input: {
  startDate: string;
  lengthDays: number;
  timeZone: string;
}): Schedule {
  const { startDate, lengthDays, timeZone } = input;
  const getInstantMs = (dayOffset: number, hour: number) =>
    getFirstInstantMs(addDays(startDate, dayOffset), hour, timeZone);
  return {
    dayBoundariesMs: Array.from({ length: lengthDays + 1 }, (_, day) => getInstantMs(day, 0)),
    cutoffMs: getInstantMs(lengthDays, CUTOFF_HOUR),
  };
}

export function getLocalDate(nowMs: EpochMs, timeZone: string): string {
  return formatDate(DateTime.fromMillis(nowMs, { zone: timeZone }));
}

export function addDays(date: string, dayCount: number): string {
  return formatDate(DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }));
}

function formatDate(dateTime: DateTime): string {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`Invalid date: ${dateTime.invalidExplanation}`);
  return date;
}

/** A skipped time resolves to the end of the gap, and a repeated time to its first occurrence. */
function getFirstInstantMs(date: string, hour: number, timeZone: string): EpochMs {
  const dateTime = DateTime.fromISO(`${date}T${String(hour).padStart(2, '0')}:00`, {
    zone: timeZone,
  });
  return Math.min(...dateTime.getPossibleOffsets().map((occurrence) => occurrence.toMillis()));
}
