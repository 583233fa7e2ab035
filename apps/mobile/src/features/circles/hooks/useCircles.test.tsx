import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { CIRCLE_LIST_KEY } from '@/services/api/queryKeys';
import { ServicesContext } from '@/services/ServicesContext';
import { useUserStores } from '@/store';
import { openSessionStore } from '@/store/sessionStore';
import { openUserStores } from '@/store/userStores';

import { createStandInServices } from '../../../../dev/standIns/services';
import { useCircles } from './useCircles';

jest.mock('@/store', () => ({ useUserStores: jest.fn() }));
jest.useFakeTimers();

function createDelayedResponse(items, delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, { data: { items } }));
}

test('a late response without a new circle keeps the unsent input of that circle', async () => {
  const services = createStandInServices('http://127.0.0.1');
  const stores = await openUserStores(services, await openSessionStore(services), 'anna');
  useUserStores.mockReturnValue(stores);
  stores.queryClient.setQueryData(CIRCLE_LIST_KEY, []);
  stores.unsavedInput.writeInput('chat:ruth', 'She fell');
  jest
    .spyOn(stores.apiClient, 'get')
    .mockReturnValueOnce(createDelayedResponse([], 2_000))
    .mockReturnValueOnce(createDelayedResponse([{ id: 'ruth' }], 1_000));
  const { result } = renderHook(useCircles, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={stores.queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });

  await act(() =>
    Promise.all([result.current.refetch(), result.current.refetch(), jest.runAllTimersAsync()])
  );

  expect(stores.unsavedInput.readInput('chat:ruth')).toBe('She fell');
});
