import { createInviteLink } from '@stakewalk/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { DEV_INVITE_BASE_URL } from '../../dev/shared/devApi';
import {
  advanceClockTo,
  allowSteps,
  callAs,
  createGroup,
  createUser,
  Device,
  enterText,
  findButton,
  hostChallenge,
  launchSignedIn,
  listChallenges,
  listEntries,
  listLedgerEvents,
  openTab,
  payAtCheckout,
  pressButton,
  pressControl,
  readChallenge,
  readEntry,
  readUser,
  setPayoutStatus,
  settleGroup,
  signInWithCode,
} from '../support/app';

async function getLedgerAmounts(challenge, kind) {
  const events = (await listLedgerEvents(challenge)).filter((event) => event.kind === kind);
  return Object.fromEntries(events.map((event) => [event.userId ?? 'operator', event.amountCents]));
}

test('acceptance check 1: a new user signs in, completes onboarding and sees an empty Home', async () => {
  await new Device().launch();

  await signInWithCode('new@example.com');

  expect(await screen.findByText('Welcome to Stakewalk')).toBeOnTheScreen();
  await enterText('Display name', 'Maya');
  await enterText('Usual daily steps', '8,000');
  await pressButton('Continue');
  await allowSteps();
  expect(await screen.findByText('No challenges yet')).toBeOnTheScreen();
});

