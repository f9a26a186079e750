// Exports the production entry for iOS and Android, and fails if a bundle holds development code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'output/bundles';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|e2e|benchmarks|scripts)\/|^\/src\/.*\.test\.tsx?$/;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(): void {
  // The Hermes compiler has no binary for Linux on Arm.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
      ...(canCompileBytecode ? [] : ['--no-bytecode']),
    ],
    { stdio: 'inherit', env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env } },
  );
}

function checkBundle(bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  // Without this, a change in the source map's path format would pass the check below unnoticed.
  assert(sources.includes('/src/registerApp.tsx'), `${bundlePath} lacks /src/registerApp.tsx`);
  const developmentPaths = sources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  assert(developmentPaths.length === 0, `${bundlePath} contains ${developmentPaths.join(', ')}`);
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${bundlePath}: ${sizeMb} MB, ${sources.length} modules, no development code`);
}

exportBundles();
const { fileMetadata } = metadataSchema.parse(readJson(`${OUTPUT_DIRECTORY}/metadata.json`));
for (const platform of PLATFORMS) {
  checkBundle(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
