/** Imitates the phone's text size setting, which react-native-web does not implement. */
import { Dimensions } from 'react-native';
import { getNativeProps } from './nativeProps';

/** react-native-web gives `dir` to each outermost `Text`; a nested one is a `span`. */
const TEXT_SELECTOR = '#root [dir], #root [dir] span, #root input, #root textarea';
const MIN_FITTED_FONT_SIZE = 8;

function getMultiplier(element: Element, textScale: number): number {
  const { allowFontScaling = true, maxFontSizeMultiplier } = getNativeProps(element);
  return allowFontScaling ? Math.min(textScale, maxFontSizeMultiplier ?? Infinity) : 1;
}

/** Writes the data attributes that preview.css applies over the app's own styles. */
function scaleElement(element: HTMLElement, textScale: number): void {
  delete element.dataset.fontSize;
  delete element.dataset.lineHeight;
  const { fontSize, lineHeight } = getComputedStyle(element);
  const parentText = element.tagName === 'SPAN' ? element.parentElement : null;
  if (parentText && getComputedStyle(parentText).fontSize === fontSize) {
    return;
  }
  const multiplier = getMultiplier(element, textScale);
  let scaledSize = parseFloat(fontSize) * multiplier;
  element.dataset.fontSize = String(scaledSize);
  if (lineHeight !== 'normal' && !parentText) {
    element.dataset.lineHeight = String(parseFloat(lineHeight) * multiplier);
  }
  if (getNativeProps(element).adjustsFontSizeToFit) {
    while (element.scrollWidth > element.clientWidth && scaledSize > MIN_FITTED_FONT_SIZE) {
      scaledSize -= 0.5;
      element.dataset.fontSize = String(scaledSize);
    }
  }
}

function listTextElements({ type, target, addedNodes }: MutationRecord): HTMLElement[] {
  const candidates =
    type === 'attributes'
      ? [target]
      : [...addedNodes].flatMap(node =>
          node instanceof Element ? [node, ...node.querySelectorAll('*')] : [],
        );
  return candidates.filter(
    (node): node is HTMLElement => node instanceof HTMLElement && node.matches(TEXT_SELECTOR),
  );
}

export function applyTextScale(textScale: number): void {
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale: textScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  new MutationObserver(records => {
    new Set(records.flatMap(listTextElements)).forEach(element => scaleElement(element, textScale));
  }).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}
