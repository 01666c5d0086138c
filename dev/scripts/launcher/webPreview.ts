import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { DEV_HOST } from '../../shared/devApi';
import { startExpoCli } from './expo';
import { ARTIFACTS_DIRECTORY, registerCleanup, ScriptError } from './script';

const OUTPUT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'web-preview');

export interface WebPreview {
  /** Has no trailing slash. */
  url: string;
  stop: () => Promise<void>;
}

export async function exportWebPreview(): Promise<void> {
  const exitCode = await startExpoCli(
    ['export', '--platform=web', '--no-minify', `--output-dir=${OUTPUT_DIRECTORY}`],
    // Under Jest NODE_ENV is `test`, in which Babel leaves out transforms that the bundle needs.
    { stdio: ['ignore', 'ignore', 'inherit'], env: { NODE_ENV: 'production' } },
  ).exit;
  if (exitCode !== 0) throw new ScriptError(`expo export exited with code ${exitCode}.`);
}

/** Exports the dev entry for the web and serves it on a free loopback port. */
export async function startWebPreview(): Promise<WebPreview> {
  await exportWebPreview();
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true })).listen(0, DEV_HOST);
  await once(server, 'listening');
  return {
    url: `http://${DEV_HOST}:${(server.address() as AddressInfo).port}`,
    stop: registerCleanup(async () => server.close().closeAllConnections()),
  };
}
