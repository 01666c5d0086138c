import { type Challenge, createInviteLink } from '@stakewalk/domain';

import { createSignInEmail } from '../../../functions/src/auth/signInEmail';
import { advanceClockTo, callAs, createUser, hostGroup } from '../../scenario';
import { DEV_INVITE_BASE_URL } from '../../shared/devApi';
import { createOthers, getSceneMs, type Scene } from '../scene';

export const captureInviteLink: Scene = async ({ device, capture }) => {
  const openInvitePage = ({ inviteCode }: Pick<Challenge, 'inviteCode'>) =>
    device.page.goto(createInviteLink(DEV_INVITE_BASE_URL, inviteCode));
  const challenge = await hostGroup(await createOthers(3), { visibility: 'invite' });
  const maya = await createUser('Maya');
  const race = await hostGroup([maya], { type: 'race' });

  await device.launch(`/invite/${challenge.inviteCode}`);
  await capture('welcome-invited', 'You’re invited');
  await openInvitePage(challenge);
  await capture('invite-page', 'Open in Stakewalk');
  await openInvitePage(race);
  await capture('invite-page-race', 'The most steps wins');
  await callAs(maya, 'cancelChallenge', { challengeId: race.id });
  await openInvitePage(race);
  await capture('invite-page-canceled', 'This challenge was canceled');
  await advanceClockTo(getSceneMs(1));
  await openInvitePage(challenge);
  await capture('invite-page-started', 'Joining has closed');
  await openInvitePage({ inviteCode: 'K7QM4XTP' });
  await capture('invite-page-unknown', 'We can’t find this invite');
};

export const captureSignInEmail: Scene = async ({ device, capture }) => {
  await device.page.goto('about:blank');
  await device.page.setContent(createSignInEmail('maya@example.com', '482913').html);
  await capture('sign-in-email', /482 ?913/);
};
