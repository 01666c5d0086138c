import { createGroup, expectNoText, expectText, launchSignedIn, pressButton } from '../support/app';

test('Android’s back button closes a sheet, and then leaves the screen', async () => {
  const { users } = await createGroup(['Maya']);
  const device = await launchSignedIn(users[0]);
  await pressButton('8,000 steps a day');
  await pressButton('Share Invite');
  await expectText('Invite your friends');

  device.pressAndroidBack();
  await expectNoText('Invite your friends');
  await expectText('Your days');

  device.pressAndroidBack();
  await expectText('Up next');
});
