import { type App, initializeApp } from 'firebase-admin/app';

/** Creates an Admin SDK app for the emulators. Throws unless `projectId` starts with `demo-`. */
export function createEmulatorApp(projectId: string, appName?: string): App {
  if (!projectId.startsWith('demo-')) {
    throw new Error(`The fakes need a project id that starts with "demo-", not "${projectId}"`);
  }
  // Without these two settings the SDK asks the cloud metadata server for its identity.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const serviceAccountId = `emulator@${projectId}.iam.gserviceaccount.com`;
  return initializeApp({ projectId, serviceAccountId }, appName);
}
