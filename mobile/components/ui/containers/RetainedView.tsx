import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Without `content-visibility`, a browser would restyle every descendant for the inherited properties. */
const HIDDEN_CLASSES = 'pointer-events-none opacity-0 web:invisible web:[content-visibility:hidden]';

interface RetainedViewProps extends PropsWithChildren {
  isVisible: boolean;
  className: string;
}

/**
 * Mounts its children when it is first visible, and keeps their state, layout and scroll position while it is hidden.
 * `Activity` would discard their layout.
 */
export function RetainedView({ isVisible, className, children }: RetainedViewProps): ReactElement {
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible && !wasVisible) setWasVisible(true);

  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      className={mergeClasses(className, !isVisible && HIDDEN_CLASSES)}
    >
      {wasVisible && children}
    </View>
  );
}
