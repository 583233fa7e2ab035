import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useCurrentTime } from './useCurrentTime';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-10T23:59:30Z') }));
afterEach(() => jest.useRealTimers());

test('the time advances while the screen stays open', () => {
  const { result } = renderHook(useCurrentTime);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toEqual(new Date('2026-06-11T00:00:30Z'));
});

test('the time is current as soon as the app returns to the foreground', () => {
  const { result } = renderHook(useCurrentTime);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  jest.setSystemTime(new Date('2026-06-11T08:00:00Z'));

  act(() => handleChange('active'));

  expect(result.current).toEqual(new Date('2026-06-11T08:00:00Z'));
});
