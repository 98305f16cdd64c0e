import { createPinId, type PinId, type Schematic } from '@blinkbench/engine/circuit';
import { listNeighborPins, locatePin } from '@blinkbench/engine/layout';
import { capitalizeText } from '@blinkbench/engine/utilities';
import { FocusGroup } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Chip } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { getPinSymbol, usePinText } from '../usePinText';

/** Up to this many chips have space for a pin's whole name. */
const MAX_NAMED_CHIP_COUNT = 3;

interface NeighborChipsProps {
  schematic: Schematic;
  pinId: PinId;
  onChange: (pinId: PinId) => void;
}

/** The tapped pin among its neighbours, in their order on the screen, so that one tap corrects a miss. */
export function NeighborChips({ schematic, pinId, onChange }: NeighborChipsProps): ReactElement | null {
  const { t } = useTranslation('circuitEditor');
  const { formatPin } = usePinText(schematic);
  const location = locatePin(schematic, pinId);
  if (!location) return null;
  const pinNames = listNeighborPins(location.component, location.pinName);
  const hasSymbols = pinNames.length > MAX_NAMED_CHIP_COUNT;

  return (
    <FocusGroup role="group" aria-label={t('wiring.otherPin')} className="flex-row gap-1.5">
      {pinNames.map((pinName, index) => {
        const neighborId = createPinId(location.component.id, pinName);
        const name = capitalizeText(formatPin(neighborId));
        return (
          <Chip
            key={index}
            label={hasSymbols ? getPinSymbol(location.component, pinName) : name}
            aria-label={name}
            isMono={hasSymbols}
            isSelected={neighborId === pinId}
            className="flex-1 px-1"
            onPress={() => {
              if (neighborId !== pinId) onChange(neighborId);
            }}
          />
        );
      })}
    </FocusGroup>
  );
}
