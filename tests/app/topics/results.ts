import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { callDevFunction } from '../../../dev/shared/devClient';
import {
  advanceClockTo,
  advanceToDay,
  callAs,
  createGroup,
  createUser,
  expectText,
  hostGroup,
  launchSignedIn,
  openSetting,
  prepareBackend,
  pressButton,
  setClock,
  setPayoutStatus,
  setSubscriptionStatus,
  uploadGroupSteps,
} from '../../support/app';

const MET = [9_000];
const MISSED = [100];

/** The first of each `dailySteps` belongs to the user. */
const ENDINGS = [
  {
    name: 'won',
    terms: { buyInCents: 2_000 },
    dailySteps: [MET, MISSED],
    card: /You finished/,
    expectedTexts: [
      'You met your goal',
      '−$2.00',
      '$18.00',
      'Paid to you',
      /^Sent to your bank on/,
    ],
  },
  {
    name: 'everyone finished',
    terms: { buyInCents: 1_500 },
    dailySteps: [MET, MET],
    card: /Everyone finished/,
    expectedTexts: [/All stakes go back in full/, '$15.00', /^Refunded on/],
  },
  {
    name: 'lost',
    terms: { buyInCents: 2_500 },
    dailySteps: [MISSED, MET],
    card: /Goal missed/,
    expectedTexts: [/went to those who finished/, '−$2.50', '$22.50'],
  },
  {
    name: 'nobody finished',
    terms: { buyInCents: 1_100 },
    dailySteps: [MISSED, MISSED],
    card: /Nobody finished/,
    expectedTexts: ['Kept by Stakewalk', '−$22.00'],
  },
  {
    name: 'race won',
    terms: { type: 'race', buyInCents: 1_000, goalSteps: 12_000 },
    dailySteps: [MET, MISSED],
    card: /First place/,
    expectedTexts: ['You won the race', '−$1.00', '$19.00'],
  },
  {
    name: 'race lost',
    terms: { type: 'race', buyInCents: 500 },
    dailySteps: [MET, [9_001]],
    card: /Not first/,
    expectedTexts: [/Someone else walked further/, '$5.00 stake forfeited'],
  },
  {
    name: 'race tie lost',
    terms: { type: 'race', buyInCents: 600 },
    dailySteps: [[], [0]],
    card: /Not first/,
    expectedTexts: [/A tie goes to whoever synced their last day first/],
  },
  {
    name: 'race split',
    terms: { type: 'race', buyInCents: 700 },
    dailySteps: [[], []],
    card: /Shared first/,
    expectedTexts: ['You tied for first', 'Prize, split 2 ways', '$6.65'],
  },
  {
    name: 'solo met',
    terms: { type: 'solo', buyInCents: 3_700 },
    dailySteps: [MET],
    card: /You finished/,
    expectedTexts: [/Your whole stake comes back/, /^Refunded on/],
  },
  {
    name: 'solo missed',
    terms: { type: 'solo', buyInCents: 1_250 },
    dailySteps: [MISSED],
    card: /Goal missed/,
    expectedTexts: [/your stake is forfeited to Stakewalk/, '−$12.50'],
  },
  {
    name: 'too few joined',
    terms: { buyInCents: 3_000 },
    dailySteps: [[]],
    card: /Nobody else joined/,
    expectedTexts: ['Challenge canceled', '$30.00', /^Refunded on/],
  },
];

describe('every ending', () => {
  const usersByEnding = {};

  prepareBackend(async () => {
    const rival = await createUser('Theo');
    const groups = [];
    for (const [index, { name, terms, dailySteps }] of ENDINGS.entries()) {
      const user = await createUser(`Walker${index}`);
      if (name.endsWith('won')) await setPayoutStatus(user, 'active');
      if (terms.type === 'solo') await setSubscriptionStatus(user, 'active');
      const users = [user, rival].slice(0, dailySteps.length);
      groups.push({
        users,
        dailySteps,
        challenge: await hostGroup(users, { lengthDays: 1, ...terms }),
      });
      usersByEnding[name] = user;
    }
    await advanceToDay(groups[0].challenge, 0);
    await Promise.all(groups.map((group) => uploadGroupSteps(group, group.dailySteps)));
    await advanceClockTo(groups[0].challenge.cutoffMs);
  });

  test.each(ENDINGS)(
    '$name has its own card and receipt',
    async ({ name, card, expectedTexts }) => {
      await launchSignedIn(usersByEnding[name]);

      await pressButton(card);

      await expectText('Result', ...expectedTexts);
    },
  );

  test('a result leaves Home once it is seen, and stays under Past challenges', async () => {
    await launchSignedIn(usersByEnding.lost);
    await expectText('New results');
    await pressButton(/Goal missed/);
    await pressButton('Back');
    await expectText('No challenges yet');

    await openSetting('Past challenges');
    await pressButton(/Goal missed/);

    await expectText(/went to those who finished/);
  });

  test('Contact support on a result names the challenge', async () => {
    await launchSignedIn(usersByEnding.lost);
    await pressButton(/Goal missed/);

    await pressButton('Contact support');

    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/challenge%20[\da-f-]{36}$/));
  });

  test('a rematch opens the form with the same terms', async () => {
    await launchSignedIn(usersByEnding['race won']);
    await pressButton(/First place/);

    await pressButton('Host a rematch');

    await expectText('Continue to pay $10');
    for (const name of ['Step Race', '1 day', '12,000', 'Anyone']) {
      expect(screen.getByRole('radio', { name })).toBeChecked();
    }
  });
});

test('a payment that arrives after the start is shown as refunded', async () => {
  const { challenge } = await createGroup(['Maya', 'Theo']);
  const noor = await createUser('Noor');
  const { entryId } = await callAs(noor, 'joinChallenge', { challengeId: challenge.id });
  await setClock(challenge.startMs + 60_000);
  await callDevFunction('devPayStake', { entryId, outcome: { kind: 'succeed' } });
  await advanceToDay(challenge, 0);
  await launchSignedIn(noor);

  await pressButton(/^Refunded ·/);

  await expectText('You weren’t entered', '$20.00');
});
