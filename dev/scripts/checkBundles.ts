// Builds the three production bundles, prints their sizes, and fails if one has development code.
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Metafile } from 'esbuild';

import { PLACEHOLDER_ENVIRONMENT } from '../../tests/native/placeholderEnvironment';
import { startProcess } from './launcher/childProcess';
import { ARTIFACTS_DIRECTORY, ROOT_DIRECTORY, runScript, ScriptError } from './launcher/script';

const OUTPUT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'bundles');
const DEVELOPMENT_MODULE_PATTERN = /^(dev|tests|bench)\//;
const BYTECODE_TARGET_BYTES = 6_500_000;
const ASSET_TARGET_BYTES = 1_500_000;
const LARGEST_PART_COUNT = 8;

type Platform = 'ios' | 'android';
type ExportedFiles = { bundle: string; assets: { path: string; ext: string }[] };
type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };
type Part = { name: string; byteCount: number };

async function runCommand(command: string, commandArguments: string[], env = process.env) {
  const exitCode = await startProcess(command, commandArguments, {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  }).exit;
  if (exitCode !== 0) {
    throw new ScriptError(`${command} ${commandArguments.join(' ')} exited with code ${exitCode}`);
  }
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

function getOutputSize(relativePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
}

async function exportApp(): Promise<void> {
  // Metro caches inlined settings in the temporary directory. A real build must not find these.
  const temporaryDirectory = path.join(tmpdir(), 'stakewalk-bundle-check');
  mkdirSync(temporaryDirectory, { recursive: true });
  await runCommand('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    ...process.env,
    ...PLACEHOLDER_ENVIRONMENT,
    EXPO_NO_DOTENV: '1',
    EXPO_OFFLINE: '1',
    TMPDIR: temporaryDirectory,
  });
}

/** Prints the sizes of one platform's export and returns its module paths. */
function inspectAppBundle(platform: Platform): string[] {
  const { bundle, assets } = readOutputJson<{ fileMetadata: Record<Platform, ExportedFiles> }>(
    'metadata.json',
  ).fileMetadata[platform];
  const { sources, sourcesContent } = readOutputJson<SourceMap>(`${bundle}.map`);
  const modulePaths = sources.map((source) => source.replace(/^\//, ''));
  const sourceParts = modulePaths.map((modulePath, index) => ({
    name: /^(.*node_modules\/(@[^/]+\/)?)?[^/]+/.exec(modulePath)?.[0] ?? modulePath,
    byteCount: sourcesContent[index]?.length ?? 0,
  }));
  const assetParts = [...new Map(assets.map((asset) => [asset.path, asset.ext]))].map(
    ([assetPath, extension]) => ({
      name: `${assetPath}.${extension}`,
      byteCount: getOutputSize(assetPath),
    }),
  );
  const assetBytes = assetParts.reduce((total, part) => total + part.byteCount, 0);
  printSize(`${platform} bytecode`, getOutputSize(bundle), BYTECODE_TARGET_BYTES, sourceParts);
  printSize(`${platform} assets`, assetBytes, ASSET_TARGET_BYTES, assetParts);
  return modulePaths;
}

async function buildFunctions(): Promise<string[]> {
  const metafilePath = path.join(OUTPUT_DIRECTORY, 'functions.json');
  await runCommand('npm', ['run', 'build', '-w', 'functions', '--', `--metafile=${metafilePath}`]);
  return Object.keys(readOutputJson<Metafile>('functions.json').inputs).map((input) =>
    path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, 'functions', input)),
  );
}

function formatSize(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function printSize(label: string, byteCount: number, targetBytes: number, parts: Part[]): void {
  console.log(`${label}: ${formatSize(byteCount)} (target ${formatSize(targetBytes)})`);
  if (byteCount <= targetBytes) return;
  const bytesByName = new Map<string, number>();
  for (const part of parts) {
    bytesByName.set(part.name, (bytesByName.get(part.name) ?? 0) + part.byteCount);
  }
  console.log('  Over the target. The largest inputs:');
  const largestParts = [...bytesByName].sort((a, b) => b[1] - a[1]).slice(0, LARGEST_PART_COUNT);
  for (const [name, bytes] of largestParts) console.log(`  ${formatSize(bytes)}  ${name}`);
}

function assertProductionOnly(label: string, modulePaths: string[], entryPath: string): void {
  // If the tool's path format changed, the pattern would match nothing and the check would pass.
  if (!modulePaths.includes(entryPath)) {
    throw new ScriptError(`The ${label} bundle's module list lacks its entry ${entryPath}`);
  }
  const developmentPaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    throw new ScriptError(`The ${label} bundle contains ${developmentPaths.join(', ')}`);
  }
  console.log(`${label}: none of ${modulePaths.length} modules is development code`);
}

runScript(async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await exportApp();
  for (const platform of ['ios', 'android'] as const) {
    assertProductionOnly(platform, inspectAppBundle(platform), 'index.ts');
  }
  assertProductionOnly('functions', await buildFunctions(), 'functions/src/index.ts');
});
