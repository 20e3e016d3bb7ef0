const LONG_PRESS_MS = 300;
/** Gesture detectors that share their touches with a scrolling list have this touch action. */
const DRAGGABLE_SELECTOR = '[style*="touch-action: manipulation"]';

/**
 * On a phone, a gesture that activates after a long press takes the touch from the list under it.
 * A browser would scroll that list and cancel the gesture, unless the touch's moves are prevented.
 */
export function preventScrollAfterLongPress(): void {
  let startTime = 0;
  let isDrag: boolean | undefined;

  addEventListener('touchstart', event => {
    startTime = event.timeStamp;
    const isDraggable = event.target instanceof Element && event.target.closest(DRAGGABLE_SELECTOR);
    isDrag = isDraggable ? undefined : false;
  });
  addEventListener(
    'touchmove',
    event => {
      isDrag ??= event.timeStamp - startTime >= LONG_PRESS_MS;
      if (isDrag && event.cancelable) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
