import { parseReplayArguments } from './replayOptions';

const ARGUMENTS =
  'steps.csv --type race --start 2016-04-13 --days 7 --goal 8,000 --buy-in 20 --time-zone America/New_York'.split(
    ' ',
  );

test('converts the options to challenge terms', () => {
  expect(parseReplayArguments(ARGUMENTS)).toEqual({
    csvPath: 'steps.csv',
    terms: {
      type: 'race',
      startDate: '2016-04-13',
      lengthDays: 7,
      goalSteps: 8_000,
      buyInCents: 2_000,
      timeZone: 'America/New_York',
    },
  });
});

test.each([
  ['--type', 'solo'],
  ['--start', '2016-02-30'],
  ['--days', '5'],
  ['--goal', '9000'],
  ['--buy-in', '20.50'],
  ['--time-zone', 'New York'],
])('names the option and value in %s %s', (option, value) => {
  expect(() => parseReplayArguments([...ARGUMENTS, option, value])).toThrow(
    `${option} is "${value}"`,
  );
});

test('names a missing option', () => {
  expect(() => parseReplayArguments(ARGUMENTS.slice(0, -2))).toThrow('--time-zone is missing');
});
