import type { Size } from '@blinkbench/engine/circuit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  children: (size: Size) => ReactNode;
}

/** Renders its children once its size is known. A hidden screen measures zero on web, and keeps its last size. */
export function MeasuredView({ children, ...viewProps }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
