// A photo's URL is "/photos/<id>.<thumbhash>.webp". Carrying the blurred
// placeholder in the name keeps `photos` a plain list of strings.
const PHOTO_URL = /^\/photos\/([0-9a-f]{32})\.([\w-]+)\.webp$/;

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

/** `placeholder` is the thumbhash in base64url. */
export const photoUrlOf = ({id, placeholder}) =>
  `/photos/${id}.${placeholder}.webp`;

/** Null for a URL that is not one of our photos. */
export function readPhotoUrl(url) {
  const [, id, placeholder] = PHOTO_URL.exec(url) ?? [];
  return id ? {id, placeholder} : null;
}

/** The small square version, for cards and thumbnails. */
export const cardUrlOf = url =>
  url.replace(PHOTO_URL, '/photos/card/$1.$2.webp');
