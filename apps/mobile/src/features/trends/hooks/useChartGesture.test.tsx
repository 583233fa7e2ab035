import { render, renderHook } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { useChartGesture } from './useChartGesture';

function renderGestures() {
  const handlers = { onPress: jest.fn(), onMove: jest.fn(), onRelease: jest.fn() };
  const gesture = renderHook(() => useChartGesture(handlers)).result.current;
  render(
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View />
      </GestureDetector>
    </GestureHandlerRootView>
  );
  const [drag, longPress, tap] = gesture.gestures;
  return { ...handlers, gestures: { drag, longPress, tap } };
}

test('a tap is reported as a press', () => {
  const { gestures, onPress } = renderGestures();

  fireGestureHandler(gestures.tap);

  expect(onPress).toHaveBeenCalledTimes(1);
});

describe.each(['drag', 'longPress'] as const)('a %s', (gestureName) => {
  test('reports the position of the finger', () => {
    const { gestures, onMove } = renderGestures();

    fireGestureHandler(gestures[gestureName], [{ x: 10 }, { x: 20 }, { x: 40 }]);

    expect(onMove).toHaveBeenLastCalledWith(40);
  });

  test('reports its end', () => {
    const { gestures, onRelease } = renderGestures();

    fireGestureHandler(gestures[gestureName]);

    expect(onRelease).toHaveBeenCalledTimes(1);
  });
});
