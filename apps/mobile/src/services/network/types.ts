export interface NetworkMonitor {
  /** True unless the phone is known to be offline. */
  getIsOnline: () => boolean;
  /** Calls `listener` when `getIsOnline` changes, and returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
