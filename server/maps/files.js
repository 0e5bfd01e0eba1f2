import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readdir, rename, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {createTurns} from '@ongi/rules/turns';

// One at a time, so that a rush of first visits takes one core at most.
const inTurn = createTurns();

async function replaceMap(folder, name, bytes) {
  await mkdir(folder, {recursive: true});
  // Another server on this folder must never find half a file.
  const draft = join(folder, randomUUID());
  await writeFile(draft, bytes, {flush: true});
  await rename(draft, join(folder, name));
  for (const other of await readdir(folder)) {
    if (other.endsWith('.webp') && other !== name) {
      await rm(join(folder, other), {force: true});
    }
  }
}

/** Sees to it that `name` is the one map in a place's folder. */
export async function keepMap(folder, name, draw) {
  const isMissing = () => !existsSync(join(folder, name));
  if (isMissing()) {
    await inTurn(
      async () => isMissing() && replaceMap(folder, name, await draw()),
    );
  }
}
