import {readFile} from 'node:fs/promises';
import subsetFont from 'subset-font';

/** Adds a font with only `characters` to a Vite build, and gives the module of its URL. */
export async function emitSubset(plugin, name, file, characters, options) {
  const source = await subsetFont(await readFile(file), characters, {
    targetFormat: 'woff2',
    ...options,
  });
  const asset = plugin.emitFile({type: 'asset', name: `${name}.woff2`, source});
  return `export default import.meta.ROLLUP_FILE_URL_${asset};`;
}
