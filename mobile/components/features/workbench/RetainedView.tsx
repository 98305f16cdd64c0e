import { memo, useDeferredValue, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

const HIDDEN_CLASSES = 'native:pointer-events-none native:opacity-0 web:invisible';

interface RetainedViewProps extends PropsWithChildren {
  isVisible: boolean;
  className: string;
}

/**
 * A view that keeps its state, layout and scroll position while it is hidden, and takes no new props until it shows
 * again. If it starts hidden, its children mount in the background. `Activity` would discard their layout.
 */
export const RetainedView = memo(
  function RetainedView({ isVisible, className, children }: RetainedViewProps): ReactElement {
    const isPrerendered = useDeferredValue(true, isVisible);
    return (
      <View
        aria-hidden={!isVisible}
        collapsable={false}
        className={isVisible ? className : `${className} ${HIDDEN_CLASSES}`}
      >
        {(isVisible || isPrerendered) && children}
      </View>
    );
  },
  (previous, next) => !previous.isVisible && !next.isVisible,
);
