import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { MIN_PARTICIPANT_COUNT_FOR_ESTIMATE } from '@stakewalk/domain';
import { doc, type Firestore, setLogLevel, writeBatch } from 'firebase/firestore';

import { recordProject } from '../../dev/scripts/indexes/projectLog';

/**
 * - `stranger`: has an account and no relation to any challenge.
 * - `invitee`: has presented the code of `invite`.
 * - `unpaid`, `participant`, `refunded`: have such an entry in `public` and `invite`.
 * - `host`: hosts and has staked in every challenge.
 * - `deleted`: still has a token and a staked entry, but no user document.
 * - `password`: has the id of `participant`, with a token from another sign-in provider.
 */
export const MEMBERS = [
  'stranger',
  'invitee',
  'unpaid',
  'participant',
  'refunded',
  'host',
] as const;
const ROLES = [...MEMBERS, 'signedOut', 'deleted', 'password'] as const;
export type Role = (typeof ROLES)[number];

const ENTRY_STATES = {
  unpaid: 'pending_payment',
  participant: 'staked',
  refunded: 'refunded',
  host: 'staked',
  deleted: 'staked',
};

function createDocuments(): Record<string, object> {
  const documents: Record<string, object> = {
    'challenges/public': { visibility: 'public', hostId: 'host', isListed: true, startMs: 2 },
    'challenges/unlisted': { visibility: 'public', hostId: 'host', isListed: false, startMs: 2 },
    'challenges/invite': { visibility: 'invite', hostId: 'host', isListed: false, startMs: 2 },
    'challenges/solo': { visibility: 'private', hostId: 'host', isListed: false, startMs: 2 },
    'challenges/invite/invitees/invitee': { userId: 'invitee' },
    'challengeStats/public': { participantCount: MIN_PARTICIPANT_COUNT_FOR_ESTIMATE },
    'challengeStats/invite': { participantCount: MIN_PARTICIPANT_COUNT_FOR_ESTIMATE - 1 },
    'challengeProgress/public': { shortCount: 1 },
    'challengeProgress/invite': { shortCount: 1 },
    'ledgerEvents/stake': { userId: 'participant', at: 1 },
    'ledgerEvents/fee': { userId: null, at: 1 },
    'operatorFlags/flag': { userId: 'participant' },
    'signInCodes/code': { codeHash: 'hash' },
    'inviteCodes/AAAA2222': { challengeId: 'invite' },
    'rateLimits/limit': { eventTimesMs: [] },
    'accountEmails/email': { userId: 'participant' },
  };
  for (const userId of MEMBERS) documents[`users/${userId}`] = { id: userId };
  for (const challengeId of ['public', 'invite']) {
    for (const [userId, state] of Object.entries(ENTRY_STATES)) {
      documents[`challenges/${challengeId}/entries/${userId}`] = { userId, state };
    }
    documents[`challenges/${challengeId}/participants/participant`] = { totalSteps: 1 };
  }
  return documents;
}

export const DOCUMENTS = createDocuments();

/** Loads the rules and the documents. The result lists the roles that an operation succeeds for. */
export function setUpRules(projectId: string) {
  let environment: RulesTestEnvironment;
  let clients: [Role, Firestore][];

  function createClient(role: Role): Firestore {
    const context =
      role === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(role === 'password' ? 'participant' : role, {
            firebase: { sign_in_provider: role === 'password' ? 'password' : 'custom' },
          });
    return context.firestore() as unknown as Firestore;
  }

  beforeAll(async () => {
    // The SDK logs every denied request.
    setLogLevel('silent');
    recordProject(projectId);
    const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore() as unknown as Firestore;
      const batch = writeBatch(firestore);
      for (const [name, data] of Object.entries(DOCUMENTS)) batch.set(doc(firestore, name), data);
      await batch.commit();
    });
    clients = ROLES.map((role) => [role, createClient(role)]);
  });

  afterAll(() => environment.cleanup());

  return async function listAllowedRoles(
    operation: (firestore: Firestore, userId: string) => Promise<unknown>,
  ): Promise<Role[]> {
    const results = await Promise.all(
      clients.map(async ([role, firestore]) => {
        try {
          await operation(firestore, role === 'password' ? 'participant' : role);
          return [role];
        } catch (error) {
          if ((error as { code?: string }).code === 'permission-denied') return [];
          throw error;
        }
      }),
    );
    return results.flat();
  };
}
