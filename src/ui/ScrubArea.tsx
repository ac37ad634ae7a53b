import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A drag scrubs if it first travels this far sideways. A vertical drag is left to the scroll view. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];

interface ScrubAreaProps {
  /** `x` is relative to the child, and can lie outside it during a drag. */
  onScrub: (x: number) => void;
  /** One native view. */
  children: ReactElement;
}

/** Reports the horizontal position of a tap or a sideways drag. */
export function ScrubArea({ onScrub, children }: ScrubAreaProps): ReactElement {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(DRAG_THRESHOLD)
    .failOffsetY(DRAG_THRESHOLD)
    .onStart(({ x }) => onScrub(x))
    .onUpdate(({ x }) => onScrub(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD[1])
    .onEnd(({ x }) => onScrub(x));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
