import path from 'node:path';

import { build } from 'esbuild';

/** Bundles the functions' dev entry into `dev/functions/lib/index.js`. */
export async function buildFunctions(): Promise<void> {
  await build({
    entryPoints: [path.join(__dirname, 'index.ts')],
    outfile: path.join(__dirname, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [
      'firebase-admin',
      'firebase-functions',
      'luxon',
      'nodemailer',
      '@fontsource-variable/comfortaa',
    ],
    logLevel: 'warning',
  });
}
