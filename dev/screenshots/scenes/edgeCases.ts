import {
  advanceClockTo,
  createUser,
  hostChallenge,
  hostGroup,
  setClock,
  setSubscriptionStatus,
  uploadSteps,
} from '../../scenario';
import { DEV_PORTS } from '../../shared/devApi';
import { getSceneMs, type Scene, signInWithSteps } from '../scene';

const FIRESTORE_URL = new RegExp(`:${DEV_PORTS.firestore}/`);

const ACCESS_STATES = [
  ['granted', 'Your steps are connected'],
  ['granted_no_steps', 'has no recent steps'],
  ['denied', 'Step access is off'],
  ['update_required', 'needs an update'],
  ['unsupported', 'can’t share steps'],
  ['locked', 'Your steps are locked'],
] as const;

export const captureStepAccess: Scene = async ({ device, capture }) => {
  await signInWithSteps(device, await createUser('Maya'));
  await device.press('Settings', 'tab');
  await device.press(/Step access/);
  for (const [stepAccess, expectedText] of ACCESS_STATES) {
    await device.setState({ stepAccess });
    await capture(`step-access-${stepAccess.replaceAll('_', '-')}`, expectedText);
  }
};

/** The longest name, the highest amounts and the highest total. */
export const captureExtremes: Scene = async ({ device, capture }) => {
  await setClock(getSceneMs(-1));
  const user = await createUser('Maximiliana-Wolfeschlegelstein', {
    email: 'maximiliana.wolfeschlegelstein@mail.example.com',
  });
  const rival = await createUser('Bartholomew Featherstonehaughs', { email: 'bart@example.com' });
  await setSubscriptionStatus(user, 'active');
  await hostChallenge(user, {
    type: 'solo',
    lengthDays: 14,
    goalSteps: 50_000,
    buyInCents: 100_000,
  });
  const race = await hostGroup([rival, user], {
    type: 'race',
    lengthDays: 14,
    buyInCents: 50_000,
  });
  await advanceClockTo(getSceneMs());
  await uploadSteps(rival, race, [99_999]);
  await signInWithSteps(device, user, 100_000);

  await capture('extremes-home', 'Counted at');
  await device.press(/14-day Step Race/);
  await capture('extremes-race-of-two', 'You lead by 1 step');
  await device.press('Back');
  await device.press(/50,000 steps a day/);
  await capture('extremes-solo', 'Your days');
  await device.press('Back');
  await device.press('Wallet', 'tab');
  await capture('extremes-wallet', '−$1,000.00');
  await device.press('Settings', 'tab');
  await capture('extremes-settings', 'Your account');
};

export const captureFailures: Scene = async ({ device, capture }) => {
  const { page } = device;
  const maya = await createUser('Maya');
  await hostGroup([maya]);
  await signInWithSteps(device, maya);
  await device.waitForText('Up next');

  await page.route(FIRESTORE_URL, () => undefined);
  await device.press('Browse', 'tab');
  await capture('browse-loading', 'Open to join');
  await page.unroute(FIRESTORE_URL);
  await page.route(FIRESTORE_URL, (route) => route.abort());
  await device.launch();
  await capture('home-refresh-failed', 'may be out of date');
  await device.press('Browse', 'tab');
  await capture('browse-error', 'This didn’t load');

  await page.unroute(FIRESTORE_URL);
  await device.setState({ areProvidersAvailable: false });
  await device.launch();
  await device.press('Start a challenge');
  await device.press(/Host a challenge/);
  await capture('payments-unavailable', 'Not available yet');
  await device.press('Close');

  // Without a number formatter, the next screen that shows an amount throws while it renders.
  await page.evaluate(() => Reflect.deleteProperty(Intl.NumberFormat.prototype, 'format'));
  await device.press('Wallet', 'tab');
  await capture('crash', 'Something went wrong');
  await page.route(FIRESTORE_URL, () => undefined);
  await device.press('Restart');
  await page.getByRole('progressbar').waitFor();
  await capture('launch-loading', /^$/);
};
