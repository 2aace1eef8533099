/** Builds the Android and iOS Hermes bundles, and fails if either contains development code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^\/?(dev|test-support|e2e|bench)\//;

function listBundledSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8')).sources;
}

function checkBundle(platform) {
  const sources = listBundledSources(platform);
  // Guards against a change of the path format, after which DEVELOPMENT_SOURCE would never match.
  if (!sources.some((source) => /^\/?src\/App\.js$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.js`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const exportFlags = [
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...platformFlags,
  ...bytecodeFlags,
];
execFileSync('npm', ['run', '--silent', 'expo', '--', 'export', ...exportFlags], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
PLATFORMS.forEach(checkBundle);
