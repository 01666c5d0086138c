import { constants } from 'node:os';
import path from 'node:path';
import { env } from 'node:process';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const ARTIFACTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts');

type Cleanup = () => Promise<unknown>;

/** An expected failure. `runScript` prints its message without a stack trace. */
export class ScriptError extends Error {}

export function getEnvironmentVariable(name: string): string | undefined {
  return env[name] as string | undefined;
}

const pendingCleanups = new Set<Cleanup>();

/** Runs `cleanup` when the script ends. The returned function runs it earlier; it runs only once. */
export function registerCleanup(cleanup: Cleanup): () => Promise<void> {
  let result: Promise<unknown> | undefined;
  async function runCleanup() {
    await (result ??= cleanup());
    pendingCleanups.delete(runCleanup);
  }
  pendingCleanups.add(runCleanup);
  return runCleanup;
}

/** Runs a command's `main`. On return, failure or signal, runs every cleanup and exits. */
export function runScript(main: () => Promise<void>): void {
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
  const crash = new Promise<never>((_, reject) => process.on('uncaughtException', reject));

  void Promise.race([main().then(() => process.exitCode), interruption, crash])
    .catch((error: unknown) => {
      console.error(error instanceof ScriptError ? error.message : error);
      return 1;
    })
    .then(async (exitCode) => {
      while (pendingCleanups.size > 0) {
        const cleanups = [...pendingCleanups];
        pendingCleanups.clear();
        await Promise.allSettled(cleanups.map((cleanup) => cleanup()));
      }
      // The callback runs after piped output has been flushed.
      process.stdout.write('', () => process.exit(exitCode));
    });
}
