import { type CallableName, Refusal, type RefusalCode, SECOND_MS } from '@stakewalk/domain';
import {
  type CallableOptions,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
  onRequest,
} from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { CALLABLE_NAMES, invokeCallable } from './callables';
import { type InvitePageConfig, serveInvitePage } from './invitePage/invitePage';
import { scheduledJobs } from './scheduledJobs';
import type { Services } from './services';
import { SCHEDULE_INTERVAL_MINUTES, SCHEDULE_TIMEOUT_MS } from './shared/dueWork';
import { getIpAddress } from './shared/ipAddress';

const REGION = 'us-central1';

/** The other refusals are `failed-precondition`. The app reads only `details`. */
const STATUS_BY_REFUSAL_CODE: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  not_signed_in: 'unauthenticated',
  account_deleted: 'unauthenticated',
  invalid_input: 'invalid-argument',
  code_rate_limited: 'resource-exhausted',
  invite_rate_limited: 'resource-exhausted',
  code_not_sent: 'unavailable',
  provider_timeout: 'unavailable',
};

type Secrets = NonNullable<CallableOptions['secrets']>;

export interface FunctionsConfig {
  /** Runs on each invocation, because parameters and secrets have no value at module load. */
  getServices: () => Services | Promise<Services>;
  getInvitePageConfig: () => InvitePageConfig;
  /** The secrets that `getServices` reads. */
  secrets: Secrets;
  /** The secrets that `Services.mailer` reads. Only `requestCode` receives them. */
  mailerSecrets: Secrets;
}

/** Returns every Cloud Function, by its deployed name. */
export function createFunctions(config: FunctionsConfig) {
  const callables = CALLABLE_NAMES.map((name) => [name, createCallable(config, name)] as const);
  const schedules = Object.entries(scheduledJobs).map(
    ([name, runJob]) => [name, createSchedule(config, runJob)] as const,
  );
  return {
    ...Object.fromEntries(callables),
    ...Object.fromEntries(schedules),
    invitePage: createInvitePage(config),
  };
}

function createCallable(config: FunctionsConfig, name: CallableName) {
  const secrets = [...config.secrets, ...(name === 'requestCode' ? config.mailerSecrets : [])];
  return onCall<unknown>({ region: REGION, secrets }, async ({ auth, data, rawRequest }) => {
    const context = {
      ipAddress: getIpAddress(rawRequest),
      token: auth
        ? { userId: auth.uid, signInProvider: auth.token.firebase.sign_in_provider }
        : null,
    };
    try {
      return await invokeCallable(await config.getServices(), name, context, data);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const status = STATUS_BY_REFUSAL_CODE[error.details.code] ?? 'failed-precondition';
      throw new HttpsError(status, error.message, error.details);
    }
  });
}

function createSchedule(config: FunctionsConfig, runJob: (services: Services) => Promise<number>) {
  return onSchedule(
    {
      region: REGION,
      secrets: config.secrets,
      schedule: `every ${SCHEDULE_INTERVAL_MINUTES} minutes`,
      timeoutSeconds: SCHEDULE_TIMEOUT_MS / SECOND_MS,
      memory: '1GiB',
    },
    async () => {
      await runJob(await config.getServices());
    },
  );
}

function createInvitePage(config: FunctionsConfig) {
  return onRequest({ region: REGION, secrets: config.secrets }, async (request, response) => {
    const { status, headers, body } = await serveInvitePage(
      await config.getServices(),
      config.getInvitePageConfig(),
      { method: request.method, path: request.path, ipAddress: getIpAddress(request) },
    );
    response.status(status).set(headers).send(body);
  });
}
