import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {Worker} from 'node:worker_threads';

const FONT = 'pretendard/dist/public/static/Pretendard-Medium.otf';
const QUALITY = 80;

/** A map as WebP. Every step runs off the main thread, so other calls go on. */
export async function drawMap(tiles) {
  const worker = new Worker(new URL('svgWorker.js', import.meta.url), {
    workerData: tiles,
  });
  const [svg] = await once(worker, 'message');

  const {renderAsync} = await import('@resvg/resvg-js');
  const fontFiles = [fileURLToPath(import.meta.resolve(FONT))];
  const {pixels, width, height} = await renderAsync(svg, {
    font: {loadSystemFonts: false, fontFiles},
  });

  const {default: sharp} = await import('sharp');
  return sharp(pixels, {raw: {width, height, channels: 4}})
    .removeAlpha()
    .webp({quality: QUALITY})
    .toBuffer();
}
