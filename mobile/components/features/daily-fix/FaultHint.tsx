import type { WiringFault } from '@blinkbench/engine/circuit';
import { usePinText } from '@blinkbench/mobile/components/features/circuit-editor';
import { Banner } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Names the kind of `fault` or, with `hasRepair`, the edit that reverts it. */
export function FaultHint({ fault, hasRepair }: { fault: WiringFault; hasRepair: boolean }): ReactElement {
  const { t } = useTranslation('dailyFix', 'hints');
  const { kind, schematic, location } = fault;
  const { formatPart, formatPinWithPart } = usePinText(schematic);
  const [firstPin, secondPin, wrongPin] = location.pinIds.map(formatPinWithPart);
  const [part] = schematic.components.filter(({ id }) => location.componentIds.includes(id)).map(formatPart);
  return (
    <View role="status" className="px-3 py-1.5">
      <Banner
        tone="warning"
        icon="help-circle"
        message={t(`${kind}.${hasRepair ? 'repair' : 'kind'}`, { firstPin, secondPin, wrongPin, part })}
      />
    </View>
  );
}
