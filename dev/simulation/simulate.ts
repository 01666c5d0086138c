import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { clearEmulatorProject, createEmulatorApp } from '../functions/adminApp';
import { checkMoney } from './model/checkMoney';
import { checkStates } from './model/checkStates';
import { checkUploads } from './model/checkUploads';
import { collectEvidence } from './model/evidence';
import { predictResult } from './model/predictResult';
import { executeRun } from './executeRun';
import { type Backend, createRun } from './run';
import type { FaultKind } from './types';

export interface SimulationOptions {
  seed: number;
  runCount: number;
  firstRunIndex: number;
  concurrency: number;
}

export interface RunResult {
  runIndex: number;
  /** The challenge's type and final state. */
  ending: string;
  userCount: number;
  callCount: number;
  stateChangeCount: number;
  capturedCents: number;
  faults: FaultKind[];
  violations: string[];
}

/** Needs the Firestore and Auth emulators. Each worker uses an emulator project of its own. */
export async function simulate(
  { seed, runCount, firstRunIndex, concurrency }: SimulationOptions,
  onResult?: (result: RunResult) => void,
): Promise<RunResult[]> {
  const results: RunResult[] = [];
  let nextRunIndex = firstRunIndex;

  async function runWorker(workerIndex: number): Promise<void> {
    const projectId = `demo-simulation-${seed}-${firstRunIndex + workerIndex}`;
    const app = createEmulatorApp(projectId, projectId);
    const backend = { firestore: getFirestore(app), auth: getAuth(app) };
    try {
      while (nextRunIndex < firstRunIndex + runCount) {
        const runIndex = nextRunIndex++;
        await clearEmulatorProject(projectId);
        const result = await simulateRun(backend, seed, runIndex);
        results.push(result);
        onResult?.(result);
      }
    } finally {
      await clearEmulatorProject(projectId);
      await deleteApp(app);
      await backend.firestore.terminate();
    }
  }

  const workerCount = Math.min(concurrency, runCount);
  await Promise.all(Array.from({ length: workerCount }, (_, index) => runWorker(index)));
  return results.sort((a, b) => a.runIndex - b.runIndex);
}

async function simulateRun(backend: Backend, seed: number, runIndex: number): Promise<RunResult> {
  const run = createRun(backend, seed, runIndex);
  await executeRun(run).catch((error: unknown) => {
    run.unexpectedErrors.push(`The run stopped with ${String(error)}`);
  });
  const evidence = await collectEvidence(run);
  const prediction = predictResult(evidence);
  return {
    runIndex,
    ending: `${run.plan.terms.type} ${evidence.challenge?.state ?? 'not created'}`,
    userCount: run.plan.userIds.length,
    callCount: run.calls.length,
    stateChangeCount: run.stateChanges.length,
    capturedCents: evidence.captures.reduce((total, { amountCents }) => total + amountCents, 0),
    faults: run.faults,
    violations: [
      ...checkMoney(evidence, prediction),
      ...checkUploads(evidence, prediction),
      ...checkStates(evidence, prediction),
      ...run.unexpectedErrors,
    ],
  };
}
