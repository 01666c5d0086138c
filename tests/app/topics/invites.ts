import { createAppInviteLink, formatInviteCode, MAX_PARTICIPANT_COUNT } from '@stakewalk/domain';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  allowSteps,
  callAs,
  createUsers,
  Device,
  enterText,
  expectText,
  findButton,
  getInviteLink,
  hostChallenge,
  joinAndPay,
  launchSignedIn,
  prepareBackend,
  pressButton,
  setClock,
  signInWithCode,
  writeDocument,
} from '../../support/app';

let maya, theo, challenge;

prepareBackend(async () => {
  [maya, theo] = await createUsers(['Maya', 'Theo']);
  challenge = await hostChallenge(maya, { visibility: 'invite' });
});

async function submitInvite(text) {
  await launchSignedIn(theo);
  await pressButton('I have an invite code');
  await enterText('Invite code', text);
  await pressButton('Find challenge');
}

async function openInviteSheet() {
  const device = await launchSignedIn(maya);
  await pressButton('8,000 steps a day');
  await pressButton('Share Invite');
  return device;
}

test('a link opens its challenge on a cold start, and not again on the next', async () => {
  const device = new Device({ stepAccess: 'granted' });
  await device.storeSession(theo);

  await device.launch({ url: getInviteLink(challenge) });
  await expectText('Join for $20');

  await device.launch();
  await expectText('No challenges yet');
  expect(device.network.listCalls('resolveInvite')).toHaveLength(1);
});

test('a link opens its challenge in the running app', async () => {
  const device = await launchSignedIn(theo);

  device.openLink(createAppInviteLink(challenge.inviteCode));

  expect(await findButton('Join for $20')).toBeEnabled();
});

test('a link survives a killed app, sign-in and onboarding', async () => {
  const device = new Device();
  await device.launch({ url: getInviteLink(challenge) });
  await expectText(/You’re invited/);

  await device.launch();
  await signInWithCode('new@example.com');
  await enterText('Display name', 'Noor');
  await enterText('Usual daily steps', '8 000');
  await pressButton('Continue');
  await allowSteps();

  expect(await findButton('Join for $20')).toBeEnabled();
});

test.each([
  ['a code in lower case', () => formatInviteCode(challenge.inviteCode).toLowerCase()],
  ['a pasted message', () => `Walk with me: ${getInviteLink(challenge)} See you!`],
])('%s finds the challenge', async (_, getText) => {
  await submitInvite(getText());

  await expectText('Join for $20');
});

test('an unknown code is refused and stays in its field', async () => {
  await submitInvite('K7QM 4XTP');

  await expectText(/No challenge has that code/);
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XTP');
});

test.each([
  ['started', () => setClock(challenge.startMs), /has already started/],
  [
    'full',
    () =>
      writeDocument(`challengeStats/${challenge.id}`, { participantCount: MAX_PARTICIPANT_COUNT }),
    /This challenge is full/,
  ],
  [
    'canceled',
    () => callAs(maya, 'cancelChallenge', { challengeId: challenge.id }),
    /was canceled/,
  ],
])(
  'the code of a %s challenge is refused with that cause',
  async (_, closeChallenge, expectedText) => {
    await closeChallenge();

    await submitInvite(challenge.inviteCode);

    await expectText(expectedText);
    expect(screen.queryByText(/^Join for/)).toBeNull();
  },
);

test('the invite sheet has the QR code, the code and the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openInviteSheet();

  await pressButton('Send to…');

  expect(screen.getByRole('img', { name: 'QR code of the invite link' })).toBeOnTheScreen();
  await expectText(formatInviteCode(challenge.inviteCode));
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(getInviteLink(challenge)),
  });
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openInviteSheet();

  await expectText('Invite your friends');
  expect(screen.queryByText('Your days')).toBeNull();
});

test('a guest sees who has joined, and can neither share nor cancel', async () => {
  await joinAndPay(theo, challenge);
  await launchSignedIn(theo);

  await pressButton('8,000 steps a day');

  await expectText('Who’s in', 'Maya', 'You', /hosted by Maya/);
  expect(screen.queryByText(/Share Invite|Cancel challenge/)).toBeNull();
});

test('a host who is alone can cancel, and is refunded', async () => {
  await launchSignedIn(maya);
  await pressButton('8,000 steps a day');

  await pressButton('Cancel challenge');
  await pressButton('Cancel and refund');

  await expectText(/It was canceled before the start/, /^Refunded on/);
});

test('a host cannot cancel once someone has joined', async () => {
  await joinAndPay(theo, challenge);
  await launchSignedIn(maya);

  await pressButton('8,000 steps a day');

  await expectText('Theo', 'Share Invite');
  expect(screen.queryByText('Cancel challenge')).toBeNull();
});
