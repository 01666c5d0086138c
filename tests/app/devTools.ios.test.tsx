import { screen } from '@testing-library/react-native';

import { callFunction } from '@/services/firebase/firebaseClient';

import { seedBackend } from '../../dev/seed/seedBackend';
import {
  createUser,
  findButton,
  hostChallenge,
  joinAndPay,
  launchSignedIn,
  openTab,
  pressButton,
  readEntry,
  readUser,
} from '../support/app';

test('the seeded login is paid $38 after setting up a bank account', async () => {
  const { users } = await seedBackend();
  await launchSignedIn(users.Maya);

  await openTab('Wallet');
  await pressButton('Set up');
  await pressButton('Finish setup');

  expect(await screen.findByText('+$38.00')).toBeOnTheScreen();
}, 120_000);

test.each([
  { isBackgroundSyncAllowed: true, expectedState: 'won' },
  { isBackgroundSyncAllowed: false, expectedState: 'lost' },
])(
  'passing the cutoff with isBackgroundSyncAllowed $isBackgroundSyncAllowed leaves the entry $expectedState',
  async ({ isBackgroundSyncAllowed, expectedState }) => {
    const user = await createUser('Maya');
    const challenge = await hostChallenge(user);
    await joinAndPay(await createUser('Theo'), challenge);
    const device = await launchSignedIn(user, { isBackgroundSyncAllowed });
    await findButton('8,000 steps a day');
    await device.controls.setDailySteps(9_000);

    await device.controls.advanceClock('cutoff');

    expect((await readEntry(challenge, user)).state).toBe(expectedState);
  },
);

test('requests of an offline device do not reach the backend', async () => {
  const user = await createUser('Maya');
  const device = await launchSignedIn(user);

  device.setOnline(false);

  const profile = { displayName: 'Changed', usualSteps: 1 };
  await expect(callFunction(device.services.firebase, 'updateProfile', profile)).rejects.toThrow();
  expect((await readUser(user)).displayName).toBe('Maya');
});
