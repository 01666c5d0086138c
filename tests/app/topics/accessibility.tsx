import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';

import { IconButton } from '@/components/IconButton';

import {
  createGroup,
  Device,
  enterText,
  expectText,
  fetchSignInCode,
  hostChallenge,
  openTab,
  pressButton,
} from '../../support/app';
import { assertControlsAccessible } from '../../support/app/accessibility';

test.each([
  [
    'an icon button without its label',
    <IconButton key="icon" icon="close" label="" onPress={jest.fn()} />,
  ],
  ['an input without a label', <TextInput key="input" />],
  [
    'a pressable without a role',
    <Pressable key="pressable" onPress={jest.fn()}>
      <Text>Pay</Text>
    </Pressable>,
  ],
])('the check fails for %s', (_, control) => {
  render(control);

  expect(assertControlsAccessible).toThrow('Controls without a role or a name');
});

// Sheets and the other states of these screens are checked at each press of the other tests.
test('every control on every route has a role and a name', async () => {
  const declaredRoutes = new Set();
  const checkedRoutes = new Set();

  async function checkScreen(expectedText) {
    await expectText(expectedText);
    assertControlsAccessible();
    for (const { props } of screen.UNSAFE_root.findAll(
      (node) => node.props.route && node.props.navigation,
    )) {
      checkedRoutes.add(props.route.name);
      props.navigation.getState().routeNames.forEach((name) => declaredRoutes.add(name));
    }
  }

  async function visitScreen(buttonName, expectedText, exitName = 'Back') {
    await pressButton(buttonName);
    await checkScreen(expectedText);
    await pressButton(exitName);
  }

  const { users } = await createGroup(['Maya', 'Theo', 'Noor', 'Omar', 'Sam']);
  await hostChallenge(users[1], { goalSteps: 12_000 });
  const device = new Device();
  await device.launch();
  await checkScreen('Email me a code');
  await enterText('Email', users[0].email);
  await pressButton('Email me a code');
  await checkScreen('Check your email');
  device.network.failingUrls = /batchGet/;
  await enterText('6-digit code', await fetchSignInCode(users[0].email));
  await checkScreen('This didn’t load');
  device.network.failingUrls = null;
  await pressButton('Retry');
  await checkScreen(/Let your phone/);
  await pressButton('Continue');

  await pressButton('8,000 steps a day');
  await visitScreen('See all 5', 'Sam');
  await pressButton('Back');
  for (const [option, expectedText] of [
    ['Host a challenge', 'What you get back'],
    ['Go solo', 'Bet on yourself'],
    ['Enter an invite code', 'Find challenge'],
  ]) {
    await pressButton('Start a challenge');
    await visitScreen(option, expectedText, 'Close');
  }
  await openTab('Browse');
  await pressButton('12,000 steps a day');
  await visitScreen('Join for $20', 'Pay $20.00', 'Close');
  await pressButton('Back');
  await openTab('Wallet');
  await checkScreen('−$20.00');
  await openTab('Settings');
  await visitScreen(users[0].email, 'Save');
  await visitScreen('Past challenges', 'No results yet');
  await visitScreen('Stakewalk Solo', 'Bet on yourself', 'Close');
  await visitScreen('Step access', 'Your steps are connected', 'Close');
  await visitScreen('What left your phone', 'Nothing has left your phone');
  await visitScreen('Privacy notice', 'Your steps stay on your phone');
  await visitScreen('Rules', 'Accountability challenges');
  await visitScreen('Delete account', 'You can’t delete your account yet');

  expect(declaredRoutes).toContain('Checkout');
  expect(checkedRoutes).toEqual(declaredRoutes);
});
