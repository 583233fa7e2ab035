import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { nativePhotoPicker } from './native';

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
