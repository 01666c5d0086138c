import { type Challenge, getEndMs } from '@stakewalk/domain';

import type { Services } from '../services';
import { scoreChallenge } from '../settlement/scoreChallenge';
import { getChallenges } from '../shared/documents';
import { processDueWork } from '../shared/dueWork';
import { updateChallenge } from './challengeState';
import { releaseCanceledEntries } from './releaseCanceledEntries';
import { startChallenge } from './startChallenge';

const CHALLENGE_CONCURRENCY = 20;

/** Starts, ends, settles and cancels the challenges that are due. Returns their number. */
export function processChallenges(services: Services): Promise<number> {
  return processDueWork(services, {
    query: getChallenges(services),
    concurrency: CHALLENGE_CONCURRENCY,
    processItem: (challenge) => processChallenge(services, challenge),
    getFlagSubject: ({ id }) => ({ challengeId: id }),
  });
}

/** A late run takes the challenge through every state whose time has passed. */
export async function processChallenge(services: Services, due: Challenge): Promise<void> {
  let challenge = due;
  if (challenge.state === 'settled') {
    await updateChallenge(services, challenge, () => ({ nextActionAt: null }));
  }
  if (challenge.state === 'open') challenge = await startChallenge(services, challenge);
  if (challenge.state === 'active') challenge = await endChallenge(services, challenge);
  if (challenge.state === 'scoring') await scoreChallenge(services, challenge);
  if (challenge.state === 'canceled') await releaseCanceledEntries(services, challenge);
}

function endChallenge(services: Services, challenge: Challenge): Promise<Challenge> {
  const endMs = getEndMs(challenge);
  return updateChallenge(services, challenge, () =>
    services.clock.now() < endMs ? { nextActionAt: endMs } : { state: 'scoring' },
  );
}
