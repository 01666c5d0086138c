import { readFile } from 'node:fs/promises';

import { getJoinRefusalCode, inviteCodeSchema, Refusal } from '@stakewalk/domain';

import { requireInvitedChallenge } from '../challenges/invites';
import { readParticipantCount } from '../challenges/participants';
import type { Services } from '../services';
import { type AppLinkConfig, createAndroidAssetLinks, createAppleAssociation } from './appLinks';
import { type InviteView, type PageLinks, renderInvitePage } from './renderInvitePage';

export type InvitePageConfig = PageLinks & AppLinkConfig;

export interface PageRequest {
  method: string;
  path: string;
  ipAddress: string;
}

export interface PageResponse {
  status: number;
  headers: Record<string, string>;
  body: string | Buffer;
}

const INVITE_PATH = /^\/invite\/([^/]+)\/?$/;

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; base-uri 'none'; frame-ancestors 'none'",
  // The address contains the invite code.
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
  'X-Content-Type-Options': 'nosniff',
};

export async function serveInvitePage(
  services: Services,
  config: InvitePageConfig,
  request: PageRequest,
): Promise<PageResponse> {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    return { status: 405, headers: { Allow: 'GET, HEAD' }, body: '' };
  }
  switch (request.path) {
    case '/.well-known/apple-app-site-association':
      return createJsonResponse(createAppleAssociation(config));
    case '/.well-known/assetlinks.json':
      return createJsonResponse(createAndroidAssetLinks(config));
    case '/comfortaa.woff2':
      return createFontResponse();
    default:
      return createPageResponse(services, config, request);
  }
}

async function createPageResponse(
  services: Services,
  config: InvitePageConfig,
  { path, ipAddress }: PageRequest,
): Promise<PageResponse> {
  const respond = (status: number, view: InviteView, headers = {}) => ({
    status,
    headers: { ...PAGE_HEADERS, ...headers },
    body: renderInvitePage(view, config),
  });
  const inviteCode = inviteCodeSchema.safeParse(INVITE_PATH.exec(path)?.[1]);
  if (!inviteCode.success) return respond(404, { state: 'invite_unknown' });

  try {
    const challenge = await requireInvitedChallenge(services, inviteCode.data, {
      limit: 'unknownInvitesPerIpAddress',
      subject: ipAddress,
    });
    const participantCount = await readParticipantCount(services, challenge.id);
    const state = getJoinRefusalCode(challenge, participantCount, services.clock.now()) ?? 'open';
    return respond(200, { state, challenge });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code, retryAfterSeconds } = error.details;
    return code === 'invite_rate_limited'
      ? respond(429, { state: code }, { 'Retry-After': String(retryAfterSeconds) })
      : respond(404, { state: 'invite_unknown' });
  }
}

function createJsonResponse(content: object | null): PageResponse {
  return {
    status: content ? 200 : 404,
    headers: { 'Content-Type': 'application/json', 'Cache-Control': 'public, max-age=3600' },
    body: JSON.stringify(content ?? {}),
  };
}

/** Served here, so that opening an invite contacts no third party. */
async function createFontResponse(): Promise<PageResponse> {
  const fontPath =
    require.resolve('@fontsource-variable/comfortaa/files/comfortaa-latin-wght-normal.woff2');
  return {
    status: 200,
    headers: { 'Content-Type': 'font/woff2', 'Cache-Control': 'public, max-age=31536000' },
    body: await readFile(fontPath),
  };
}
