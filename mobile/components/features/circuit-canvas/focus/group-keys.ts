import { getDistance } from '@blinkbench/engine/circuit';
import { getRectCenter } from '@blinkbench/engine/layout';
import { browserWindow } from '@blinkbench/mobile/src/lib/browser';
import type { KeyboardEvent } from 'react';

/** Whether the arrow keys now belong to a `FocusGroup`. */
export function isFocusInGroup(): boolean {
  return Boolean(browserWindow?.document.activeElement?.matches('[data-focus-group] *'));
}

/** Returns the nearest control below `current` for a `direction` of 1, or above it for -1. */
function findVerticalNeighbor(
  controls: HTMLElement[],
  current: HTMLElement,
  direction: number,
): HTMLElement | undefined {
  const origin = getRectCenter(current.getBoundingClientRect());
  return controls
    .map((control) => ({ control, center: getRectCenter(control.getBoundingClientRect()) }))
    .filter(({ center }) => (center.y - origin.y) * direction > 1)
    .sort((first, second) => getDistance(first.center, origin) - getDistance(second.center, origin))
    .at(0)?.control;
}

function findFocusTarget(controls: HTMLElement[], index: number, key: string): HTMLElement | undefined {
  switch (key) {
    case 'ArrowLeft':
      return controls.at(index - 1);
    case 'ArrowRight':
      return controls[(index + 1) % controls.length];
    case 'ArrowUp':
      return findVerticalNeighbor(controls, controls[index], -1);
    case 'ArrowDown':
      return findVerticalNeighbor(controls, controls[index], 1);
    case 'Home':
      return controls[0];
    case 'End':
      return controls.at(-1);
    default:
      return undefined;
  }
}

export function handleGroupKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const controls = [...event.currentTarget.querySelectorAll<HTMLElement>('button, [tabindex="0"]')];
  const index = controls.findIndex((control) => control === event.target);
  // A slider uses the arrow keys itself, so Tab moves on from it to the next control.
  if (index < 0 || controls[index].matches('[role="slider"]') || event.altKey || event.ctrlKey || event.metaKey) return;
  // The browser then moves the focus on from that end of the group.
  if (event.key === 'Tab') return controls.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true });
  const target = findFocusTarget(controls, index, event.key);
  if (!target) return;
  event.preventDefault();
  target.focus();
}
