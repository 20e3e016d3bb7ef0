import type { Page } from '@playwright/test';
import type {} from '../../dev/preview/native/handle';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'option',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;
/** A `Pressable` without a role is a focusable `div`. */
const ROLELESS_CONTROL_SELECTOR = 'div[tabindex="0"]:not([role])';

interface Measurement {
  description: string;
  /** Includes `hitSlop`. */
  targetWidth: number;
  targetHeight: number;
  /** A link inside a sentence, which WCAG exempts from the target size. */
  isInline: boolean;
  isOverflowing: boolean;
}

/** Runs in the browser. Omits the elements that are hidden from screen readers. */
function measureElements(elements: Element[]): Measurement[] {
  function isMovableSideways(element: Element | null): boolean {
    if (!element) {
      return false;
    }
    const { overflowX, transform } = getComputedStyle(element);
    const isScroller = overflowX === 'auto' && element.scrollWidth > element.clientWidth;
    return (
      isScroller || new DOMMatrix(transform).e !== 0 || isMovableSideways(element.parentElement)
    );
  }

  return elements
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .map(element => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const { hitSlop = 0 } = window.alaordenPreview.getNativeProps(element);
      const getSlop = (side: 'top' | 'right' | 'bottom' | 'left') =>
        typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0);
      return {
        description: (element.ariaLabel || element.textContent || element.outerHTML).slice(0, 80),
        targetWidth: Math.round(width + getSlop('left') + getSlop('right')),
        targetHeight: Math.round(height + getSlop('top') + getSlop('bottom')),
        isInline: getComputedStyle(element).display === 'inline' && element.tagName !== 'INPUT',
        isOverflowing:
          (left < -1 || right > innerWidth + 1) && !isMovableSideways(element.parentElement),
      };
    });
}

/** Lists the controls without a name, a role or a 44-point target, and what overflows the screen. */
export async function auditScreen(page: Page): Promise<string[]> {
  const locateControls = (name?: RegExp) =>
    CONTROL_ROLES.map(role => page.getByRole(role, { name })).reduce((all, next) => all.or(next));
  const [controls = [], unnamed = [], roleless = [], texts = []] = await Promise.all(
    [
      locateControls(),
      locateControls(/^$/),
      page.locator(ROLELESS_CONTROL_SELECTOR),
      page.locator('#root [dir]'),
    ].map(locator => locator.filter({ visible: true }).evaluateAll(measureElements)),
  );

  return [
    ...unnamed.map(item => `No accessible name: ${item.description}`),
    ...roleless.map(item => `No role: ${item.description}`),
    ...controls
      .filter(item => !item.isInline)
      .filter(item => Math.min(item.targetWidth, item.targetHeight) < MIN_TARGET_SIZE)
      .map(item => `Target of ${item.targetWidth}×${item.targetHeight}: ${item.description}`),
    ...[...controls, ...texts]
      .filter(item => item.isOverflowing)
      .map(item => `Overflows the screen: ${item.description}`),
  ];
}
