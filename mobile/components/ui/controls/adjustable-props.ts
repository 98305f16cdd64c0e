import { clampNumber } from '@blinkbench/engine/utilities';
import { getKeyProps } from '@blinkbench/mobile/src/lib/browser';
import type { ViewProps } from 'react-native';

/** A screen reader's swipe, or Page Up, changes the value by this fraction of its range. */
const LARGE_STEP_FRACTION = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface AdjustableOptions {
  /** The accessible name. */
  label: string;
  /** `value`, `min` and `max` are integers, as the native accessibility APIs require. */
  value: number;
  min: number;
  max: number;
  /** The change for an arrow key. */
  keyStep?: number;
  /** The value with its unit, for screen readers. */
  valueText?: string;
  onChange: (value: number) => void;
}

/** Returns the props that make a view a slider for screen readers and keyboards. */
export function getAdjustableProps({
  label,
  value,
  min,
  max,
  keyStep = 1,
  valueText,
  onChange,
}: AdjustableOptions): ViewProps {
  const largeStep = Math.ceil((max - min) * LARGE_STEP_FRACTION);
  const valueByAction: Partial<Record<string, number>> = {
    increment: value + largeStep,
    decrement: value - largeStep,
    PageUp: value + largeStep,
    PageDown: value - largeStep,
    ArrowUp: value + keyStep,
    ArrowRight: value + keyStep,
    ArrowDown: value - keyStep,
    ArrowLeft: value - keyStep,
    Home: min,
    End: max,
  };

  function applyAction(actionName: string): boolean {
    const newValue = valueByAction[actionName];
    if (newValue !== undefined) onChange(clampNumber(newValue, min, max));
    return newValue !== undefined;
  }

  return {
    accessible: true,
    // Fabric derives iOS's adjustable trait from this role, and not from `role: 'slider'`.
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => applyAction(nativeEvent.actionName),
    ...getKeyProps((event) => {
      if (applyAction(event.key)) event.preventDefault();
    }),
  };
}
