// Exports the Android and iOS Hermes bundles, and fails if one is too large or contains development code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE_PATH = /^\/(dev|e2e|test|server)\/|\.test\.js$/;
const DEVICE_SOURCE_PATH = '/src/device/index.js';

const rootDirectory = join(import.meta.dirname, '..');
const outputDirectory = join(rootDirectory, 'dist');

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory], {
    cwd: rootDirectory,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: 'inherit',
  });
}

function findProblems(platform) {
  const { fileMetadata } = readJson(join(outputDirectory, 'metadata.json'));
  const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const sourcePaths = readJson(`${bundlePath}.map`).sources;
  console.log(`${platform}: ${byteCount} bytes, ${sourcePaths.length} modules`);

  const problems = sourcePaths.filter((path) => DEVELOPMENT_SOURCE_PATH.test(path)).map((path) => `contains ${path}`);
  // This also proves that the source paths have the form that DEVELOPMENT_SOURCE_PATH expects.
  if (!sourcePaths.includes(DEVICE_SOURCE_PATH)) problems.push(`lacks ${DEVICE_SOURCE_PATH}`);
  if (!bundlePath.endsWith('.hbc')) problems.push('is not Hermes bytecode');
  if (byteCount >= MAX_BUNDLE_BYTES) problems.push(`byteCount ${byteCount} reaches the limit of ${MAX_BUNDLE_BYTES}`);
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

exportBundles();
for (const problem of PLATFORMS.flatMap(findProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
