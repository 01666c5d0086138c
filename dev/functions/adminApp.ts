import { type App, initializeApp } from 'firebase-admin/app';

import { recordProject } from '../scripts/indexes/projectLog';

/** Creates an Admin SDK app for the emulators. Throws unless `projectId` starts with `demo-`. */
export function createEmulatorApp(projectId: string, appName?: string): App {
  if (!projectId.startsWith('demo-')) {
    throw new Error(`The fakes need a project id that starts with "demo-", not "${projectId}"`);
  }
  recordProject(projectId);
  // Without these two settings the SDK asks the cloud metadata server for its identity.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const serviceAccountId = `emulator@${projectId}.iam.gserviceaccount.com`;
  return initializeApp({ projectId, serviceAccountId }, appName);
}

/** Deletes every document of a project from the Firestore emulator. */
export async function clearEmulatorProject(projectId: string): Promise<void> {
  const host = process.env.FIRESTORE_EMULATOR_HOST as string | undefined;
  if (!host) throw new Error('FIRESTORE_EMULATOR_HOST must be set');
  const url = `http://${host}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing ${projectId} failed with status ${response.status}`);
}
