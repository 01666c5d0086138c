import type { StateChange } from '../types';
import { canSettle } from './checkUploads';
import type { Evidence } from './evidence';
import type { Prediction } from './predictResult';

const NEXT_CHALLENGE_STATES: Record<string, string[]> = {
  absent: ['open'],
  open: ['active', 'canceled'],
  active: ['scoring'],
  scoring: ['settled'],
};

const NEXT_ENTRY_STATES: Record<string, string[]> = {
  absent: ['pending_payment'],
  pending_payment: ['staked', 'absent'],
  staked: ['won', 'lost', 'refunded'],
  won: ['paid_out', 'payout_failed'],
  payout_failed: ['won'],
};

/** Yields a message for each state change that is illegal, early or missing. */
export function* checkStates(evidence: Evidence, prediction: Prediction): Generator<string> {
  for (const change of evidence.stateChanges) {
    const { subject, field, from, to } = change;
    const description = `The ${field} of ${subject} changed from ${from} to ${to}`;
    if (!isLegal(change)) yield description;
    if (subject === 'challenge' && !isTimely(evidence, prediction, change)) {
      yield `${description} at ${new Date(change.atMs).toISOString()}`;
    }
  }

  const { challenge, calls } = evidence;
  const expectedState = prediction.isCanceled ? 'canceled' : 'settled';
  if (challenge && challenge.state !== expectedState) {
    yield `The challenge is ${challenge.state}, expected ${expectedState}`;
  }
  const isCancelAccepted = calls.some(
    ({ name, result }) => name === 'cancelChallenge' && result === 'accepted',
  );
  if (isCancelAccepted && !prediction.isCanceled) yield 'An accepted cancellation had no effect';
}

function isLegal({ subject, field, from, to }: StateChange): boolean {
  if (field === 'outcome') return from === null;
  const nextStates = subject === 'challenge' ? NEXT_CHALLENGE_STATES : NEXT_ENTRY_STATES;
  return nextStates[String(from)]?.includes(String(to)) ?? false;
}

function isTimely(evidence: Evidence, prediction: Prediction, { to, atMs }: StateChange): boolean {
  const { startMs, endMs } = evidence.plan.calendar;
  if (to === 'active') return atMs >= startMs;
  if (to === 'scoring') return atMs >= endMs;
  if (to === 'settled') return canSettle(evidence, prediction, atMs);
  if (to !== 'canceled') return true;
  return evidence.challenge?.cancelReason === 'host_canceled'
    ? atMs < startMs && canHostCancel(evidence, atMs)
    : atMs >= startMs;
}

/** The host asked for it, and nobody else had paid the buy-in by then. */
function canHostCancel({ plan, calls, captures }: Evidence, atMs: number): boolean {
  const [hostId] = plan.userIds;
  const hasRequested = calls.some(
    ({ userId, name, startedAtMs }) =>
      userId === hostId &&
      ['cancelChallenge', 'discardEntry', 'deleteAccount'].includes(name) &&
      startedAtMs <= atMs,
  );
  const hasGuestPaid = captures.some(
    ({ userId, amountCents, capturedAt }) =>
      userId !== hostId && amountCents === plan.terms.buyInCents && capturedAt < atMs,
  );
  return hasRequested && !hasGuestPaid;
}
