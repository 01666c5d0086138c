import { DAY_MS, type EpochMs, HOUR_MS, MINUTE_MS, SECOND_MS } from '@stakewalk/domain';
import dayjs, { type Dayjs } from 'dayjs';
import { t } from 'i18next';

// Instants are shown in the phone's time zone. A challenge's dates are calendar dates with no zone.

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

/** `Today`, `Tomorrow` or `Wed, Jan 13` */
export function describeDay(instantMs: EpochMs, nowMs: EpochMs): string {
  const dayCount = countDaysUntil(instantMs, nowMs);
  if (dayCount === 0) return t('time.today');
  return dayCount === 1 ? t('time.tomorrow') : formatWeekdayDate(instantMs);
}

/** `5 h 48 min`, rounded down, so that the time left is never overstated. */
export function formatCountdown(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return hours > 0 ? t('time.hoursMinutes', { hours, minutes }) : t('time.minutes', { minutes });
}

/** `30 seconds`, `4 minutes` or `2 hours`, rounded up. */
export function describeDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return t('time.secondCount', { count: Math.ceil(durationMs / SECOND_MS) });
  }
  return durationMs <= 1.5 * HOUR_MS
    ? t('time.minuteCount', { count: Math.ceil(durationMs / MINUTE_MS) })
    : t('time.hourCount', { count: Math.ceil(durationMs / HOUR_MS) });
}

export function describeAge(instantMs: EpochMs, nowMs: EpochMs): string {
  const ageMs = nowMs - instantMs;
  if (ageMs < MINUTE_MS) return t('time.justNow');
  if (ageMs < HOUR_MS) return t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}

/** `America/New_York` becomes `New York`. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
