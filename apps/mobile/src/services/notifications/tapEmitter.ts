import type { NotificationData, Notifications } from './types';

export interface TapEmitter extends Pick<Notifications, 'subscribeToTaps'> {
  emitTap: (data: NotificationData) => void;
}

/** Buffers the latest tap while nothing listens, as is the case until the navigators mount. */
export function createTapEmitter(): TapEmitter {
  const listeners = new Set<(data: NotificationData) => void>();
  let pendingData: NotificationData | null = null;
  return {
    emitTap: (data) => {
      pendingData = listeners.size === 0 ? data : null;
      listeners.forEach((listener) => listener(data));
    },
    subscribeToTaps: (listener) => {
      listeners.add(listener);
      if (pendingData) {
        listener(pendingData);
        pendingData = null;
      }
      return () => listeners.delete(listener);
    },
  };
}
