import {Image} from 'react-native-compressor';
import {files} from '../../../src/device/phone/files.js';
import {photos} from '../../../src/device/phone/photos.js';
import {copy, share} from '../../../src/device/phone/sharing.js';
import {native, nativeError} from './nativeModules.js';

const shareSheet = native.RNShare.open;
const dismissed = {success: false, message: ''};

describe('photos', () => {
  const picker = native.ImagePicker.launchImageLibrary;
  function pickWith(result) {
    picker.mockImplementationOnce((_, answer) => answer(result));
    return photos.pick({limit: 2});
  }

  test('are picked with no option that needs the whole library', async () => {
    const asset = {uri: 'file:///a.jpg', type: 'image/jpg', fileSize: 9};
    expect(await pickWith({assets: [asset]})).toEqual({
      denied: false,
      photos: [{uri: asset.uri}],
    });
    expect(picker.mock.lastCall[0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 2,
      includeExtra: false,
    });
  });

  test.each([
    [{didCancel: true}, false],
    [{errorCode: 'permission'}, true],
  ])('are none after %j', async (result, denied) => {
    expect(await pickWith(result)).toEqual({denied, photos: []});
  });

  test('throw when the picker breaks', async () => {
    await expect(
      pickWith({errorCode: 'others', errorMessage: 'Activity error'}),
    ).rejects.toThrow('Activity error');
  });

  test('are shrunk into what FormData takes for a file', async () => {
    Image.compress.mockResolvedValueOnce('file:///small.jpg');
    expect(await photos.compress({uri: 'file:///a.jpg'})).toEqual({
      uri: 'file:///small.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
    expect(Image.compress).toHaveBeenCalledWith(
      'file:///a.jpg',
      expect.objectContaining({maxWidth: 1600, maxHeight: 1600}),
    );
  });
});

describe('files', () => {
  const picker = native.RNDocumentPicker.pick;
  const [uri, name] = ['content://documents/1', 'places.csv'];

  test.each([
    ['text/csv', 'text/csv'],
    [null, 'application/octet-stream'],
  ])('a sheet of type %s is sent as %s', async (given, type) => {
    picker.mockResolvedValueOnce([{uri, name, size: 12, type: given}]);
    expect(await files.pickSheet()).toEqual({
      name,
      size: 12,
      file: {uri, name, type},
    });
  });

  test('picking gives null on cancel, and throws on a refusal', async () => {
    picker
      .mockRejectedValueOnce(nativeError('OPERATION_CANCELED'))
      .mockRejectedValueOnce(nativeError('UNABLE_TO_OPEN_FILE_TYPE'));
    expect(await files.pickSheet()).toBeNull();
    await expect(files.pickSheet()).rejects.toThrow('UNABLE_TO_OPEN');
  });

  test('saving offers the file by name, and closing the sheet is no failure', async () => {
    shareSheet.mockResolvedValueOnce(dismissed);
    await files.save({
      name: 'visit.ics',
      type: 'text/calendar',
      base64: 'QQ==',
    });
    expect(shareSheet.mock.lastCall[0]).toMatchObject({
      urls: ['data:text/calendar;base64,QQ=='],
      filenames: ['visit.ics'],
      useInternalStorage: true,
    });
  });
});

describe('sharing', () => {
  const link = {title: 'Onda Spa', url: 'https://ongi.test/app/places/1'};

  test('tells a share from a cancel, and throws on a refusal', async () => {
    shareSheet
      .mockResolvedValueOnce({success: true, message: 'com.kakao.talk'})
      .mockResolvedValueOnce(dismissed)
      .mockRejectedValueOnce(nativeError('not_available'));
    expect(await share(link)).toBe('shared');
    expect(await share(link)).toBe('canceled');
    await expect(share(link)).rejects.toThrow('not_available');
  });

  test('copies text', async () => {
    await copy('서울 종로구');
    expect(native.RNCClipboard.setString).toHaveBeenCalledWith('서울 종로구');
  });
});
