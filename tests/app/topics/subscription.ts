import { screen, waitFor } from '@testing-library/react-native';

import { unavailableSubscriptions } from '@/services/production/unavailableProviders';

import { callDevFunction } from '../../../dev/shared/devClient';
import {
  advanceToDay,
  createSteps,
  createUser,
  Device,
  enterText,
  expectCountedSteps,
  expectText,
  getDateFromToday,
  hostChallenge,
  launchSignedIn,
  listChallenges,
  openSetting,
  openStartOption,
  openTab,
  prepareBackend,
  pressButton,
  readUser,
  setSubscriptionStatus,
} from '../../support/app';

let maya;

prepareBackend(async () => {
  maya = await createUser('Maya');
});

async function openSolo(status, state = {}) {
  await setSubscriptionStatus(maya, status);
  const device = await launchSignedIn(maya, state);
  await openStartOption('Go solo');
  return device;
}

test('the paywall has the price and renewal terms, and Restore finds nothing', async () => {
  await openSolo('none');
  await expectText('$4.99 a month', /Renews at \$4\.99 every month until you cancel/);

  await pressButton('Restore purchase');

  await expectText('We found no active subscription to restore.');
});

test('Restore unlocks the form when the store has a subscription', async () => {
  await openSolo('none');
  await expectText('Bet on yourself');
  await callDevFunction('devSetSubscription', { status: 'active', endsAt: null }, maya);

  await pressButton('Restore purchase');

  expect(await screen.findByLabelText('Your stake')).toBeOnTheScreen();
  expect((await readUser(maya)).subscriptionStatus).toBe('active');
});

test('a declined purchase shows the store’s message', async () => {
  await openSolo('canceled', { purchaseOutcome: 'decline' });

  await pressButton('Subscribe');
  await pressButton('Confirm purchase');

  await expectText('Your card was declined.', 'Bet on yourself');
});

test('a past-due subscription unlocks the form once its payment method is updated', async () => {
  await openSolo('past_due');

  await pressButton('Update payment method');
  await pressButton('Update card');

  expect(await screen.findByLabelText('Your stake')).toHaveProp('inputMode', 'decimal');
});

test('Settings follows the provider through all four statuses', async () => {
  const device = await launchSignedIn(maya);
  await openTab('Settings');

  for (const [status, expectedText] of [
    ['none', 'SubscribeOff'],
    ['active', 'Manage or cancelActive'],
    ['past_due', 'Manage or cancelPayment due'],
    ['canceled', 'SubscribeEnded'],
  ]) {
    await device.controls.setSubscriptionStatus(status);
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Stakewalk Solo' })).toHaveTextContent(
        expectedText,
        { exact: false },
      ),
    );
  }
});

test('canceling keeps the subscription active until its end date', async () => {
  await setSubscriptionStatus(maya, 'active');
  await launchSignedIn(maya);

  await openSetting('Manage or cancel');
  await pressButton('Cancel subscription');

  await expectText(/^Ends .*Tap to manage/, 'Active');
});

test('the form takes an own goal and cents, and forfeiture is stated there and at checkout', async () => {
  await openSolo('active');
  await enterText('Or your own goal', '6.500');
  await enterText('Your stake', '37,50');
  await expectText(/Miss any day and you forfeit it to Stakewalk/);

  await pressButton('Continue to pay $37.50');

  await expectText('Pay $37.50', /you forfeit the stake to Stakewalk/);
  expect(await listChallenges()).toMatchObject([
    { goalSteps: 6_500, buyInCents: 3_750, visibility: 'private', startDate: getDateFromToday(1) },
  ]);
});

test('the form refuses a goal and a stake that are out of range', async () => {
  await openSolo('active');
  await enterText('Or your own goal', '999');
  await enterText('Your stake', '1,001');

  await pressButton('Continue');

  await expectText(/Choose a goal from 1,000 to 50,000/, /Choose a stake from \$1 to \$1,000/);
});

test('denied step access blocks a solo challenge before it exists', async () => {
  await openSolo('active', { stepAccess: 'denied' });
  await enterText('Your stake', '37');

  await pressButton('Continue to pay $37');

  await expectText('Open settings');
  expect(await listChallenges()).toEqual([]);
});

test('a lapse leaves a running solo challenge alone, and blocks a new one', async () => {
  await setSubscriptionStatus(maya, 'active');
  const challenge = await hostChallenge(maya, { type: 'solo' });
  await advanceToDay(challenge, 0);

  await openSolo('canceled', createSteps(4_321));

  await expectText('Bet on yourself');
  await expectCountedSteps(challenge, maya, [4_321]);
});

test('without a subscription provider, Solo says so', async () => {
  const device = new Device({ stepAccess: 'granted' });
  await device.storeSession(maya);
  await device.launch({ services: { subscriptions: unavailableSubscriptions } });

  await openStartOption('Go solo');

  await expectText(/Subscriptions aren’t on sale yet/);
});
