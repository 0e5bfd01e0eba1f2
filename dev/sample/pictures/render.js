import {renderAsync} from '@resvg/resvg-js';
import sharp from 'sharp';
import {svgOf} from './kit/index.js';

export async function sceneSvg(name) {
  const {[name]: scene} = await import(`./scenes/${name}.js`);
  return svgOf(scene);
}

/** Draws the scene of that name in `scenes/`, as a JPEG. */
export async function renderScene(name) {
  const {pixels, width, height} = await renderAsync(await sceneSvg(name), {
    font: {loadSystemFonts: false},
  });
  return sharp(pixels, {raw: {width, height, channels: 4}})
    .jpeg({quality: 96, chromaSubsampling: '4:4:4'})
    .toBuffer();
}

/** A picture as a guest's phone would frame it. */
export const asSnapshot = bytes =>
  sharp(bytes)
    .resize(576, 720, {withoutEnlargement: true})
    .jpeg({quality: 94})
    .toBuffer();
