import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 10;
const LONG_PRESS_MS = 300;

interface ChartGestureHandlers {
  onPress: () => void;
  onMove: (x: number) => void;
  onRelease: () => void;
}

/** Reports a tap, or follows a sideways drag or a long press. A vertical drag scrolls the screen. */
export function useChartGesture({
  onPress,
  onMove,
  onRelease,
}: ChartGestureHandlers): ComposedGesture {
  const tracking: PanGestureConfig = {
    disableReanimated: true,
    onActivate: ({ x }) => onMove(x),
    onUpdate: ({ x }) => onMove(x),
    onDeactivate: onRelease,
  };
  const drag = usePanGesture({
    ...tracking,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
  });
  const longPress = usePanGesture({ ...tracking, activateAfterLongPress: LONG_PRESS_MS });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: onPress,
  });
  return useCompetingGestures(drag, longPress, tap);
}
