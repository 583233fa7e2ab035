import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { nativePhotoPicker } from './native';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache', DocumentDir: '/Documents' }, ls: jest.fn(), unlink: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('returns a photo from the %s without its original file name', async (source, launchPicker) => {
  const uri = 'file:///cache/1.png';
  launchPicker.mockResolvedValueOnce({
    assets: [{ uri, type: 'image/png', fileName: 'Ruth.png' }],
  });

  expect(await nativePhotoPicker.pickPhoto(source)).toEqual({
    status: 'picked',
    photo: { previewUri: uri, formDataValue: { uri, name: 'photo', type: 'image/png' } },
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ assets: [] }, 'unavailable'],
])('reports the response %j as %s', async (response, expectedStatus) => {
  launchCamera.mockResolvedValueOnce(response);

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({ status: expectedStatus });
});

test('reports a blocked camera on iOS as denied', async () => {
  request.mockResolvedValueOnce('blocked');

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test.each([
  ['ios', '/Documents/../tmp', '0F8FAD5B-D9CB-469F-A165-70867728950E.jpg'],
  ['android', '/cache', 'rn_image_picker_lib_temp_0f8fad5b-d9cb-469f-a165-70867728950e.jpg'],
])('deletes only picked photos on %s', async (platform, directory, fileName) => {
  jest.replaceProperty(Platform, 'OS', platform);
  BlobUtil.fs.ls.mockResolvedValueOnce([fileName, 'http-cache']);
  BlobUtil.fs.unlink.mockClear();

  await nativePhotoPicker.clearPickedPhotos();

  expect(BlobUtil.fs.unlink.mock.calls).toEqual([[`${directory}/${fileName}`]]);
});
