import { screen } from '@testing-library/react-native';

import {
  advanceClockTo,
  advanceToDay,
  createSteps,
  createUsers,
  expectText,
  fakeClock,
  hostGroup,
  launchSignedIn,
  prepareBackend,
  pressButton,
  uploadGroupSteps,
  uploadSteps,
} from '../../support/app';

const NAMES = ['Maya', 'Theo', 'Priya', 'Jonas', 'Amara', 'Luis', 'Noor', 'Keiko', 'Grace'];

let users;

prepareBackend(async () => {
  users = await createUsers(NAMES);
  const [duel, race, five] = await Promise.all([
    hostGroup(users.slice(0, 2), { type: 'race', lengthDays: 7 }),
    hostGroup(users, { type: 'race' }),
    hostGroup(users.slice(2, 7), { goalSteps: 10_000 }),
    hostGroup(users.slice(2, 6), { goalSteps: 5_000 }),
  ]);
  await advanceToDay(race, 1);
  await uploadGroupSteps({ users, challenge: duel }, [[9_000], [7_500]]);
  await uploadGroupSteps(
    { users, challenge: race },
    users.map((_, index) => [9_000 - 1_000 * index]),
  );
  await uploadSteps(users[3], five, [2_000, 100]);
  await advanceClockTo(fakeClock.now() + 3_600_000);
});

async function openChallenge(name, title, state = {}) {
  await launchSignedIn(users[NAMES.indexOf(name)], state);
  await pressButton(title);
}

test('a race of two has a podium, the gap to the lead and the time counted', async () => {
  await openChallenge('Theo', '7-day Step Race');

  expect(
    await screen.findByLabelText(/^Place 1: Maya, total 9,000\. Counted 1 h ago/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Place 2: You, total 7,500/)).toBeOnTheScreen();
  await expectText('1,501 more steps takes the lead', '$38.00');
});

test('a rank beyond the preview is shown, and See all lists everyone', async () => {
  await openChallenge('Grace', '3-day Step Race');

  await expectText('See all 9', 'Keiko');
  expect(screen.root).toHaveTextContent(/9GYouCounted [^,]*1,000/);
  await pressButton('See all 9');
  await expectText('Leaderboard', ...NAMES.slice(0, -1), 'You');
});

test('Home gives the rank in a race, and never says that the goal keeps the stake', async () => {
  await launchSignedIn(users[NAMES.indexOf('Keiko')], createSteps(0, 2_000));

  await expectText('You’re 8th of 9', '2,000 so far. Only first place is paid.');
  expect(screen.queryByText(/in play|Goal met/)).toBeNull();
});

test('five participants get an estimate that counts only synced short days', async () => {
  await openChallenge('Priya', '10,000 steps a day', createSteps(500, 11_000));

  await expectText('If you finish', /^Estimate: 1 of 5 is short so far/, '$24.50');
});

test('four participants get no estimate', async () => {
  await openChallenge('Priya', '5,000 steps a day', createSteps(500, 11_000));

  await expectText('Who’s in', 'Jonas', 'Amara', 'Luis');
  expect(screen.queryByText('If you finish')).toBeNull();
});

test('a day that has not synced is waiting, not missed', async () => {
  await openChallenge('Noor', '10,000 steps a day', { isStepReadFailing: true });

  expect(await screen.findByLabelText(/: waiting to sync$/)).toBeOnTheScreen();
});
