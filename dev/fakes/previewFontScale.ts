import { Dimensions, type TextProps } from 'react-native';
import { FONT_SCALE_EVENT } from './previewControls';

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
  child: ReactFiber | null;
  sibling: ReactFiber | null;
  /** A host fiber's element, or the root's container. */
  stateNode: { current?: ReactFiber } | null;
}

/** The elements that react-native-web renders for `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
const SHRINK_FACTOR = 0.95;
const MIN_SHRUNK_SCALE = 0.5;

/**
 * Maps each element to its scaling props, which react-native-web drops. They are read from the root down,
 * because an element's own fiber can be the one of the previous render.
 */
function collectScalingProps(text: Element): Map<unknown, TextProps> {
  const propsByElement = new Map<unknown, TextProps>();
  function visitFibers(firstFiber: ReactFiber | null, inheritedProps: TextProps): void {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const props = {
        maxFontSizeMultiplier:
          fiber.memoizedProps?.maxFontSizeMultiplier ?? inheritedProps.maxFontSizeMultiplier,
        adjustsFontSizeToFit:
          fiber.memoizedProps?.adjustsFontSizeToFit ?? inheritedProps.adjustsFontSizeToFit,
      };
      propsByElement.set(fiber.stateNode, props);
      visitFibers(fiber.child, props);
    }
  }

  let root: ReactFiber | undefined = Object.entries(text).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  while (root?.return) root = root.return;
  visitFibers(root?.stateNode?.current ?? null, {});
  return propsByElement;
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
  const propsByElement = texts[0] && collectScalingProps(texts[0].element);
  return texts.flatMap(({ element, style }) => {
    const { maxFontSizeMultiplier, adjustsFontSizeToFit } = propsByElement?.get(element) ?? {};
    let scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
    const animations = [scaleText(element, style, scale)];
    while (adjustsFontSizeToFit && isTextOverflowing(element) && scale > MIN_SHRUNK_SCALE) {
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
