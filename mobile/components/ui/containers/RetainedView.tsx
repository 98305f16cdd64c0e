import { getDomElement } from '@blinkbench/mobile/src/lib/browser';
import { memo, useDeferredValue, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

const HIDDEN_CLASSES = 'native:pointer-events-none native:opacity-0 web:invisible web:[content-visibility:hidden]';
/** A change of the inherited `visibility` would restyle every descendant, so only older browsers pass it down. */
const HIDDEN_CONTENT_CLASSES = 'web:supports-[content-visibility:hidden]:visible';

interface RetainedViewProps extends PropsWithChildren {
  isVisible: boolean;
  className: string;
  /** When true, `className` must give the view its size, and its children are clipped to it. */
  isContained?: boolean;
}

/**
 * A view that keeps its state, layout and scroll position while it is hidden, and takes no new props until it shows
 * again. If it starts hidden, its children mount in the background. `Activity` would discard their layout.
 */
export const RetainedView = memo(
  function RetainedView({ isVisible, className, isContained = true, children }: RetainedViewProps): ReactElement {
    const contentRef = useRef<View>(null);
    const isPrerendered = useDeferredValue(true, isVisible);
    // A browser lays out hidden content only when it is measured.
    useEffect(() => {
      const timer = setTimeout(() => getDomElement(contentRef.current)?.getBoundingClientRect());
      return () => clearTimeout(timer);
    }, [isPrerendered]);

    return (
      <View
        aria-hidden={!isVisible}
        collapsable={false}
        className={`${isContained ? 'web:contain-strict' : ''} ${className} ${isVisible ? '' : HIDDEN_CLASSES}`}
      >
        <View
          ref={contentRef}
          className={`${isContained ? 'flex-1' : 'shrink grow'} ${isVisible ? '' : HIDDEN_CONTENT_CLASSES}`}
        >
          {(isVisible || isPrerendered) && children}
        </View>
      </View>
    );
  },
  (previous, next) => !previous.isVisible && !next.isVisible,
);
