import {
  fetchSignInCode,
  listChallenges,
  listLedgerEvents,
  resetBackend,
} from '../../dev/scenario';
import { launchChromium, PreviewDevice } from '../../dev/screenshots/PreviewDevice';
import { startWebPreview } from '../../dev/scripts/launcher/webPreview';

const EXPORT_TIMEOUT_MS = 300_000;
const JOURNEY_TIMEOUT_MS = 180_000;

let browser;
let preview;
const consoleErrors = [];
const requestedHostnames = new Set();

beforeAll(async () => {
  [browser, preview] = await Promise.all([launchChromium(), startWebPreview(), resetBackend()]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => Promise.all([browser?.close(), preview?.stop()]));

async function createDevice() {
  const device = await PreviewDevice.create(browser, preview.url);
  device.page.on('pageerror', (error) => consoleErrors.push(error.message));
  device.page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });
  device.page.on('request', (request) => requestedHostnames.add(new URL(request.url()).hostname));
  return device;
}

async function signUp(device, displayName) {
  const email = `${displayName.toLowerCase()}@example.org`;
  await device.type('Email', email);
  await device.press('Email me a code');
  await device.waitForText('Check your email');
  await device.type('6-digit code', await fetchSignInCode(email));
  await device.type('Display name', displayName);
  await device.type('Usual daily steps', '8,000');
  await device.press('Continue');
  await device.waitForText('We read steps, nothing else');
  await device.press('Continue');
}

async function payStake(device) {
  await device.press('Pay $20.00');
  await device.press('Pay now');
  await device.waitForText('Your days');
}

test(
  'two users go from sign-in through an invite and payment to a payout',
  async () => {
    const host = await createDevice();
    await host.launch();
    await signUp(host, 'Ada');
    await host.press('Host');
    await host.press('8,000', 'radio');
    await host.press('Continue to pay $20');
    await payStake(host);
    await host.press('Share Invite');
    await host.waitForText('Invite link copied');
    const inviteLink = await host.page.evaluate(() => navigator.clipboard.readText());

    const guest = await createDevice();
    await guest.page.goto(inviteLink);
    const appLink = await guest.findControl('Open in Stakewalk', 'link').getAttribute('href');
    await guest.launch(appLink.replace('stakewalk:/', ''));
    await signUp(guest, 'Ben');
    await guest.press('Join for $20');
    await payStake(guest);

    await guest.callControl('setDailySteps', 3_000);
    await host.callControl('setDailySteps', 9_000);
    await host.callControl('advanceClock', 'cutoff');
    await host.launch();
    await host.press(/You finished/);
    await host.press('Set up bank account');
    await host.press('Finish setup');
    await host.waitForText('Sent to your bank');
    await guest.launch();
    await guest.waitForText('$20.00 stake forfeited');

    const [challenge] = await listChallenges();
    const events = await listLedgerEvents(challenge);
    expect(events.map(({ kind, amountCents }) => [kind, amountCents])).toEqual([
      ['stake', 2_000],
      ['stake', 2_000],
      ['fee', 200],
      ['payout', 3_800],
    ]);
    expect(consoleErrors).toEqual([]);
    expect([...requestedHostnames]).toEqual(['127.0.0.1']);
  },
  JOURNEY_TIMEOUT_MS,
);
