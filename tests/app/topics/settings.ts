import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import {
  createUser,
  Device,
  enterText,
  expectNoText,
  expectText,
  fakeClock,
  launchSignedIn,
  openSetting,
  pressButton,
  readUser,
  setSubscriptionStatus,
} from '../../support/app';

let maya;

beforeEach(async () => {
  maya = await createUser('Maya');
});

test('an edited profile is saved and shown', async () => {
  await launchSignedIn(maya);
  await openSetting(maya.email);
  await enterText('Display name', ' Zoë 🚶 ');
  await enterText('Usual daily steps', '12.000');

  await pressButton('Save');

  await expectText('Profile saved.', 'Zoë 🚶');
  expect(await readUser(maya)).toMatchObject({ displayName: 'Zoë 🚶', usualSteps: 12_000 });
});

test('a failed save is shown and keeps the typed name', async () => {
  const device = await launchSignedIn(maya);
  await openSetting(maya.email);
  await enterText('Display name', 'Zoë');
  device.network.failingUrls = /updateProfile/;

  await pressButton('Save');

  await expectText(/We couldn’t reach Stakewalk/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Zoë');
});

test('Contact support opens an email', async () => {
  await launchSignedIn(maya);

  await openSetting('Contact support');

  expect(openURL).toHaveBeenCalledWith('mailto:support@example.com?subject=Stakewalk%20support');
});

test('each state of step access has its own explanation and way out', async () => {
  const device = await launchSignedIn(maya);
  await openSetting('Step access');

  for (const [stepAccess, ...expectedTexts] of [
    ['granted', 'Your steps are connected', 'Done'],
    ['granted_no_steps', /has no recent steps/, 'Check again'],
    ['denied', 'Step access is off', 'Open settings'],
    ['no_steps_visible', 'We can’t see any steps', 'Open settings'],
    ['update_required', 'Health Connect needs an update', 'Get Health Connect'],
    ['unsupported', 'This device can’t share steps', /Sign in on a phone that does/],
    ['locked', 'Your steps are locked', 'Check again'],
    ['not_requested', /Let your phone/, 'Continue'],
  ]) {
    await device.controls.setState({ stepAccess });
    await expectText(...expectedTexts);
  }
});

test('deleting an account signs out, and removes the profile and the phone’s copy', async () => {
  const device = await launchSignedIn(maya);
  await openSetting('Delete account');

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await expectText('Your account has been deleted.', 'Email me a code');
  await expect(readUser(maya)).rejects.toThrow('does not exist');
  expect([...device.storageItems].join()).not.toContain(maya.email);
});

test('deletion warns about a renewing subscription, and offers Manage', async () => {
  await setSubscriptionStatus(maya, 'active');
  await launchSignedIn(maya);
  await openSetting('Delete account');
  await expectText(/doesn’t cancel your subscription/);

  await pressButton('Manage or cancel');
  await pressButton('Cancel subscription');

  await expectNoText(/doesn’t cancel your subscription/);
});

test('a rendering error is reported, and Restart returns to Home', async () => {
  const error = new Error('getTimeZone failed');
  const getTimeZone = () => {
    throw error;
  };
  const device = new Device({ stepAccess: 'granted' });
  await device.storeSession(maya);
  await device.launch({ services: { clock: { ...fakeClock, getTimeZone } } });
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation();

  await pressButton('Host');

  await expectText('Something went wrong');
  expect(device.reportedErrors.splice(0)).toEqual([error]);
  await pressButton('Restart');
  await expectText('No challenges yet');
});
