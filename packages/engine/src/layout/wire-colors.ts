import {
  getNet,
  getPartDefinition,
  IO_PIN_NAMES,
  parsePinId,
  type Component,
  type Net,
  type Netlist,
  type Schematic,
} from '../circuit';

const SIGNAL_WIRE_COLORS = ['orange', 'violet', 'green', 'blue', 'yellow', 'pink', 'cyan', 'brown'] as const;

export const WIRE_COLORS = ['red', 'black', ...SIGNAL_WIRE_COLORS] as const;
export type WireColor = (typeof WIRE_COLORS)[number];

export type Polarity = 'supply' | 'ground';

const POLARITY_COLORS: Record<Polarity, WireColor> = { supply: 'red', ground: 'black' };

function getPinPolarity({ type }: Component, pinName: string): Polarity | undefined {
  const { pins, elements } = getPartDefinition(type);
  const source = elements.find(({ kind }) => kind === 'source');
  const { role } = pins[pinName];
  if (role === 'supply' || pinName === source?.fromPin || /^[tb]p\d/.test(pinName)) return 'supply';
  return role === 'ground' || pinName === source?.toPin || /^[tb]n\d/.test(pinName) ? 'ground' : undefined;
}

/** A board's pin decides. Until the net reaches one, a power rail or a part's power pin does. */
function findPolarity(netlist: Netlist, net: Net): Polarity | undefined {
  let intendedPolarity: Polarity | undefined;
  let hasIoPin = false;
  for (const junctionId of net.junctionIds) {
    const { componentId, pinName } = parsePinId(junctionId);
    const component = netlist.componentsById.get(componentId);
    if (component?.type === 'uno') {
      const supplyVoltage = getPartDefinition('uno').supplyVoltages[pinName];
      if (supplyVoltage !== undefined) return supplyVoltage > 0 ? 'supply' : 'ground';
      hasIoPin ||= IO_PIN_NAMES.includes(pinName);
    } else if (component) {
      intendedPolarity = getPinPolarity(component, pinName) ?? intendedPolarity;
    }
  }
  return hasIoPin ? undefined : intendedPolarity;
}

/** Returns the polarity of each power wire by id. Signal wires are omitted. */
export function findWirePolarities(netlist: Netlist): Map<string, Polarity> {
  const polarities = new Map<string, Polarity>();
  for (const net of netlist.nets) {
    const polarity = net.links.length > 0 && findPolarity(netlist, net);
    if (!polarity) continue;
    for (const { wireId } of net.links) if (wireId !== undefined) polarities.set(wireId, polarity);
  }
  return polarities;
}

/**
 * Returns the colour of each wire by id: its own `color` if that is one of `WIRE_COLORS`, or else its net's. A signal
 * net starts from the number in its first wire's id, so that it keeps its colour when other wires are added or removed,
 * and takes the next colour that the fewest nets use and that the net before it does not.
 */
export function assignWireColors(
  schematic: Schematic,
  netlist: Netlist,
  polarities: ReadonlyMap<string, Polarity>,
): Map<string, WireColor> {
  const colorsByNet = new Map<Net, WireColor>();
  const useCounts = SIGNAL_WIRE_COLORS.map(() => 0);
  let previousIndex = -1;
  const takeSignalColor = (wireId: string): WireColor => {
    const minUseCount = Math.min(...useCounts);
    let index = Math.max(Number(/\d{0,6}$/.exec(wireId)?.[0]) - 1, 0) % useCounts.length;
    while (useCounts[index] > minUseCount || index === previousIndex) index = (index + 1) % useCounts.length;
    useCounts[index]++;
    previousIndex = index;
    return SIGNAL_WIRE_COLORS[index];
  };
  const entries = schematic.wires.map((wire): [string, WireColor] => {
    const net = getNet(netlist, wire.fromPin);
    const polarity = polarities.get(wire.id);
    const netColor = polarity ? POLARITY_COLORS[polarity] : (colorsByNet.get(net) ?? takeSignalColor(wire.id));
    colorsByNet.set(net, netColor);
    return [wire.id, WIRE_COLORS.find((color) => color === wire.color) ?? netColor];
  });
  return new Map(entries);
}
