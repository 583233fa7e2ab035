import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { createNativePermissions } from './native';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test.each([
  ['ios', ['ios.permission.MICROPHONE', 'ios.permission.SPEECH_RECOGNITION']],
  ['android', ['android.permission.RECORD_AUDIO']],
])('requests what dictation needs on %s', async (platform, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNativePermissions().requestDictation();

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'undetermined'],
  ['granted', 'blocked', 'denied'],
  ['unavailable', 'granted', 'denied'],
])('reads microphone %s and speech %s as %s', async (microphone, speech, expectedStatus) => {
  checkMultiple.mockResolvedValueOnce({ microphone, speech });

  expect(await createNativePermissions().getDictationStatus()).toBe(expectedStatus);
});

describe('after a refusal on Android', () => {
  let permissions;

  beforeEach(async () => {
    permissions = createNativePermissions();
    requestMultiple.mockResolvedValueOnce({ microphone: 'blocked' });
    await permissions.requestDictation();
  });

  test('stays denied although the check does not report the refusal', async () => {
    checkMultiple.mockResolvedValueOnce({ microphone: 'denied' });

    expect(await permissions.getDictationStatus()).toBe('denied');
  });

  test('is granted once the user allows it in the settings', async () => {
    checkMultiple.mockResolvedValueOnce({ microphone: 'granted' });

    expect(await permissions.getDictationStatus()).toBe('granted');
  });
});
