import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

const PLATFORMS = ['android', 'ios'];
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 6;
const MAX_ASSETS_MB = 15;
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|scripts|e2e|benchmarks|__tests__)\/|\/node_modules\/(react-native-web|react-dom|maplibre-gl|pmtiles)\//;

/** hermes-compiler ships no binary for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function readJson<T>(path: string): T {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function measureSizeMb(directory: string, paths: string[]): number {
  return (
    [...new Set(paths)].reduce((sum, path) => sum + statSync(join(directory, path)).size, 0) / BYTES_PER_MB
  );
}

function checkPlatformExport(directory: string, platform: string, { bundle, assets }: PlatformExport): void {
  const bundleMb = measureSizeMb(directory, [bundle]);
  const assetPaths = assets.map(({ path }) => path);
  const assetsMb = measureSizeMb(directory, assetPaths);
  const bundleFormat = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'minified JavaScript';
  console.log(`${platform}: ${bundleFormat} ${bundleMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB`);
  assert(bundleMb < MAX_BUNDLE_MB, `Bundle is too large: platform=${platform}, limitMb=${MAX_BUNDLE_MB}`);
  assert(assetsMb < MAX_ASSETS_MB, `Assets are too large: platform=${platform}, limitMb=${MAX_ASSETS_MB}`);

  const { sources } = readJson<{ sources: string[] }>(join(directory, `${bundle}.map`));
  // This also proves that source paths have the form that the pattern expects.
  assert(
    sources.includes(ENTRY_SOURCE),
    `Bundle lacks its entry: platform=${platform}, source=${ENTRY_SOURCE}`,
  );
  const developmentSource = sources.find((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(
    !developmentSource,
    `Bundle has development code: platform=${platform}, source=${developmentSource}`,
  );
}

/** Exports both release bundles into `outputDirectory`, and checks their size and contents. */
export function checkBundles(outputDirectory: string): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const bytecodeFlags = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
  runExpo(
    ['export', ...platformFlags, ...bytecodeFlags, '--source-maps', '--output-dir', outputDirectory],
    PROJECT_DIRECTORY,
  );

  const metadataPath = join(outputDirectory, 'metadata.json');
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformExport> }>(metadataPath);
  PLATFORMS.forEach((platform) => checkPlatformExport(outputDirectory, platform, fileMetadata[platform]));
}
