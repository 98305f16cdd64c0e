import type { Component, Rect } from '@blinkbench/engine/circuit';
import type { KeyboardEvent } from 'react';
import { Platform, type ViewProps, type ViewStyle } from 'react-native';

import type { LiveCircuit } from '../types';

export interface LiveControlProps {
  component: Component;
  live: LiveCircuit;
  /** The accessible name, with the part's state. */
  label: string;
}

export function getRectStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

type KeyHandler = (event: KeyboardEvent) => void;

/** Returns the props that make a view focusable and give it key handlers, which only the web has. */
export function getKeyboardProps(handlers: { onKeyDown: KeyHandler; onKeyUp?: KeyHandler }): ViewProps {
  return Platform.OS === 'web' ? { tabIndex: 0, ...handlers } : {};
}
