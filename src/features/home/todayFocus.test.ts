import '@/text/i18n';

import {
  createDayResult,
  createParticipation,
  getChallengeTimeMs,
} from '../../../tests/support/participationFixture';
import { selectTodayFocus } from './todayFocus';
import { describeTodayFocus } from './todayText';

const FIRST_EVENING_MS = getChallengeTimeMs(0, 21);

function createStake(steps, challenge = {}) {
  return createParticipation({ entry: { dayResults: [createDayResult(0, steps)] }, challenge });
}

function selectChallengeId(participations) {
  return selectTodayFocus(participations, [], FIRST_EVENING_MS).participation.challenge.id;
}

test('an unmet goal is more urgent than a race or a met goal', () => {
  const participations = [
    createStake(7_000, { id: 'race', type: 'race' }),
    createStake(7_000, { id: 'met', goalSteps: 5_000 }),
    createStake(7_000, { id: 'unmet' }),
  ];
  expect(selectChallengeId(participations)).toBe('unmet');
});

test('of two unmet goals, the one whose day ends first is more urgent', () => {
  const dayBoundariesMs = [0, 1, 2, 3].map((dayIndex) => getChallengeTimeMs(dayIndex - 1, 22));
  const participations = [
    createStake(1_000, { id: 'later', goalSteps: 12_000 }),
    createStake(1_000, { id: 'earlier', dayBoundariesMs }),
  ];
  expect(selectChallengeId(participations)).toBe('earlier');
});

test('of two unmet goals with one deadline, the higher is more urgent', () => {
  const participations = [
    createStake(1_000),
    createStake(1_000, { id: 'high', goalSteps: 12_000 }),
  ];
  expect(selectChallengeId(participations)).toBe('high');
});

test('an unpaid entry is never the focus', () => {
  const participation = createParticipation({ entry: { state: 'pending_payment' } });
  expect(selectTodayFocus([participation], [], FIRST_EVENING_MS)).toBeNull();
});

test('the walking time is rounded up at 100 steps a minute', () => {
  const focus = selectTodayFocus([createStake(5_412)], [], FIRST_EVENING_MS);
  expect(describeTodayFocus(focus, FIRST_EVENING_MS)).toMatchObject({
    title: '2,588 to go',
    message: 'About 26 minutes of walking keeps your $20 in play.',
  });
});

test('a race that meets its goal says only that first place is paid', () => {
  const race = { ...createStake(9_000, { type: 'race' }), raceRank: 2 };
  const focus = selectTodayFocus([race], [], FIRST_EVENING_MS);
  expect(describeTodayFocus(focus, FIRST_EVENING_MS)).toEqual({
    overline: 'Step Race',
    title: 'You’re 2nd of 4',
    message: '9,000 so far. Only first place is paid.',
  });
});
