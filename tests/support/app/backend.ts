import { clearInbox, loadClock, resetBackend, setClock } from '../../../dev/scenario';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../../../dev/shared/devApi';
import { directFetch } from '../../../dev/shared/directFetch';
import { OWNER_TOKEN } from '../../../dev/shared/emulatorClient';

const START_HOUR = 10;
const FIRESTORE_URL = `http://${DEV_HOST}:${DEV_PORTS.firestore}`;
const DOCUMENTS_PATH = `v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;

interface StoredDocument {
  name: string;
  fields: unknown;
}

let snapshot: StoredDocument[] | null = null;

/**
 * Runs `setUp` once for the enclosing file or `describe` block. Each of its tests then starts from
 * a copy of the resulting documents, which include the clock and the providers' records. Calls
 * cannot be nested, and a deleted Auth account is not restored.
 */
export function prepareBackend(setUp: () => Promise<void>): void {
  beforeAll(async () => {
    await clearBackend();
    await setUp();
    const structuredQuery = { from: [{ allDescendants: true }] };
    const response = await callFirestore('POST', `${DOCUMENTS_PATH}:runQuery`, { structuredQuery });
    const rows = (await response.json()) as { document?: StoredDocument }[];
    snapshot = rows.flatMap(({ document }) => document ?? []);
  });
  afterAll(() => {
    snapshot = null;
  });
}

/** Restores the documents of `prepareBackend`, or empties the backend if there are none. */
export async function initializeBackend(): Promise<void> {
  if (!snapshot) return clearBackend();
  await Promise.all([callFirestore('DELETE', `emulator/${DOCUMENTS_PATH}`), clearInbox()]);
  const writes = snapshot.map(({ name, fields }) => ({ update: { name, fields } }));
  await callFirestore('POST', `${DOCUMENTS_PATH}:commit`, { writes });
  await loadClock();
}

async function clearBackend(): Promise<void> {
  await resetBackend();
  // The date must not change in the middle of a test.
  await setClock(new Date().setHours(START_HOUR, 0, 0, 0));
}

async function callFirestore(method: string, path: string, body?: unknown): Promise<Response> {
  const response = await directFetch(`${FIRESTORE_URL}/${path}`, {
    method,
    headers: { Authorization: `Bearer ${OWNER_TOKEN}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
  return response;
}
