import { fireEvent, screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/services/paging';

import {
  createUser,
  createUsers,
  expectText,
  findButton,
  getDateFromToday,
  hostChallenge,
  hostGroup,
  launchSignedIn,
  openTab,
  prepareBackend,
  pressButton,
  pressControl,
} from '../../support/app';

const CARD_TITLE = /steps a day$/;

function listCardTitles() {
  return screen.queryAllByText(CARD_TITLE).map((title) => title.props.children);
}

async function openBrowse(user) {
  await launchSignedIn(user);
  await openTab('Browse');
}

describe('with a few challenges', () => {
  let theo;

  prepareBackend(async () => {
    const maya = await createUser('Maya');
    theo = await createUser('Theo');
    await hostChallenge(maya, { goalSteps: 5_000, startDate: getDateFromToday(3) });
    await hostGroup([maya, theo], { goalSteps: 12_000, lengthDays: 7 });
    await hostChallenge(maya, { goalSteps: 10_000, lengthDays: 7, startDate: getDateFromToday(2) });
    await hostChallenge(maya, { visibility: 'invite' });
  });

  beforeEach(async () => {
    await openBrowse(theo);
    await expectText('5,000 steps a day');
  });

  test('public challenges are listed soonest first', () => {
    expect(listCardTitles()).toEqual([
      '12,000 steps a day',
      '10,000 steps a day',
      '5,000 steps a day',
    ]);
  });

  test('a joined challenge is marked', async () => {
    expect(await findButton('Joined')).toHaveTextContent(/12,000 steps a day/);
  });

  test('length and goal filters combine', async () => {
    await pressButton('Any length');
    await pressControl('radio', '7 days');
    await pressControl('radio', '10,000');
    await pressButton('Show challenges');

    await expectText('10,000 steps a day');
    expect(listCardTitles()).toEqual(['10,000 steps a day']);
  });

  test('filters that match nothing can be cleared', async () => {
    await pressButton('Any goal');
    await pressControl('radio', '8,000');
    await pressButton('Show challenges');
    await expectText('No challenges match');

    await pressButton('Clear filters');

    await expectText('5,000 steps a day');
  });
});

test('an empty list offers hosting', async () => {
  await openBrowse(await createUser('Theo'));

  await expectText('Nothing open right now', 'Host a challenge');
});

test('the end of the list loads the next page', async () => {
  const users = await createUsers(['Maya', 'Theo', 'Noor', 'Omar']);
  await Promise.all(
    users.map(async (host) => {
      for (let index = 0; index < PAGE_SIZE / users.length; index++) await hostChallenge(host);
    }),
  );
  await hostChallenge(users[0], { goalSteps: 12_000, startDate: getDateFromToday(2) });
  await openBrowse(await createUser('Sam'));
  const [firstTitle] = await screen.findAllByText(CARD_TITLE);
  expect(screen.queryByText('12,000 steps a day')).toBeNull();

  fireEvent(firstTitle, 'endReached');

  await expectText('12,000 steps a day');
  expect(listCardTitles()).toHaveLength(PAGE_SIZE + 1);
});