test('acceptance check 2: Join without health permission explains it and opens no payment sheet', async () => {
  const { challenge } = await createGroup(['Maya']);
  await launchSignedIn(await createUser('Theo'), { stepAccess: 'denied' });
  await openTab('Browse');
  await pressButton('8,000 steps a day');

  await pressButton('Join for $20');

  expect(await findButton('Open settings')).toBeOnTheScreen();
  expect(screen.getByText(/can’t count your steps, so you can’t join/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
  expect(await listEntries(challenge)).toHaveLength(1);
});

test('acceptance check 3: hosting an invite-only challenge stakes $20, and Share Invite copies a link', async () => {
  const host = await createUser('Maya');
  await launchSignedIn(host, { paymentOutcome: 'succeed' });

  await pressButton('Host');
  await pressControl('radio', 'Accountability');
  await pressControl('radio', '3 days');
  await enterText('Buy-in', '20');
  await pressControl('radio', 'Invite only');
  await pressButton('Continue to pay $20');
  await payAtCheckout();
  await pressButton('Share Invite');

  expect(await screen.findByText('Invite link copied')).toBeOnTheScreen();
  const challenges = await listChallenges();
  expect(challenges).toMatchObject([
    { type: 'accountability', visibility: 'invite', lengthDays: 3, buyInCents: 2_000 },
  ]);
  const [challenge] = challenges;
  expect(await readEntry(challenge, host)).toMatchObject({ state: 'staked', stakeCents: 2_000 });
  expect(await getStringAsync()).toBe(createInviteLink(DEV_INVITE_BASE_URL, challenge.inviteCode));
});

test('acceptance check 4: an invite link opens its challenge after sign-in, with no subscription prompt', async () => {
  const terms = { visibility: 'invite', goalSteps: 12_000, buyInCents: 3_500 };
  const { challenge } = await createGroup(['Maya'], terms);
  const guest = await createUser('Theo');

  await new Device().launch({ url: createInviteLink(DEV_INVITE_BASE_URL, challenge.inviteCode) });
  await signInWithCode(guest.email);
  await allowSteps();

  expect(await findButton('Join for $35')).toBeEnabled();
  expect(screen.getByText('12,000 steps a day')).toBeOnTheScreen();
  expect(screen.queryByText(/subscri/i)).toBeNull();
});

test('acceptance check 5: two of four miss, so the fee is $4 and each winner is paid $38', async () => {
  const group = await createGroup(['Ana', 'Ben', 'Cleo', 'Dev']);
  const [a, b] = group.users;
  await Promise.all([a, b].map((user) => setPayoutStatus(user, 'active')));

  await settleGroup(group, [
    [8_000, 8_000, 8_000],
    [9_500, 12_000, 8_100],
    [8_000, 7_999, 20_000],
    [3_000, 2_000, 1_000],
  ]);

  expect((await readChallenge(group.challenge)).settlement.forfeitedCents).toBe(4_000);
  expect(await getLedgerAmounts(group.challenge, 'fee')).toEqual({ operator: 400 });
  expect(await getLedgerAmounts(group.challenge, 'payout')).toEqual({
    [a.id]: 3_800,
    [b.id]: 3_800,
  });
  await launchSignedIn(a);
  await openTab('Wallet');
  expect(await screen.findByRole('button', { name: 'Payout' })).toHaveTextContent(/\+\$38\.00/);
});

test('acceptance check 6: the highest total wins a $30 race, and receives $28.50', async () => {
  const group = await createGroup(['Ana', 'Ben', 'Cleo'], { type: 'race', buyInCents: 1_000 });
  const winner = group.users[1];
  await setPayoutStatus(winner, 'active');

  await settleGroup(group, [
    [20_000, 10_000, 10_000],
    [17_000, 17_000, 18_000],
    [1_000, 5_000, 25_000],
  ]);

  expect(await getLedgerAmounts(group.challenge, 'payout')).toEqual({ [winner.id]: 2_850 });
  expect(await getLedgerAmounts(group.challenge, 'fee')).toEqual({ operator: 150 });
  await launchSignedIn(winner);
  await pressButton('3-day Step Race');
  expect(await screen.findByText('You won the race')).toBeOnTheScreen();
  expect(screen.getByText('−$1.50')).toBeOnTheScreen();
});

test('acceptance check 7: a challenge that only the host joined is canceled and refunded at its start', async () => {
  const host = await createUser('Maya');
  const challenge = await hostChallenge(host);

  await advanceClockTo(challenge.startMs);

  expect((await readChallenge(challenge)).state).toBe('canceled');
  expect(await getLedgerAmounts(challenge, 'refund')).toEqual({ [host.id]: 2_000 });
  await launchSignedIn(host);
  await openTab('Wallet');
  expect(await screen.findByRole('button', { name: 'Refund' })).toHaveTextContent(/\+\$20\.00/);
});

test('acceptance check 8: Solo shows the paywall, and accepts a $37 stake after subscribing', async () => {
  const user = await createUser('Maya');
  await launchSignedIn(user);
  await pressButton('Start a challenge');
  await pressButton('Go solo');
  expect(await screen.findByText('Bet on yourself')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your stake')).toBeNull();

  await pressButton('Subscribe');
  await pressButton('Confirm purchase');
  await enterText('Your stake', '37');
  await pressButton('Continue to pay $37');
  await payAtCheckout();

  expect(await screen.findByText(/You’re in\./)).toBeOnTheScreen();
  const [challenge] = await listChallenges();
  expect(await readEntry(challenge, user)).toMatchObject({
    challengeType: 'solo',
    state: 'staked',
    stakeCents: 3_700,
  });
});

test('acceptance check 9: a day with no upload by the cutoff is recorded as 0 and loses', async () => {
  const group = await createGroup(['Maya', 'Theo'], { lengthDays: 1 });
  const absentUser = group.users[1];

  await settleGroup(group, [[9_000], []]);

  expect(await readEntry(group.challenge, absentUser)).toMatchObject({
    state: 'lost',
    dayResults: [{ dayIndex: 0, steps: 0, met: false }],
  });
  await launchSignedIn(absentUser);
  await pressButton('8,000 steps a day');
  expect(await screen.findByText('$20.00 stake forfeited')).toBeOnTheScreen();
  expect(screen.getByLabelText(/: 0 steps, goal missed/)).toBeOnTheScreen();
});

test('acceptance check 10: offline, Home shows cached cards with the sync label, and Join is disabled', async () => {
  const { users, challenge } = await createGroup(['Maya', 'Theo']);
  await advanceClockTo(challenge.startMs);
  const openChallenge = await hostChallenge(users[1], { goalSteps: 12_000 });
  const device = await launchSignedIn(users[0]);
  await findButton('8,000 steps a day');
  await openTab('Browse');
  await findButton('12,000 steps a day');
  await waitFor(() => expect([...device.storageItems.values()].join()).toContain(openChallenge.id));

  device.setOnline(false);
  await device.launch();

  expect(await findButton('8,000 steps a day')).toBeOnTheScreen();
  expect(screen.getByText('Steps will sync when online')).toBeOnTheScreen();
  await openTab('Browse');
  await pressButton('12,000 steps a day');
  expect(await findButton('Join for $20')).toBeDisabled();
});

test('acceptance check 11: a stake in an active challenge blocks deletion, with an explanation', async () => {
  const { users, challenge } = await createGroup(['Maya', 'Theo']);
  await advanceClockTo(challenge.startMs);
  await launchSignedIn(users[0]);
  await openTab('Settings');

  await pressButton('Delete account');

  expect(await screen.findByText('You can’t delete your account yet')).toBeOnTheScreen();
  expect(screen.getByText(/Your \$20 stake is held until the result/)).toBeOnTheScreen();
  await expect(callAs(users[0], 'deleteAccount', {})).rejects.toMatchObject({
    details: { code: 'deletion_blocked' },
  });
  expect((await readUser(users[0])).deletingAt).toBeNull();
});

test('acceptance check 12: a winner with no payout account stays won, and Wallet offers Set up', async () => {
  const group = await createGroup(['Maya', 'Theo'], { lengthDays: 1 });
  const [winner] = group.users;

  await settleGroup(group, [[9_000], [100]]);

  await launchSignedIn(winner);
  await openTab('Wallet');
  expect(await screen.findByText('Add a bank account and we’ll send it.')).toBeOnTheScreen();
  expect(await findButton('Set up')).toBeEnabled();
  expect(await readEntry(group.challenge, winner)).toMatchObject({
    state: 'won',
    payoutCents: 3_800,
  });
});
