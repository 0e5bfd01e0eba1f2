import {formatNumber} from '@ongi/rules/format';
import {MAX_PHOTO_BYTES} from '@ongi/rules/photos';
import {refusal, refusals} from '@ongi/rules/refusals';

export const photoRefusals = {
  tooLarge: {
    ...refusals.tooLarge,
    message: `This photo is larger than ${MAX_PHOTO_BYTES / 1024 ** 2} MB. Pick a smaller one`,
  },
  storageDown: refusal(
    503,
    'photos_unavailable',
    "Photos can't be saved just now. Try again in a moment",
  ),
};

export const photoProblems = {
  noFile: 'Send one photo as the multipart field "file"',
  empty: 'This file is empty. Pick another photo',
  notAnImage: 'This file is not a JPEG, PNG or WebP image',
  heic: "HEIC photos can't be read. Save it as JPEG, then add it again",
  cutOff: 'This photo is cut off or damaged. Pick another copy',
  tooManyPixels: max =>
    `This photo has more than ${max / 1e6} megapixels. Pick a smaller one`,
  tooLong: max =>
    `This photo is more than ${formatNumber(max)} pixels long. Pick a smaller one`,
  tooHeavy: max =>
    `WebP, progressive and 16-bit files can have up to ${max / 1e6} megapixels. Save this one as a plain JPEG`,
  notAttachable:
    'A photo is not one of your recent uploads. Remove it and add it again',
};
