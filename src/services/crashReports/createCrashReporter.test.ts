import * as SecureStore from 'expo-secure-store';

import { createCrashReporter } from './createCrashReporter';

// Only native modules and `fetch` are replaced, so each assertion is on the body of a real request.
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => 'digest',
}));

const API_KEY = '0123456789abcdef0123456789abcdef';
const ID_TOKEN = 'eyJhbGciOiJSUzI.eyJzdWIiOiJtYXlh.cGlnbmF0dXJl';

let sendRequest;
beforeEach(() => {
  jest.useFakeTimers();
  sendRequest = jest.fn(async () => ({ ok: true, status: 200, text: async () => '' }));
  globalThis.fetch = sendRequest;
  ErrorUtils.setGlobalHandler(() => {});
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startReporter(apiKey = API_KEY) {
  const reporter = createCrashReporter(apiKey);
  await flushPromises();
  return reporter;
}

async function sendReport(reporter, error: unknown) {
  reporter.reportError(error);
  await flushPromises();
  const [url, { body }] = sendRequest.mock.lastCall;
  expect(url).toContain('notify.bugsnag.com');
  return { body, event: JSON.parse(body).events[0] };
}

test('a report keeps the error class, the plain words and the stack', async () => {
  const error = new TypeError("Cannot read property 'dayResults' of undefined");

  const { event } = await sendReport(await startReporter(), error);

  expect(event.exceptions[0]).toMatchObject({ errorClass: 'TypeError', message: error.message });
  expect(event.exceptions[0].stacktrace[0].file).toContain('createCrashReporter.test.ts');
});

describe.each([
  ['a step count', 'Upload of 87654 steps failed', '87654'],
  ['a formatted step count', 'Total 87,654 is too high', '87,654'],
  ['an email address', 'No user maya.lopez@example.com', 'lopez'],
  ['an encoded email address', 'GET https://example.com/?email=lopez%40example.com', 'lopez'],
  ['an email address that looks like a frame', 'Failed\n  at lopez@example.com:25:1', 'lopez'],
  ['a sign-in code', 'Code 482913 is wrong', '482913'],
  ['an invite code', 'Unknown invite KQMX TPWZ', 'KQMX'],
  ['a lowercase invite code', 'Unknown invite kqmxtpwz', 'kqmxtpwz'],
  ['an invite link', 'Cannot open stakewalk://invite/K7QM4XTP', 'K7QM4XTP'],
  ['a token', `Bearer ${ID_TOKEN} has expired`, 'eyJ'],
])('%s', (_, text, secret) => {
  test.each([
    ['a message', () => new Error(text)],
    ['an error without frames', () => Object.assign(new Error(text), { stack: `Error: ${text}` })],
    ['a cause', () => new Error('Sync failed', { cause: new Error(text) })],
    ['a cause that is not an error', () => new Error('Sync failed', { cause: { text } })],
    ['a property', () => Object.assign(new Error('Sync failed'), { details: { text } })],
    ['a thrown string', () => text],
    ['a thrown object', () => ({ request: { text } })],
  ])('is not sent from %s', async (_, createError) => {
    const { body } = await sendReport(await startReporter(), createError());

    expect(body).not.toContain(secret);
  });
});

test('console output and request URLs leave no breadcrumbs', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const reporter = await startReporter();
  console.warn('maya@example.com');
  await fetch('https://example.com/invite/K7QM4XTP');
  await sendReport(reporter, new Error('First failure with 87654 steps'));

  const { event } = await sendReport(reporter, new Error('Second failure'));

  expect(event.breadcrumbs).toEqual([]);
});

test('a report identifies neither the user nor the device', async () => {
  const { event, body } = await sendReport(await startReporter(), new Error('Failure'));

  const [, deviceId] = SecureStore.setItem.mock.lastCall;
  expect(body).not.toContain(deviceId);
  expect(event.user).toEqual({ id: '[NOT COLLECTED]' });
});

test('no request is made until there is an error', async () => {
  await startReporter();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendRequest).not.toHaveBeenCalled();
});

test.each([undefined, ''])('nothing is sent with the API key %p', async (apiKey) => {
  createCrashReporter(apiKey).reportError(new Error('Failure'));
  await flushPromises();

  expect(sendRequest).not.toHaveBeenCalled();
});

test('an unreachable service neither throws nor logs', async () => {
  const logSpies = ['debug', 'info', 'warn', 'error'].map((level) => jest.spyOn(console, level));
  sendRequest.mockRejectedValue(new TypeError('Network request failed'));

  await sendReport(await startReporter(), new Error('Failure'));

  for (const logSpy of logSpies) expect(logSpy).not.toHaveBeenCalled();
});

test('an unreadable keychain does not stop the launch', () => {
  SecureStore.getItem.mockImplementationOnce(() => {
    throw new Error('User interaction is not allowed');
  });

  expect(() => createCrashReporter(API_KEY).reportError(new Error('Failure'))).not.toThrow();
});
