import {Image} from 'react-native-compressor';
import {launchImageLibrary} from 'react-native-image-picker';
import {UPLOAD_EDGE, UPLOAD_QUALITY} from '../photoUpload.js';

export const photos = {
  async pick({limit}) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    });
    const denied = errorCode === 'permission';
    if (errorCode && !denied) {
      throw new Error(errorMessage ?? errorCode);
    }
    return {denied, photos: assets.map(({uri}) => ({uri}))};
  },
  async compress(photo) {
    const uri = await Image.compress(photo.uri, {
      maxWidth: UPLOAD_EDGE,
      maxHeight: UPLOAD_EDGE,
      quality: UPLOAD_QUALITY,
      output: 'jpg',
    });
    return {uri, name: 'photo.jpg', type: 'image/jpeg'};
  },
};
