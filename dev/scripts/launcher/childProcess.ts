import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';

import { registerCleanup, ROOT_DIRECTORY } from './script';

const STOP_TIMEOUT_MS = 20_000;

export interface ManagedProcess {
  child: ChildProcess;
  /** Resolves with the exit code, which is 1 if a signal ended the process. */
  exit: Promise<number>;
  stop: () => Promise<void>;
}

/** Starts a process that is stopped when the script ends. */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): ManagedProcess {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  const exit = new Promise<number>((resolve, reject) => {
    child.once('exit', (exitCode) => resolve(exitCode ?? 1));
    child.once('error', reject);
  });
  const stop = registerCleanup(async () => {
    child.kill('SIGTERM');
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exit.finally(() => clearTimeout(timer));
  });
  return { child, exit, stop };
}
