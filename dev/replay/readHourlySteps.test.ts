import { readHourlySteps } from './readHourlySteps';

const HEADER = 'Id,ActivityDay,ActivityHour,StepTotal';
const ZONE = 'America/New_York';
const SAMPLE = {
  startMs: Date.parse('2016-04-12T17:00Z'),
  endMs: Date.parse('2016-04-12T18:00Z'),
  steps: 1373,
};

function readLines(...lines) {
  return readHourlySteps(Buffer.from(lines.join('\r\n')), ZONE);
}

test.each([
  ['the Fitbit export', [HEADER, '7,4/12/2016,13:00:00,1373']],
  ['a byte order mark and empty rows', [`\uFEFF${HEADER}`, '', ',,,', '7,4/12/2016,13:00:00,1373']],
  ['semicolons', [HEADER.replaceAll(',', ';'), '7;4/12/2016;13:00:00;1,373']],
  ['ISO dates and 12-hour times', [HEADER, '7,2016-04-12,1:00:00 PM,"1,373"']],
  ['a title row', ['Steps; April', HEADER, '7,4/12/2016,13:00:00,1 373']],
  ['reordered columns', ['step total,Note,ActivityHour,ActivityDay,ID', '1373,,13:00,4/12/2016,7']],
])('reads %s in the given time zone', (_, lines) => {
  expect(readLines(...lines)).toEqual(new Map([['7', [SAMPLE]]]));
});

test.each([
  ['7,13/4/2016,1:00:00,5', 'Line 2: ActivityDay is "13/4/2016"'],
  ['7,4/12/2016,24:00:00,5', 'Line 2: ActivityHour is "24:00:00"'],
  ['7,4/12/2016,1:30:00,5', 'Line 2: ActivityHour is "1:30:00"'],
  ['7,4/12/2016,1:00:00,-5', 'Line 2: StepTotal is "-5"'],
  ['7,4/12/2016,1:00:00,1.373', 'Line 2: StepTotal is "1.373"'],
  ['7,4/12/2016,1:00:00,', 'Line 2: StepTotal is ""'],
  ['1.50396E+09,4/12/2016,1:00:00,5', 'Line 2: Id is "1.50396E+09"'],
  ['7,4/12/2016,1:00:00,1,373', 'Line 2: "7,4/12/2016,1:00:00,1,373" has 5 values'],
])('names the line and value of the row %s', (row, message) => {
  expect(() => readLines(HEADER, row)).toThrow(message);
});

test('names a missing column', () => {
  expect(() => readLines('Id,ActivityDay,StepTotal', '7,4/12/2016,5')).toThrow(
    'has no column ActivityHour',
  );
});

test('refuses a repeated row', () => {
  const row = '7,4/12/2016,1:00:00,5';
  expect(() => readLines(HEADER, row, row)).toThrow('Line 3: Id 7 at 4/12/2016 1:00:00 repeats');
});

test('accepts two rows for the hour that occurs twice when the clocks go back', () => {
  const row = '7,11/6/2016,1:00:00,5';
  expect(readLines(HEADER, row, row).get('7')).toHaveLength(2);
});
