/** Bundles the app for both phones with Metro, and compiles each bundle to Hermes bytecode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { reactNative } from './reactNativeCli.mjs';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`;

mkdirSync('build', { recursive: true });
for (const platform of ['android', 'ios']) {
  const [source, bytecode] = ['js', 'hbc'].map(
    end => `build/${platform}.${end}`,
  );
  // prettier-ignore
  reactNative(
    'bundle', '--platform', platform, '--dev', 'false', '--minify', 'false',
    '--entry-file', 'index.js', '--bundle-output', source,
  );
  execFileSync(
    hermesc,
    ['-O', '-w', '-emit-binary', '-out', bytecode, source],
    {
      stdio: 'inherit',
    },
  );
  console.log(`${bytecode}: ${Math.round(statSync(bytecode).size / 1000)} kB`);
}
