const SUNLIGHT = '#fff8e6';
const SHADE = '#1e141c';

const channels = colour =>
  [1, 3, 5].map(at => parseInt(colour.slice(at, at + 2), 16));

const hex = value => Math.round(value).toString(16).padStart(2, '0');

export function mix(from, to, share) {
  const target = channels(to);
  const part = Math.min(Math.max(share, 0), 1);
  const mixed = channels(from).map(
    (value, index) => value + (target[index] - value) * part,
  );
  return `#${mixed.map(hex).join('')}`;
}

/** A colour in sunlight (up to 1) or in shade (down to -1). */
export const tone = (colour, light) =>
  mix(colour, light > 0 ? SUNLIGHT : SHADE, Math.abs(light));

export const sheer = (colour, opacity) => colour + hex(opacity * 255);

export const shade = opacity => sheer(SHADE, opacity);
