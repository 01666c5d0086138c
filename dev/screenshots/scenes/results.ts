import {
  advanceClockTo,
  callAs,
  type ChallengeOptions,
  createUser,
  hostGroup,
  type ScenarioUser,
  setClock,
  setPayoutStatus,
  setSubscriptionStatus,
  uploadSteps,
} from '../../scenario';
import { callDevFunction } from '../../shared/devClient';
import { createOthers, getSceneMs, type Scene, signInWithSteps } from '../scene';

const MET = [11_204, 13_870, 10_315];
const MISSED = [9_420, 6_140, 8_610];

interface Ending {
  stateName: string;
  /** The accessible name of the result's card. */
  cardName: RegExp;
  expectedText: string;
  options: ChallengeOptions;
  /** One list per participant, the signed-in user's first. */
  dailySteps: number[][];
}

const ENDINGS: Ending[] = [
  {
    stateName: 'result-won',
    cardName: /You finished.*\$38\.00/,
    expectedText: 'You met all 3 days',
    options: {},
    dailySteps: [MET, MET, MISSED, MISSED],
  },
  {
    stateName: 'result-everyone-finished',
    cardName: /Everyone finished/,
    expectedText: 'Every walker met every day',
    options: { buyInCents: 1_500 },
    dailySteps: [MET, MET],
  },
  {
    stateName: 'result-lost',
    cardName: /Goal missed.*\$25\.00/,
    expectedText: 'went to those who finished',
    options: { buyInCents: 2_500 },
    dailySteps: [MISSED, MET, MET, MET, MET],
  },
  {
    stateName: 'result-nobody-finished',
    cardName: /Nobody finished/,
    expectedText: 'No walker met every day',
    options: { buyInCents: 1_000 },
    dailySteps: [MISSED, MISSED],
  },
  {
    stateName: 'result-race-won',
    cardName: /First place/,
    expectedText: 'You won the race',
    options: { type: 'race', buyInCents: 1_000 },
    dailySteps: [MET, MISSED],
  },
  {
    stateName: 'result-race-lost',
    cardName: /Not first/,
    expectedText: 'Someone else walked further',
    options: { type: 'race', buyInCents: 500 },
    dailySteps: [MISSED, MET, [4_000, 5_000, 6_000]],
  },
  {
    stateName: 'result-race-split',
    cardName: /Shared first/,
    expectedText: 'You tied for first',
    options: { type: 'race', buyInCents: 700 },
    dailySteps: [[9_000, 9_000], [8_000, 10_000], [2_000]],
  },
  {
    stateName: 'result-solo-met',
    cardName: /You finished.*\$37\.00/,
    expectedText: 'Your whole stake comes back',
    options: { type: 'solo', buyInCents: 3_700 },
    dailySteps: [MET],
  },
  {
    stateName: 'result-solo-missed',
    cardName: /Goal missed.*\$12\.50/,
    expectedText: 'your stake is forfeited to Stakewalk',
    options: { type: 'solo', buyInCents: 1_250 },
    dailySteps: [MISSED],
  },
  {
    stateName: 'result-too-few-joined',
    cardName: /Nobody else joined/,
    expectedText: 'Nobody else joined before the start',
    options: { buyInCents: 3_000 },
    dailySteps: [[]],
  },
];

export const captureResults: Scene = async ({ device, capture, captureEnd }) => {
  await setClock(getSceneMs(-5));
  const maya = await createUser('Maya');
  await setPayoutStatus(maya, 'active');
  await setSubscriptionStatus(maya, 'active');
  await settleEndings([maya, ...(await createOthers(4))], ENDINGS);
  await signInWithSteps(device, maya);

  await capture('home-results', 'New results');
  for (const { stateName, cardName, expectedText } of ENDINGS) {
    await device.press(cardName);
    await capture(stateName, expectedText);
    if (stateName === 'result-race-won') await captureEnd('result-race-won-end');
    await device.press('Back');
  }
  await device.press('Wallet', 'tab');
  await capture('wallet-history', 'Payout');
  await device.press('Settings', 'tab');
  await device.press('Past challenges');
  await capture('past-challenges', 'Nobody else joined');
};

export const captureLatePayment: Scene = async ({ device, capture }) => {
  const maya = await createUser('Maya');
  const challenge = await hostGroup(await createOthers(2));
  const { entryId } = await callAs(maya, 'joinChallenge', { challengeId: challenge.id });
  await setClock(challenge.startMs + 60_000);
  await signInWithSteps(device, maya, 0);
  await capture('home-payment-unresolved', 'We’re checking your payment');
  await callDevFunction('devPayStake', { entryId, outcome: { kind: 'succeed' } });
  await advanceClockTo(challenge.startMs + 3_600_000);
  await device.callControl('refresh');
  await device.press(/Refunded/);
  await capture('result-late-payment', 'You weren’t entered');
};

export const capturePayouts: Scene = async ({ device, capture }) => {
  await setClock(getSceneMs(-5));
  const maya = await createUser('Maya');
  await settleEndings([maya, ...(await createOthers(3))], ENDINGS.slice(0, 1));
  await hostGroup([maya], { buyInCents: 6_700 });
  await signInWithSteps(device, maya);

  await capture('home-winnings-waiting', 'in winnings is waiting');
  await device.press(/You finished/);
  await capture('result-awaiting-account', 'Waiting for your bank account');
  await device.press('Back');
  await device.press('Wallet', 'tab');
  await capture('wallet-waiting', 'Add a bank account and we’ll send it');
  await device.press('Set up');
  await device.press('Leave pending');
  await capture('wallet-account-pending', 'isn’t verified yet');
  await device.callControl('setProviderBehavior', { payouts: 'fail' });
  await device.press('Finish setup');
  await device.waitForText('Connect your bank account');
  await device.findControl('Finish setup').last().click();
  await capture('wallet-payout-failed', 'We couldn’t send your $38.00');
  await device.callControl('setProviderBehavior', { payouts: 'timeout_before' });
  await device.press('Fix bank account');
  await device.press('Finish setup');
  await capture('wallet-payout-in-transit', 'once our provider confirms it');
};

async function settleEndings(users: ScenarioUser[], endings: Ending[]): Promise<void> {
  const settlements = [];
  for (const { options, dailySteps } of endings) {
    const challenge = await hostGroup(users.slice(0, dailySteps.length), options);
    settlements.push({ challenge, dailySteps });
  }
  await advanceClockTo(getSceneMs(-2));
  for (const { challenge, dailySteps } of settlements) {
    await Promise.all(
      users.map((user, index) => uploadSteps(user, challenge, dailySteps[index] ?? [])),
    );
  }
  await advanceClockTo(getSceneMs(-1));
  await advanceClockTo(getSceneMs());
}
