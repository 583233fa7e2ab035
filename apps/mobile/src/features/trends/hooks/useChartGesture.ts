import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 10;
const LONG_PRESS_MS = 300;

interface ChartGestureHandlers {
  onPress: () => void;
  onMove: (x: number) => void;
  onRelease: () => void;
}

/** Reports a tap, or follows a sideways drag or a long press. A vertical drag scrolls. */
export function useChartGesture({
  onPress,
  onMove,
  onRelease,
}: ChartGestureHandlers): ComposedGesture {
  const handleMove = ({ x }: { x: number }): void => onMove(x);
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: handleMove,
    onDeactivate: onRelease,
  });
  const longPress = usePanGesture({
    runOnJS: true,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: handleMove,
    onUpdate: handleMove,
    onDeactivate: onRelease,
  });
  const tap = useTapGesture({ runOnJS: true, maxDistance: DRAG_THRESHOLD, onActivate: onPress });
  return useCompetingGestures(drag, longPress, tap);
}
