/**
 * A phone sends a whole touch to the view where it began. A browser hit-tests again for the click
 * at its end, so a sheet that opens at touch-down, as from Record, would receive that click.
 */
export function ignoreRetargetedClicks(): void {
  let pointerDownTarget: Node | null = null;

  const storeTarget = (event: PointerEvent): void => {
    pointerDownTarget = event.target as Node;
  };
  const filterClick = (event: PointerEvent): void => {
    const dialog = (event.target as Element).closest('[role="dialog"]');
    if (event.pointerType === 'touch' && dialog !== null && !dialog.contains(pointerDownTarget)) {
      event.stopPropagation();
    }
  };
  window.addEventListener('pointerdown', storeTarget, { capture: true });
  window.addEventListener('click', filterClick, { capture: true });
}
