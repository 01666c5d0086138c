import { formatReplayResult } from '../../dev/replay/formatReplayResult';
import { readHourlySteps } from '../../dev/replay/readHourlySteps';
import { assertReplayable, replayChallenge } from '../../dev/replay/replayChallenge';
import { resetBackend } from '../../dev/scenario';

// The second day has 23 hours.
const TERMS = {
  startDate: '2016-03-12',
  lengthDays: 3,
  goalSteps: 8_000,
  buyInCents: 2_000,
  timeZone: 'America/New_York',
};

/** Each list starts on the day before the challenge. Steps are in a day's first and last hour. */
function generateSamples(dailyStepsById) {
  const rows = Object.entries(dailyStepsById).flatMap(([id, dailySteps]) =>
    dailySteps.flatMap((steps, index) => [
      `${id},3/${11 + index}/2016,0:00:00,${steps - 100}`,
      `${id},3/${11 + index}/2016,23:00:00,100`,
    ]),
  );
  const csv = ['Id,ActivityDay,ActivityHour,StepTotal', ...rows].join('\n');
  return readHourlySteps(Buffer.from(csv), TERMS.timeZone);
}

async function replayToJson(type, dailyStepsById) {
  const result = await replayChallenge(generateSamples(dailyStepsById), { ...TERMS, type });
  return JSON.parse(formatReplayResult(result).split('\n').at(-1));
}

const MIXED_STEPS = {
  exact: [100, 8_000, 8_000, 8_000, 100],
  oneShort: [30_000, 20_000, 7_999, 20_000, 30_000],
  stopped: [9_000, 9_000],
};

beforeEach(resetBackend);

test('an accountability replay pays the person who met every day', async () => {
  expect(await replayToJson('accountability', MIXED_STEPS)).toEqual({
    feeCents: 400,
    payoutCentsByParticipantId: { exact: 5_600, oneShort: 0, stopped: 0 },
  });
});

test('a race replay pays the highest total', async () => {
  expect(await replayToJson('race', MIXED_STEPS)).toEqual({
    feeCents: 300,
    payoutCentsByParticipantId: { exact: 0, oneShort: 5_700, stopped: 0 },
  });
});

test('refunds count as payouts when nobody misses', async () => {
  const dailySteps = [100, 9_000, 9_000, 9_000];
  expect(await replayToJson('accountability', { a: dailySteps, b: dailySteps })).toEqual({
    feeCents: 0,
    payoutCentsByParticipantId: { a: 2_000, b: 2_000 },
  });
});

test('a start date outside the file is refused with the dates that the file covers', () => {
  const terms = { ...TERMS, type: 'race', startDate: '2017-03-12' };
  expect(() => assertReplayable(generateSamples(MIXED_STEPS), terms)).toThrow(
    'Its rows run from 2016-03-11 to 2016-03-15.',
  );
});
