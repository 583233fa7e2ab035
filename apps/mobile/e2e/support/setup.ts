import { configure } from '@testing-library/react-native';
import { Linking } from 'react-native';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(undefined);
  // Responses and socket events of a real server arrive at any time, so act() cannot wrap them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
