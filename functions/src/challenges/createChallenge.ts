import {
  type CallableRequest,
  type CallableResponse,
  type Challenge,
  type EpochMs,
  FEE_BPS_BY_TYPE,
  getDayRange,
  MAX_START_OFFSET_DAYS,
  Refusal,
} from '@stakewalk/domain';
import { IANAZone } from 'luxon';

import type { Caller, Services } from '../services';
import {
  getChallengeRef,
  getInviteCodeRef,
  getUserRef,
  readDocument,
  readDocuments,
} from '../shared/documents';
import { requirePayments } from '../shared/providers';
import { requireActiveUser } from '../users/accounts';
import { refreshSubscription } from '../users/refreshSubscription';
import { createEntry } from './entries';
import { generateInviteCode } from './invites';
import { addDays, computeSchedule, getLocalDate } from './schedule';

type Request = CallableRequest<'createChallenge'>;

export async function createChallenge(
  services: Services,
  caller: Caller,
  request: Request,
): Promise<CallableResponse<'createChallenge'>> {
  const { challengeId } = request;
  const challengeRef = getChallengeRef(services, challengeId);
  requirePayments(services);
  // A repeat succeeds even if midnight has passed or the subscription has lapsed since.
  if (isRepeat(await readDocument(challengeRef), caller, request)) return { challengeId };

  const challenge = buildChallenge(caller, request, services.clock.now());
  if (challenge.type === 'solo') {
    const { subscriptionStatus } = await refreshSubscription(services, caller);
    if (subscriptionStatus !== 'active') throw new Refusal('subscription_required');
  }

  await services.firestore.runTransaction(async (transaction) => {
    const [user, existing] = await readDocuments(
      transaction,
      getUserRef(services, caller.userId),
      challengeRef,
    );
    if (isRepeat(existing, caller, request)) return;
    await createEntry(services, transaction, requireActiveUser(user), challenge);
    transaction.create(challengeRef, challenge);
    if (challenge.type !== 'solo') {
      // A collision among the 31^8 codes fails this call, and its retry draws another code.
      transaction.create(getInviteCodeRef(services, challenge.inviteCode), { challengeId });
    }
  });
  return { challengeId };
}

/** Refuses if the id belongs to another host or to other terms. */
function isRepeat(existing: Challenge | undefined, caller: Caller, request: Request): boolean {
  if (!existing) return false;
  const { challengeId: id, ...terms } = request;
  const expectedFields = Object.entries({ ...terms, id, hostId: caller.userId });
  if (expectedFields.some(([name, value]) => existing[name as keyof Challenge] !== value)) {
    throw new Refusal('challenge_id_conflict');
  }
  return true;
}

function buildChallenge({ userId }: Caller, request: Request, nowMs: EpochMs): Challenge {
  const { type, lengthDays, goalSteps, buyInCents, timeZone } = request;
  if (!IANAZone.isValidZone(timeZone)) throw new Refusal('time_zone_unknown');

  const today = getLocalDate(nowMs, timeZone);
  const startDate = request.type === 'solo' ? addDays(today, 1) : request.startDate;
  if (startDate <= today || startDate > addDays(today, MAX_START_OFFSET_DAYS)) {
    throw new Refusal('start_date_out_of_range');
  }

  const schedule = computeSchedule({ startDate, lengthDays, timeZone });
  const { startMs } = getDayRange(schedule, 0);
  return {
    id: request.challengeId,
    type,
    hostId: userId,
    lengthDays,
    goalSteps,
    buyInCents,
    currency: 'usd',
    startDate,
    startMs,
    timeZone,
    ...schedule,
    visibility: request.type === 'solo' ? 'private' : request.visibility,
    inviteCode: generateInviteCode(),
    state: 'open',
    feeBps: FEE_BPS_BY_TYPE[type],
    createdAt: nowMs,
    isHostStaked: false,
    isListed: false,
    isJoiningClosed: false,
    isUploadClosed: false,
    cancelReason: null,
    settlement: null,
    nextActionAt: startMs,
  };
}
