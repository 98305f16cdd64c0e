import { createPinId, getNet, parsePinId, type Component, type PinId } from '@blinkbench/engine/circuit';
import { listPinRows, type SchematicLayout } from '@blinkbench/engine/layout';
import { capitalizeText } from '@blinkbench/engine/utilities';
import { FocusGroup } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Chip, Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChipRow } from '../ChipRow';
import { getPinSymbol, usePinText } from '../usePinText';

const BREADBOARD_ROWS = listPinRows('breadboard');

interface PinPickerProps {
  layout: SchematicLayout;
  component: Component;
  onPick: (pinId: PinId) => void;
}

function SymbolChips({ layout, component, onPick, pinNames }: PinPickerProps & { pinNames: string[] }): ReactElement {
  const { formatPin } = usePinText(layout.schematic);
  return (
    <ChipRow>
      {pinNames.map((pinName) => {
        const pinId = createPinId(component.id, pinName);
        const label = getPinSymbol(component, pinName);
        return (
          <Chip
            key={pinName}
            isMono
            label={label}
            aria-label={capitalizeText(formatPin(pinId))}
            onPress={() => onPick(pinId)}
          />
        );
      })}
    </ChipRow>
  );
}

function HolePicker(props: PinPickerProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const [selectedRow, setSelectedRow] = useState(BREADBOARD_ROWS[2]);
  return (
    <>
      <ChipRow>
        {BREADBOARD_ROWS.map((row) => {
          const rowName = row[0].replace(/\d+$/, '');
          const label = t([`rows.${rowName}`, 'rows.strip'], { row: rowName });
          return (
            <Chip key={rowName} label={label} isSelected={row === selectedRow} onPress={() => setSelectedRow(row)} />
          );
        })}
      </ChipRow>
      <SymbolChips {...props} pinNames={selectedRow} />
    </>
  );
}

/** Returns a pin of another part in the net of `pinId`, preferring a board's. Only pins in use count. */
function findConnectedPin({ netlist }: SchematicLayout, pinId: PinId): PinId | undefined {
  const { pinIds, links } = getNet(netlist, pinId);
  const getComponent = (id: PinId): Component | undefined => netlist.componentsById.get(parsePinId(id).componentId);
  const otherPinIds = pinIds.filter(
    (id) => getComponent(id) !== getComponent(pinId) && links.some((link) => link.fromPin === id || link.toPin === id),
  );
  return otherPinIds.find((id) => getComponent(id)?.type === 'uno') ?? otherPinIds[0];
}

function LegChip({ layout, component, onPick, pinName }: PinPickerProps & { pinName: string }): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const { formatPin, formatPinWithPart } = usePinText(layout.schematic);
  const pinId = createPinId(component.id, pinName);
  const connectedPinId = findConnectedPin(layout, pinId);
  const name = capitalizeText(formatPin(pinId));
  const connection = connectedPinId && t('inspector.connectedTo', { pin: formatPinWithPart(connectedPinId) });
  return (
    <SpringPressable
      aria-label={`${name}, ${connection ?? t('inspector.notConnected')}`}
      className="min-h-11 max-w-[49.5%] grow basis-[45%] flex-row items-center gap-1.5 rounded-full bg-inset pl-1.5 pr-2"
      onPress={() => onPick(pinId)}
    >
      <View className="h-8 min-w-8 items-center justify-center rounded-full bg-raised px-1.5">
        <Text variant="mono" className="font-mono-bold text-caption">
          {getPinSymbol(component, pinName)}
        </Text>
      </View>
      <Text variant="label" className={mergeClasses('flex-1 py-1 text-xs', !connection && 'font-medium text-muted')}>
        {connection ?? name}
      </Text>
      <Icon name="plus" size={16} />
    </SpringPressable>
  );
}

/** Every pin of a part as a chip, so that a wire can be made with no aiming. */
export function PinPicker(props: PinPickerProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const { type } = props.component;
  return (
    <FocusGroup role="group" aria-label={t('inspector.pins')} className="gap-1.5">
      {type === 'breadboard' && <HolePicker {...props} />}
      {type === 'uno' && listPinRows(type).map((row) => <SymbolChips key={row[0]} {...props} pinNames={row} />)}
      {type !== 'breadboard' && type !== 'uno' && (
        <View className="flex-row flex-wrap gap-1.5">
          {listPinRows(type)
            .flat()
            .map((pinName, index) => (
              <LegChip key={index} {...props} pinName={pinName} />
            ))}
        </View>
      )}
    </FocusGroup>
  );
}
