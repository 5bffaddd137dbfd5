// A covered screen is not laid out in a browser, so FlashList would measure every cell as empty and
// mount the whole list. metro.config.js gives it this module in place of its own.
import * as own from '@shopify/flash-list/dist/recyclerview/utils/measureLayout.web';

export {
  areDimensionsEqual,
  areDimensionsNotEqual,
  roundOffPixel,
} from '@shopify/flash-list/dist/recyclerview/utils/measureLayout.web';

const isCovered = (element: Element): boolean => element.getClientRects().length === 0;

function lastVisible<Rest extends unknown[], Size>(
  measure: (element: Element, ...rest: Rest) => Size,
): typeof measure {
  const sizes = new WeakMap<Element, Size>();
  return (element, ...rest) => {
    const size = (isCovered(element) && sizes.get(element)) || measure(element, ...rest);
    sizes.set(element, size);
    return size;
  };
}

export const measureParentSize = lastVisible(own.measureParentSize);
export const measureFirstChildLayout = lastVisible(own.measureFirstChildLayout);
export const measureItemLayout: typeof own.measureItemLayout = (element, before) =>
  before && isCovered(element) ? { ...before, x: 0, y: 0 } : own.measureItemLayout(element, before);
