const MAX_TAP_DISTANCE = 10;

/** Makes a mouse act like a finger, for which a swipe is not also a tap. */
export function suppressClicksAfterDrags(): void {
  let startX = 0;
  addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isMouseClick = event.detail > 0;
      if (isMouseClick && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}
