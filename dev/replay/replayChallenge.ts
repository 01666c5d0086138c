import { type Challenge, type Entry, MIN_PARTICIPANT_COUNT_BY_TYPE } from '@stakewalk/domain';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { DateTime } from 'luxon';

import { fetchCurrentParticipations } from '@/services/participationService';
import type { DayTotal } from '@/services/stepSync/dayTotals';
import { writeStepConsent } from '@/services/stepSync/stepConsent';
import {
  type StepSyncServices,
  syncSteps,
  takeUnreadRefusals,
} from '@/services/stepSync/syncSteps';

import { createFakeHealthStore } from '../fakes/fakeHealthStore';
import { createFakeStore } from '../fakes/fakeState';
import { createMemoryStorage } from '../fakes/memoryStorage';
import type { StepSample } from '../fakes/stepSamples';
import {
  advanceClockTo,
  createUser,
  fakeClock,
  hostChallenge,
  joinAndPay,
  listLedgerEvents,
  readChallenge,
  readEntry,
  type ScenarioUser,
  setClock,
  setPayoutStatus,
} from '../scenario';
import { ScriptError } from '../scripts/launcher/script';
import { createEmulatorClient } from '../shared/emulatorClient';
import type { ReplayTerms } from './replayOptions';

type SamplesById = Map<string, StepSample[]>;

interface Participant {
  /** The id in the file. */
  id: string;
  user: ScenarioUser;
  services: StepSyncServices;
}

export interface ReplayResult {
  challenge: Challenge;
  feeCents: number;
  /** `payoutCents` is the sum of the participant's payout and refund events in the ledger. */
  participants: { id: string; entry: Entry; payoutCents: number }[];
}

/** Throws if the file has too few people, or no row within the challenge. */
export function assertReplayable(samplesById: SamplesById, terms: ReplayTerms): void {
  const { type, startDate, lengthDays, timeZone: zone } = terms;
  const minCount = MIN_PARTICIPANT_COUNT_BY_TYPE[type];
  if (samplesById.size < minCount) {
    throw new ScriptError(
      `The file has ${samplesById.size} Id, and a challenge needs ${minCount}.`,
    );
  }
  const start = DateTime.fromISO(startDate, { zone });
  const [startMs, endMs] = [start.toMillis(), start.plus({ days: lengthDays }).toMillis()];
  const timesMs = [...samplesById.values()]
    .flatMap((samples) => samples.map((sample) => sample.startMs))
    .sort((a, b) => a - b);
  if (timesMs.some((timeMs) => timeMs >= startMs && timeMs < endMs)) return;
  const [firstDate, lastDate] = [timesMs[0], timesMs.at(-1)].map((timeMs = 0) =>
    DateTime.fromMillis(timeMs, { zone }).toISODate(),
  );
  throw new ScriptError(
    `--start is "${startDate}", and the file has no row in the challenge. Its rows run from ${firstDate} to ${lastDate}.`,
  );
}

/** Runs one challenge on the emulators. After each day, everybody syncs in the file's order. */
export async function replayChallenge(
  samplesById: SamplesById,
  terms: ReplayTerms,
): Promise<ReplayResult> {
  const start = DateTime.fromISO(terms.startDate, { zone: terms.timeZone });
  await setClock(start.minus({ hours: 12 }).toMillis());
  const participants: Participant[] = [];
  try {
    for (const [id, stepSamples] of samplesById) {
      participants.push(await createParticipant(id, participants.length + 1, stepSamples));
    }
    const challenge = await enterParticipants(participants, terms);
    await advanceClockTo(challenge.startMs);
    for (const dayEndMs of challenge.dayBoundariesMs.slice(1)) {
      await advanceClockTo(dayEndMs);
      for (const participant of participants) await syncParticipant(participant);
    }
    await advanceClockTo(challenge.cutoffMs);
    return await readResult(await readChallenge(challenge), participants);
  } finally {
    await Promise.all(participants.map(({ services }) => deleteApp(services.firebase.auth.app)));
  }
}

async function createParticipant(
  id: string,
  ordinal: number,
  stepSamples: StepSample[],
): Promise<Participant> {
  const user = await createUser(`Walker ${ordinal}`, { email: `walker${ordinal}@example.com` });
  await setPayoutStatus(user, 'active');
  const firebase = createEmulatorClient({ appName: user.email });
  await signInWithCustomToken(firebase.auth, user.customToken);
  const storage = createMemoryStorage();
  await writeStepConsent(storage, user.id, 'given');
  const store = createFakeStore({ stepAccess: 'granted', stepSamples });
  const healthStore = createFakeHealthStore(store, fakeClock);
  return { id, user, services: { firebase, storage, healthStore, clock: fakeClock } };
}

async function enterParticipants(
  [host, ...guests]: Participant[],
  terms: ReplayTerms,
): Promise<Challenge> {
  if (!host) throw new Error('samplesById is empty');
  const challenge = await hostChallenge(host.user, terms);
  for (const guest of guests) await joinAndPay(guest.user, challenge);
  return challenge;
}

async function syncParticipant({ id, user, services }: Participant): Promise<void> {
  const participations = await fetchCurrentParticipations(services.firebase, user.id);
  const { totals } = await syncSteps(services, { userId: user.id, participations, isOnline: true });
  const describeTotal = ({ dayIndex, steps }: DayTotal) =>
    `Day ${dayIndex + 1} of Id ${id} (${steps} steps)`;
  const queuedTotal = totals.find(({ status }) => status === 'queued');
  if (queuedTotal) throw new ScriptError(`${describeTotal(queuedTotal)} could not be uploaded.`);
  for (const total of await takeUnreadRefusals(services.storage, user.id)) {
    console.warn(`${describeTotal(total)} was refused with code ${total.refusalCode}.`);
  }
}

async function readResult(
  challenge: Challenge,
  participants: Participant[],
): Promise<ReplayResult> {
  if (challenge.state !== 'settled') {
    throw new ScriptError(`The challenge has state ${challenge.state} after its cutoff.`);
  }
  const events = (await listLedgerEvents(challenge)).filter(({ kind }) => kind !== 'stake');
  // Fee events have no user.
  const sumCents = (userId: string | null) =>
    events.reduce((sum, event) => sum + (event.userId === userId ? event.amountCents : 0), 0);
  return {
    challenge,
    feeCents: sumCents(null),
    participants: await Promise.all(
      participants.map(async ({ id, user }) => ({
        id,
        entry: await readEntry(challenge, user),
        payoutCents: sumCents(user.id),
      })),
    ),
  };
}
