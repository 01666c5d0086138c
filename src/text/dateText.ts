import type { EpochMs } from '@stakewalk/domain';
import dayjs, { type Dayjs } from 'dayjs';
import { t } from 'i18next';

// Instants are shown in the phone's time zone. A challenge's dates are calendar dates with no zone.

const MS_PER_SECOND = 1_000;
const MS_PER_MINUTE = 60 * MS_PER_SECOND;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const MS_PER_DAY = 24 * MS_PER_HOUR;

interface DateSpan {
  startDate: string;
  lengthDays: number;
}

export function getChallengeDate({ startDate }: DateSpan, dayIndex: number): Dayjs {
  return dayjs(startDate).add(dayIndex, 'day');
}

/** `Jan 12`, `Jan 12 – 14` or `Jan 30 – Feb 1` */
export function formatDateSpan(span: DateSpan): string {
  const firstDate = getChallengeDate(span, 0);
  if (span.lengthDays === 1) return formatDate(firstDate);
  const lastDate = getChallengeDate(span, span.lengthDays - 1);
  const lastText = lastDate.isSame(firstDate, 'month') ? lastDate.date() : formatDate(lastDate);
  return `${formatDate(firstDate)}\u00A0–\u00A0${lastText}`;
}

export function formatDate(date: Dayjs | EpochMs): string {
  return dayjs(date).format('MMM\u00A0D');
}

export function formatWeekdayDate(date: Dayjs | EpochMs): string {
  return dayjs(date).format('ddd, MMM\u00A0D');
}

export function formatTime(instantMs: EpochMs): string {
  return dayjs(instantMs).format('h:mm\u00A0A');
}

export function formatDateTime(instantMs: EpochMs): string {
  return `${formatWeekdayDate(instantMs)}, ${formatTime(instantMs)}`;
}

export function isMidnight(instantMs: EpochMs): boolean {
  return dayjs(instantMs).startOf('day').valueOf() === instantMs;
}

/** A deadline at midnight is named by the day that it ends, which people misread less often. */
export function describeDeadline(instantMs: EpochMs): string {
  return isMidnight(instantMs)
    ? t('time.endOfDay', { date: formatWeekdayDate(instantMs - 1) })
    : formatDateTime(instantMs);
}

/** `at 6:12 PM`, or `on Jan 8, 6:12 PM` for another day than that of `nowMs`. */
export function describeMoment(instantMs: EpochMs, nowMs: EpochMs): string {
  const time = formatTime(instantMs);
  return dayjs(instantMs).isSame(nowMs, 'day')
    ? t('time.atTime', { time })
    : t('time.onDate', { date: formatDate(instantMs), time });
}

export function countDaysUntil(instantMs: EpochMs, nowMs: EpochMs): number {
  return dayjs(instantMs).startOf('day').diff(dayjs(nowMs).startOf('day'), 'day');
}

/** `5 h 48 min`, rounded down, so that the time left is never overstated. */
export function formatCountdown(durationMs: number): string {
  const hours = Math.floor(durationMs / MS_PER_HOUR);
  const minutes = Math.floor((durationMs % MS_PER_HOUR) / MS_PER_MINUTE);
  return hours > 0 ? t('time.hoursMinutes', { hours, minutes }) : t('time.minutes', { minutes });
}

/** `30 seconds`, `4 minutes` or `2 hours`, rounded up. */
export function describeDuration(durationMs: number): string {
  if (durationMs < MS_PER_MINUTE) {
    return t('time.secondCount', { count: Math.ceil(durationMs / MS_PER_SECOND) });
  }
  return durationMs <= 1.5 * MS_PER_HOUR
    ? t('time.minuteCount', { count: Math.ceil(durationMs / MS_PER_MINUTE) })
    : t('time.hourCount', { count: Math.ceil(durationMs / MS_PER_HOUR) });
}

export function describeAge(instantMs: EpochMs, nowMs: EpochMs): string {
  const ageMs = nowMs - instantMs;
  if (ageMs < MS_PER_MINUTE) return t('time.justNow');
  if (ageMs < MS_PER_HOUR)
    return t('time.minutesAgo', { count: Math.floor(ageMs / MS_PER_MINUTE) });
  if (ageMs < MS_PER_DAY) return t('time.hoursAgo', { count: Math.floor(ageMs / MS_PER_HOUR) });
  return t('time.daysAgo', { count: Math.floor(ageMs / MS_PER_DAY) });
}

/** `America/New_York` becomes `New York`. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
