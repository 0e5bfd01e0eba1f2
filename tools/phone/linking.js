import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies as exceptions} from '../../react-native.config.js';
import {filesUnder, readJson} from './files.js';
import {npx, run} from './run.js';

const NATIVE_CODE = {android: /^android$/, ios: /\.podspec$/};
const CODEGEN =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const isExpoModule = name =>
  existsSync(`node_modules/${name}/expo-module.config.json`);

const nativeLibrariesOf = platform =>
  Object.keys(readJson('package.json').dependencies).filter(
    name =>
      name !== 'react-native' &&
      !isExpoModule(name) &&
      exceptions[name]?.platforms[platform] !== null &&
      readdirSync(`node_modules/${name}`).some(file =>
        NATIVE_CODE[platform].test(file),
      ),
  );

/** Runs the commands that Gradle and CocoaPods run. */
export function checkAutolinking(platform) {
  const ask = (command, target) =>
    JSON.parse(
      npx('expo-modules-autolinking', command, '--json', '-p', target),
    );

  const linked = Object.keys(ask('react-native-config', platform).dependencies);
  assert.deepEqual(
    linked.filter(name => !isExpoModule(name)).sort(),
    nativeLibrariesOf(platform).sort(),
  );
  const {modules} = ask('resolve', platform === 'ios' ? 'apple' : platform);
  assert(
    modules.some(({packageName}) => packageName === 'expo-image'),
    'expo-image is not linked',
  );
  return `autolinking finds ${linked.length} libraries, and expo-image`;
}

export function checkCodegen(platform, scratch) {
  const output = join(scratch, `${platform}-codegen`);
  run('node', CODEGEN, '-p', '.', '-t', platform, '-o', output);

  const headers = filesUnder(output, /\.h$/);
  const specs = nativeLibrariesOf(platform)
    .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode);
  for (const {name} of specs) {
    assert(
      headers.some(file => file.includes(name)),
      `Codegen made nothing for ${name}`,
    );
  }
  return `codegen reads ${specs.length} libraries' specs`;
}
