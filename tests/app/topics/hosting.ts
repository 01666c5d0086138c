import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import {
  createSteps,
  createUser,
  enterText,
  expectText,
  findButton,
  getDateFromToday,
  launchSignedIn,
  listChallenges,
  payAtCheckout,
  prepareBackend,
  pressButton,
  pressControl,
} from '../../support/app';

let maya;

prepareBackend(async () => {
  maya = await createUser('Maya', { usualSteps: 10_500 });
});

async function openHostForm(state = {}) {
  const device = await launchSignedIn(maya, state);
  await pressButton('Host');
  return device;
}

test('the form creates a public race with the chosen terms, and continues to checkout', async () => {
  await openHostForm();
  await pressControl('radio', 'Step Race');
  await pressControl('radio', '7 days');
  await pressControl('radio', '12,000');
  await pressControl('radio', 'Anyone');
  await pressButton('Raise the buy-in by $5');
  await expectText(/Only first place is paid/, 'Any other place, even if you meet the goal');

  await pressButton('Continue to pay $25');

  await expectText('Pay $25.00');
  expect(await listChallenges()).toMatchObject([
    {
      type: 'race',
      lengthDays: 7,
      goalSteps: 12_000,
      buyInCents: 2_500,
      visibility: 'public',
      startDate: getDateFromToday(1),
    },
  ]);
});

test('the form offers 14 start dates, a number pad and haptics, and mentions no subscription', async () => {
  await openHostForm();

  await pressControl('radio', 'Tomorrow');

  expect(screen.getAllByText(/^(Tomorrow|\w{3} \d+)$/)).toHaveLength(14);
  expect(screen.getByLabelText('Buy-in')).toHaveProp('inputMode', 'numeric');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/subscri/i)).toBeNull();
});

test('an invalid buy-in is refused with its cause', async () => {
  const device = await openHostForm();

  for (const [text, expectedText] of [
    ['501', /from \$5 to \$500/],
    ['20.50', /whole dollars/],
    ['1.000', /read two ways/],
  ]) {
    await enterText('Buy-in', text);
    await pressButton('Continue');
    await expectText(expectedText);
  }

  expect(device.network.listCalls('createChallenge')).toEqual([]);
});

test('leaving with typed text asks first', async () => {
  await openHostForm();
  await enterText('Buy-in', '45');

  await pressButton('Close');
  await pressButton('Keep editing');
  expect(await screen.findByLabelText('Buy-in')).toHaveDisplayValue('45');

  await pressButton('Close');
  await pressButton('Leave');
  await expectText('No challenges yet');
});

test('denied step access blocks hosting before a challenge exists', async () => {
  await openHostForm({ stepAccess: 'denied' });

  await pressButton('Continue to pay $20');

  await expectText('Open settings');
  expect(await listChallenges()).toEqual([]);
});

test('offline, hosting is disabled with the reason', async () => {
  const device = await openHostForm();

  device.setOnline(false);

  await expectText(/Connect to join, host or pay/);
  expect(await findButton('Continue to pay $20')).toBeDisabled();
});

test('with no step history, the usual steps preselect the tier', async () => {
  await openHostForm();

  await expectText(/Once your phone has a week of steps/);
  expect(screen.getByRole('radio', { name: '10,000' })).toBeChecked();
});

test('the step history preselects the tier, and a goal above it gets a warning', async () => {
  await openHostForm(createSteps(0, 8_765));
  await expectText('14 reached 8,000');
  expect(screen.getByRole('radio', { name: '8,000' })).toBeChecked();
  expect(screen.queryByText(/well above your usual day/)).toBeNull();

  await pressControl('radio', '12,000');

  await expectText('0 reached 12,000', /well above your usual day/);
});

test('the step history is neither uploaded nor stored', async () => {
  const device = await openHostForm(createSteps(8_765, 8_765));
  await expectText('14 reached 8,000');

  await pressButton('Continue to pay $20');
  await payAtCheckout();
  await expectText(/You’re in\./);

  await device.quit();
  const bodies = device.network.requests.map(({ body }) => body);
  expect([...bodies, ...device.storageItems.values()].join()).not.toMatch(/[^\w-]8765[^\w-]/);
  expect(device.network.listCalls('submitDayResult')).toEqual([]);
});
