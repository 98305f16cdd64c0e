import { getDomElement } from '@blinkbench/mobile/src/lib/browser';
import type { View } from 'react-native';

// These change a view with no render, for values that a run can change in every frame.

export function setViewOpacity(view: View | null, opacity: number): void {
  const element = getDomElement(view) as ElementCSSInlineStyle | undefined;
  if (!element) return view?.setNativeProps({ style: { opacity } });
  element.style.opacity = String(opacity);
  // Once it has shown, the view keeps a compositor layer, and later changes paint nothing.
  if (opacity > 0) element.style.willChange ||= 'opacity';
}

export function setViewLabel(view: View | null, label: string): void {
  const element = getDomElement(view);
  if (element) element.setAttribute('aria-label', label);
  else view?.setNativeProps({ accessibilityLabel: label });
}
