import {UPLOAD_EDGE, UPLOAD_QUALITY} from '../photoUpload.js';
import {chooseFiles} from './files.js';

async function shrinkToJpeg(file) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, UPLOAD_EDGE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  const context = canvas.getContext('2d');
  // JPEG would turn transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: UPLOAD_QUALITY});
}

export const photos = {
  async pick({limit}) {
    const picked = await chooseFiles({
      accept: 'image/jpeg,image/png,image/webp',
      multiple: limit > 1,
    });
    return {
      denied: false,
      photos: picked.map(file => ({uri: URL.createObjectURL(file), file})),
    };
  },
  // What the browser cannot read goes as it is, and the server names the cause.
  compress: ({file}) => shrinkToJpeg(file).catch(() => file),
};
