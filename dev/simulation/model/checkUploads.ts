import type { Evidence } from './evidence';
import { type Prediction, replayUploads } from './predictResult';

const STEP_LIMIT = 100_000;

/** Yields a message for each upload that was wrongly accepted, refused or left uncounted. */
export function* checkUploads(evidence: Evidence, prediction: Prediction): Generator<string> {
  const { dayStartsMs, cutoffMs } = evidence.plan.calendar;
  for (const { userId, dailySteps } of prediction.walkers) {
    // The entry is missing if its owner has deleted the account.
    const entry = evidence.entries.find((candidate) => candidate.userId === userId);
    const storedSteps = entry?.dayResults.map(({ steps }) => steps).join();
    if (entry && storedSteps !== dailySteps.join()) {
      yield `${userId} was scored with [${storedSteps}], but [${dailySteps.join()}] was accepted`;
    }

    for (const { upload, result, startedAtMs, endedAtMs, ...call } of evidence.calls) {
      if (!upload || call.userId !== userId || result === 'no_answer') continue;
      const { dayIndex, steps } = upload;
      const description = `The upload of ${steps} for day ${dayIndex} by ${userId}`;
      const isValid =
        steps <= STEP_LIMIT &&
        startedAtMs >= (dayStartsMs[dayIndex] ?? Infinity) &&
        startedAtMs < cutoffMs;
      const earlierSteps = replayUploads(evidence, userId, startedAtMs - 1).dailySteps[dayIndex];

      if (result === 'accepted' && !isValid && steps > (earlierSteps ?? 0)) {
        yield `${description} was accepted`;
      }
      if (result !== 'accepted' && isValid && !canSettle(evidence, prediction, endedAtMs)) {
        yield `${description} was refused with ${result}`;
      }
    }
  }
}

/** True from the cutoff, and after the last day once every result is in. */
export function canSettle(evidence: Evidence, { walkers }: Prediction, atMs: number): boolean {
  const { terms, calendar } = evidence.plan;
  const hasConfirmed = (userId: string) =>
    evidence.calls.some(
      (call) =>
        call.userId === userId && call.name === 'confirmResults' && call.startedAtMs <= atMs,
    );
  const hasMetEveryDay = (userId: string) =>
    terms.type !== 'race' &&
    Math.min(...replayUploads(evidence, userId, atMs).dailySteps) >= terms.goalSteps;
  return (
    atMs >= calendar.cutoffMs ||
    (atMs >= calendar.endMs &&
      walkers.every(({ userId }) => hasConfirmed(userId) || hasMetEveryDay(userId)))
  );
}
