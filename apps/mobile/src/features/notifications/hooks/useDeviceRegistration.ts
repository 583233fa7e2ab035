import { useQuery } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { registerDeviceToken } from '@/services/api/endpoints/notifications';
import { useServices } from '@/services/ServicesContext';
import { useUserStores } from '@/store';

const TOKEN_KEY = 'deviceToken';

/** Registers this phone once per launch. The server drops the token with the session. */
export function useDeviceRegistration(): void {
  const { apiClient, storage } = useUserStores();
  const { platform } = useServices().notifications;
  useQuery({
    queryKey: [TOKEN_KEY],
    queryFn: async () => {
      // No push vendor issues a token, so the phone creates its own.
      const token = (await storage.getItem(TOKEN_KEY)) ?? createUuid();
      await storage.setItem(TOKEN_KEY, token);
      await registerDeviceToken(apiClient, { token, platform });
      return token;
    },
    enabled: ({ state }) => state.data === undefined,
  });
}
