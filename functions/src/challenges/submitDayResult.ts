import {
  type CallableRequest,
  canUploadSteps,
  type Challenge,
  type DayResult,
  type Entry,
  findDayResult,
  getDayRange,
  MAX_DAILY_STEPS,
  RACE_REVIEW_STEPS,
  Refusal,
} from '@stakewalk/domain';

import type { Caller, Services } from '../services';
import { getChallengeRef, getEntryRef, getUserRef, readDocuments } from '../shared/documents';
import { raiseFlag } from '../shared/operatorFlags';
import { requireActiveUser } from '../users/accounts';
import { createDayResult } from './dayResults';
import { updateParticipant } from './participants';

export async function submitDayResult(
  services: Services,
  { userId }: Caller,
  { challengeId, dayIndex, steps }: CallableRequest<'submitDayResult'>,
): Promise<DayResult> {
  // The arrival time applies, so that a retried transaction cannot miss the cutoff or lose a tie.
  const nowMs = services.clock.now();

  const result = await services.firestore.runTransaction(async (transaction) => {
    const [user, entry, challenge] = await readDocuments(
      transaction,
      getUserRef(services, userId),
      getEntryRef(services, { challengeId, userId }),
      getChallengeRef(services, challengeId),
    );
    requireActiveUser(user);
    if (!challenge || !entry || entry.paymentRef === null) throw new Refusal('entry_not_found');
    if (dayIndex >= challenge.lengthDays) throw new Refusal('day_out_of_range');
    if (steps > MAX_DAILY_STEPS) {
      raiseFlag(services, transaction, 'steps_over_limit', entry, { dayIndex, steps });
      // Returned, because throwing would roll the flag back.
      return new Refusal('steps_over_limit');
    }

    const stored = findDayResult(entry, dayIndex);
    if (stored && (steps <= stored.steps || stored.isCorrected)) return stored;
    if (challenge.state === 'canceled') throw new Refusal('challenge_canceled');
    if (entry.outcome !== null || !canUploadSteps(challenge, nowMs)) {
      throw new Refusal('uploads_closed');
    }
    if (nowMs < getDayRange(challenge, dayIndex).startMs) throw new Refusal('day_not_started');

    const dayResult = createDayResult(challenge, entry.id, { dayIndex, steps, submittedAt: nowMs });
    const changes = getUploadChanges(challenge, entry, dayResult);
    transaction.update(getEntryRef(services, entry), changes);
    updateParticipant(services, transaction, challenge, {
      previous: entry,
      entry: { ...entry, ...changes },
    });
    if (challenge.type === 'race' && steps > RACE_REVIEW_STEPS) {
      raiseFlag(services, transaction, 'race_total_high', entry, { dayIndex, steps });
    }
    return dayResult;
  });
  if (result instanceof Refusal) throw result;
  return result;
}

function getUploadChanges(challenge: Challenge, entry: Entry, dayResult: DayResult) {
  const dayResults = entry.dayResults
    .filter(({ dayIndex }) => dayIndex !== dayResult.dayIndex)
    .concat(dayResult)
    .sort((a, b) => a.dayIndex - b.dayIndex);
  const hasMetEveryDay = dayResults.filter(({ met }) => met).length === challenge.lengthDays;
  return { dayResults, isFinal: entry.isFinal || (hasMetEveryDay && challenge.type !== 'race') };
}
