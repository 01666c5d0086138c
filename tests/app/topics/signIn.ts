import { APP_SCHEME } from '@stakewalk/domain';
import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import {
  advanceToDay,
  allowSteps,
  createGroup,
  createSteps,
  createUser,
  Device,
  enterText,
  expectCountedSteps,
  expectText,
  fakeClock,
  fetchSignInCode,
  prepareBackend,
  pressButton,
  pressControl,
  setClock,
} from '../../support/app';

const EMAIL = 'new@example.com';

async function requestCode(email = EMAIL) {
  await enterText('Email', email);
  await pressButton('Email me a code');
  await expectText('Check your email');
}

describe('signed out', () => {
  let device;

  beforeEach(async () => {
    device = new Device();
    await device.launch();
  });

  test('an invalid address is named and stays in its field', async () => {
    await enterText('Email', 'maya@example');
    await pressButton('Email me a code');

    await expectText(/That isn’t an email address/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example');
  });

  test('an unreachable service offers Try again and keeps the address', async () => {
    await enterText('Email', EMAIL);
    device.setOnline(false);
    await pressButton('Email me a code');

    await expectText(/We couldn’t reach Stakewalk/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    device.setOnline(true);
    await pressButton('Try again');
    await expectText('Check your email');
  });

  test('a wrong code stays in its field, with the tries left', async () => {
    await requestCode();
    const wrongCode = (await fetchSignInCode(EMAIL)) === '111111' ? '222222' : '111111';

    await enterText('6-digit code', wrongCode);

    await expectText(/You have 4 tries left/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(wrongCode);
  });

  test('an expired code is refused, and a new one signs in', async () => {
    await requestCode();
    await setClock(fakeClock.now() + 11 * 60_000);
    await enterText('6-digit code', await fetchSignInCode(EMAIL));
    await expectText(/That code has expired/);

    await pressButton('Send a new code');
    await expectText('A new code is on its way.');
    await enterText('6-digit code', await fetchSignInCode(EMAIL));

    await expectText('Welcome to Stakewalk');
  });

  test('a padded address in capitals and a code pasted with a hyphen sign in', async () => {
    await requestCode(' New@Example.com ');
    const code = await fetchSignInCode(EMAIL);

    await enterText('6-digit code', ` ${code.slice(0, 3)}-${code.slice(3)} `);

    await expectText('Welcome to Stakewalk');
  });

  test('a second request within 30 seconds is refused, and the first code still works', async () => {
    await requestCode();
    await pressButton('Back');

    await pressButton('Email me a code');

    await expectText(/You’ve asked for a code recently/);
    await pressButton('I already have a code');
    await enterText('6-digit code', await fetchSignInCode(EMAIL));
    await expectText('Welcome to Stakewalk');
  });

  test('the fields ask for their keyboards and for autofill', async () => {
    expect((await screen.findByLabelText('Email')).props).toMatchObject({
      inputMode: 'email',
      autoComplete: 'email',
    });
    await requestCode();
    expect(screen.getByLabelText('6-digit code').props).toMatchObject({
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
    });
  });

  test('the privacy link opens the notice', async () => {
    await device.launch({ url: `${APP_SCHEME}://privacy` });

    await expectText('Your steps stay on your phone');
  });

  test('Contact support opens an email', async () => {
    await pressControl('link', 'Contact support');

    expect(openURL).toHaveBeenCalledWith('mailto:support@example.com?subject=Stakewalk%20support');
  });

  test('onboarding names the cause of each invalid field', async () => {
    await device.controls.signIn(EMAIL);
    await enterText('Display name', 'M');
    await enterText('Usual daily steps', '8.5');

    await pressButton('Continue');

    await expectText(/Use at least 2 characters/, /Enter whole steps/);
    expect(screen.getByLabelText('Usual daily steps')).toHaveProp('inputMode', 'numeric');
  });

  test('a refused permission is explained, with a way to the settings and back', async () => {
    device.store.setState({ stepAccessAfterRequest: 'denied' });
    await device.controls.signIn((await createUser('Maya')).email);
    await allowSteps();
    await expectText('Step access is off');

    await pressButton('Open settings');
    await pressButton('Turn on steps');
    await pressButton('Check again');

    await expectText('No challenges yet');
  });
});

describe('on a phone that another account has given step access', () => {
  let maya, challenge;

  prepareBackend(async () => {
    ({
      users: [maya],
      challenge,
    } = await createGroup(['Maya', 'Theo']));
    await advanceToDay(challenge, 0);
  });

  async function signIn() {
    const device = new Device({ stepAccess: 'granted', ...createSteps(4_321) });
    await device.launch();
    await device.controls.signIn(maya.email);
    await expectText(/Let your phone/);
    return device;
  }

  test('the permission screen comes before any sync', async () => {
    const device = await signIn();
    expect(device.network.listCalls('submitDayResult')).toEqual([]);

    await pressButton('Continue');

    await expectCountedSteps(challenge, maya, [4_321]);
  });

  test('Not now uploads nothing, and Home warns', async () => {
    const device = await signIn();

    await pressButton('Not now');

    await expectText(/Your steps aren’t being counted/);
    await device.quit();
    expect(device.network.listCalls('submitDayResult')).toEqual([]);
  });
});
