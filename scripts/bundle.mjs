// Builds the release bundle of each platform and compiles it to Hermes bytecode in build/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const MAX_BYTECODE_BYTES = 5_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e|benchmarks)\/|^src\/(.*\/)?testing\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  // The same options as the Xcode and Gradle release builds, so the size is the shipped size.
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return { bytecodePath, sourceMapPath };
}

function findDevelopmentSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source => path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
}

function reportProblem(message) {
  console.error(message);
  process.exitCode = 1;
}

for (const platform of ['ios', 'android']) {
  console.log(`Bundling for ${platform}...`);
  const { bytecodePath, sourceMapPath } = buildBundle(platform);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${(byteCount / 1e6).toFixed(2)} MB`);

  if (byteCount > MAX_BYTECODE_BYTES) {
    reportProblem(`The ${platform} bytecode has ${byteCount} bytes, above ${MAX_BYTECODE_BYTES}`);
  }
  for (const source of findDevelopmentSources(sourceMapPath)) {
    reportProblem(`The ${platform} bundle contains the development file ${source}`);
  }
}
