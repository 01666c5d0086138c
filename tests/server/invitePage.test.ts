import { type Challenge, formatInviteCode } from '@stakewalk/domain';

import {
  type InvitePageConfig,
  type PageRequest,
  serveInvitePage,
} from '../../functions/src/invitePage/invitePage';
import { getStatsRef } from '../../functions/src/shared/documents';
import {
  createGroup,
  createPair,
  createUnpaidChallenge,
  createUser,
} from '../support/server/scenarios';
import { advanceTo, services, setTime } from '../support/server/testServer';

const config: InvitePageConfig = {
  inviteBaseUrl: 'https://invite.example.com',
  appStoreUrl: 'https://apple.example.com/app',
  playStoreUrl: 'https://google.example.com/app',
  appleAppId: 'TEAM.com.example.stakewalk',
  androidPackageName: 'com.example.stakewalk',
  androidFingerprints: ['AA:BB'],
};

async function getPage(
  path: string,
  request: Partial<PageRequest> = {},
  settings: Partial<InvitePageConfig> = {},
) {
  const response = await serveInvitePage(
    services,
    { ...config, ...settings },
    { method: 'GET', path, ipAddress: '192.0.2.1', ...request },
  );
  return { ...response, body: String(response.body) };
}

async function getInviteBody({ inviteCode }: Challenge): Promise<string> {
  return (await getPage(`/invite/${inviteCode}`)).body;
}

describe('an open invite', () => {
  it('shows the terms, the code, the app link and the store links', async () => {
    const { challenge } = await createGroup(1, { lengthDays: 7 });
    const body = await getInviteBody(challenge);
    expect(body).toMatch(/Mar 2\s–\s8/);
    for (const text of [
      '8,000 steps a day',
      '$20',
      formatInviteCode(challenge.inviteCode),
      `href="stakewalk://invite/${challenge.inviteCode}"`,
      config.appStoreUrl,
      config.playStoreUrl,
    ]) {
      expect(body).toContain(text);
    }
  });

  it('has link-preview tags', async () => {
    const body = await getInviteBody((await createGroup(1)).challenge);
    expect(body).toContain('og:title" content="You’re invited: 8,000 steps a day"');
    expect(body).toMatch(/og:description" content="Mar 2 · \$20 buy-in/);
  });

  it('identifies nobody', async () => {
    const { challenge, host } = await createGroup(1);
    const pattern = new RegExp([host.displayName, host.email, host.id].join('|'));
    expect(await getInviteBody(challenge)).not.toMatch(pattern);
  });

  it('says of a race that only first place is paid, and shows no goal', async () => {
    const body = await getInviteBody((await createGroup(1, { type: 'race' })).challenge);
    expect(body).toContain('Only first place is paid');
    expect(body).not.toMatch(/8,000|comes back/);
  });
});

describe('a closed invite', () => {
  it('says that the host has not paid yet', async () => {
    const challenge = await createUnpaidChallenge(await createUser());
    expect(await getInviteBody(challenge)).toContain('<h1>Not open yet');
  });

  it('says that the challenge is full', async () => {
    const { challenge } = await createGroup(1);
    await getStatsRef(services, challenge.id).set({ participantCount: 10_000 });
    expect(await getInviteBody(challenge)).toContain('<h1>This challenge is full');
  });

  it('says that the challenge has started', async () => {
    const { challenge } = await createPair();
    setTime(challenge.startMs);
    expect(await getInviteBody(challenge)).toContain('<h1>Joining has closed');
  });

  it('says that the challenge was canceled', async () => {
    const { challenge } = await createGroup(1);
    await advanceTo(challenge.startMs);
    expect(await getInviteBody(challenge)).toContain('<h1>This challenge was canceled');
  });
});

it.each(['/invite/AAAA2222', '/invite/<script>', '/'])('answers %s with 404', async (path) => {
  const { status, body } = await getPage(path);
  expect(status).toBe(404);
  expect(body).toContain('We can’t find this invite');
  expect(body).not.toContain('<script');
});

it('escapes configured values', async () => {
  const { body } = await getPage('/', {}, { appStoreUrl: '"><script>' });
  expect(body).toContain('href="&quot;&gt;&lt;script&gt;"');
});

it('allows 20 unknown codes per IP address per hour', async () => {
  for (let index = 0; index < 20; index++) await getPage('/invite/AAAA2222');
  expect(await getPage('/invite/AAAA2222')).toMatchObject({
    status: 429,
    headers: { 'Retry-After': '3600' },
  });
  expect((await getPage('/invite/AAAA2222', { ipAddress: '192.0.2.2' })).status).toBe(404);
});

it('refuses methods other than GET and HEAD', async () => {
  expect((await getPage('/', { method: 'POST' })).status).toBe(405);
});

it('serves its font', async () => {
  expect((await getPage('/comfortaa.woff2')).body.slice(0, 4)).toBe('wOF2');
});

describe('app-link files', () => {
  it('names the iOS app for invite paths', async () => {
    const { body } = await getPage('/.well-known/apple-app-site-association');
    expect(JSON.parse(body).applinks.details).toEqual([
      { appIDs: [config.appleAppId], components: [{ '/': '/invite/*' }] },
    ]);
  });

  it('names the Android app and its certificates', async () => {
    const { body } = await getPage('/.well-known/assetlinks.json');
    expect(JSON.parse(body)[0].target).toMatchObject({
      package_name: config.androidPackageName,
      sha256_cert_fingerprints: ['AA:BB'],
    });
  });

  it('answers 404 for a platform that is not configured', async () => {
    const page = await getPage('/.well-known/assetlinks.json', {}, { androidFingerprints: [] });
    expect(page.status).toBe(404);
  });
});
