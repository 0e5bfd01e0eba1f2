import {emitSubset} from './emitSubset.js';

const ASCII = Array.from({length: 95}, (_, at) => String.fromCharCode(32 + at));
const CHARACTERS = `${ASCII.join('')}\u00a0·–—‘’“”…₩©é`;

/**
 * A Vite plugin that cuts Pretendard's faces down to what the English screens
 * need. Its own style sheets bring every other letter when a page shows one.
 */
export const latinSubset = () => ({
  name: 'latin-subset',
  apply: 'build',
  enforce: 'pre',
  load: {
    filter: {id: /Pretendard-\w+\.ttf$/},
    handler(file) {
      return emitSubset(this, 'latin', file, CHARACTERS, {
        keepFeatures: ['kern', 'calt', 'tnum'],
        noHinting: true,
      });
    },
  },
});
