import type { Block } from '@blinkbench/engine/blocks';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

export const HOLD_DURATION_MS = 280;
export const ACTIVATION_DISTANCE = 10;

export interface DragSourceProps {
  block: Block;
  /** When true, a vertical swipe scrolls, and a finger starts a drag by holding or by pulling sideways. */
  competesWithScroll: boolean;
  /** Called for a press that lasted long enough to lift the block, which cancels the press of `children`. */
  onTap: () => void;
  /** The view that draws the block. */
  children: ReactElement<ViewProps>;
}
