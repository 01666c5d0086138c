import { HOUR_MS, MINUTE_MS } from '@stakewalk/domain';

import type { Random } from './random';
import type { PlannedEvent, Scenario, UserAction } from './types';

/** The call site of the transactions that write a settlement's outcomes. */
export const CHUNK_SITE = 'settleChallenge';

/** Each user's uploads and confirmation, payout setup and attempts to delete the account. */
export function planUploads(random: Random, scenario: Scenario, unbankedUserIds: string[]) {
  const confirmationProbability = random.drawItem([0.3, 1]);
  const { startMs, endMs, cutoffMs } = scenario.calendar;

  return scenario.userIds.flatMap((userId) => {
    const events = planUserUploads(random, scenario, userId);
    const addEvent = (atMs: number, action: UserAction) =>
      events.push({ atMs, action: { ...action, userId } });

    if (random.drawBoolean(confirmationProbability)) {
      addEvent(endMs + 2 * HOUR_MS, { kind: 'confirmResults' });
    }
    if (!unbankedUserIds.includes(userId)) {
      const timesMs = [startMs + HOUR_MS, startMs + HOUR_MS, cutoffMs, cutoffMs + 2 * HOUR_MS];
      addEvent(random.drawItem(timesMs), { kind: 'activateAccount' });
    }
    if (random.drawBoolean(0.15)) {
      const timesMs = [startMs, endMs + 3 * HOUR_MS, cutoffMs, cutoffMs + 5 * HOUR_MS];
      addEvent(random.drawItem(timesMs), { kind: 'deleteAccount' });
    }
    return events;
  });
}

function planUserUploads(random: Random, scenario: Scenario, userId: string): PlannedEvent[] {
  const { goalSteps, lengthDays } = scenario.terms;
  const { dayStartsMs, endMs, cutoffMs } = scenario.calendar;
  const createUpload = (atMs: number, dayIndex: number, steps: number): PlannedEvent => ({
    atMs,
    action: { kind: 'upload', userId, dayIndex, steps },
  });
  const pattern = random.drawItem(['exact', 'exact', 'above', 'above', 'short', 'gap', 'silent']);
  const weakDayIndex = random.drawInteger(0, lengthDays - 1);
  const weakDayStartMs = dayStartsMs[weakDayIndex] ?? endMs;

  // Few distinct totals and upload times, so that races often end in a tie.
  const events = dayStartsMs.flatMap((dayStartMs, dayIndex) => {
    const isWeakDay = dayIndex === weakDayIndex;
    if (pattern === 'silent' || (pattern === 'gap' && isWeakDay)) return [];
    const extraSteps = pattern === 'above' ? random.drawInteger(0, 9_000) : 0;
    const steps = goalSteps + extraSteps - Number(pattern === 'short' && isWeakDay);
    const atMs = random.drawBoolean(0.8)
      ? dayStartMs + 20 * HOUR_MS
      : endMs + (30 + dayIndex) * MINUTE_MS;
    return createUpload(atMs, dayIndex, steps);
  });

  // A total that meets any goal and usually changes the winner of a race.
  const decisiveSteps = goalSteps + 40_000;
  const irregularUploads: PlannedEvent[] = [
    createUpload(weakDayStartMs - 1, weakDayIndex, decisiveSteps),
    createUpload(weakDayStartMs, weakDayIndex, 300),
    createUpload(endMs + HOUR_MS, weakDayIndex, 700),
    createUpload(endMs + HOUR_MS, weakDayIndex, 100_001),
    createUpload(cutoffMs, weakDayIndex, decisiveSteps),
    { ...createUpload(cutoffMs - 1, weakDayIndex, decisiveSteps), fault: 'upload_against_cutoff' },
    {
      ...createUpload(endMs + 3 * HOUR_MS, weakDayIndex, decisiveSteps),
      fault: 'upload_against_settlement',
    },
  ];
  if (random.drawBoolean(0.5)) events.push(random.drawItem(irregularUploads));
  if (random.drawBoolean(0.3)) {
    events.push({
      ...createUpload(endMs, weakDayIndex, decisiveSteps),
      triggerSite: CHUNK_SITE,
      fault: 'upload_against_settlement',
    });
  }
  return events;
}
