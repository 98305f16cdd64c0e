import type { PinId, Schematic } from '@blinkbench/engine/circuit';
import { capitalizeText } from '@blinkbench/engine/utilities';
import { Text } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';

import { usePinText } from './usePinText';

/** Returns a function that renders a pin's name and role for a bubble, such as "Pin 12 digital". */
export function usePinLabel(schematic: Schematic): (pinId: PinId) => ReactElement {
  const { formatPin, formatPinRole } = usePinText(schematic);
  return function renderPinLabel(pinId) {
    const role = formatPinRole(pinId);
    return (
      <>
        {capitalizeText(formatPin(pinId))}
        {role !== '' && <Text variant="span" className="font-medium text-caption">{` ${role}`}</Text>}
      </>
    );
  };
}
