import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  Refusal,
  refusalDetailsSchema,
} from '@stakewalk/domain';

import {
  DEV_HOST,
  DEV_PORTS,
  DEV_PROJECT_ID,
  DEV_REGION,
  type DevCallableName,
  type DevRequest,
  type DevResponse,
} from './devApi';
import { directFetch } from './directFetch';

export interface CallOptions {
  host?: string;
  /** Identifies the caller. Without it the call is signed out. */
  idToken?: string;
}

export function getFunctionUrl(name: string, host: string = DEV_HOST): string {
  return `http://${host}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${DEV_REGION}/${name}`;
}

/** Calls a dev-only callable, also while the fake device is offline. */
export function callDevFunction<Name extends DevCallableName>(
  name: Name,
  request: DevRequest<Name>,
  options: CallOptions = {},
): Promise<DevResponse<Name>> {
  return postCallable(name, request, options);
}

/** Calls a product callable with no Firebase app, so that one process can act as many users. */
export function callProductFunction<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  options: CallOptions,
): Promise<CallableResponse<Name>> {
  return postCallable(name, request, options);
}

async function postCallable<Result>(
  name: string,
  data: unknown,
  { host, idToken }: CallOptions,
): Promise<Result> {
  const response = await directFetch(getFunctionUrl(name, host), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  const text = await response.text();
  if (response.ok) return (JSON.parse(text) as { result: Result }).result;
  if (response.headers.get('Content-Type')?.includes('json')) {
    const { error } = JSON.parse(text) as { error?: { details?: unknown } };
    const { data: details } = refusalDetailsSchema.safeParse(error?.details);
    if (details) throw new Refusal(details.code, details);
  }
  throw new Error(`Callable ${name} returned status ${response.status}: ${text}`);
}
