import { type Clock, Refusal, type RefusalCode } from '@stakewalk/domain';

import { callFunction, type FirebaseClient } from '../firebase/firebaseClient';
import type { DayTotal } from './dayTotals';

/** The same request can succeed later: the phone's clock is ahead, or the session has expired. */
const TEMPORARY_REFUSAL_CODES: RefusalCode[] = ['day_not_started', 'not_signed_in'];

/** Uploads one queued total and returns its new state. Rejects if the server did not answer. */
export async function uploadDayTotal(
  { firebase, clock }: { firebase: FirebaseClient; clock: Clock },
  total: DayTotal,
): Promise<DayTotal> {
  const { challengeId, dayIndex, steps } = total;
  try {
    await callFunction(firebase, 'submitDayResult', { challengeId, dayIndex, steps });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code } = error.details;
    return {
      ...total,
      status: TEMPORARY_REFUSAL_CODES.includes(code) ? 'queued' : 'refused',
      refusalCode: code,
      hasUnreadRefusal: total.hasUnreadRefusal || code !== total.refusalCode,
    };
  }
  return {
    ...total,
    status: 'counted',
    countedAt: clock.now(),
    refusalCode: null,
    hasUnreadRefusal: false,
  };
}
