// Builds the release JavaScript bundle of each platform and compiles it with the Hermes compiler.
// Usage: npm run bundle -- [android|ios]
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function runCommand(file, commandArguments) {
  execFileSync(file, commandArguments, { stdio: 'inherit' });
}

function assertNoToolingSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const toolingPaths = sources
    .map(source => relative('.', source))
    .filter(path => /^(dev|test|e2e|bench)\b|^src.*\.test\./.test(path));
  if (toolingPaths.length > 0) {
    throw new Error(
      `Bundle contains tooling code: bundlePath=${bundlePath}, toolingPaths=${toolingPaths}`,
    );
  }
}

mkdirSync('build', { recursive: true });

const requestedPlatforms = process.argv.slice(2);

for (const platform of requestedPlatforms.length > 0 ? requestedPlatforms : ['android', 'ios']) {
  const bundlePath = `build/${platform}.jsbundle`;
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  assertNoToolingSources(bundlePath);
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `build/${platform}.hbc`,
    bundlePath,
  ]);
  console.log(`${bundlePath}: ${statSync(bundlePath).size} bytes`);
}
