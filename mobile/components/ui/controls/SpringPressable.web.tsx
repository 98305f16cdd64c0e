import '../motion.css';

import { vars } from 'nativewind';
import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { SpringPressableProps } from './SpringPressable';

/** react-native-web presses only a button on Space, where ARIA expects it of a tab, radio, checkbox and switch too. */
const SPACE_KEY_PROPS = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** Shrinks through a CSS transition, which the compositor runs without a render. */
export function SpringPressable({
  role = 'button',
  pressedScale,
  className = '',
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && SPACE_KEY_PROPS)}
      {...pressableProps}
      className={pressableProps.disabled ? className : `motion-press ${className}`}
      style={pressedScale === undefined ? style : [style, vars({ '--pressed-scale': pressedScale })]}
    />
  );
}
