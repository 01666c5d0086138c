import './i18n';

import { INPUT_ERROR_CODES, Refusal, REFUSAL_CODES } from '@stakewalk/domain';

import { describeError, describeInputError } from './errorText';

const SENTENCE = /^[A-Z][^_{}]+\.$/;

test.each(REFUSAL_CODES)('the refusal %s is shown as a sentence', (code) => {
  const refusal = new Refusal(code, { remainingAttemptCount: 2, retryAfterSeconds: 30 });
  expect(describeError(refusal)).toMatch(SENTENCE);
});

test.each(INPUT_ERROR_CODES)('the input error %s is shown as a sentence', (code) => {
  expect(describeInputError(code)).toMatch(SENTENCE);
});

test.each([
  [4, 'You have 4 tries left.'],
  [1, 'You have 1 try left.'],
  [0, 'it was your last try'],
])('a wrong code with %i attempts left has the matching plural', (remainingAttemptCount, text) => {
  expect(describeError(new Refusal('code_wrong', { remainingAttemptCount }))).toContain(text);
});

test.each([
  [1, '1 second'],
  [61, '2 minutes'],
  [7_300, '3 hours'],
])('a rate limit of %i seconds is rounded up to %s', (retryAfterSeconds, text) => {
  expect(describeError(new Refusal('code_rate_limited', { retryAfterSeconds }))).toContain(text);
});

test('an error that is no refusal does not show its message', () => {
  expect(describeError(new Error('functions/internal'))).toBe(
    'We couldn’t reach Stakewalk. Check your connection and try again.',
  );
});
