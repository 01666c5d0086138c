import {
  type Challenge,
  type EpochMs,
  getEndMs,
  HOUR_MS,
  MINUTE_MS,
  type PayoutStatus,
  type SubscriptionStatus,
} from '@stakewalk/domain';
import { signInWithCustomToken } from 'firebase/auth';

import { fetchCurrentParticipations } from '@/services/participationService';
import { type StepSyncServices, syncSteps } from '@/services/stepSync/syncSteps';

import type { DevCallableName, DevRequest, ProviderBehavior } from '../shared/devApi';
import { callDevFunction } from '../shared/devClient';
import { getOwnerClient } from '../shared/emulatorClient';
import { advanceClockTo, fakeClock, loadClock } from '../shared/fakeClock';
import { notifyAppFocus } from './createFakeServices';
import type { FakeContext } from './fakeContext';
import type { FakeState } from './fakeState';
import { createStepHistory, getLocalDayRange, replaceTodaySteps } from './stepSamples';

/** `end` and `cutoff` refer to the signed-in user's challenge that reaches that point first. */
export type ClockTarget = 'hour' | 'day' | 'midnight' | 'end' | 'cutoff';

/** What the dev panel can do. Each method ends by imitating the app's return to the foreground. */
export interface DevControls {
  setState(patch: Partial<FakeState>): Promise<void>;
  setTodaySteps(steps: number): Promise<void>;
  /** Sets today, and the 4 weeks before and after it. */
  setDailySteps(steps: number): Promise<void>;
  advanceClock(target: ClockTarget): Promise<void>;
  setProviderBehavior(patch: Partial<ProviderBehavior>): Promise<void>;
  setPayoutStatus(status: PayoutStatus): Promise<void>;
  setSubscriptionStatus(status: SubscriptionStatus): Promise<void>;
  /** Signs in without a code. An unknown `email` starts a new account. */
  signIn(email: string): Promise<void>;
  /** Reloads the clock. Call it after another process has changed the backend. */
  refresh(): Promise<void>;
}

declare global {
  /** Set by the dev entry, for `page.evaluate(() => stakewalkDev.signIn(...))`. */
  var stakewalkDev: DevControls;
}

export function createDevControls(context: FakeContext, services: StepSyncServices): DevControls {
  const { host, firebase, store } = context;

  async function setState(patch: Partial<FakeState>) {
    store.setState(patch);
    notifyAppFocus();
  }

  async function changeBackend<Name extends DevCallableName>(
    name: Name,
    request: DevRequest<Name>,
  ) {
    const idToken = await firebase.auth.currentUser?.getIdToken();
    await callDevFunction(name, request, { host, idToken });
    notifyAppFocus();
  }

  return {
    setState,
    setTodaySteps: (steps) =>
      setState({
        stepSamples: replaceTodaySteps(store.getState().stepSamples, steps, fakeClock.now()),
      }),
    setDailySteps(steps) {
      const history = createStepHistory(fakeClock.now(), () => steps);
      return setState({ stepSamples: replaceTodaySteps(history, steps, fakeClock.now()) });
    },
    async advanceClock(target) {
      await advanceDeviceClock(context, services, target);
      notifyAppFocus();
    },
    setProviderBehavior: (patch) => changeBackend('devSetProviderBehavior', patch),
    setPayoutStatus: (status) => changeBackend('devSetPayoutAccount', { status }),
    setSubscriptionStatus: (status) =>
      changeBackend('devSetSubscription', { status, endsAt: null }),
    async signIn(email) {
      const { customToken } = await callDevFunction('devCreateUser', { email }, { host });
      await signInWithCustomToken(firebase.auth, customToken);
    },
    async refresh() {
      await loadClock(host);
      notifyAppFocus();
    },
  };
}

/** Stops after each challenge's last day for a background sync, as a phone left alone would run. */
async function advanceDeviceClock(
  { host, firebase, store }: FakeContext,
  services: StepSyncServices,
  target: ClockTarget,
): Promise<void> {
  await loadClock(host);
  const userId = firebase.auth.currentUser?.uid;
  const fetchParticipations = () =>
    userId ? fetchCurrentParticipations(getOwnerClient(host), userId) : [];
  const challenges = (await fetchParticipations())
    .filter(({ entry }) => entry.outcome === null)
    .map(({ challenge }) => challenge);
  const targetMs = getTargetMs(target, challenges);

  const syncTimesMs = listFutureInstants(challenges.map(getEndMs)).filter((ms) => ms < targetMs);
  for (const syncMs of syncTimesMs) {
    await advanceClockTo(syncMs, host);
    const { isBackgroundSyncEnabled, isBackgroundSyncAllowed, isOnline } = store.getState();
    if (userId && isBackgroundSyncEnabled && isBackgroundSyncAllowed && isOnline) {
      await syncSteps(services, { userId, participations: await fetchParticipations(), isOnline });
    }
  }
  await advanceClockTo(targetMs, host);
}

function getTargetMs(target: ClockTarget, challenges: Challenge[]): EpochMs {
  const nowMs = fakeClock.now();
  if (target === 'hour') return nowMs + HOUR_MS;
  if (target === 'day') return nowMs + 24 * HOUR_MS;
  if (target === 'midnight') return getLocalDayRange(nowMs).endMs + MINUTE_MS;
  const [targetMs] = listFutureInstants(
    challenges.map((challenge) => (target === 'end' ? getEndMs(challenge) : challenge.cutoffMs)),
  );
  if (targetMs === undefined)
    throw new Error(`This account has no challenge before its ${target}.`);
  return targetMs;
}

/** The distinct future instants, in order, each a minute later so that it has passed. */
function listFutureInstants(instantsMs: EpochMs[]): EpochMs[] {
  return [...new Set(instantsMs)]
    .filter((instantMs) => instantMs > fakeClock.now())
    .sort((a, b) => a - b)
    .map((instantMs) => instantMs + MINUTE_MS);
}
