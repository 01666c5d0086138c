import type { Services } from '../../functions/src/services';
import { createPlan } from './createPlan';
import { createRandomStreams, type Random } from './random';
import type { CallRecord, FaultKind, Plan, StateChange } from './types';

/** A run has its own emulator project, so it also has its own clock and scheduler. */
export const CHALLENGE_ID = '00000000-0000-4000-8000-000000000001';

export type Backend = Pick<Services, 'firestore' | 'auth'>;

/** The state of one simulated challenge, and what was observed from outside the product. */
export interface Run {
  backend: Backend;
  plan: Plan;
  getRandom: (site: string) => Random;
  nowMs: number;
  areFaultsEnabled: boolean;
  deferredTasksBySite: Map<string, (() => Promise<void>)[]>;
  /** Entry ids are random, so call sites are named by the entry's owner. */
  userIdByEntryId: Map<string, string>;
  faults: FaultKind[];
  calls: CallRecord[];
  stateChanges: StateChange[];
  unexpectedErrors: string[];
}

export function createRun(backend: Backend, seed: number, runIndex: number): Run {
  const getRandom = createRandomStreams(seed, runIndex);
  return {
    backend,
    plan: createPlan(getRandom('plan'), runIndex),
    getRandom,
    nowMs: 0,
    areFaultsEnabled: true,
    deferredTasksBySite: new Map(),
    userIdByEntryId: new Map(),
    faults: [],
    calls: [],
    stateChanges: [],
    unexpectedErrors: [],
  };
}

/** Draws one of `kinds` with the total `probability`, and counts it. */
export function drawFault<Kind extends FaultKind>(
  run: Run,
  site: string,
  probability: number,
  kinds: Kind[],
): Kind | null {
  const random = run.getRandom(site);
  const isFaulty = random.drawBoolean(probability);
  const kind = random.drawItem(kinds);
  if (!isFaulty || !run.areFaultsEnabled) return null;
  run.faults.push(kind);
  return kind;
}

export function deferTask(run: Run, site: string, task: () => Promise<void>): void {
  run.deferredTasksBySite.set(site, [...(run.deferredTasksBySite.get(site) ?? []), task]);
}

export async function runDeferredTasks(run: Run, site: string): Promise<void> {
  const tasks = run.deferredTasksBySite.get(site) ?? [];
  run.deferredTasksBySite.delete(site);
  await Promise.all(tasks.map((task) => task()));
}
