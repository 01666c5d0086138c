import {
  advanceClockTo,
  createUser,
  getDateFromToday,
  hostChallenge,
  hostGroup,
  setClock,
  setSubscriptionStatus,
  uploadSteps,
} from '../../scenario';
import { createOthers, getSceneMs, type Scene, signInWithSteps } from '../scene';

const RIVAL_RACE_STEPS = [
  [10_900, 8_134],
  [9_300, 6_180],
  [8_700, 6_202],
  [7_100, 4_160],
  [4_015, 2_100],
];

export const captureRunningChallenges: Scene = async ({ device, capture, captureEnd }) => {
  await setClock(getSceneMs(-4));
  const maya = await createUser('Maya');
  const others = await createOthers(11);
  const week = await hostGroup([...others, maya], { lengthDays: 7, goalSteps: 10_000 });
  await advanceClockTo(getSceneMs(-2));
  const racers = others.slice(0, RIVAL_RACE_STEPS.length);
  const race = await hostGroup([...racers, maya], { type: 'race', buyInCents: 1_000 });
  await advanceClockTo(getSceneMs() - 20 * 60_000);
  for (const [index, user] of others.entries()) {
    await uploadSteps(user, week, [10_400, index < 3 ? 6_200 : 11_100, 12_000, 5_000]);
  }
  for (const [index, user] of racers.entries()) {
    await uploadSteps(user, race, RIVAL_RACE_STEPS[index] ?? []);
  }
  await setSubscriptionStatus(maya, 'active');
  await hostChallenge(maya, { type: 'solo', lengthDays: 7, buyInCents: 3_700 });
  await hostGroup(others.slice(1, 9), { type: 'race', lengthDays: 1, buyInCents: 500 });
  await hostGroup(others, { lengthDays: 7, startDate: getDateFromToday(2) });
  await hostGroup([...others.slice(2, 6), maya], {
    lengthDays: 14,
    buyInCents: 5_000,
    startDate: getDateFromToday(4),
  });
  await hostGroup(others.slice(3, 6), { goalSteps: 12_000, startDate: getDateFromToday(5) });
  await advanceClockTo(getSceneMs());
  await signInWithSteps(device, maya);

  await capture('home', 'You’re 2nd of 6');
  await captureEnd('home-end');
  await device.press(/10,000 steps a day/);
  await capture('challenge-running', 'If you finish');
  await captureEnd('challenge-running-end');
  await device.press('See all 12');
  await capture('participants', 'Keiko');
  await device.press('Back');
  await device.press('Back');
  await device.press(/3-day Step Race/);
  await capture('race-leaderboard', 'more steps takes the lead');
  await captureEnd('race-leaderboard-end');
  await device.press('Back');
  await device.press(/Solo/);
  await capture('challenge-solo-upcoming', 'You meet your goal every day');
  await device.press('Back');

  await device.press('Browse', 'tab');
  await capture('browse', 'Joined');
  await device.press('Any goal');
  await device.press('5,000', 'radio');
  await capture('browse-filters', 'Filter challenges');
  await device.press('Show challenges');
  await capture('browse-no-match', 'No challenges match');
  await device.press('Clear filters');
  await device.press(/12,000 steps a day/);
  await capture('challenge-goal-above-habit', 'well above your usual day');
  await device.press('Back');
  await device.press(/1-day Step Race/);
  await capture('challenge-race-before-joining', 'You come first of 9');
  await device.press('Back');
  await device.press(/Accountability · 7 days/);
  await capture('challenge-before-joining', 'Your last 14 days');
  await captureEnd('challenge-before-joining-end');
  await device.setState({ isOnline: false });
  await capture('challenge-offline', 'Connect to join');
  await device.press('Back');
  await device.press('Wallet', 'tab');
  await capture('wallet-offline', 'This will load');
  await device.press('Home', 'tab');
  await device.callControl('setTodaySteps', 8_864);
  await capture('home-offline', '7,412 counted');

  await device.setState({ isOnline: true });
  await device.callControl('setTodaySteps', 10_480);
  await device.waitForText('Step Race');
  await capture('home-race', 'You’re 1st of 6');
  await device.setState({ isStepReadFailing: true });
  await capture('home-read-failed', 'We couldn’t read your latest steps');
  await device.setState({ isStepReadFailing: false, stepAccess: 'denied' });
  await capture('home-access-revoked', 'Your steps aren’t being counted');
  await device.setState({ stepAccess: 'granted' });
  await device.callControl('setTodaySteps', 310);
  await capture('home-phone-behind', 'This phone has fewer steps');

  await device.press('Settings', 'tab');
  await device.press(/What left your phone/);
  await capture('uploads', '13,870');
  await device.press('Back');
  await device.press('Delete account');
  await capture('deletion-blocked', 'You can’t delete your account yet');
  await device.press('Back');
  await device.press('Sign out');
  await capture('sign-out-with-stake', 'You have money on a challenge');
};

export const captureLastDay: Scene = async ({ device, capture }) => {
  await setClock(getSceneMs(-3));
  const maya = await createUser('Maya');
  const challenge = await hostGroup([...(await createOthers(3)), maya], { goalSteps: 10_000 });
  await advanceClockTo(getSceneMs());
  await signInWithSteps(device, maya);

  await capture('home-last-day', 'After your last walk');
  await advanceClockTo(challenge.cutoffMs - 4 * 3_600_000);
  await device.callControl('refresh');
  await capture('home-being-scored', 'Confirm my steps');
  await device.press('Confirm my steps');
  await capture('confirm-steps-sheet', 'Are all your steps in?');
  await device.press('Yes, these are final');
  await capture('home-confirmed', 'Nothing more to do');
  await device.press(/10,000 steps a day/);
  await capture('challenge-being-scored', 'Your days');
};

export const captureGoalStates: Scene = async ({ device, capture }) => {
  await setClock(getSceneMs(-4));
  const maya = await createUser('Maya');
  await hostGroup([...(await createOthers(1)), maya], { lengthDays: 14, goalSteps: 10_000 });
  await advanceClockTo(getSceneMs());
  await signInWithSteps(device, maya, 10_480);

  await capture('home-goal-met', 'Goal met');
  await advanceClockTo(getSceneMs(2));
  await device.callControl('refresh');
  await capture('home-day-missed', 'fell short');
  await device.press(/10,000 steps a day/);
  await capture('challenge-day-missed', '1 missed');
};
