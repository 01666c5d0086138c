import { computeSettlement, FEE_BPS_BY_TYPE } from '@stakewalk/domain';
import dayjs from 'dayjs';

const START_DATE = '2027-01-15';

/** The local time `hour` on the challenge day `dayIndex`. */
export function getChallengeTimeMs(dayIndex, hour = 0) {
  return dayjs(START_DATE).add(dayIndex, 'day').hour(hour).valueOf();
}

export function createDayResult(dayIndex, steps, submittedAt = getChallengeTimeMs(dayIndex, 20)) {
  return { dayIndex, steps, submittedAt, met: steps >= 8_000 };
}

export function createDayTotal(dayIndex, steps, overrides = {}) {
  const readAt = getChallengeTimeMs(dayIndex, 20);
  const total = { challengeId: 'challenge', status: 'queued', countedAt: null };
  return { ...total, dayIndex, steps, readAt, ...overrides };
}

/** A $20 stake in a 3-day accountability challenge of 8,000 steps, in the local time zone. */
export function createParticipation({ entry = {}, challenge = {} } = {}) {
  return {
    entry: {
      state: 'staked',
      stakeCents: 2_000,
      payoutCents: null,
      outcome: null,
      transfer: null,
      resultSeenAt: null,
      isFinal: false,
      dayResults: [],
      ...entry,
    },
    challenge: {
      id: 'challenge',
      type: 'accountability',
      state: 'active',
      lengthDays: 3,
      goalSteps: 8_000,
      buyInCents: 2_000,
      feeBps: FEE_BPS_BY_TYPE[challenge.type ?? 'accountability'],
      startDate: START_DATE,
      startMs: getChallengeTimeMs(0),
      dayBoundariesMs: [0, 1, 2, 3].map((dayIndex) => getChallengeTimeMs(dayIndex)),
      cutoffMs: getChallengeTimeMs(3, 12),
      settlement: null,
      ...challenge,
    },
    participantCount: 4,
    raceRank: null,
  };
}

/** Settles one total per participant. The first total is the user's. */
export function createSettledParticipation(type, totals, stakeCents = 2_000) {
  const { results, ...settlement } = computeSettlement({
    type,
    goalSteps: 8_000,
    feeBps: FEE_BPS_BY_TYPE[type],
    entries: totals.map((steps, index) => ({
      id: String(index),
      stakeCents,
      dailySteps: [steps],
      finalDaySubmittedAtMs: null,
    })),
  });
  const { state: outcome, payoutCents } = results[0];
  const kind = outcome === 'won' ? 'payout' : 'refund';
  const transfer = outcome === 'lost' ? null : { kind, status: 'pending', completedAt: null };
  return createParticipation({
    entry: { outcome, payoutCents, stakeCents, transfer },
    challenge: { type, state: 'settled', buyInCents: stakeCents, settlement },
  });
}
