// Builds the release JavaScript bundle of each platform and compiles it with the Hermes compiler.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function runCommand(file, commandArguments) {
  execFileSync(file, commandArguments, { stdio: 'inherit' });
}

mkdirSync('build', { recursive: true });

for (const platform of ['android', 'ios']) {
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
