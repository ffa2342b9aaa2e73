import { Dimensions, type TextProps } from 'react-native';
import { FONT_SCALE_EVENT } from './previewControls';

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

/** The elements that react-native-web renders for `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
const SHRINK_FACTOR = 0.95;
const MIN_SHRUNK_SCALE = 0.5;

/** react-native-web drops the scaling props, so they are read from React's tree. */
function findTextProp<Name extends keyof TextProps>(element: Element, name: Name): TextProps[Name] {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: ReactFiber | null = fiberEntry?.[1] ?? null;
  while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
  return fiber?.memoizedProps?.[name];
}

/** An animation overrides the element's styles without changing them, and can be cancelled. */
function scaleText(element: Element, style: Record<string, number>, scale: number): Animation {
  const lengths = Object.entries(style).filter(([, length]) => !Number.isNaN(length));
  const keyframe = Object.fromEntries(lengths.map(([name, length]) => [name, `${length * scale}px`]));
  return element.animate(keyframe, { fill: 'forwards' });
}

/** `scrollWidth` is rounded, and misses the fraction of a pixel that already brings an ellipsis. */
function isTextOverflowing(element: Element): boolean {
  const range = document.createRange();
  range.selectNodeContents(element);
  return range.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.02;
}

function scaleAllText(fontScale: number): Animation[] {
  const texts = Array.from(document.querySelectorAll(TEXT_SELECTOR), (element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, style: { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) } };
  });
  return texts.flatMap(({ element, style }) => {
    let scale = Math.min(fontScale, findTextProp(element, 'maxFontSizeMultiplier') ?? fontScale);
    const animations = [scaleText(element, style, scale)];
    const shrinksToFit = findTextProp(element, 'adjustsFontSizeToFit');
    while (shrinksToFit && isTextOverflowing(element) && scale > MIN_SHRUNK_SCALE) {
      scale *= SHRINK_FACTOR;
      animations.push(scaleText(element, style, scale));
    }
    return animations;
  });
}

/** Stands in for the phone's text size setting, which browsers lack. Call it before the app renders. */
export function emulateFontScale(): void {
  let fontScale = 1;
  let animations: Animation[] = [];

  function applyFontScale(): void {
    for (const animation of animations) animation.cancel();
    animations = fontScale === 1 ? [] : scaleAllText(fontScale);
  }

  // Registered first, so `useWindowDimensions` receives the changed value.
  Dimensions.addEventListener('change', (dimensions) => Object.assign(dimensions.window, { fontScale }));
  new MutationObserver(applyFontScale).observe(document.body, { childList: true, subtree: true });
  window.addEventListener(FONT_SCALE_EVENT, (event) => {
    fontScale = (event as CustomEvent<number>).detail;
    window.visualViewport?.dispatchEvent(new Event('resize'));
    applyFontScale();
  });
}
