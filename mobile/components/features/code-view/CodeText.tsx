import { Text } from '@blinkbench/mobile/components/ui';
import type { PropsWithChildren, ReactElement } from 'react';

export interface CodeTextProps extends PropsWithChildren {
  /** Must set the size and the colour. */
  className: string;
  isSelectable?: boolean;
  'aria-hidden'?: boolean;
}

/** Monospace text for listings and logs. */
export function CodeText({ isSelectable = false, ...textProps }: CodeTextProps): ReactElement {
  return <Text {...textProps} variant="mono" selectable={isSelectable} />;
}
