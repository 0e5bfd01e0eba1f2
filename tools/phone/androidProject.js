import assert from 'node:assert/strict';
import {join} from 'node:path';
import {
  assertExists,
  assertStartsApp,
  assertWellFormed,
  filesUnder,
  findAll,
  read,
} from './files.js';

const APP = 'android/app';
const CODE = `${APP}/src/main/java/app/ongi`;

/** Names such as "color/brand": a file's own, or those of the values in it. */
function resourcesIn(file) {
  const [, kind, name] = file.match(/\/res\/([a-z]+)[^/]*\/(\w+)\./) ?? [];
  return kind === 'values'
    ? Array.from(
        read(file).matchAll(/<(\w+) name="([\w.]+)"/g),
        ([, tag, valueName]) => `${tag}/${valueName}`,
      )
    : [`${kind}/${name}`];
}

export function checkAndroidProject() {
  const xmlFiles = filesUnder(`${APP}/src`, /\.xml$/);
  const resources = filesUnder(`${APP}/src/main/res`, /\./).flatMap(
    resourcesIn,
  );
  for (const file of xmlFiles) {
    assertWellFormed(file);
    for (const name of findAll(read(file), /[">]@([a-z]+\/[\w.]+)/g)) {
      assert(resources.includes(name), `${file} names a missing @${name}`);
    }
    for (const className of findAll(read(file), /android:name="\.(\w+)"/g)) {
      assertExists(`${CODE}/${className}.kt`);
    }
  }

  for (const script of [
    'android/settings.gradle',
    'android/build.gradle',
    `${APP}/build.gradle`,
  ]) {
    for (const path of findAll(read(script), /"(\.\.\/[^"]+)"/g)) {
      assertExists(join(script, '..', path));
    }
  }
  assertStartsApp(`${CODE}/MainActivity.kt`);
  return `${xmlFiles.length} XML files parse, and all that the project names exists`;
}
