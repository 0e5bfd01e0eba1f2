import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {XMLValidator} from 'fast-xml-parser';

export const read = file => readFileSync(file, 'utf8');

export const readJson = file => JSON.parse(read(file));

export const filesUnder = (folder, pattern) =>
  readdirSync(folder, {recursive: true})
    .filter(file => pattern.test(file))
    .map(file => join(folder, file));

/** The first group of each match. */
export const findAll = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match[1]);

export const assertExists = file =>
  assert(existsSync(file), `${file} is named, but does not exist`);

export function assertWellFormed(file) {
  const {err} = XMLValidator.validate(read(file));
  assert(!err, `${file}:${err?.line}: ${err?.msg}`);
}

/** The native side must start the component that the entries register. */
export function assertStartsApp(file) {
  const {name} = readJson('app.json');
  assert(read(file).includes(`"${name}"`), `${file} does not start ${name}`);
}
