import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 30_000;

export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    // Timers are suspended in the background, and the day may have changed meanwhile.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
