import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {readJson} from './files.js';
import {npx, run} from './run.js';

const MAX_BYTECODE_MB = 5.5;
const HERMES_BUILD = {darwin: 'osx', linux: 'linux64'}[process.platform];
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_BUILD}-bin/hermesc`;
// As in android/app/build.gradle, and in Xcode's bundle phase with ios/hermesc.sh.
const RELEASE_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names'];

const NOT_FOR_RELEASE =
  /^(dev|__tests__|server|src\/device\/browser|node_modules\/react-native-web)\//;
const NOT_FOR_IOS = /^node_modules\/@react-native-firebase\//;

/** Bundles and compiles with the options that a release build uses. */
export function checkBundle(platform, scratch) {
  const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map(extension =>
    join(scratch, `${platform}.${extension}`),
  );
  npx(
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${map}`,
  );
  const strays = readJson(map)
    .sections.flatMap(section => section.map.sources)
    .map(source => relative('.', source))
    .filter(
      file =>
        NOT_FOR_RELEASE.test(file) ||
        (platform === 'ios' && NOT_FOR_IOS.test(file)),
    );
  assert(strays.length === 0, `The bundle holds:\n${strays.join('\n')}`);

  run(
    HERMESC,
    ...RELEASE_FLAGS,
    '-w',
    '-emit-binary',
    '-out',
    bytecode,
    bundle,
  );
  const megabytes = statSync(bytecode).size / 1e6;
  const news = `the bytecode is ${megabytes.toFixed(2)} MB, of ${MAX_BYTECODE_MB} MB allowed`;
  assert(megabytes <= MAX_BYTECODE_MB, news);
  return news;
}
