import { INPUT_ERROR_CODES, Refusal, type RefusalDetails, SECOND_MS } from '@stakewalk/domain';
import { t } from 'i18next';

import { describeDuration } from './dateText';

/** Any error but a refusal means that the request got no answer, and can be repeated. */
export function describeError(error: Error): string {
  return error instanceof Refusal ? describeRefusal(error.details) : t('errors.unreachable');
}

export function describeRefusal(details: RefusalDetails): string {
  return t(`refusals.${details.code}`, {
    count: details.remainingAttemptCount,
    duration: describeDuration((details.retryAfterSeconds ?? 0) * SECOND_MS),
  });
}

export function describeInputError(message: string): string {
  const code = INPUT_ERROR_CODES.find((candidate) => candidate === message);
  return code ? t(`inputErrors.${code}`) : t('refusals.invalid_input');
}
