import { DAY_MS, GOAL_TIERS, HOUR_MS, MINUTE_MS } from '@stakewalk/domain';

import { CHUNK_SIZE } from '../../functions/src/settlement/settleChallenge';
import { type Calendar, findCalendar } from './model/calendar';
import { planJoining } from './planJoining';
import { CHUNK_SITE, planUploads } from './planUploads';
import type { Random } from './random';
import type { Plan, PlannedEvent, Terms } from './types';

/** Runs 0, 500, 1000 and so on have more participants than one settlement chunk holds. */
const LARGE_RUN_INTERVAL = 500;
const LARGE_USER_COUNT = CHUNK_SIZE + 10;

/** Each zone has a start date shortly before a change of its offset, if it has one. */
const START_DATE_BY_ZONE = {
  UTC: '2027-12-30',
  'America/New_York': '2027-03-13',
  'America/Havana': '2027-11-06',
  'America/Santiago': '2027-09-04',
  'Europe/London': '2027-10-30',
  'Asia/Kathmandu': '2028-02-27',
  'Australia/Lord_Howe': '2027-04-03',
  'Pacific/Kiritimati': '2027-06-01',
  'Pacific/Pago_Pago': '2027-06-01',
};

const OVERTAKING_SITES = [
  CHUNK_SITE,
  'challengeState',
  'entries',
  'recordPayment',
  'refundPayment',
  'sendPayout',
];

export function createPlan(random: Random, runIndex: number): Plan {
  const isLarge = runIndex % LARGE_RUN_INTERVAL === 0;
  const terms = drawTerms(random, isLarge);
  const calendar = findCalendar(terms.startDate, terms.lengthDays, terms.timeZone);
  const groupSize = isLarge ? LARGE_USER_COUNT : random.drawInteger(2, 5);
  const userIds = Array.from(
    { length: terms.type === 'solo' ? 1 : groupSize },
    (_, index) => `user-${index}`,
  );
  const scenario = { terms, calendar, userIds };
  const unbankedUserIds = userIds.filter(() => random.drawBoolean(0.08));
  const events = [
    ...planJoining(random, scenario, isLarge),
    ...planUploads(random, scenario, unbankedUserIds),
    ...planScheduler(random, calendar),
  ];
  const outageEndsMs = [calendar.startMs + 22 * HOUR_MS, calendar.cutoffMs + HOUR_MS];
  return {
    ...scenario,
    unbankedUserIds,
    events: events.sort((a, b) => a.atMs - b.atMs),
    outageEndMs: !isLarge && random.drawBoolean(0.15) ? random.drawItem(outageEndsMs) : null,
  };
}

function drawTerms(random: Random, isLarge: boolean): Terms {
  const type = isLarge
    ? 'accountability'
    : random.drawItem(['accountability', 'accountability', 'race', 'race', 'solo'] as const);
  const isSolo = type === 'solo';
  const [timeZone, firstDate] = random.drawItem(Object.entries(START_DATE_BY_ZONE));
  const startDate = new Date(Date.parse(firstDate) + random.drawInteger(-1, 1) * DAY_MS);
  return {
    type,
    lengthDays: isLarge ? 1 : random.drawItem([1, 1, 1, 1, 3, 3, 3, 7, 14]),
    goalSteps: isSolo ? random.drawInteger(1_000, 50_000) : random.drawItem(GOAL_TIERS),
    buyInCents: isSolo ? random.drawInteger(100, 100_000) : 100 * random.drawInteger(5, 500),
    timeZone,
    startDate: startDate.toISOString().slice(0, 10),
    visibility: !isLarge && random.drawBoolean(0.4) ? 'invite' : 'public',
  };
}

function planScheduler(random: Random, { startMs, endMs, cutoffMs }: Calendar): PlannedEvent[] {
  const timesMs = [
    startMs - 8 * HOUR_MS,
    startMs,
    startMs + 4 * HOUR_MS,
    endMs,
    endMs + 3 * HOUR_MS,
    endMs + 4 * HOUR_MS,
    cutoffMs,
    cutoffMs + 2 * HOUR_MS,
    cutoffMs + 5 * HOUR_MS,
  ];
  const runs = timesMs.map((atMs): PlannedEvent => {
    const action = { kind: 'runScheduler', instanceCount: 1 } as const;
    switch (random.drawInteger(0, 7)) {
      case 0:
        return { atMs, action: { ...action, instanceCount: 0 }, fault: 'scheduler_skipped' };
      case 1:
        return { atMs, action: { ...action, instanceCount: 2 }, fault: 'scheduler_simultaneous' };
      case 2: {
        const delayMs = random.drawInteger(1, 24 * 60) * MINUTE_MS;
        return { atMs: atMs + delayMs, action, fault: 'scheduler_late' };
      }
      default:
        return { atMs, action };
    }
  });
  const overtakingRuns = OVERTAKING_SITES.filter(() => random.drawBoolean(0.2)).map(
    (triggerSite): PlannedEvent => ({
      atMs: random.drawItem([startMs, endMs + 3 * HOUR_MS]),
      action: { kind: 'overtakeScheduler' },
      triggerSite,
      fault: 'scheduler_overtaken',
    }),
  );
  return [...overtakingRuns, ...runs];
}
