/**
 * The slider's browser build records its left edge as 0 if it re-renders during layout, which
 * offsets every drag. It measures again after a resize event, so each press on a slider sends one.
 */
export function remeasureSlidersOnPress(): void {
  document.addEventListener('pointerdown', ({ target }) => {
    if (target instanceof Element && target.closest('[role=slider]'))
      window.dispatchEvent(new Event('resize'))
  })
}
