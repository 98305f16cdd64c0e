import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** The only access to the DOM from code that phones run too. Its type makes each caller handle its absence. */
export const browserWindow = Platform.OS === 'web' ? window : undefined;

export const TEXT_FIELD_SELECTOR = 'input, textarea';

/** Returns a view or an event target as a DOM element, or undefined on a phone. */
export function getDomElement(target: unknown): (GlobalEventHandlers & Element) | undefined {
  return browserWindow && (target instanceof HTMLElement || target instanceof SVGElement) ? target : undefined;
}

/** Returns the prop through which a view receives a browser's key events. React Native's types lack it. */
export function getKeyProps(onKeyDown: (event: KeyboardEvent<HTMLElement>) => void): object {
  return { onKeyDown };
}
