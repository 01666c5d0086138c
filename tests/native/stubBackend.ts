import { Refusal, type RefusalCode } from '@stakewalk/domain';

import type { Participation } from '@/services/participationService';

type Upload = { userId: string; challengeId: string; dayIndex: number; steps: number };

function createInitialState() {
  return {
    participations: [] as Participation[],
    /** Every `submitDayResult` request that arrived, in order. */
    uploads: [] as Upload[],
    isReachable: true,
    /** Runs before an upload is answered. It can wait, and can throw a `Refusal` or another error. */
    onUpload: async (_upload: Upload) => {},
  };
}

/** Answers the real Firebase SDK in place of `fetch`, so that step sync tests need no emulator. */
export const backend = createInitialState();

export function installStubBackend() {
  Object.assign(backend, createInitialState());
  globalThis.fetch = async (url, request) => {
    if (!backend.isReachable) throw new TypeError('Network request failed');
    const { status = 200, body } = await routeRequest(String(url), request);
    return { status, ok: status === 200, json: async () => body };
  };
}

export function refuseUploads(code: RefusalCode) {
  backend.onUpload = () => Promise.reject(new Refusal(code));
}

async function routeRequest(url: string, request) {
  if (url.includes('/v1/token')) {
    const userId = new URLSearchParams(request.body).get('refresh_token');
    return {
      body: { access_token: encodeIdToken(userId), refresh_token: userId, expires_in: '3600' },
    };
  }
  const payload = JSON.parse(request.body);
  if (url.includes('accounts:signInWithCustomToken')) {
    return {
      body: {
        idToken: encodeIdToken(payload.token),
        refreshToken: payload.token,
        expiresIn: '3600',
      },
    };
  }
  if (url.includes('accounts:lookup')) {
    return { body: { users: [{ localId: decodeUserId(payload.idToken) }] } };
  }
  if (url.includes(':runQuery')) return { body: listEntryDocuments() };
  if (url.includes(':batchGet')) return { body: payload.documents.map(getDocument) };
  if (url === 'https://us-central1-demo-native.cloudfunctions.net/submitDayResult') {
    return answerUpload({ userId: decodeUserId(request.headers.Authorization), ...payload.data });
  }
  throw new Error(`The stub backend has no route for ${url}`);
}

async function answerUpload(upload: Upload) {
  backend.uploads.push(upload);
  try {
    await backend.onUpload(upload);
    return { body: { result: null } };
  } catch (error) {
    return error instanceof Refusal
      ? { status: 400, body: { error: { status: 'FAILED_PRECONDITION', details: error.details } } }
      : { status: 500, body: { error: { status: 'INTERNAL' } } };
  }
}

function encodeIdToken(userId: string) {
  const claims = JSON.stringify({ sub: userId, iat: 1, exp: 3601 });
  return `header.${Buffer.from(claims).toString('base64url')}.signature`;
}

function decodeUserId(idToken: string) {
  return JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString()).sub;
}

const DOCUMENT_ROOT = 'projects/demo-native/databases/(default)/documents';
const TIMESTAMP = '2027-01-01T00:00:00Z';

function listEntryDocuments() {
  return backend.participations.map(({ entry }) => ({
    document: encodeDocument(
      `${DOCUMENT_ROOT}/challenges/${entry.challengeId}/entries/${entry.userId}`,
      entry,
    ),
  }));
}

function getDocument(name: string) {
  const challenge = backend.participations
    .map((participation) => participation.challenge)
    .find(({ id }) => name === `${DOCUMENT_ROOT}/challenges/${id}`);
  return challenge
    ? { found: encodeDocument(name, challenge) }
    : { missing: name, readTime: TIMESTAMP };
}

function encodeDocument(name: string, data: object) {
  return { name, updateTime: TIMESTAMP, ...encodeValue(data).mapValue };
}

function encodeValue(value: unknown) {
  if (value === null) return { nullValue: null };
  if (typeof value === 'string') return { stringValue: value };
  if (typeof value === 'number') return { doubleValue: value };
  if (typeof value === 'boolean') return { booleanValue: value };
  if (Array.isArray(value)) return { arrayValue: { values: value.map(encodeValue) } };
  const fields = Object.entries(value).map(([key, field]) => [key, encodeValue(field)]);
  return { mapValue: { fields: Object.fromEntries(fields) } };
}
