import {MAX_PHOTO_PIXELS} from '@ongi/rules/photos';
import {rgbaToThumbHash} from 'thumbhash';
import {unusableFile} from '../http/uploads.js';
import {photoProblems} from './words.js';

const FULL = {edge: 1600, quality: 78};
// Three times the 176 points that a card is wide.
const CARD = {edge: 528, quality: 72};
const PLACEHOLDER_EDGE = 32;

// Very wide images, and those with 16 bits or that must be decoded whole, take
// far more memory than others: up to 1 GB for a file of 1 MB.
const MAX_EDGE = 16_384;
const MAX_HEAVY_PIXELS = 8_000_000;

// Matched against the first bytes, so that no other decoder ever sees an upload.
const READABLE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(hei|hev|mif1|msf1)/s;

const refuseAsCutOff = () => Promise.reject(unusableFile(photoProblems.cutOff));

/** Loaded on first use and kept lean, as libvips is the server's largest part. */
async function loadSharp() {
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

function checkFormat(bytes) {
  const start = bytes.toString('latin1', 0, 12);
  if (start === '') {
    throw unusableFile(photoProblems.empty);
  }
  if (!READABLE.test(start)) {
    throw unusableFile(
      HEIC.test(start) ? photoProblems.heic : photoProblems.notAnImage,
    );
  }
}

function checkSize({width, height, format, depth, isProgressive}) {
  if (width * height > MAX_PHOTO_PIXELS) {
    throw unusableFile(photoProblems.tooManyPixels(MAX_PHOTO_PIXELS));
  }
  if (Math.max(width, height) > MAX_EDGE) {
    throw unusableFile(photoProblems.tooLong(MAX_EDGE));
  }
  const isHeavy = isProgressive || format === 'webp' || depth !== 'uchar';
  if (isHeavy && width * height > MAX_HEAVY_PIXELS) {
    throw unusableFile(photoProblems.tooHeavy(MAX_HEAVY_PIXELS));
  }
}

/** Upright pixels at the full size. Nothing else of the file goes further. */
async function decode(image) {
  checkSize(await image.metadata().catch(refuseAsCutOff));
  return image
    .autoOrient()
    .resize(FULL.edge, FULL.edge, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(refuseAsCutOff);
}

/** The `full` and `card` WebP files of an image, and its `placeholder`. */
export async function renderPhoto(bytes) {
  checkFormat(bytes);
  const sharp = await loadSharp();
  // Some cameras write files that draw warnings and still show well.
  const {data, info} = await decode(
    sharp(bytes, {failOn: 'error', limitInputPixels: false}),
  );
  const {width, height, channels} = info;
  const pixels = () => sharp(data, {raw: {width, height, channels}});

  const cardEdge = Math.min(CARD.edge, width, height);
  const tiny = await pixels()
    .resize(PLACEHOLDER_EDGE, PLACEHOLDER_EDGE, {fit: 'inside'})
    .ensureAlpha()
    .toBuffer({resolveWithObject: true});
  const hash = rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data);
  return {
    placeholder: Buffer.from(hash).toString('base64url'),
    full: await pixels().webp({quality: FULL.quality, effort: 2}).toBuffer(),
    card: await pixels()
      .resize(cardEdge, cardEdge)
      .webp({quality: CARD.quality})
      .toBuffer(),
  };
}
