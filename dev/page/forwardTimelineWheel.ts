/** react-native-gesture-handler takes a `wheelDeltaY` that is not a multiple of 120 for a trackpad. */
const TRACKPAD_WHEEL_DELTA = 1;

/**
 * The timeline scrolls on an iPad's two-finger trackpad pan. In a browser, the gesture library
 * ignores mouse wheels and inverts trackpads, so both are sent again as the pan that it expects.
 */
export function forwardTimelineWheel(): void {
  const forwardWheel = (event: WheelEvent): void => {
    const lanes = (event.target as Element).closest('[data-testid="lanes"]');
    if (!event.isTrusted || event.ctrlKey || lanes === null) return;
    event.preventDefault();
    event.stopPropagation();
    // The first event of a pan only sets its origin.
    for (const deltaX of [0, -(event.deltaX + event.deltaY)]) {
      const { clientX, clientY } = event;
      const init = { clientX, clientY, deltaX, wheelDeltaY: TRACKPAD_WHEEL_DELTA };
      lanes.dispatchEvent(new WheelEvent('wheel', init));
    }
  };
  window.addEventListener('wheel', forwardWheel, { capture: true, passive: false });
}
