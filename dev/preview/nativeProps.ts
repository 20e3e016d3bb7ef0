interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: Record<string, unknown> | null;
}

/** The React Native props that react-native-web accepts and does not write to the DOM. */
export interface NativeProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
  hitSlop?: number | { top?: number; right?: number; bottom?: number; left?: number };
}

/** Merges the props of the components between `element` and its parent element. */
export function getNativeProps(element: Element): NativeProps {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  let props: NativeProps = {};
  let fiber = (hostFiber as Fiber | undefined)?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    props = { ...fiber.memoizedProps, ...props };
    fiber = fiber.return;
  }
  return props;
}
