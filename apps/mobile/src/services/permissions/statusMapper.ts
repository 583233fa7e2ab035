import type { PermissionStatus as SystemStatus } from 'react-native-permissions';

import type { PermissionStatus } from './types';

interface StatusMapper {
  mapCheck: (statuses: SystemStatus[]) => PermissionStatus;
  mapRequest: (statuses: SystemStatus[]) => PermissionStatus;
}

/**
 * Combines the statuses of permissions that are needed together. It remembers a refusal, because
 * Android's check returns "denied" both before the first prompt and after a refusal.
 */
export function createStatusMapper(): StatusMapper {
  let wasRefused = false;
  return {
    mapCheck: (statuses) => {
      if (statuses.every((status) => status === 'granted')) {
        return 'granted';
      }
      const isBlocked = statuses.includes('blocked') || statuses.includes('unavailable');
      return isBlocked || wasRefused ? 'denied' : 'undetermined';
    },
    mapRequest: (statuses) => {
      wasRefused = statuses.some((status) => status !== 'granted');
      return wasRefused ? 'denied' : 'granted';
    },
  };
}
