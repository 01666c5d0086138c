import {
  getUserStorageKey,
  PENDING_INVITE_CODE_KEY,
  SIGNED_IN_USER_ID_KEY,
} from '@/services/userStorage';

import fixture from '../../fixtures/phoneStorageFormat1.json';
import {
  advanceToDay,
  allowSteps,
  createGroup,
  createSteps,
  Device,
  expectCountedSteps,
  expectText,
  hostChallenge,
  prepareBackend,
  setClock,
} from '../../support/app';

const FIXTURE_USER_ID = fixture['stakewalk:v1:signedInUserId'];
const [FIXTURE_TOTAL] = fixture[`stakewalk:v1:${FIXTURE_USER_ID}:dayTotals`];

let maya, challenge, openChallenge;

// The backend as it was when the app wrote the fixture.
prepareBackend(async () => {
  await setClock(Date.parse('2027-01-04T10:00:00Z'));
  const group = await createGroup(['Maya', 'Theo'], { timeZone: 'UTC' });
  ({
    users: [maya],
    challenge,
  } = group);
  await advanceToDay(challenge, 1);
  openChallenge = await hostChallenge(group.users[1], { goalSteps: 12_000, timeZone: 'UTC' });
});

/** A signed-in phone with the fixture's items, in which the backend's ids replace the fixture's. */
async function createFixtureDevice(state) {
  const device = new Device({ stepAccess: 'granted' });
  await device.storeSession(maya);
  device.store.setState(state);
  const json = JSON.stringify(fixture)
    .replaceAll(FIXTURE_USER_ID, maya.id)
    .replaceAll(FIXTURE_TOTAL.challengeId, challenge.id)
    .replaceAll(fixture['stakewalk:v1:pendingInviteCode'], openChallenge.inviteCode);
  for (const [key, value] of Object.entries(JSON.parse(json))) {
    device.storageItems.set(key, JSON.stringify(value));
  }
  return device;
}

test('format 1 restores the cache offline, and its invite and queue complete online', async () => {
  const device = await createFixtureDevice({ isOnline: false, isStepReadFailing: true });
  await device.launch();
  await expectText(/Connect to open this invite/);

  device.setOnline(true);

  await expectText('12,000 steps a day', 'Join for $20');
  await expectCountedSteps(challenge, maya, [8_214, 4_321]);
});

test('format 1 shows the cached card with its queued total offline', async () => {
  const device = await createFixtureDevice({ isOnline: false, isStepReadFailing: true });
  device.storageItems.delete(PENDING_INVITE_CODE_KEY);

  await device.launch();

  await expectText('4,321 of 8,000 today', 'Not counted yet');
});

test.each([
  ['invalid JSON', '{"timestamp":'],
  ['an object of the wrong shape', '{"timestamp":1,"buster":"","clientState":{"queries":[7]}}'],
  ['an array of the wrong shape', '[{"steps":"many"}]'],
])('with %s in every item, consent is asked and the totals are read again', async (_, value) => {
  const device = await createFixtureDevice(createSteps(4_500, 9_000));
  const userKeys = ['queryCache', 'dayTotals', 'stepConsent'].map((name) =>
    getUserStorageKey(maya.id, name),
  );
  for (const key of [SIGNED_IN_USER_ID_KEY, PENDING_INVITE_CODE_KEY, ...userKeys]) {
    device.storageItems.set(key, value);
  }

  await device.launch();
  await allowSteps();

  await expectCountedSteps(challenge, maya, [9_000, 4_500]);
});

test.each(['challenge', 'dayResults', 'displayName', 'pages'])(
  'a query cache without its field %s is discarded',
  async (fieldName) => {
    const device = await createFixtureDevice(createSteps(4_500, 9_000));
    const key = getUserStorageKey(maya.id, 'queryCache');
    device.storageItems.set(
      key,
      device.storageItems.get(key).replaceAll(`"${fieldName}":`, '"other":'),
    );
    device.storageItems.delete(PENDING_INVITE_CODE_KEY);

    await device.launch();

    await expectText('4,500 of 8,000 today');
  },
);
