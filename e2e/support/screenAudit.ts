/** Runs in the page. Returns a description of each visible control that lacks a role or a name. */
export function listUnlabeledControls(): string[] {
  return [
    ...document.querySelectorAll<HTMLElement>(
      '[tabindex="0"]:not([role="none"], [role="presentation"]), input, textarea',
    ),
  ]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter(element => !element.ariaLabel || !(element.role || element.matches('input, textarea')))
    .map(element => element.textContent || element.outerHTML.slice(0, 120));
}

/** Runs in the page. Returns each visible text that overflows its box or the window's width. */
export function listClippedTexts(): string[] {
  const tolerancePx = 2;

  function isInHorizontalScroller(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  function isClipped(element: HTMLElement): boolean {
    const {left, right} = element.getBoundingClientRect();
    const isOutsideWindow = left < -tolerancePx || right > window.innerWidth + tolerancePx;
    return (
      element.scrollWidth > element.clientWidth + tolerancePx ||
      (isOutsideWindow && !isInHorizontalScroller(element))
    );
  }

  return [...document.querySelectorAll<HTMLElement>('[dir="auto"]:not(input, textarea)')]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter(isClipped)
    .map(element => element.textContent.slice(0, 60));
}
