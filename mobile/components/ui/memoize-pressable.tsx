import { memo, type ComponentType, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * Like `memo`, except that a new `onPress` renders nothing again: a press calls the latest one. Callers can then pass
 * inline handlers to controls that sit beside fast-changing state.
 */
export function memoizePressable<Props extends { onPress?: ((...values: never[]) => void) | null }>(
  Component: (props: Props) => ReactElement,
  arePropsEqual?: (previous: Props, next: Props) => boolean,
): ComponentType<Props> {
  const MemoizedComponent = memo<Props>(Component, arePropsEqual);
  return function MemoizedPressable(props: Props): ReactElement {
    const onPress = useLatestCallback((...values: never[]) => props.onPress?.(...values));
    return <MemoizedComponent {...props} onPress={onPress} />;
  };
}
