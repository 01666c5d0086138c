import { fetchSignInCode } from '../../scenario';
import type { Scene } from '../scene';

const EMAIL = 'maya@example.com';

export const captureFirstRun: Scene = async ({ device, capture, captureEnd }) => {
  await capture('welcome', 'Email me a code');
  await device.type('Email', 'maya@example');
  await device.press('Email me a code');
  await capture('welcome-invalid-email', 'That isn’t an email address');
  await device.type('Email', EMAIL);
  await device.setState({ isOnline: false });
  await device.press('Email me a code');
  await capture('welcome-unreachable', 'We couldn’t reach Stakewalk');
  await device.setState({ isOnline: true });

  await device.press('Rules', 'link');
  await capture('rules', 'Accountability challenges');
  await device.press('Back');
  await device.press('Privacy notice', 'link');
  await capture('privacy', 'Your steps stay on your phone');
  await device.press('Back');

  await device.press('Try again');
  await capture('code-entry', 'Check your email');
  const code = await fetchSignInCode(EMAIL);
  await device.type('6-digit code', code === '482913' ? '482914' : '482913');
  await capture('code-wrong', 'You have 4 tries left');
  await device.type('6-digit code', code);

  await capture('onboarding-profile', 'Welcome to Stakewalk');
  await device.type('Display name', 'M');
  await device.type('Usual daily steps', '8.5');
  await device.press('Continue');
  await capture('onboarding-profile-errors', 'Use at least 2 characters');
  await device.type('Display name', 'Maya');
  await device.type('Usual daily steps', '8,000');
  await device.press('Continue');
  await capture('onboarding-permission', 'We read steps, nothing else');
  await device.setState({ stepAccessAfterRequest: 'no_steps_visible' });
  await device.press('Continue');
  await capture('onboarding-no-steps-visible', 'We can’t see any steps');
  await device.setState({ stepAccess: 'granted' });
  await device.press('Check again');

  await capture('home-empty', 'No challenges yet');
  await device.press('Start a challenge');
  await capture('start-sheet', 'Go solo');
  await device.press(/Enter an invite code/);
  await device.type('Invite code', 'K7QM 4XTP');
  await device.press('Find challenge');
  await capture('invite-unknown', 'No challenge has that code');
  await device.press('Close');
  await device.press('Browse', 'tab');
  await capture('browse-empty', 'Nothing open right now');
  await device.press('Wallet', 'tab');
  await capture('wallet-empty', 'No money has moved yet');
  await device.press('Settings', 'tab');
  await capture('settings', 'Your account');
  await captureEnd('settings-end');
  await device.press('Past challenges');
  await capture('past-challenges-empty', 'No results yet');
  await device.press('Back');
  await device.press(/What left your phone/);
  await capture('uploads-empty', 'Nothing has left your phone');
};
