import { createUser } from '../../scenario';
import { type Scene, signInWithSteps } from '../scene';

export const captureHosting: Scene = async ({ device, capture, captureEnd }) => {
  await signInWithSteps(device, await createUser('Maya'));
  await device.press('Host');
  await capture('host', 'You reached 8,000');
  await captureEnd('host-end');
  await device.press(/Step Race/, 'radio');
  await device.type('Buy-in', '600');
  await device.press('Continue');
  await capture('host-race-invalid-buy-in', 'Choose a buy-in from $5 to $500');
  await device.press('Close');
  await capture('discard-changes-sheet', 'Leave without saving?');
  await device.press('Leave');

  await device.press('Host');
  await device.press('Continue to pay $20');
  await capture('checkout', 'Held until the end');
  await captureEnd('checkout-end');
  await device.setState({ paymentOutcome: 'timeout_before' });
  await device.press('Pay $20.00');
  await capture('checkout-provider-sheet', 'Payment to Stakewalk');
  await device.press('Pay now');
  await capture('checkout-checking', 'We’re checking your payment');
  await device.press('Close');
  await capture('home-unpaid', 'Finish paying');
  await device.press('Discard');
  await capture('discard-entry-sheet', 'Discard this entry?');
  await device.press('Keep it');

  await device.setState({ paymentOutcome: 'succeed' });
  await device.press('Finish paying');
  await device.press('Pay $20.00');
  await device.press('Pay now');
  await capture('challenge-hosted', 'hosted by you');
  await device.press('Share Invite');
  await capture('invite-sheet', 'Invite link copied');
  await device.launch();
  await capture('home-upcoming', 'Up next');
  await device.press(/8,000 steps a day/);
  await device.press('Cancel challenge');
  await capture('cancel-sheet', 'Cancel this challenge?');
  await device.press('Cancel and refund');
  await capture('result-host-canceled', 'It was canceled before the start');
};

export const captureSolo: Scene = async ({ device, capture, captureEnd }) => {
  await signInWithSteps(device, await createUser('Maya'));
  await device.press('Start a challenge');
  await device.press(/Go solo/);
  await capture('paywall', '$4.99 a month');
  await device.press('Subscribe');
  await device.press('Confirm purchase');
  await device.type('Your stake', '$37');
  await capture('solo', 'Continue to pay $37');
  await captureEnd('solo-end');
  await device.press('Continue to pay $37');
  await device.setState({ paymentOutcome: 'decline' });
  await device.press('Pay $37.00');
  await device.press('Pay now');
  await capture('checkout-solo-declined', 'Payment didn’t go through');
  await device.press('Close');
  await device.press('Discard');
  await device.press('Discard entry');
  await device.waitForText('No challenges yet');

  await device.launch();
  await device.press('Settings', 'tab');
  await capture('settings-subscribed', 'Manage or cancel');
  await device.press(/maya@example.com/);
  await capture('edit-profile', 'Only people in your challenges');
  await device.press('Back');
  await device.press('Delete account');
  await capture('deletion-with-subscription', 'doesn’t cancel your subscription');
  await device.press('Delete my account');
  await capture('deletion-sheet', 'This can’t be undone');

  await device.callControl('setSubscriptionStatus', 'canceled');
  await device.launch();
  await device.press('Settings', 'tab');
  await device.press(/Stakewalk Solo.*Ended/);
  await device.press('Subscribe');
  await device.press('Confirm purchase');
  await capture('subscribed', 'You’re subscribed');

  await device.callControl('setSubscriptionStatus', 'past_due');
  await device.launch();
  await device.press('Start a challenge');
  await device.press(/Go solo/);
  await capture('paywall-past-due', 'Update payment method');
};
