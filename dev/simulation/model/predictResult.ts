import type { Capture, Evidence } from './evidence';

// The specification's rules, written again. Files in this directory import no rule, constant or
// arithmetic from the product: only types, and references to read the database.

export interface Walker {
  userId: string;
  dailySteps: number[];
  finalDayUploadMs: number;
}

export interface Prediction {
  isCanceled: boolean;
  walkers: Walker[];
  dueByUserId: Map<string, { kind: 'refund' | 'payout'; amountCents: number }>;
  feeCents: number;
}

/** Derives everyone's due from the provider's captures and the uploads that were accepted. */
export function predictResult(evidence: Evidence): Prediction {
  const { terms } = evidence.plan;
  const stakes = evidence.captures.filter((capture) => isValidStake(evidence, capture));
  const isCanceled =
    evidence.challenge?.cancelReason === 'host_canceled' ||
    stakes.length < (terms.type === 'solo' ? 1 : 2);
  const walkers = isCanceled ? [] : stakes.map(({ userId }) => replayUploads(evidence, userId));

  const dueByUserId: Prediction['dueByUserId'] = new Map(
    evidence.captures.map(({ userId, amountCents }) => [userId, { kind: 'refund', amountCents }]),
  );
  const winners =
    terms.type === 'race'
      ? findRaceWinners(walkers)
      : walkers.filter(({ dailySteps }) => Math.min(...dailySteps) >= terms.goalSteps);
  const loserCount = walkers.length - winners.length;
  if (isCanceled || (terms.type !== 'race' && loserCount === 0)) {
    return { isCanceled, walkers, dueByUserId, feeCents: 0 };
  }

  // Stakes in one challenge are equal, so proportional shares are equal shares.
  const stake = BigInt(terms.buyInCents);
  const pool = stake * BigInt(walkers.length);
  const commission = terms.type === 'race' ? pool / 20n : (stake * BigInt(loserCount)) / 10n;
  const prize = winners.length > 0 ? (pool - commission) / BigInt(winners.length) : 0n;
  for (const { userId } of walkers) dueByUserId.delete(userId);
  for (const { userId } of winners) {
    dueByUserId.set(userId, { kind: 'payout', amountCents: Number(prize) });
  }
  const feeCents = Number(pool - prize * BigInt(winners.length));
  return { isCanceled, walkers, dueByUserId, feeCents };
}

/** A timely payment is left out only if it held the challenge open, unresolved, until the cutoff. */
function isValidStake({ plan, stateChanges }: Evidence, capture: Capture): boolean {
  const { startMs, cutoffMs } = plan.calendar;
  const isDecidedBeforeCutoff = stateChanges.some(
    ({ subject, from, to, atMs }) =>
      atMs < cutoffMs &&
      (subject === 'challenge' ? from === 'open' : subject === capture.userId && to === 'staked'),
  );
  return (
    capture.capturedAt < startMs &&
    capture.amountCents === plan.terms.buyInCents &&
    isDecidedBeforeCutoff
  );
}

/** The totals that the uploads accepted up to `untilMs` give. */
export function replayUploads({ plan, calls }: Evidence, userId: string, untilMs = Infinity) {
  const uploads = calls.flatMap((call) =>
    call.upload && call.userId === userId && call.result === 'accepted'
      ? { ...call.upload, atMs: call.startedAtMs }
      : [],
  );
  const bestUploads = plan.calendar.dayStartsMs.map(
    (_, dayIndex) =>
      uploads
        .filter((upload) => upload.dayIndex === dayIndex && upload.atMs <= untilMs)
        .sort((a, b) => b.steps - a.steps || a.atMs - b.atMs)[0],
  );
  return {
    userId,
    dailySteps: bestUploads.map((upload) => upload?.steps ?? 0),
    finalDayUploadMs: bestUploads.at(-1)?.atMs ?? Number.MAX_SAFE_INTEGER,
  };
}

function findRaceWinners(walkers: Walker[]): Walker[] {
  const getTotal = ({ dailySteps }: Walker) => dailySteps.reduce((a, b) => a + b);
  const isAhead = (a: Walker, b: Walker) =>
    getTotal(a) === getTotal(b)
      ? a.finalDayUploadMs < b.finalDayUploadMs
      : getTotal(a) > getTotal(b);
  return walkers.filter((walker) => !walkers.some((other) => isAhead(other, walker)));
}
