import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {normalizePath} from 'vite';
import {emitSubset} from './emitSubset.js';

const ICONS = '@react-native-vector-icons/material-design-icons';
const require = createRequire(import.meta.url);
const glyphMapFile = normalizePath(
  require.resolve(`${ICONS}/glyphmaps/MaterialDesignIcons.json`),
);
const fontFile = normalizePath(
  require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`),
);

function glyphsNamedIn(sourceDir) {
  const quoted = new Set(
    readdirSync(sourceDir, {recursive: true})
      .filter(file => /\.jsx?$/.test(file))
      .flatMap(file =>
        readFileSync(join(sourceDir, file), 'utf8').match(
          /(?<=['"])[a-z0-9-]+(?=['"])/g,
        ),
      ),
  );
  return Object.fromEntries(
    Object.entries(require(glyphMapFile)).filter(([name]) => quoted.has(name)),
  );
}

/**
 * A Vite plugin that cuts the icon font and its glyph map, some 670 kB
 * compressed, down to the icons whose whole name is quoted in `sourceDir`.
 */
export function iconSubset(sourceDir) {
  let glyphs;
  return {
    name: 'icon-subset',
    apply: 'build',
    enforce: 'pre',
    buildStart() {
      glyphs = glyphsNamedIn(sourceDir);
    },
    load: {
      filter: {id: /MaterialDesignIcons\.(json|ttf)$/},
      handler(id) {
        if (id === glyphMapFile) {
          return JSON.stringify(glyphs);
        }
        const characters = String.fromCodePoint(...Object.values(glyphs));
        return emitSubset(this, 'icons', fontFile, characters);
      },
    },
  };
}
