/**
 * On a phone a covered screen keeps its layout. In a browser the stack gives it `display: none`, so a FlashList
 * on it measures each row as 0 high, and mounts all of them.
 */
export function keepCoveredScreensInLayout(): void {
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
