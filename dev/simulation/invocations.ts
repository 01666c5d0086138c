import { type CallableName, Refusal } from '@stakewalk/domain';

import { invokeCallable } from '../../functions/src/callables';
import { scheduledJobs } from '../../functions/src/scheduledJobs';
import { getErrorCode } from '../../functions/src/shared/documents';
import { createFaultyInstance, type Instance } from './faultyInstance';
import { drawFault, type Run } from './run';
import type { CallRecord, Upload } from './types';

const DUPLICATE_PROBABILITY = 0.1;
const MAX_TRY_COUNT = 4;

/** Calls as the app does: again after no answer. A try can also arrive twice. */
export async function callWithRetries(
  run: Run,
  userId: string,
  name: CallableName,
  request: object,
): Promise<void> {
  const send = () => invoke(run, userId, name, request);
  for (let tryCount = 0; tryCount < MAX_TRY_COUNT; tryCount++) {
    const fault = drawFault(run, `duplicate:${name}:${userId}`, DUPLICATE_PROBABILITY, [
      'call_repeated',
      'call_simultaneous',
    ]);
    if (fault === 'call_repeated') await send();
    const [result] = await Promise.all([send(), fault === 'call_simultaneous' && send()]);
    if (result !== 'no_answer' && result !== 'provider_timeout') return;
  }
}

/** The instance's clock stays at the arrival time, even if the run's clock moves meanwhile. */
async function invoke(run: Run, userId: string, name: CallableName, request: object) {
  const startedAtMs = run.nowMs;
  const instance = createFaultyInstance(run, `${name}:${userId}`, { now: () => startedAtMs });
  const context = { ipAddress: '192.0.2.1', token: { userId, signInProvider: 'custom' } };
  let answer: Pick<CallRecord, 'result' | 'response'>;
  try {
    const response = await invokeCallable(instance.services, name, context, request);
    answer = { result: 'accepted', response };
  } catch (error) {
    if (!(error instanceof Refusal)) reportThrownError(instance, error);
    answer = { result: error instanceof Refusal ? error.details.code : 'no_answer' };
  }
  if (instance.hasCrashed()) answer = { result: 'no_answer' };

  const upload = name === 'submitDayResult' ? (request as Upload) : undefined;
  run.calls.push({ userId, name, upload, startedAtMs, endedAtMs: run.nowMs, ...answer });
  return answer.result;
}

/** Runs each scheduled job once, in its own instance. Returns the number of items processed. */
export async function runScheduledJobs(run: Run): Promise<number> {
  let processedCount = 0;
  for (const [name, runJob] of Object.entries(scheduledJobs)) {
    const instance = createFaultyInstance(run, name, { now: () => run.nowMs });
    try {
      processedCount += await runJob(instance.services);
    } catch (error) {
      reportThrownError(instance, error);
    }
  }
  return processedCount;
}

function reportThrownError(instance: Instance, error: unknown): void {
  const stack = error instanceof Error ? error.stack : String(error);
  instance.reportError({ errorCode: getErrorCode(error), stack });
}
