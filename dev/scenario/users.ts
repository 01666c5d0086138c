import type {
  CallableName,
  CallableRequest,
  CallableResponse,
  PayoutStatus,
  SubscriptionStatus,
} from '@stakewalk/domain';

import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../shared/devApi';
import { callDevFunction, callProductFunction } from '../shared/devClient';
import { directFetch } from '../shared/directFetch';

export interface ScenarioUser {
  id: string;
  email: string;
  displayName: string;
  customToken: string;
  idToken: string;
}

/** Finds or creates an account with a complete profile. `Maya` gets `maya@example.com`. */
export async function createUser(
  displayName: string,
  { email = `${displayName.toLowerCase()}@example.com`, usualSteps = 8_000 } = {},
): Promise<ScenarioUser> {
  const { user, customToken } = await callDevFunction('devCreateUser', {
    email,
    profile: { displayName, usualSteps },
  });
  return { id: user.id, email, displayName, customToken, idToken: await fetchIdToken(customToken) };
}

export function callAs<Name extends CallableName>(
  { idToken }: ScenarioUser,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  return callProductFunction(name, request, { idToken });
}

/** Changes the account at the provider, and has the server copy the change. */
export async function setPayoutStatus(user: ScenarioUser, status: PayoutStatus): Promise<void> {
  await callDevFunction('devSetPayoutAccount', { status }, user);
  await callAs(user, 'refreshPayoutAccount', {});
}

/** Changes the subscription at the provider, and has the server copy the change. */
export async function setSubscriptionStatus(
  user: ScenarioUser,
  status: SubscriptionStatus,
): Promise<void> {
  await callDevFunction('devSetSubscription', { status, endsAt: null }, user);
  await callAs(user, 'refreshSubscription', {});
}

async function fetchIdToken(customToken: string): Promise<string> {
  const response = await directFetch(
    `http://${DEV_HOST}:${DEV_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${DEV_PROJECT_ID}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token: customToken, returnSecureToken: true }),
    },
  );
  if (!response.ok) throw new Error(`signInWithCustomToken failed: ${await response.text()}`);
  return ((await response.json()) as { idToken: string }).idToken;
}
