// Draws the icons and launch pictures of both phone projects from assets/mark.svg.
import {readFile, writeFile} from 'node:fs/promises';
import {XMLParser} from 'fast-xml-parser';
import sharp from 'sharp';

const DRAWABLES = 'android/app/src/main/res/drawable';
const IMAGE_SETS = 'ios/Ongi/Images.xcassets';
const SIDE = 96;
const SVG_DPI = 72;

const svg = await readFile('assets/mark.svg', 'utf8');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
});
const {rect: tile, path: bowl} = parser.parse(svg).svg;

const ANDROID_NAMES = {
  d: 'pathData',
  fill: 'fillColor',
  stroke: 'strokeColor',
  'stroke-width': 'strokeWidth',
  'stroke-linecap': 'strokeLineCap',
};

function androidPath(shape) {
  const attributes = Object.entries(shape)
    .filter(([, value]) => value !== 'none')
    .map(([name, value]) => `      android:${ANDROID_NAMES[name]}="${value}"`);
  return `    <path\n${attributes.join('\n')} />`;
}

/** `view` is the side of the square, centred on the mark, that the icon shows. */
function writeDrawable(name, {dp, view, shapes}) {
  const margin = (view - SIDE) / 2;
  return writeFile(
    `${DRAWABLES}/${name}.xml`,
    `<!-- Made by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${dp}dp"
  android:height="${dp}dp"
  android:viewportWidth="${view}"
  android:viewportHeight="${view}">
  <group android:translateX="${margin}" android:translateY="${margin}">
${shapes.map(androidPath).join('\n')}
  </group>
</vector>
`,
  );
}

const drawnAt = pixels =>
  sharp(Buffer.from(svg), {density: (SVG_DPI * pixels) / SIDE});

const disc = {d: 'M0 48a48 48 0 0 1 96 0a48 48 0 0 1 -96 0z', fill: tile.fill};

await Promise.all([
  writeDrawable('mark', {dp: SIDE, view: SIDE, shapes: [disc, ...bowl]}),
  // Launchers show the middle two thirds of this.
  writeDrawable('ic_launcher_foreground', {dp: 108, view: 138, shapes: bowl}),
  // Android keeps only the outline of this, as it does for themed icons.
  writeDrawable('ic_notification', {dp: 24, view: 66, shapes: bowl}),
  // iOS rounds the corners itself, and the store refuses transparency.
  drawnAt(1024)
    .flatten({background: tile.fill})
    .toFile(`${IMAGE_SETS}/AppIcon.appiconset/icon.png`),
  ...[2, 3].map(scale =>
    drawnAt(SIDE * scale).toFile(
      `${IMAGE_SETS}/Mark.imageset/mark@${scale}x.png`,
    ),
  ),
]);
