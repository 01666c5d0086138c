import { DAY_MS } from '@stakewalk/domain';
import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceClockTo,
  advanceToDay,
  allowSteps,
  createGroup,
  createSteps,
  expectCountedSteps,
  expectNoText,
  expectStored,
  expectText,
  fakeClock,
  findButton,
  launchSignedIn,
  openSetting,
  prepareBackend,
  pressButton,
  pullToRefresh,
  uploadSteps,
} from '../../support/app';

let maya, theo, challenge;

prepareBackend(async () => {
  ({
    users: [maya, theo],
    challenge,
  } = await createGroup(['Maya', 'Theo']));
  await advanceToDay(challenge, 0);
});

/** Starts the app and waits until the server has counted the first day's 4,000 steps. */
async function launchSynced() {
  const device = await launchSignedIn(maya, createSteps(4_000));
  await expectText(/^Counted at/);
  await expectStored(device, 'health_store');
  return device;
}

describe('syncing', () => {
  test('opening the app uploads one number for each started day', async () => {
    const device = await launchSynced();

    expect(device.network.listCalls('submitDayResult')).toEqual([
      { challengeId: challenge.id, dayIndex: 0, steps: 4_000 },
    ]);
  });

  test.each([
    ['returning to the foreground', (device) => device.reopen()],
    ['pull to refresh', pullToRefresh],
  ])('%s uploads new steps', async (_, startSync) => {
    const device = await launchSynced();
    device.store.setState(createSteps(5_000));

    startSync(device);

    await expectText('5,000 of 8,000 today');
    await expectCountedSteps(challenge, maya, [5_000]);
  });

  test('background sync is registered only while the user has a stake', async () => {
    const device = await launchSynced();
    expect(device.store.getState().isBackgroundSyncEnabled).toBe(true);

    await advanceClockTo(challenge.cutoffMs);
    device.reopen();

    await waitFor(() => expect(device.store.getState().isBackgroundSyncEnabled).toBe(false));
  });

  test('revoked access shows a warning until it is restored', async () => {
    const device = await launchSynced();
    device.store.setState({ stepAccess: 'denied' });
    device.reopen();
    await expectText(/Your steps aren’t being counted.*counts as 0/);

    await pressButton('Fix step access');
    await pressButton('Open settings');
    await pressButton('Turn on steps');
    await pressButton('Done');

    await expectText('4,000 to go');
    await expectNoText(/Your steps aren’t being counted/);
  });

  test('a failed read uploads nothing and offers Retry', async () => {
    const device = await launchSignedIn(maya, { ...createSteps(4_000), isStepReadFailing: true });
    await expectText('We couldn’t read your latest steps');
    expect(device.network.listCalls('submitDayResult')).toEqual([]);

    device.store.setState({ isStepReadFailing: false });
    await pressButton('Retry');

    await expectCountedSteps(challenge, maya, [4_000]);
    await expectNoText('We couldn’t read your latest steps');
  });

  test('a phone with fewer steps shows the server’s total and explains why', async () => {
    await uploadSteps(maya, challenge, [6_000]);

    await launchSignedIn(maya, createSteps(300));

    await expectText('This phone has fewer steps than we counted', '6,000 of 8,000 today');
  });

  test('a total over 100,000 is sent unclamped, and its refusal is shown once', async () => {
    const device = await launchSignedIn(maya, createSteps(100_001));
    await expectText(/We can’t accept more than 100,000 steps/);

    device.store.setState(createSteps(100_002));
    await device.launch();
    await expectStored(device, '"steps":100002');

    expect(screen.queryByText(/We can’t accept/)).toBeNull();
    expect(device.network.listCalls('submitDayResult')).toMatchObject([{ steps: 100_001 }]);
  });

  test("a day that has started only by the phone's clock is refused, with the cause", async () => {
    const device = await launchSynced();
    const clock = { ...fakeClock, now: () => fakeClock.now() + DAY_MS };

    await device.launch({ services: { clock } });

    await expectText(/That day hasn’t started yet/);
  });

  test('What left your phone lists the totals that the server holds', async () => {
    await launchSynced();

    await openSetting('What left your phone');

    await expectText('4,000', /^Sent /);
  });
});

describe('offline', () => {
  async function queueSteps() {
    const device = await launchSynced();
    device.setOnline(false);
    device.store.setState(createSteps(5_000));
    device.reopen();
    await expectStored(device, '"status":"queued"');
    return device;
  }

  test('Home distinguishes the phone’s steps from the counted ones', async () => {
    await queueSteps();

    await expectText('5,000 of 8,000 today', /^4,000 counted at/, 'Steps will sync when online');
  });

  test('the queue survives a restart, and uploads on reconnecting', async () => {
    const device = await queueSteps();
    device.store.setState({ isStepReadFailing: true });
    await device.launch();
    await expectText('5,000 of 8,000 today', 'Steps will sync when online');

    device.setOnline(true);

    await expectCountedSteps(challenge, maya, [5_000]);
  });

  test('a queued total that missed the cutoff is dropped with a message', async () => {
    const device = await queueSteps();
    await advanceClockTo(challenge.cutoffMs);

    device.setOnline(true);

    await expectText(/This challenge has stopped counting steps/);
  });

  test('the next account on the phone neither sees nor uploads the queue', async () => {
    const device = await queueSteps();
    await openSetting('Sign out');
    await expectText(/you’re offline, so your latest steps can’t be counted now/);
    await pressButton('Yes, sign out');
    await expectText('Email me a code');
    device.store.setState(createSteps(700));
    device.setOnline(true);

    await device.controls.signIn(theo.email);
    await allowSteps();

    await expectText('Morning, Theo', '700 of 8,000 today');
    await expectCountedSteps(challenge, theo, [700]);
    await expectCountedSteps(challenge, maya, [4_000]);
  });

  test('Home shows cached cards at launch while every request hangs', async () => {
    const device = await launchSynced();
    await device.quit();
    device.network.stalledUrls = /./;

    await device.launch();

    expect(await findButton('8,000 steps a day')).toHaveTextContent(/4,000 of 8,000 today/);
  });
});

describe('signing out', () => {
  test('warns about the stake, syncs a last time and clears the user’s storage', async () => {
    const device = await launchSynced();
    await openSetting('Sign out');
    await expectText(/You have money on a challenge/);
    device.store.setState(createSteps(5_000));

    await pressButton('Yes, sign out');

    await expectText('Email me a code');
    await expectCountedSteps(challenge, maya, [5_000]);
    await waitFor(() => expect([...device.storageItems].join()).not.toContain(maya.id));
    expect(device.store.getState().isBackgroundSyncEnabled).toBe(false);
  });
});
