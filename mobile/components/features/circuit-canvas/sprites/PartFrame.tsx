import { transformPoint, type Component } from '@blinkbench/engine/circuit';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Places children, which are in the coordinates of the unrotated drawing, at `component`. */
export function PartFrame({ component, children }: PropsWithChildren<{ component: Component }>): ReactElement {
  const { x, y } = transformPoint(component, { x: 0, y: 0 });
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${component.props.rotation ?? 0}deg` }];
  return <View style={{ position: 'absolute', left: 0, top: 0, transform }}>{children}</View>;
}
