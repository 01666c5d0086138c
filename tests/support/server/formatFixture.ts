import type { Challenge, Entry, User } from '@stakewalk/domain';

import fixture from '../../fixtures/firestoreFormat1.json';
import { services, setTime } from './testServer';

const documents: Record<string, unknown> = fixture.documents;

function listFixtureDocuments<Data>(pathPattern: RegExp): Data[] {
  return Object.entries(documents).flatMap(([path, data]) =>
    pathPattern.test(path) ? [data as Data] : [],
  );
}

export const FIXTURE_USERS = listFixtureDocuments<User>(/^users\//);
export const FIXTURE_CHALLENGES = listFixtureDocuments<Challenge>(/^challenges\/[^/]+$/);
export const FIXTURE_ENTRIES = listFixtureDocuments<Entry>(/\/entries\//);

/** Stores the format 1 documents and the provider's records, and sets the clock to their time. */
export async function loadFormatFixture(): Promise<void> {
  const batch = services.firestore.batch();
  for (const [path, data] of Object.entries({ ...documents, ...fixture.providerRecords })) {
    batch.create(services.firestore.doc(path), data);
  }
  await batch.commit();
  setTime(fixture.nowMs);
}

/** Each user of the fixture has one entry, and a display name that describes it. */
export function getFixtureMember(displayName: string) {
  const user = FIXTURE_USERS.find((candidate) => candidate.displayName === displayName);
  const entry = FIXTURE_ENTRIES.find(({ userId }) => userId === user?.id);
  const challenge = FIXTURE_CHALLENGES.find(({ id }) => id === entry?.challengeId);
  if (!user || !entry || !challenge) throw new Error(`The fixture has no user ${displayName}`);
  return { user, entry, challenge };
}
