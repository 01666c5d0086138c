import { appendFileSync } from 'node:fs';
import { env } from 'node:process';

/** `npm test` sets this to a file that collects the ids of the emulator projects in use. */
export const PROJECT_LOG_VARIABLE = 'STAKEWALK_PROJECT_LOG';

/** The emulator reports used indexes by project, and has no list of its projects. */
export function recordProject(projectId: string): void {
  const logPath = env[PROJECT_LOG_VARIABLE] as string | undefined;
  if (logPath) appendFileSync(logPath, `${projectId}\n`);
}
