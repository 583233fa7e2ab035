import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getProfile } from '@/services/api/endpoints/profile';
import { openRealtimeConnection, type RealtimeConnection } from '@/services/realtime/connection';
import { getStaleKeys } from '@/services/realtime/staleKeys';
import { useServices } from '@/services/ServicesContext';

import { createCoalescedRefetch } from './coalescedRefetch';
import { useUserStores } from './UserProvider';

/** Keeps queries current: on socket events, on reconnection and on return to the foreground. */
export function useLiveUpdates(circleIds: string[]): void {
  const { apiUrl, network } = useServices();
  const { apiClient, queryClient, outbox, getSession } = useUserStores();
  const [connection, setConnection] = useState<RealtimeConnection | null>(null);

  useEffect(() => {
    const refetchQueries = createCoalescedRefetch(queryClient);
    const newConnection = openRealtimeConnection({
      apiUrl,
      getAccessToken: () => getSession()?.accessToken,
      // Any request refreshes an expired token, or signs out if the session was revoked.
      renewAccessToken: () => getProfile(apiClient),
      onEvent: (event) => getStaleKeys(event).forEach((key) => refetchQueries(key)),
      onResync: () => refetchQueries(),
    });
    setConnection(newConnection);

    function resumeSync(): void {
      outbox.flush();
      newConnection.reconnect();
      // A request on the previous connection would delay its query until it timed out.
      void queryClient.cancelQueries({ type: 'active' }).then(() => refetchQueries());
    }

    const unsubscribeFromNetwork = network.subscribe(() => network.getIsOnline() && resumeSync());
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && resumeSync()
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      newConnection.close();
    };
  }, [apiUrl, network, apiClient, queryClient, outbox, getSession]);

  useEffect(() => connection?.joinCircles(circleIds), [connection, circleIds]);
}
