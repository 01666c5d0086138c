import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { auditLedger, formatAuditReport } from '../audit/auditLedger';
import { createEmulatorApp } from '../functions/adminApp';
import { DEV_HOST, DEV_PORTS } from '../shared/devApi';
import { runScript, ScriptError } from './launcher/script';

/** A `demo-` project exists only in the emulator. Any other uses the default credentials. */
function createApp(projectId: string) {
  if (!projectId.startsWith('demo-')) return initializeApp({ projectId });
  process.env.FIRESTORE_EMULATOR_HOST ??= `${DEV_HOST}:${DEV_PORTS.firestore}`;
  return createEmulatorApp(projectId);
}

runScript(async () => {
  const [option, projectId, ...otherArguments] = process.argv.slice(2);
  if (option !== '--project' || !projectId || otherArguments.length > 0) {
    throw new ScriptError('Usage: npm run audit:ledger -- --project <project id>');
  }
  const firestore = getFirestore(createApp(projectId));
  const report = await auditLedger({ firestore, nowMs: Date.now() });
  console.log(formatAuditReport(report));
  if (report.mismatches.length > 0) process.exitCode = 1;
});
