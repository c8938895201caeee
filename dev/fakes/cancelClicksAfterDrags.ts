const MAX_CLICK_DISTANCE = 10;

/** On a phone, a swipe cancels the press under it. A browser still sends a click after a drag. */
export function cancelClicksAfterDrags(): void {
  let startX = 0;
  window.addEventListener('pointerdown', event => (startX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
