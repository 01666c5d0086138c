import { HOUR_MS } from '@stakewalk/domain';
import { CsvError, type Info, parse } from 'csv-parse/sync';
import { DateTime } from 'luxon';

import type { StepSample } from '../fakes/stepSamples';
import { ScriptError } from '../scripts/launcher/script';

const COLUMN_NAMES = ['Id', 'ActivityDay', 'ActivityHour', 'StepTotal'];
const DATE_FORMATS = ['M/d/yyyy', 'yyyy-MM-dd'];
const HOUR_FORMATS = ['H:mm:ss', 'H:mm', 'h:mm:ss a', 'h:mm a'];
/** A spreadsheet writes a long id in scientific notation, which merges different people. */
const DAMAGED_ID = /^[\d.,]+e\+\d+$/i;
const STEP_TOTAL = /^(\d+|\d{1,3}([,\s]\d{3})+)(\.0{1,2})?$/;
const HEADER_DELIMITER = /activity.?(?:day|hour)\W*?([,;\t])/i;

interface Row {
  record: string[];
  info: Info;
}

/** Returns each person's samples, in order of first appearance. Hours are local to `timeZone`. */
export function readHourlySteps(csv: Buffer, timeZone: string): Map<string, StepSample[]> {
  const allRows = parseRows(csv);
  // A title can precede the header.
  const headerIndex = allRows.findIndex(({ record }) => record.some(isDayColumnName));
  const [header, ...rows] = allRows.slice(Math.max(headerIndex, 0));
  if (!header) throw new ScriptError('The file is empty.');
  const columnIndexes = findColumnIndexes(header);
  if (rows.length === 0) throw new ScriptError('The file has a header and no rows.');

  const samplesById = new Map<string, StepSample[]>();
  const lineByHourKey = new Map<string, number>();
  const localTimeByText = new Map<string, DateTime>();
  for (const { record, info } of rows) {
    const line = info.lines;
    if (record.length !== header.record.length) {
      throw new ScriptError(
        `Line ${line}: "${record.join(',')}" has ${record.length} values, and the header has ${header.record.length}.`,
      );
    }
    const [id = '', day = '', hour = '', total = ''] = columnIndexes.map((index) => record[index]);
    if (id === '' || DAMAGED_ID.test(id)) throw createValueError(line, 'Id', id, 'a complete id');
    if (!STEP_TOTAL.test(total)) throw createValueError(line, 'StepTotal', total, 'a whole number');

    // Everybody has the same hours, and parsing them takes most of the time.
    const localTime = localTimeByText.get(`${day} ${hour}`) ?? parseLocalTime(line, day, hour);
    localTimeByText.set(`${day} ${hour}`, localTime);
    const startMs = localTime.setZone(timeZone, { keepLocalTime: true }).toMillis();

    const hourKey = `${id} ${localTime.toMillis()}`;
    const earlierLine = lineByHourKey.get(hourKey);
    if (earlierLine !== undefined && !isRepeatedHour(startMs, timeZone)) {
      throw new ScriptError(
        `Line ${line}: Id ${id} at ${day} ${hour} repeats line ${earlierLine}.`,
      );
    }
    lineByHourKey.set(hourKey, line);

    const samples = samplesById.get(id) ?? [];
    samples.push({ startMs, endMs: startMs + HOUR_MS, steps: Number(total.replace(/[,\s]/g, '')) });
    samplesById.set(id, samples);
  }
  return samplesById;
}

function parseRows(csv: Buffer): Row[] {
  try {
    return parse(csv, {
      bom: true,
      delimiter: HEADER_DELIMITER.exec(csv.toString())?.[1] ?? ',',
      record_delimiter: ['\r\n', '\n', '\r'],
      info: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      trim: true,
    }) as unknown as Row[];
  } catch (error) {
    throw error instanceof CsvError ? new ScriptError(`${error.message}.`) : error;
  }
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

function isDayColumnName(name: string): boolean {
  return normalizeName(name) === 'activityday';
}

function findColumnIndexes({ record, info }: Row): number[] {
  return COLUMN_NAMES.map((name) => {
    const index = record.findIndex((cell) => normalizeName(cell) === normalizeName(name));
    if (index >= 0) return index;
    throw new ScriptError(
      `Line ${info.lines}: the header "${record.join(',')}" has no column ${name}. Expected ${COLUMN_NAMES.join(',')}.`,
    );
  });
}

/** Returns the wall-clock time, in UTC. */
function parseLocalTime(line: number, day: string, hour: string): DateTime {
  const date = parseFirstFormat(day, DATE_FORMATS);
  if (!date) throw createValueError(line, 'ActivityDay', day, 'month/day/year or YYYY-MM-DD');
  const time = parseFirstFormat(hour, HOUR_FORMATS);
  if (!time || time.minute !== 0 || time.second !== 0 || hour.startsWith('24')) {
    throw createValueError(line, 'ActivityHour', hour, 'a full hour from 0:00:00 to 23:00:00');
  }
  return date.set({ hour: time.hour });
}

function parseFirstFormat(text: string, formats: string[]): DateTime | undefined {
  return formats
    .map((format) => DateTime.fromFormat(text, format, { zone: 'utc', locale: 'en-US' }))
    .find((dateTime) => dateTime.isValid);
}

/** True for the hour that occurs twice when daylight saving time ends. */
function isRepeatedHour(startMs: number, timeZone: string): boolean {
  return DateTime.fromMillis(startMs, { zone: timeZone }).getPossibleOffsets().length > 1;
}

function createValueError(line: number, column: string, value: string, expected: string) {
  return new ScriptError(`Line ${line}: ${column} is "${value}". Expected ${expected}.`);
}
