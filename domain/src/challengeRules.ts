import { MAX_PARTICIPANT_COUNT } from './limits';
import type { Challenge, EpochMs, Schedule } from './model';

/** The half-open interval from `startMs` up to `endMs`. */
export interface TimeRange {
  startMs: EpochMs;
  endMs: EpochMs;
}

export type ChallengePhase = 'upcoming' | 'running' | 'scoring' | 'settled' | 'canceled';

export type JoinRefusalCode =
  'challenge_canceled' | 'challenge_started' | 'challenge_not_open' | 'challenge_full';

export function getDayRange({ dayBoundariesMs }: Schedule, dayIndex: number): TimeRange {
  const startMs = dayBoundariesMs[dayIndex];
  const endMs = dayBoundariesMs[dayIndex + 1];
  if (startMs === undefined || endMs === undefined) {
    throw new RangeError(`dayIndex ${dayIndex} is outside 0..${dayBoundariesMs.length - 2}`);
  }
  return { startMs, endMs };
}

/** The instant at which the last day ends. */
export function getEndMs(schedule: Schedule): EpochMs {
  return getDayRange(schedule, schedule.dayBoundariesMs.length - 2).endMs;
}

export function countStartedDays({ dayBoundariesMs }: Schedule, nowMs: EpochMs): number {
  return dayBoundariesMs.slice(0, -1).filter((startMs) => startMs <= nowMs).length;
}

/** Follows the clock, because the stored `state` changes only when the scheduler runs. */
export function getChallengePhase(challenge: Challenge, nowMs: EpochMs): ChallengePhase {
  if (challenge.state === 'settled' || challenge.state === 'canceled') return challenge.state;
  if (nowMs < challenge.startMs) return 'upcoming';
  return nowMs < getEndMs(challenge) ? 'running' : 'scoring';
}

export function canUploadSteps(challenge: Challenge, nowMs: EpochMs): boolean {
  return challenge.state !== 'canceled' && !challenge.isUploadClosed && nowMs < challenge.cutoffMs;
}

/** Returns why a user other than the host cannot join, or null if they can. */
export function getJoinRefusalCode(
  challenge: Challenge,
  participantCount: number,
  nowMs: EpochMs,
): JoinRefusalCode | null {
  if (challenge.state === 'canceled') return 'challenge_canceled';
  if (challenge.isJoiningClosed || nowMs >= challenge.startMs) return 'challenge_started';
  if (!challenge.isHostStaked) return 'challenge_not_open';
  return participantCount >= MAX_PARTICIPANT_COUNT ? 'challenge_full' : null;
}
