// Builds the three production bundles, prints their sizes, and fails if one has development code.
import {
  type AppBundle,
  buildProductionFunctions,
  type BundlePart,
  exportProductionApp,
} from './launcher/productionBundles';
import { runScript, ScriptError } from './launcher/script';

const DEVELOPMENT_MODULE_PATTERN = /^(dev|tests|bench)\//;
const BYTECODE_TARGET_BYTES = 6_500_000;
const ASSET_TARGET_BYTES = 1_500_000;
const LARGEST_PART_COUNT = 8;

function printAppSizes({ platform, bytecodeBytes, assetBytes, modules, assets }: AppBundle): void {
  const packageParts = modules.map(({ name, byteCount }) => ({
    name: /^(.*node_modules\/(@[^/]+\/)?)?[^/]+/.exec(name)?.[0] ?? name,
    byteCount,
  }));
  printSize(`${platform} bytecode`, bytecodeBytes, BYTECODE_TARGET_BYTES, packageParts);
  printSize(`${platform} assets`, assetBytes, ASSET_TARGET_BYTES, assets);
}

function formatSize(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function printSize(
  label: string,
  byteCount: number,
  targetBytes: number,
  parts: BundlePart[],
): void {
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
  for (const bundle of await exportProductionApp()) {
    printAppSizes(bundle);
    const modulePaths = bundle.modules.map(({ name }) => name);
    assertProductionOnly(bundle.platform, modulePaths, 'index.ts');
  }
  const { modulePaths } = await buildProductionFunctions();
  assertProductionOnly('functions', modulePaths, 'functions/src/index.ts');
});
