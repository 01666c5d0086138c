import { Refusal, SECOND_MS } from '@stakewalk/domain';
import pTimeout from 'p-timeout';

import type { Services } from '../services';
import { getErrorCode } from './documents';

/** Without it, a call that never answers would outlive its job and raise no flag. */
export const PROVIDER_TIMEOUT_MS = 20 * SECOND_MS;

export function requirePayments({ payments }: Services): void {
  if (!payments.isAvailable) throw new Refusal('payments_unavailable');
}

/** Awaits a provider call. A rejection or no answer is an unknown outcome: `provider_timeout`. */
export async function awaitProvider<Result>(
  { logger }: Services,
  operation: string,
  call: Promise<Result>,
): Promise<Result> {
  try {
    return await pTimeout(call, PROVIDER_TIMEOUT_MS);
  } catch (error) {
    // A provider's error message can contain personal data.
    logger.warn('Provider call failed', { operation, errorCode: getErrorCode(error) });
    throw new Refusal('provider_timeout');
  }
}

/** Resolves to `undefined` on `provider_timeout`, for work that the scheduler repeats. */
export async function ignoreProviderTimeout<Result>(
  task: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await task;
  } catch (error) {
    if (error instanceof Refusal && error.details.code === 'provider_timeout') return undefined;
    throw error;
  }
}
