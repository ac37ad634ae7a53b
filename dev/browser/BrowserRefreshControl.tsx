import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';

/** The drag distance at which a press becomes a pull. */
const DRAG_SLOP_PX = 10;
const REFRESH_DISTANCE_PX = 70;
const MAX_INDICATOR_OFFSET_PX = 110;

interface Pointer {
  clientX: number;
  clientY: number;
}

/** Pull to refresh by mouse or touch. As on Android, the scroll view is passed in as the only child. */
export function BrowserRefreshControl({
  children,
  colors,
  enabled = true,
  onRefresh,
  progressBackgroundColor = 'white',
  refreshing,
}: RefreshControlProps): ReactElement {
  const dragOrigin = useRef<Pointer | null>(null);
  const hasPulled = useRef(false);
  const [pullDistancePx, setPullDistancePx] = useState(0);

  function measurePull({ clientX, clientY }: Pointer): number {
    if (!dragOrigin.current) return 0;
    const distancePx = clientY - dragOrigin.current.clientY;
    const horizontalDistancePx = Math.abs(clientX - dragOrigin.current.clientX);
    return distancePx > Math.max(DRAG_SLOP_PX, horizontalDistancePx) ? distancePx : 0;
  }

  function startDrag(container: Element, { clientX, clientY }: Pointer): void {
    const isAtTop = container.firstElementChild?.scrollTop === 0;
    dragOrigin.current = enabled && isAtTop ? { clientX, clientY } : null;
    hasPulled.current = false;
  }

  function moveDrag(pointer: Pointer): void {
    const distancePx = measurePull(pointer);
    if (distancePx > 0) hasPulled.current = true;
    setPullDistancePx(distancePx);
  }

  function endDrag(pointer: Pointer): void {
    if (!refreshing && measurePull(pointer) >= REFRESH_DISTANCE_PX) onRefresh?.();
    cancelDrag();
  }

  function cancelDrag(): void {
    dragOrigin.current = null;
    setPullDistancePx(0);
  }

  const offsetPx = refreshing ? REFRESH_DISTANCE_PX : Math.min(pullDistancePx, MAX_INDICATOR_OFFSET_PX);

  // Pointer events would not do: the browser cancels them as soon as a touch starts to scroll.
  return (
    <div
      className="refresh-control"
      onMouseDownCapture={(event) => startDrag(event.currentTarget, event)}
      onMouseMoveCapture={moveDrag}
      onMouseUpCapture={endDrag}
      onMouseLeave={endDrag}
      onTouchStartCapture={(event) => startDrag(event.currentTarget, event.changedTouches[0])}
      onTouchMoveCapture={(event) => moveDrag(event.changedTouches[0])}
      onTouchEndCapture={(event) => endDrag(event.changedTouches[0])}
      onTouchCancel={cancelDrag}
      onClickCapture={(event) => {
        // Releasing a pull must not press the row under the mouse. A keyboard click has no `detail`.
        if (hasPulled.current && event.detail > 0) event.stopPropagation();
      }}
    >
      {children}
      {offsetPx > 0 && (
        <div
          className="refresh-indicator"
          aria-hidden
          style={{
            background: String(progressBackgroundColor),
            opacity: offsetPx / REFRESH_DISTANCE_PX,
            translate: `0 ${offsetPx}px`,
          }}
        >
          <ActivityIndicator animating={refreshing} hidesWhenStopped={false} color={colors?.[0]} />
        </div>
      )}
    </div>
  );
}
