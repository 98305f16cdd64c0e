import type { ReactElement } from 'react';

import { listOperableInputs, readInputValue } from '../inputs/part-inputs';
import type { LiveControlProps } from './control-props';
import { HoldControl } from './HoldControl';

/** Holds the part's only input down, or flips it if it is a toggle. */
export function ButtonControl({ component, live, label, style }: LiveControlProps): ReactElement {
  const [input] = listOperableInputs(component);

  function handleHeldChange(isHeld: boolean): void {
    if (input.kind !== 'toggle') live.setInput(component.id, Number(isHeld));
    else if (isHeld) live.setInput(component.id, Number(!readInputValue(live.getPartState(component.id), input)));
  }

  return <HoldControl aria-label={label} className="rounded-full" style={style} onHeldChange={handleHeldChange} />;
}
