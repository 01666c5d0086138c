import { type Clock, MINUTE_MS } from '@stakewalk/domain';
import { type Firestore, GrpcStatus, type Transaction } from 'firebase-admin/firestore';

import type { LogFields, Services } from '../../functions/src/services';
import { createFakePayments } from '../functions/fakePayments';
import { createFakeSubscriptions } from '../functions/fakeSubscriptions';
import type { FaultOutcome, ProviderOperation } from '../functions/faults';
import { observeTransaction } from './observeTransaction';
import { CHUNK_SITE } from './planUploads';
import { drawFault, type Run, runDeferredTasks } from './run';

const CRASH_PROBABILITY = 0.04;
const TIMEOUT_PROBABILITY = 0.1;
const TRANSFER_FAULT_PROBABILITY = 0.4;

/** One invocation of a function. After a crash it starts no transaction and no provider call. */
export interface Instance {
  services: Services;
  hasCrashed(): boolean;
  /** Records an error as a failure of the run, unless a crash or a lock timeout caused it. */
  reportError(fields: LogFields): void;
}

/** `name` identifies the caller, and is part of the call site of each transaction. */
export function createFaultyInstance(run: Run, name: string, clock: Clock): Instance {
  let hasCrashed = false;
  let chunkCount = 0;

  async function getOutcome(operation: ProviderOperation, key: string): Promise<FaultOutcome> {
    if (hasCrashed) return 'timeout_before';
    const site = `${operation}:${findUserId(run, key)}`;
    await runDeferredTasks(run, operation);
    await runDeferredTasks(run, site);
    if (isProviderDown(run)) {
      run.faults.push('provider_outage');
      return 'timeout_before';
    }
    if (drawFault(run, `crash:${site}`, CRASH_PROBABILITY, [`crash_after_${operation}`])) {
      hasCrashed = true;
      return 'timeout_after';
    }
    return drawProviderOutcome(run, operation, site);
  }

  async function runTransaction<Result>(update: (transaction: Transaction) => Promise<Result>) {
    const site = getCallerModuleName();
    const isLaterChunk = site === CHUNK_SITE && chunkCount++ > 0;
    const isStartAllowed = !hasCrashed && !drawCrash(`crash:${name}:${site}`, isLaterChunk);
    if (!isStartAllowed) {
      hasCrashed = true;
      throw new Error(`Injected crash in ${name} at ${site}`);
    }
    await runDeferredTasks(run, site);
    return observeTransaction(run, clock, update);
  }

  function drawCrash(site: string, isLaterChunk: boolean) {
    return isLaterChunk
      ? drawFault(run, `${site}:later`, 1, ['crash_between_chunks'])
      : drawFault(run, site, CRASH_PROBABILITY, ['crash_before_transaction']);
  }

  function reportError({ errorCode, stack }: LogFields): void {
    if (hasCrashed || errorCode === GrpcStatus.ABORTED) return;
    run.unexpectedErrors.push(`${name} threw ${String(stack)}`);
  }

  const { firestore, auth } = run.backend;
  const services: Services = {
    firestore: new Proxy(firestore, {
      get: (target, key: keyof Firestore) => {
        if (key === 'runTransaction') return runTransaction;
        const value = Reflect.get(target, key) as unknown;
        return typeof value === 'function' ? (value.bind(target) as unknown) : value;
      },
    }),
    auth,
    clock,
    payments: createFakePayments({ firestore, clock, getOutcome }),
    subscriptions: createFakeSubscriptions({ firestore, clock, getOutcome }),
    mailer: { send: () => Promise.reject(new Error('The simulation sends no email')) },
    logger: { warn: () => undefined, error: (_, fields) => reportError(fields) },
    hashSecret: 'simulation-hash-secret',
  };
  return { services, hasCrashed: () => hasCrashed, reportError };
}

/** The fakes without faults, as the payer and the provider's back office use them. */
export function createReliableProviders({ backend: { firestore }, nowMs }: Run) {
  const options = { firestore, clock: { now: () => nowMs }, getOutcome: () => 'succeed' as const };
  return { payments: createFakePayments(options), subscriptions: createFakeSubscriptions(options) };
}

function drawProviderOutcome(run: Run, operation: ProviderOperation, site: string): FaultOutcome {
  const outcomeByFault = {
    provider_timeout_before: 'timeout_before',
    provider_timeout_after: 'timeout_after',
    transfer_declined: 'fail',
    transfer_processing: 'processing',
  } as const;
  const timeouts = ['provider_timeout_before', 'provider_timeout_after'] as const;
  const fault =
    operation === 'refundPayment' || operation === 'sendPayout'
      ? drawFault(run, site, TRANSFER_FAULT_PROBABILITY, [
          ...timeouts,
          'transfer_declined',
          'transfer_processing',
        ])
      : drawFault(run, site, TIMEOUT_PROBABILITY, [...timeouts]);
  return fault ? outcomeByFault[fault] : 'succeed';
}

function isProviderDown({ plan, nowMs, areFaultsEnabled }: Run): boolean {
  const hasBegun = nowMs >= plan.calendar.startMs - MINUTE_MS;
  return areFaultsEnabled && hasBegun && nowMs < (plan.outageEndMs ?? 0);
}

/** `key` is a user id, or a payment reference or idempotency key that contains an entry id. */
function findUserId(run: Run, key: string): string {
  const [entryId] = /[\da-f-]{36}/.exec(key) ?? [];
  return entryId === undefined ? key : (run.userIdByEntryId.get(entryId) ?? 'unknown');
}

/** The name of the innermost file of the server on the current stack. */
function getCallerModuleName(): string {
  return /functions[\\/]src[\\/].*?(\w+)\.ts/.exec(new Error().stack ?? '')?.[1] ?? 'unknown';
}
