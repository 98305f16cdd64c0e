import type { ReactElement } from 'react';

import type { CodeTextProps } from './CodeText';

const TEXT_CLASSES = 'min-w-0 whitespace-pre-wrap break-words font-mono [font-variant-ligatures:no-contextual]';

/** A bare element costs a fraction of react-native-web's Text, and a listing mounts fifty at once. */
export function CodeText({ className, isSelectable = false, ...textProps }: CodeTextProps): ReactElement {
  return (
    <div {...textProps} className={`${TEXT_CLASSES} ${isSelectable ? 'select-text' : 'select-none'} ${className}`} />
  );
}
