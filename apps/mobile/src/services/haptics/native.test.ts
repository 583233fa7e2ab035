import { trigger } from 'react-native-haptic-feedback';

import { nativeHaptics } from './native';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as the system feedback %s', (pattern, expectedType) => {
  nativeHaptics.triggerFeedback(pattern);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
