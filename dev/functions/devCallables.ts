import { emailSchema, requestSchemas } from '@stakewalk/domain';
import type { App } from 'firebase-admin/app';
import { HttpsError, onCall } from 'firebase-functions/https';

import { signInUser } from '../../functions/src/auth/signInUser';
import { updateProfile } from '../../functions/src/users/updateProfile';
import {
  DEV_REGION,
  type DevCallableName,
  type DevRequest,
  type DevResponse,
} from '../shared/devApi';
import { type DevServices, loadDevServices, updateDevState } from './devServices';
import { drainScheduler } from './drainScheduler';

const TIMEOUT_SECONDS = 540;

interface DevContext {
  app: App;
  services: DevServices;
  /** Throws if the caller is signed out. */
  getUserId: () => string;
}

export const devHandlers: {
  [Name in DevCallableName]: (
    context: DevContext,
    request: DevRequest<Name>,
  ) => Promise<DevResponse<Name>>;
} = {
  devGetState: async ({ services }) => services.state,

  devSetClock: async ({ app }, { nowMs }) =>
    (await updateDevState(app, { clockOffsetMs: Math.round(nowMs) - Date.now() })).state,

  async devAdvanceClock({ app, services: { state, clock } }, request) {
    const deltaMs = 'toMs' in request ? request.toMs - clock.now() : request.byMs;
    const clockOffsetMs = state.clockOffsetMs + Math.max(0, Math.ceil(deltaMs));
    const services = await updateDevState(app, { clockOffsetMs });
    await drainScheduler(services);
    return services.state;
  },

  async devSetProviderBehavior({ app, services }, changes) {
    const providerBehavior = { ...services.state.providerBehavior, ...changes };
    return (await updateDevState(app, { providerBehavior })).state;
  },

  async devGetPayment({ services }, { entryId }) {
    const record = await services.payments.findPaymentRecord(entryId);
    return record ? { amountCents: record.amountCents, status: record.payment.status } : null;
  },

  devPayStake: ({ services }, { entryId, outcome }) => services.payments.payStake(entryId, outcome),

  devGetPayoutAccount: async ({ services, getUserId }) => ({
    status: await services.payments.getPayoutStatus(getUserId()),
  }),

  async devSetPayoutAccount({ services, getUserId }, { status }) {
    await services.payments.setPayoutStatus(getUserId(), status);
    return { status };
  },

  devGetSubscription: ({ services, getUserId }) =>
    services.subscriptions.readSubscription(getUserId()),

  async devSetSubscription({ services: { subscriptions }, getUserId }, subscription) {
    await subscriptions.setSubscription(getUserId(), subscription);
    return subscriptions.readSubscription(getUserId());
  },

  async devCreateUser({ services }, { email, profile }) {
    const { user, customToken } = await signInUser(services, emailSchema.parse(email));
    if (!profile) return { user, customToken };
    const request = requestSchemas.updateProfile.parse(profile);
    return { user: await updateProfile(services, { userId: user.id }, request), customToken };
  },
};

export function createDevCallables(app: App) {
  const names = Object.keys(devHandlers) as DevCallableName[];
  return Object.fromEntries(names.map((name) => [name, createDevCallable(app, name)]));
}

function createDevCallable<Name extends DevCallableName>(app: App, name: Name) {
  const options = { region: DEV_REGION, timeoutSeconds: TIMEOUT_SECONDS };
  return onCall<DevRequest<Name>>(options, async ({ auth, data }) => {
    const getUserId = () => {
      if (!auth) throw new HttpsError('unauthenticated', `${name} needs a signed-in user`);
      return auth.uid;
    };
    return devHandlers[name]({ app, services: await loadDevServices(app), getUserId }, data);
  });
}
