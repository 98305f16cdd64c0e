import {
  describePin,
  getPinMarking,
  getPrintedColumn,
  IO_PIN_NAMES,
  PWM_PIN_NUMBERS,
  type Component,
  type PinId,
  type Schematic,
} from '@blinkbench/engine/circuit';
import { isBoardType, locatePin } from '@blinkbench/engine/layout';
import { getBoardPinLabel, usePartName } from '@blinkbench/mobile/components/features/circuit-canvas';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';

const LEG_SYMBOLS: Record<string, string | undefined> = {
  anode: '+',
  cathode: '−',
  positive: '+',
  negative: '−',
  wiper: 'W',
  signal: 'S',
};

/** By the second letter of a rail hole's name. */
const RAIL_SYMBOLS: Record<string, string | undefined> = { p: '+', n: '−' };

/** Returns the few characters that represent a pin on a chip, such as `~11`, `e5`, `+12` or `VCC`. */
export function getPinSymbol({ type }: Component, pinName: string): string {
  if (type === 'uno') return getBoardPinLabel(pinName);
  if (type === 'breadboard') return `${RAIL_SYMBOLS[pinName[1]] ?? pinName[0]}${getPrintedColumn(pinName)}`;
  return LEG_SYMBOLS[pinName] ?? (/^\d/.test(pinName) ? pinName : getPinMarking(pinName));
}

function getBoardPinRole(pinName: string): string {
  if (PWM_PIN_NUMBERS.includes(Number(pinName))) return 'pwm';
  if (IO_PIN_NAMES.includes(pinName)) return pinName.startsWith('A') ? 'analog' : 'digital';
  if (pinName.startsWith('GND')) return 'ground';
  return pinName === 'AREF' || pinName === 'RESET' ? pinName.toLowerCase() : 'supply';
}

interface PinText {
  /** Such as "Red LED", with a number when the circuit has several of that name. */
  formatPart: (component: Component) => string;
  /** A pin within its part, such as "pin 13" or "long leg (+)". */
  formatPin: (pinId: PinId) => string;
  /** What a board's pin is for, such as "digital". Empty for other parts. */
  formatPinRole: (pinId: PinId) => string;
  /** A pin within the circuit, such as "pin 13" or "LED long leg (+)". */
  formatPinWithPart: (pinId: PinId) => string;
}

export function usePinText(schematic: Schematic): PinText {
  const { t } = useTranslation('circuitEditor');
  const { formatMessage } = useFormatters();
  const formatPartName = usePartName();

  const createFormatter =
    (format: (component: Component, pinName: string) => string) =>
    (pinId: PinId): string => {
      const location = locatePin(schematic, pinId);
      return location ? format(location.component, location.pinName) : '';
    };
  const formatPart = (component: Component): string => {
    const name = formatPartName(component);
    const sameNameParts = schematic.components.filter(
      (other) => other.type === component.type && formatPartName(other) === name,
    );
    return sameNameParts.length > 1 ? `${name} (${sameNameParts.indexOf(component) + 1})` : name;
  };
  return {
    formatPart,
    formatPin: createFormatter((component, pinName) => formatMessage(describePin(component, pinName))),
    formatPinRole: createFormatter((component, pinName) =>
      component.type === 'uno' ? t(`pinRoles.${getBoardPinRole(pinName)}`) : '',
    ),
    formatPinWithPart: createFormatter((component, pinName) => {
      const pin = formatMessage(describePin(component, pinName));
      return isBoardType(component.type)
        ? pin
        : t('pinOfPart', { pin, part: component.label ?? t(`circuit:parts.${component.type}.name`) });
    }),
  };
}
