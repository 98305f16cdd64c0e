import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { convertToKebabCase, FONT_FAMILIES, FONT_SIZES, RADII } from '../theme/tokens';

const mergeTailwindClasses = extendTailwindMerge({
  cacheSize: 2000,
  override: {
    classGroups: { 'font-weight': [], 'font-family': [{ font: Object.keys(FONT_FAMILIES).map(convertToKebabCase) }] },
  },
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { 'font-size': [{ text: Object.keys(FONT_SIZES) }] },
  },
});

/** Joins the truthy class names. Of two that set the same property, the later one wins. */
export function mergeClasses(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
