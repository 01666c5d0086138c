import { screen } from '@testing-library/react-native';

import {
  advanceToDay,
  createGroup,
  createSteps,
  expectCountedSteps,
  expectText,
  findButton,
  launchSignedIn,
  prepareBackend,
  pressButton,
  readEntry,
} from '../../support/app';

let maya, challenge;

prepareBackend(async () => {
  ({
    users: [maya],
    challenge,
  } = await createGroup(['Maya', 'Theo']));
});

async function launchOnDay(dayIndex, todaySteps, pastSteps) {
  await advanceToDay(challenge, dayIndex);
  return launchSignedIn(maya, createSteps(todaySteps, pastSteps));
}

test('before the start, the hero shows what is next', async () => {
  await launchSignedIn(maya);

  await expectText('Up next', 'Starts tomorrow', 'Upcoming');
});

test('below the goal, the hero shows the steps, walking time and time left', async () => {
  await launchOnDay(0, 5_500, 0);

  await expectText(
    '2,500 to go',
    /About 25 minutes of walking keeps your \$20/,
    /^1\d h \d+ min left/,
  );
  expect(screen.getByRole('img', { name: '5,500 of 8,000 today' })).toBeOnTheScreen();
  expect(await findButton('8,000 steps a day')).toHaveTextContent(
    /\$20.*5,500 of 8,000 today.*3 days left/,
  );
  expect(screen.queryByText(/After your last walk/)).toBeNull();
});

test('at the goal, the hero says that it is met', async () => {
  await launchOnDay(0, 8_000, 0);

  await expectText('Goal met');
});

test('after a short day, the hero and the day grid name it', async () => {
  await launchOnDay(1, 100, 7_999);
  await expectText(/fell short$/);

  await pressButton('8,000 steps a day');

  expect(await screen.findByLabelText(/: 7,999 steps, goal missed/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/: 100 steps, in progress/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/: not started/)).toBeOnTheScreen();
});

test('on the last day, Home and Detail give the cutoff and the reminder to sync', async () => {
  await launchOnDay(2, 100, 9_000);
  await expectText(/^Sync by .*12:00 PM/, /After your last walk, sync your watch/);

  await pressButton('8,000 steps a day');

  await expectText('Your days', /After your last walk, sync your watch/);
});

test('Confirm my steps syncs first, and then makes the entry final', async () => {
  const device = await launchOnDay(3, 0, 7_000);
  await expectCountedSteps(challenge, maya, [7_000, 7_000, 7_000]);
  await pressButton('Confirm my steps');
  device.store.setState(createSteps(0, 7_500));

  await pressButton('Yes, these are final');

  await expectText('Your steps are confirmed.', /Nothing more to do/);
  await expectCountedSteps(challenge, maya, [7_500, 7_500, 7_500]);
  expect((await readEntry(challenge, maya)).isFinal).toBe(true);
});

test('Confirm my steps confirms nothing if the steps cannot be read', async () => {
  const device = await launchOnDay(3, 0, 7_000);
  await pressButton('Confirm my steps');
  device.store.setState({ isStepReadFailing: true });

  await pressButton('Yes, these are final');

  await expectText(/so nothing was confirmed/);
  expect((await readEntry(challenge, maya)).isFinal).toBe(false);
});
