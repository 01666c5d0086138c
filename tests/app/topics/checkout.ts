import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { notificationAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { unavailablePayments } from '@/services/production/unavailableProviders';

import {
  advanceClockTo,
  callAs,
  createUser,
  Device,
  expectText,
  findButton,
  hostChallenge,
  launchSignedIn,
  listEntries,
  listLedgerEvents,
  openStartOption,
  openTab,
  payAtCheckout,
  prepareBackend,
  pressButton,
  readEntry,
} from '../../support/app';

let theo, challenge;

prepareBackend(async () => {
  const maya = await createUser('Maya');
  theo = await createUser('Theo');
  challenge = await hostChallenge(maya);
});

async function openDetail() {
  await openTab('Browse');
  await pressButton('8,000 steps a day');
}

async function openCheckout(state = {}) {
  const device = await launchSignedIn(theo, state);
  await openDetail();
  await pressButton('Join for $20');
  await expectText('Stake checkout');
  return device;
}

async function expectOneStake() {
  await expectText(/You’re in\./, 'Your days');
  const events = (await listLedgerEvents(challenge)).filter(({ userId }) => userId === theo.id);
  expect(events).toMatchObject([{ kind: 'stake', amountCents: 2_000 }]);
}

test('Detail shows the terms, the deadlines and every outcome before joining', async () => {
  await launchSignedIn(theo);

  await openDetail();

  await expectText(
    'Join for $20',
    'Accountability',
    'walker',
    'pool',
    '10% fee, from forfeits only',
  );
  await expectText('Joining closes at the start', 'Days end at midnight', /^Sync by .*12:00 PM/);
  await expectText('You finish, 1 of 4 misses', '$26.00', /Stakewalk keeps all stakes/);
  expect(screen.queryByText(/subscri|Who’s in/i)).toBeNull();
});

test('checkout gives the deadlines of another time zone in the user’s own time', async () => {
  const timeZone = 'Pacific/Marquesas';
  const { startMs, cutoffMs } = await hostChallenge(await createUser('Noor'), {
    timeZone,
    goalSteps: 5_000,
  });
  const formatTime = (instantMs) => dayjs(instantMs).format('h:mm A');
  await launchSignedIn(theo);
  await openTab('Browse');
  await pressButton('5,000 steps a day');

  await pressButton('Join for $20');

  await expectText('Stake checkout', 'That’s midnight, Marquesas time');
  await expectText(
    new RegExp(`${formatTime(startMs)}, your time$`),
    /^Days end at \d+:\d+ .M for you/,
    new RegExp(`^Sync by .*${formatTime(cutoffMs)}`),
  );
  expect(screen.queryAllByText(/Samsung Health/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('Contact support on Detail names the challenge', async () => {
  await launchSignedIn(theo);
  await openDetail();

  await pressButton('Contact support');

  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(challenge.id));
});

test('checkout states the outcomes and conditions, and mentions no subscription', async () => {
  await openCheckout();

  await expectText(
    'What you get back',
    'You can’t leave after paying',
    'Winnings need a bank account',
  );
  expect(screen.queryByText(/subscri/i)).toBeNull();
});

test('a decline shows the provider’s message, and Retry stakes once', async () => {
  const device = await openCheckout({ paymentOutcome: 'decline', declineMessage: 'Card expired.' });
  await payAtCheckout();
  await expectText('Card expired.');
  expect(notificationAsync).toHaveBeenLastCalledWith('error');

  device.store.setState({ paymentOutcome: 'succeed' });
  await pressButton('Retry');
  await pressButton('Pay now');

  await expectOneStake();
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
});

test('a timeout before the charge leaves the entry pending, and Retry stakes once', async () => {
  const device = await openCheckout({ paymentOutcome: 'timeout_before' });
  await payAtCheckout();
  await expectText('We’re checking your payment');
  expect((await readEntry(challenge, theo)).state).toBe('pending_payment');

  device.store.setState({ paymentOutcome: 'succeed' });
  await pressButton('Retry');
  await pressButton('Pay now');

  await expectOneStake();
});

test('Retry after a timeout that followed the charge opens no second payment sheet', async () => {
  await openCheckout({ paymentOutcome: 'timeout_after' });
  await payAtCheckout();
  await expectText('We’re checking your payment');

  await pressButton('Retry');

  await expectOneStake();
});

test('a timeout that followed the charge is resolved without a retry', async () => {
  const device = await openCheckout({ paymentOutcome: 'timeout_after' });
  await payAtCheckout();
  await expectText('We’re checking your payment');

  device.reopen();

  await expectOneStake();
});

test('a check that outlasts joining says that nothing was charged', async () => {
  const device = await openCheckout({ paymentOutcome: 'timeout_before' });
  await payAtCheckout();
  await expectText('We’re checking your payment');

  await advanceClockTo(challenge.startMs);
  device.reopen();

  await expectText(/You haven’t been charged/);
  expect(screen.queryByText('Retry')).toBeNull();
});

test('an unpaid entry is finished from Home', async () => {
  await callAs(theo, 'joinChallenge', { challengeId: challenge.id });
  await launchSignedIn(theo);

  await pressButton('Finish paying');
  await payAtCheckout();

  await expectOneStake();
});

test('an unpaid entry is discarded from Home', async () => {
  await callAs(theo, 'joinChallenge', { challengeId: challenge.id });
  await launchSignedIn(theo);

  await pressButton('Discard');
  await pressButton('Discard entry');

  await expectText('No challenges yet');
  expect(await listEntries(challenge)).toHaveLength(1);
});

test('offline, paying is disabled with the reason', async () => {
  const device = await openCheckout();

  device.setOnline(false);

  await expectText(/Connect to join, host or pay/);
  expect(await findButton('Pay $20.00')).toBeDisabled();
});

test('without a payment provider, Join is disabled and Host explains why', async () => {
  const device = new Device({ stepAccess: 'granted' });
  await device.storeSession(theo);
  await device.launch({ services: { payments: unavailablePayments } });

  await openDetail();
  expect(await findButton('Join for $20')).toBeDisabled();
  await pressButton('Back');
  await openStartOption('Host a challenge');

  await expectText('Not available yet', /can’t take payments yet/);
});
