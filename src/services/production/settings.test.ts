import { PLACEHOLDER_ENVIRONMENT } from '../../../tests/native/placeholderEnvironment';
import { parseSettings } from './settings';

const parseWith = (variables) => parseSettings({ ...PLACEHOLDER_ENVIRONMENT, ...variables });

test.each(Object.keys(PLACEHOLDER_ENVIRONMENT))('a missing %s is named', (name) => {
  expect(() => parseWith({ [name]: undefined })).toThrow(`${name} is missing`);
  expect(() => parseWith({ [name]: '' })).toThrow(`${name} is missing`);
});

test.each([
  ['EXPO_PUBLIC_INVITE_BASE_URL', 'http://go.example.com'],
  ['EXPO_PUBLIC_INVITE_BASE_URL', 'https://example.com/invitePage'],
  ['EXPO_PUBLIC_SUPPORT_EMAIL', 'support'],
  ['EXPO_PUBLIC_BUGSNAG_API_KEY', 'not-a-key'],
])('%s cannot be %s', (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name} must be`);
});

test('the Bugsnag key can be left empty', () => {
  expect(parseWith({ EXPO_PUBLIC_BUGSNAG_API_KEY: '' }).bugsnagApiKey).toBe('');
});

test('the invite URL loses its trailing slash', () => {
  const settings = parseWith({ EXPO_PUBLIC_INVITE_BASE_URL: 'https://go.example.com/' });

  expect(settings.inviteBaseUrl).toBe('https://go.example.com');
});
