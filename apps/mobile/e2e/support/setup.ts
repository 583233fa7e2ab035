import { configure } from '@testing-library/react-native';
import { setMaxListeners } from 'node:events';
import { Linking } from 'react-native';

configure({ asyncUtilTimeout: 20_000 });
// Every pending request listens to one abort signal, which Node.js would report as a leak.
setMaxListeners(100);

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(undefined);
  // Responses and socket events of a real server arrive at any time, so act() cannot wrap them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
