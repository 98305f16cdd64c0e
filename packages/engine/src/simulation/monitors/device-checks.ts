import { describeComponent, getPartDefinition, getPartProps, getPinMarking, type Component } from '../../circuit';
import type { Diagnostic, MessageParams } from '../../diagnostics';
import { FIXED_BOARD_PINS } from '../../wiring/planning/board-pins';
import type { RunPlan } from '../core/run-plan';
import type { DeviceUse } from './device-monitor';

interface Comparison {
  use: DeviceUse;
  component: Component;
  wiredPins: DeviceUse['pins'];
  /** The signals that are wired to another board pin than the code names. */
  movedSignals: { signal: string; pin: number; wiredPin: number }[];
  wrongProps: { name: string; codeText: string; partText: string }[];
  score: number;
}

/** Returns a prop's value as a sketch writes it. */
function formatConstant(name: string, value: unknown): string {
  if (typeof value === 'number') return `0x${value.toString(16).toUpperCase()}`;
  return `${name === 'common' ? 'COMMON_' : ''}${String(value).toUpperCase()}`;
}

function compareUse({ pinWirings }: RunPlan, use: DeviceUse, component: Component): Comparison {
  const signals = Object.entries(use.pins).flatMap(([signal, pin = 0]) => {
    const pinNumbers = pinWirings
      .filter(({ connections }) =>
        connections.some(({ componentId, pinName }) => componentId === component.id && pinName === signal),
      )
      .map(({ pinNumber }) => pinNumber);
    return pinNumbers.length === 0 ? [] : { signal, pin, wiredPin: pinNumbers.includes(pin) ? pin : pinNumbers[0] };
  });
  const partProps: Record<string, unknown> = getPartProps(component.type, component.props);
  const wrongProps = Object.entries(use.props ?? {})
    .filter(([name, value]) => partProps[name] !== value)
    .map(([name, value]) => ({
      name,
      codeText: formatConstant(name, value),
      partText: formatConstant(name, partProps[name]),
    }));
  const movedSignals = signals.filter(({ pin, wiredPin }) => pin !== wiredPin);
  const wiredPins = Object.fromEntries(signals.map(({ signal, wiredPin }) => [signal, wiredPin]));
  return {
    use,
    component,
    wiredPins,
    movedSignals,
    wrongProps,
    score: signals.length - movedSignals.length - wrongProps.length,
  };
}

function createMismatch(use: DeviceUse, component: Component, cause: string, params?: MessageParams): Diagnostic {
  return {
    code: 'library-mismatch',
    severity: 'warning',
    messageKey: `simulation:libraryMismatch.${cause}`,
    params: { nameKey: describeComponent(component).messageKey, ...params },
    componentIds: [component.id],
    ...use.location,
  };
}

function findWiringCause(
  { diagnostics }: RunPlan,
  { use, component, wiredPins, movedSignals }: Comparison,
): string | null {
  if (movedSignals.length === 0) return null;
  if (use.classifyWiring) return use.classifyWiring(wiredPins);
  const { pins, connections } = getPartDefinition(component.type);
  const [{ signal, pin }] = movedSignals;
  if (pins.sda === undefined) return FIXED_BOARD_PINS[connections[signal]?.to] === String(pin) ? 'spiPins' : 'pin';
  // The circuit's own checks accept both lines on other pins, where a sketch may implement the protocol itself.
  return diagnostics.some(({ componentIds }) => componentIds?.[0] === component.id) ? null : 'i2cPins';
}

function isAddressShared({ schematic }: RunPlan, component: Component): boolean {
  const getAddress = ({ type, props }: Component): unknown =>
    props.address ?? getPartDefinition(type).defaultProps.address;
  return schematic.components.some((other) => other !== component && getAddress(other) === getAddress(component));
}

function explainDifference(plan: RunPlan, comparison: Comparison): Diagnostic[] {
  const { pinWirings } = plan;
  const { use, component, movedSignals, wrongProps } = comparison;
  const cause = findWiringCause(plan, comparison);
  if (cause === null) {
    return wrongProps.map(({ name, codeText, partText }) =>
      name === 'address' && isAddressShared(plan, component)
        ? createMismatch(use, component, 'sharedAddress', { address: partText, expectedAddress: codeText })
        : createMismatch(use, component, name, { codeText, partText }),
    );
  }
  const [{ signal, pin, wiredPin }] = movedSignals;
  const params = {
    signal: getPinMarking(signal),
    pin: pinWirings[pin].pinName,
    wiredPin: pinWirings[wiredPin].pinName,
  };
  const pinIds = movedSignals.flatMap((moved) => [pinWirings[moved.wiredPin].pinId, pinWirings[moved.pin].pinId]);
  return [{ ...createMismatch(use, component, cause, params), pinIds }];
}

/** It is a note, because the library's own example declares 20 by 4 and works on any panel that its text fits. */
function explainSmallPanel({ use, component }: Comparison): Diagnostic[] {
  const { size }: Record<string, unknown> = getPartProps(component.type, component.props);
  const isTooSmall = use.likelyProps?.size === '20x4' && size === '16x2';
  return isTooSmall ? [{ ...createMismatch(use, component, 'lcdSize'), severity: 'info' }] : [];
}

function explainMissingPart({ pinWirings }: RunPlan, use: DeviceUse, unusedComponents: Component[]): Diagnostic[] {
  const similarComponent = unusedComponents.find(({ type }) => type === use.similarPartType);
  if (similarComponent) return [createMismatch(use, similarComponent, similarComponent.type)];
  // Such as a keypad that is built from buttons.
  const hasDiscreteEquivalent =
    use.pins.sda === undefined && Object.values(use.pins).every((pin = 0) => pinWirings[pin].isWired);
  if (hasDiscreteEquivalent) return [];
  const params = { nameKey: `circuit:parts.${use.partTypes[0]}.name` };
  return [{ code: 'part-missing', severity: 'info', messageKey: 'simulation:partMissing', params, ...use.location }];
}

/**
 * Pairs each use with the component that fits it best, and explains the differences. The `pinIds` of a mismatch are pairs:
 * the board pin that a signal is wired to, and the one that the code expects.
 */
export function checkDeviceUses(plan: RunPlan, uses: readonly DeviceUse[]): Diagnostic[] {
  const { components } = plan.schematic;
  const comparisons = uses
    .flatMap((use) =>
      components.filter(({ type }) => use.partTypes.includes(type)).map((part) => compareUse(plan, use, part)),
    )
    .sort((first, second) => second.score - first.score);
  const pairs: Comparison[] = [];
  for (const comparison of comparisons) {
    if (!pairs.some(({ use, component }) => use === comparison.use || component === comparison.component)) {
      pairs.push(comparison);
    }
  }
  const unusedComponents = components.filter((part) => !pairs.some(({ component }) => component === part));
  return uses.flatMap((use) => {
    const pair = pairs.find((comparison) => comparison.use === use);
    return pair
      ? [...explainDifference(plan, pair), ...explainSmallPanel(pair)]
      : explainMissingPart(plan, use, unusedComponents);
  });
}
