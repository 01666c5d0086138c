import {
  and,
  collection,
  collectionGroup,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  or,
  orderBy,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';

import { MEMBERS, type Role, setUpRules } from './rulesFixture';

const listAllowedRoles = setUpRules('demo-rules-reads');

const INVITED: Role[] = ['invitee', 'unpaid', 'participant', 'refunded', 'host'];
const PAID: Role[] = ['participant', 'refunded', 'host'];

function listAllowedToQuery(path: string, ...constraints: QueryConstraint[]) {
  return listAllowedRoles((firestore) =>
    getDocsFromServer(query(collection(firestore, path), ...constraints)),
  );
}

describe('get', () => {
  it.each<[string, readonly Role[]]>([
    ['users/participant', ['participant']],
    ['users/deleted', ['deleted']],
    ['challenges/public', MEMBERS],
    ['challenges/unlisted', MEMBERS],
    ['challenges/invite', INVITED],
    ['challenges/solo', ['host']],
    ['challenges/missing', []],
    ['challengeStats/public', MEMBERS],
    ['challengeStats/unlisted', MEMBERS],
    ['challengeStats/invite', INVITED],
    ['challengeStats/solo', ['host']],
    ['challengeProgress/public', PAID],
    ['challengeProgress/invite', []],
    ['challenges/public/entries/participant', ['participant']],
    ['challenges/public/entries/stranger', ['stranger']],
    ['challenges/public/entries/deleted', []],
    ['challenges/public/participants/participant', PAID],
    ['challenges/invite/participants/participant', PAID],
    ['challenges/invite/invitees/invitee', []],
    ['ledgerEvents/stake', ['participant']],
    ['ledgerEvents/fee', []],
    ['operatorFlags/flag', []],
    ['signInCodes/code', []],
    ['inviteCodes/AAAA2222', []],
    ['rateLimits/limit', []],
    ['accountEmails/email', []],
  ])('%s is open to %j', async (path, expected) => {
    const roles = await listAllowedRoles((firestore) => getDocFromServer(doc(firestore, path)));
    expect(roles).toEqual(expected);
  });
});

describe('an unfiltered list', () => {
  it.each([
    'users',
    'challenges',
    'challengeStats',
    'challengeProgress',
    'challenges/public/entries',
    'challenges/invite/invitees',
    'ledgerEvents',
    'operatorFlags',
    'signInCodes',
    'inviteCodes',
    'rateLimits',
    'accountEmails',
  ])('of %s is open to nobody', async (path) => {
    expect(await listAllowedToQuery(path)).toEqual([]);
  });

  it.each(['entries', 'participants', 'invitees'])(
    'of the collection group %s is open to nobody',
    async (id) => {
      const roles = await listAllowedRoles((firestore) =>
        getDocsFromServer(collectionGroup(firestore, id)),
      );
      expect(roles).toEqual([]);
    },
  );
});

describe('challenges', () => {
  it.each([
    ['no filter', []],
    ['a length', [where('lengthDays', '==', 7)]],
    ['a goal', [where('goalSteps', '==', 8_000)]],
    ['both filters', [where('lengthDays', '==', 7), where('goalSteps', '==', 8_000)]],
  ])('can be browsed with %s by every account', async (_, filters) => {
    const roles = await listAllowedToQuery(
      'challenges',
      where('isListed', '==', true),
      ...filters,
      where('startMs', '>', 1),
      orderBy('startMs'),
      orderBy(documentId()),
      limit(20),
    );
    expect(roles).toEqual(MEMBERS);
  });

  it.each([
    ['inviteCode', 'AAAA2222'],
    ['visibility', 'invite'],
    ['isListed', false],
  ])('cannot be searched by %s', async (fieldName, value) => {
    expect(await listAllowedToQuery('challenges', where(fieldName, '==', value))).toEqual([]);
  });
});

describe('the entries of a user', () => {
  it('can be listed as current by that user alone', async () => {
    const filter = and(
      where('userId', '==', 'participant'),
      or(where('resultSeenAt', '==', null), where('state', 'in', ['staked', 'won'])),
    );
    const roles = await listAllowedRoles((firestore) =>
      getDocsFromServer(query(collectionGroup(firestore, 'entries'), filter)),
    );
    expect(roles).toEqual(['participant']);
  });

  it('can be paged by every account for itself', async () => {
    const roles = await listAllowedRoles((firestore, userId) =>
      getDocsFromServer(
        query(
          collectionGroup(firestore, 'entries'),
          where('userId', '==', userId),
          orderBy('joinedAt', 'desc'),
          orderBy('id', 'desc'),
        ),
      ),
    );
    expect(roles).toEqual(MEMBERS);
  });
});

describe('a list filtered by the id of a user', () => {
  it.each(['challenges/public/entries', 'challenges/invite/entries'])(
    'of %s is open to that user alone',
    async (path) => {
      expect(await listAllowedToQuery(path, where('userId', '==', 'participant'))).toEqual([
        'participant',
      ]);
    },
  );

  it.each(['challenges/invite/invitees', 'operatorFlags', 'accountEmails'])(
    'of %s is open to nobody',
    async (path) => {
      expect(await listAllowedToQuery(path, where('userId', '==', 'participant'))).toEqual([]);
    },
  );

  it.each(['participants', 'invitees'])(
    'of the collection group %s is open to nobody',
    async (id) => {
      const roles = await listAllowedRoles((firestore, userId) =>
        getDocsFromServer(query(collectionGroup(firestore, id), where('userId', '==', userId))),
      );
      expect(roles).toEqual([]);
    },
  );
});

describe('participants', () => {
  const path = 'challenges/public/participants';

  it.each([
    ['total', [orderBy('totalSteps', 'desc'), orderBy('countedAt'), orderBy(documentId())]],
    ['joining time', [orderBy('joinedAt'), orderBy(documentId())]],
  ])('can be listed by %s by those who paid', async (_, constraints) => {
    expect(await listAllowedToQuery(path, ...constraints)).toEqual(PAID);
  });

  it('can be counted by those who paid', async () => {
    const roles = await listAllowedRoles((firestore) =>
      getCountFromServer(query(collection(firestore, path), where('totalSteps', '>', 0))),
    );
    expect(roles).toEqual(PAID);
  });
});

describe('ledger events', () => {
  const order = [orderBy('at', 'desc'), orderBy(documentId(), 'desc')];

  it('can be paged by their owner alone', async () => {
    const filter = where('userId', '==', 'participant');
    expect(await listAllowedToQuery('ledgerEvents', filter, ...order)).toEqual(['participant']);
  });

  it('of the operator are open to nobody', async () => {
    const filter = where('userId', '==', null);
    expect(await listAllowedToQuery('ledgerEvents', filter, ...order)).toEqual([]);
  });
});
