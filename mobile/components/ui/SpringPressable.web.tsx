import './motion.css';

import { vars } from 'nativewind';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { SpringPressableProps } from './SpringPressable';

/** Shrinks through a CSS transition, which the compositor runs without a render. */
export function SpringPressable({
  pressedScale,
  className = '',
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      className={pressableProps.disabled ? className : `motion-press ${className}`}
      style={pressedScale === undefined ? style : [style, vars({ '--pressed-scale': pressedScale })]}
    />
  );
}
