import type { PinRole, SlotValue } from '@blinkbench/engine/blocks';
import {
  describeComponent,
  findComponent,
  formatResistance,
  getComponentDefinition,
  type BoardPinWiring,
} from '@blinkbench/engine/circuit';
import { PartIcon } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Chip, Icon, SectionLabel, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findPinMismatch, formatPwmPin, listSelectablePins } from '../editing/pin-suggestions';
import type { BlockEditing } from '../editing/useBlockEditing';
import { ChoiceCard } from './ChoiceCard';

const SERIAL_PIN_LABELS: Record<string, string> = { 0: '0 RX', 1: '1 TX' };

interface PinPickerProps {
  editing: BlockEditing;
  role: PinRole;
  value: SlotValue;
  onSelect: (pinName: string) => void;
}

function WiredPin({ editing, role, value, onSelect, pin }: PinPickerProps & { pin: BoardPinWiring }): ReactElement {
  const { t, language } = useTranslation('blockEditor');
  const { formatMessage } = useFormatters();
  const [{ componentId, seriesOhms }] = pin.connections;
  const component = editing.schematic && findComponent(editing.schematic, componentId);
  const mismatch = findPinMismatch(role, pin);
  const hasSeriesResistor =
    component && seriesOhms > 0 && Object.keys(getComponentDefinition(component).pins).length === 2;
  const titleMessage = hasSeriesResistor ? describeComponent(component) : pin.label;
  const title = (hasSeriesResistor && component.label) || (titleMessage ? formatMessage(titleMessage) : '');
  const resistorNote = hasSeriesResistor
    ? t('pins.through', { resistance: formatResistance(seriesOhms, language) })
    : '';
  const subtitle = mismatch ? t(`pins.${mismatch}`) : resistorNote;
  const isSelected = pin.pinName === value;

  return (
    <ChoiceCard
      aria-label={[t('pins.pin', { name: pin.pinName }), title, subtitle].filter(Boolean).join(', ')}
      isSelected={isSelected}
      className="flex-row items-center gap-2 py-1 pl-1.5 pr-3"
      onPress={() => onSelect(pin.pinName)}
    >
      <View
        className={mergeClasses(
          'h-11 w-11 items-center justify-center rounded-full',
          isSelected ? 'bg-primary' : 'bg-raised',
        )}
      >
        <Text variant="mono" className={mergeClasses('font-mono-bold', isSelected && 'text-white')}>
          {formatPwmPin(pin.pinName)}
        </Text>
      </View>
      {component && <PartIcon type={component.type} props={component.props} width={34} height={40} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle !== '' && <Text variant="caption">{subtitle}</Text>}
      </View>
      {isSelected && <Icon name="check" color="accentInk" />}
    </ChoiceCard>
  );
}

export function PinPicker(props: PinPickerProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const pinNames = listSelectablePins(props.role);
  const wiredPins = props.editing.boardPins.filter(({ isWired, pinName }) => isWired && pinNames.includes(pinName));
  const fittingPins = wiredPins.filter((pin) => !findPinMismatch(props.role, pin));
  const freePinNames = pinNames.filter((pinName) => !wiredPins.some((pin) => pin.pinName === pinName));
  const hasPwmPins = freePinNames.some((pinName) => formatPwmPin(pinName) !== pinName);

  return (
    <View className="gap-1.5">
      {wiredPins.length > 0 && <SectionLabel title={t('pins.wired')} />}
      {[...fittingPins, ...wiredPins.filter((pin) => !fittingPins.includes(pin))].map((pin) => (
        <WiredPin key={pin.pinName} {...props} pin={pin} />
      ))}
      <SectionLabel
        title={t('pins.free')}
        className="mt-1.5"
        trailing={
          hasPwmPins && (
            <Text variant="caption" className="text-xs">
              {t('pins.pwmLegend')}
            </Text>
          )
        }
      />
      <View className="-m-[3px] flex-row flex-wrap">
        {freePinNames.map((pinName) => (
          <View key={pinName} className="w-[16.66%] p-[3px]">
            <Chip
              isMono
              label={SERIAL_PIN_LABELS[pinName] ?? formatPwmPin(pinName)}
              aria-label={t('pins.pin', { name: pinName })}
              isSelected={pinName === props.value}
              className="px-0"
              onPress={() => props.onSelect(pinName)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
