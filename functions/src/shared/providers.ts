import { Refusal } from '@stakewalk/domain';

import type { Services } from '../services';
import { getErrorCode } from './documents';

export function requirePayments({ payments }: Services): void {
  if (!payments.isAvailable) throw new Refusal('payments_unavailable');
}

/** Awaits a provider call. A rejection means an unknown outcome and becomes `provider_timeout`. */
export async function awaitProvider<Result>(
  { logger }: Services,
  operation: string,
  call: Promise<Result>,
): Promise<Result> {
  try {
    return await call;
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
