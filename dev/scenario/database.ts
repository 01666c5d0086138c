import type { Challenge, Entry, LedgerEvent, User } from '@stakewalk/domain';
import { collection, query, where } from 'firebase/firestore/lite';

import { findDocument, listDocuments } from '@/services/firebase/documents';

import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../shared/devApi';
import { directFetch } from '../shared/directFetch';
import { getOwnerClient, OWNER_TOKEN } from '../shared/emulatorClient';
import { loadClock } from '../shared/fakeClock';
import { clearInbox } from '../shared/inboxClient';

type Identified = { id: string };

/** Deletes every account, document and message, which also resets the clock and the providers. */
export async function resetBackend(): Promise<void> {
  const project = `emulator/v1/projects/${DEV_PROJECT_ID}`;
  await Promise.all([
    deleteResource(`http://${DEV_HOST}:${DEV_PORTS.auth}/${project}/accounts`),
    deleteResource(
      `http://${DEV_HOST}:${DEV_PORTS.firestore}/${project}/databases/(default)/documents`,
    ),
    clearInbox(),
  ]);
  await loadClock();
}

export function readUser(user: Identified): Promise<User> {
  return readDocument(`users/${user.id}`);
}

export function readChallenge(challenge: Identified): Promise<Challenge> {
  return readDocument(`challenges/${challenge.id}`);
}

export function readEntry(challenge: Identified, user: Identified): Promise<Entry> {
  return readDocument(`challenges/${challenge.id}/entries/${user.id}`);
}

export function listChallenges(): Promise<Challenge[]> {
  return listDocuments(collection(getOwnerClient().firestore, 'challenges'));
}

export function listEntries(challenge: Identified): Promise<Entry[]> {
  return listDocuments(
    collection(getOwnerClient().firestore, `challenges/${challenge.id}/entries`),
  );
}

/** Oldest first. */
export async function listLedgerEvents(challenge: Identified): Promise<LedgerEvent[]> {
  const ledger = collection(getOwnerClient().firestore, 'ledgerEvents');
  const events = await listDocuments<LedgerEvent>(
    query(ledger, where('challengeId', '==', challenge.id)),
  );
  return events.sort((a, b) => a.at - b.at);
}

async function readDocument<Data>(path: string): Promise<Data> {
  const data = await findDocument<Data>(getOwnerClient(), path);
  if (!data) throw new Error(`Document ${path} does not exist`);
  return data;
}

async function deleteResource(url: string): Promise<void> {
  const headers = { Authorization: `Bearer ${OWNER_TOKEN}` };
  const response = await directFetch(url, { method: 'DELETE', headers });
  if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
}
