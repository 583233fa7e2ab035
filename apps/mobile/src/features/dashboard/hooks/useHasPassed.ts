import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Whether `instant` is in the past. The component renders again only when the answer changes. */
export function useHasPassed(instant: string | undefined): boolean {
  return useSyncExternalStore(
    subscribeToClock,
    () => instant !== undefined && Date.parse(instant) <= Date.now()
  );
}
