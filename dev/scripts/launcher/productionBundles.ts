import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Metafile } from 'esbuild';

import { PLACEHOLDER_ENVIRONMENT } from '../../../tests/native/placeholderEnvironment';
import { startProcess } from './childProcess';
import { ARTIFACTS_DIRECTORY, ROOT_DIRECTORY, ScriptError } from './script';

const OUTPUT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'bundles');
const METAFILE_PATH = path.join(ARTIFACTS_DIRECTORY, 'functions-metafile.json');
const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');

type Platform = 'ios' | 'android';
type ExportedFiles = { bundle: string; assets: { path: string; ext: string }[] };
type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

export interface BundlePart {
  /** A path. That of a module is relative to the project's root. */
  name: string;
  byteCount: number;
}

export interface AppBundle {
  platform: Platform;
  bytecodeBytes: number;
  assetBytes: number;
  modules: BundlePart[];
  assets: BundlePart[];
}

export interface FunctionsBundle {
  bundlePath: string;
  /** Relative to the project's root. */
  modulePaths: string[];
  /** The modules that the bundle requires when it loads. */
  externalModules: string[];
}

/** Exports the production entry as Hermes bytecode, with placeholder settings. */
export async function exportProductionApp(): Promise<AppBundle[]> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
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
  return [readAppBundle('ios'), readAppBundle('android')];
}

/** Runs the build that a deployment runs. */
export async function buildProductionFunctions(): Promise<FunctionsBundle> {
  mkdirSync(ARTIFACTS_DIRECTORY, { recursive: true });
  const esbuildArguments = [`--metafile=${METAFILE_PATH}`, '--log-level=warning'];
  await runCommand('npm', ['run', 'build', '-w', 'functions', '--', ...esbuildArguments]);
  const { inputs, outputs } = readJson<Metafile>(METAFILE_PATH);
  const imports = Object.values(outputs).flatMap((output) => output.imports);
  const requires = imports.filter(({ kind }) => kind === 'require-call');
  return {
    bundlePath: path.join(FUNCTIONS_DIRECTORY, 'lib/index.js'),
    modulePaths: Object.keys(inputs).map((input) =>
      path.relative(ROOT_DIRECTORY, path.resolve(FUNCTIONS_DIRECTORY, input)),
    ),
    externalModules: [...new Set(requires.map((item) => item.path))],
  };
}

function readAppBundle(platform: Platform): AppBundle {
  const getPath = (relativePath: string) => path.join(OUTPUT_DIRECTORY, relativePath);
  const files = readJson<{ fileMetadata: Record<Platform, ExportedFiles> }>(
    getPath('metadata.json'),
  ).fileMetadata[platform];
  const { sources, sourcesContent } = readJson<SourceMap>(getPath(`${files.bundle}.map`));
  const assets = [...new Map(files.assets.map((asset) => [asset.path, asset.ext]))].map(
    ([assetPath, extension]) => ({
      name: `${assetPath}.${extension}`,
      byteCount: statSync(getPath(assetPath)).size,
    }),
  );
  return {
    platform,
    bytecodeBytes: statSync(getPath(files.bundle)).size,
    assetBytes: assets.reduce((total, asset) => total + asset.byteCount, 0),
    modules: sources.map((source, index) => ({
      name: source.replace(/^\//, ''),
      byteCount: sourcesContent[index]?.length ?? 0,
    })),
    assets,
  };
}

async function runCommand(command: string, commandArguments: string[], env = process.env) {
  const exitCode = await startProcess(command, commandArguments, {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  }).exit;
  if (exitCode !== 0) {
    throw new ScriptError(`${command} ${commandArguments.join(' ')} exited with code ${exitCode}`);
  }
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}
