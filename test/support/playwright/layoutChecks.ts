// `page.evaluate` serializes each function, so none can refer to anything outside its own body.

export function listSmallTouchTargets(minSize: number) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role="${role}"]`)].join();
  return Array.from(document.querySelectorAll<HTMLElement>(selector))
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
    .map(
      (control) =>
        `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
    );
}

/** Lists the titles of the screen that are smaller than `minFontSize`. Section labels are uppercase. */
export function listSmallTitles(minFontSize: number) {
  return Array.from(document.querySelectorAll('[role="heading"]'))
    .filter((heading) => heading.checkVisibility() && !heading.closest('[aria-hidden="true"]'))
    .filter((heading) => {
      const { fontSize, textTransform } = getComputedStyle(heading);
      return textTransform !== 'uppercase' && parseFloat(fontSize) < minFontSize;
    })
    .map((heading) => heading.textContent);
}

/** Lists text that leaves the screen, or a container that hides its overflow, where no scrolling reveals it. */
export function listClippedTexts() {
  const TOLERANCE = 1;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  function isClipped(text: Element, { overflow, start, end }: (typeof AXES)[number]) {
    const textBounds = text.getBoundingClientRect();
    for (let container = text.parentElement; container; container = container.parentElement) {
      const behavior = getComputedStyle(container)[overflow];
      if (behavior === 'auto' || behavior === 'scroll') return false;
      const bounds = container.getBoundingClientRect();
      const overhang = Math.max(bounds[start] - textBounds[start], textBounds[end] - bounds[end]);
      if (behavior === 'hidden' && overhang > TOLERANCE) return true;
    }
    return false;
  }

  return Array.from(document.querySelectorAll('[dir="auto"]'))
    .filter((text) => text.textContent && text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
    .filter((text) => AXES.some((axis) => isClipped(text, axis)))
    .map((text) => text.textContent);
}
