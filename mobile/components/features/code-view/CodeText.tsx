import { Text } from '@blinkbench/mobile/components/ui';
import type { PropsWithChildren, ReactElement } from 'react';

import { NO_LIGATURES_STYLE } from './no-ligatures';

export interface CodeTextProps extends PropsWithChildren {
  /** Must set the size and the colour. */
  className: string;
  isSelectable?: boolean;
  'aria-hidden'?: boolean;
}

/** Monospace text with no ligatures, for listings and logs. */
export function CodeText({ isSelectable = false, ...textProps }: CodeTextProps): ReactElement {
  return <Text {...textProps} variant="mono" selectable={isSelectable} style={NO_LIGATURES_STYLE} />;
}
