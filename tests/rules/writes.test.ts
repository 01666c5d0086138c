import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import { DOCUMENTS, setUpRules } from './rulesFixture';

const listAllowedRoles = setUpRules('demo-rules-writes');

describe.each([
  'users/participant',
  'challenges/public',
  'challenges/public/entries/participant',
  'challenges/public/participants/participant',
  'challenges/invite/invitees/invitee',
  'challengeStats/public',
  'challengeProgress/public',
  'ledgerEvents/stake',
  'operatorFlags/flag',
  'signInCodes/code',
  'inviteCodes/AAAA2222',
  'rateLimits/limit',
  'accountEmails/email',
])('%s', (path) => {
  const data = { ...DOCUMENTS[path] };

  it('has a collection in which nobody can create a document', async () => {
    const roles = await listAllowedRoles((firestore) => setDoc(doc(firestore, `${path}2`), data));
    expect(roles).toEqual([]);
  });

  it('can be updated by nobody', async () => {
    const roles = await listAllowedRoles((firestore) => updateDoc(doc(firestore, path), data));
    expect(roles).toEqual([]);
  });

  it('can be deleted by nobody', async () => {
    expect(await listAllowedRoles((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
  });
});

it.each<[string, (userId: string) => [path: string, data: object]]>([
  ['subscription', (id) => [`users/${id}`, { subscriptionStatus: 'active' }]],
  ['payout status', (id) => [`users/${id}`, { payoutStatus: 'active' }]],
  ['steps', (id) => [`challenges/public/entries/${id}`, { dayResults: [{ steps: 9_000 }] }]],
  ['stake', (id) => [`challenges/public/entries/${id}`, { userId: id, state: 'staked' }]],
  ['race total', (id) => [`challenges/public/participants/${id}`, { totalSteps: 9_000 }]],
  ['invitation', (id) => [`challenges/invite/invitees/${id}`, { userId: id }]],
  ['host role', (id) => ['challenges/public', { hostId: id }]],
])('nobody can set their own %s', async (_, getWrite) => {
  const roles = await listAllowedRoles((firestore, userId) => {
    const [path, data] = getWrite(userId);
    return setDoc(doc(firestore, path), data, { merge: true });
  });
  expect(roles).toEqual([]);
});
