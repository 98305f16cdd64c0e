import type { Component } from '@blinkbench/engine/circuit';

import type { LiveCircuit } from '../types';

export interface FieldProps<Input> {
  component: Component;
  live: LiveCircuit;
  input: Input;
  label: string;
  pinText: string;
  accessibleName: string;
  isHalfWidth: boolean;
}
