import type { ReactElement } from 'react';

/** A screen of code has hundreds of tokens, and react-native-web's Text runs a dozen hooks for each. */
export function TokenText({ className, children }: { className: string; children: string }): ReactElement {
  return <span className={className}>{children}</span>;
}
