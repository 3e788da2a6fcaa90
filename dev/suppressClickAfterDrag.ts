const DRAG_THRESHOLD_PX = 12;

/** A mouse drag ends in a click, which a swipe on a phone does not. */
export function suppressClickAfterDrag(element: HTMLElement): void {
  let startX = 0;
  element.addEventListener('pointerdown', event => (startX = event.clientX), true);
  element.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > DRAG_THRESHOLD_PX) {
        event.stopPropagation();
      }
    },
    true,
  );
}
