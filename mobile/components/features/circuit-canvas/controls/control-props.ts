import type { Component, Rect } from '@blinkbench/engine/circuit';
import type { ViewStyle } from 'react-native';

import type { LiveCircuit } from '../types';

export interface LiveControlProps {
  component: Component;
  live: LiveCircuit;
  /** The accessible name, with the part's state. */
  label: string;
  style: ViewStyle;
}

export function getRectStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
