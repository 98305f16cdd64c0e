import {
  buildNetlist,
  getComponentDefinition,
  getNet,
  IO_PIN_NAMES,
  listTerminalPins,
  parsePinId,
  type CircuitFix,
  type EditResult,
  type Net,
  type Schematic,
} from '../../circuit';
import { getDiagnosticCause, type Diagnostic } from '../../diagnostics';
import { addPlacedPart, connectPart } from '../../wiring';

function addBridge(schematic: Schematic, motorId: string, [in1, in2]: string[]): EditResult {
  const result = addPlacedPart(schematic, 'motorDriver');
  return result.ok ? connectPart(result.schematic, motorId, { pins: { enable1: '5V', in1, in2 } }) : result;
}

/**
 * Rewires a motor that is directly on I/O pins, so that the same program drives it: through a transistor from one pin to
 * ground, and through an H-bridge between two pins.
 */
export function addDriver(schematic: Schematic, diagnostic: Diagnostic): CircuitFix[] {
  const netlist = buildNetlist(schematic);
  const motor = netlist.componentsById.get(diagnostic.componentIds?.[0] ?? '');
  if (!motor || getDiagnosticCause(diagnostic) !== 'motor') return [];
  const listBoardPins = ({ pinIds }: Net): string[] =>
    pinIds
      .map(parsePinId)
      .filter(({ componentId }) => netlist.componentsById.get(componentId)?.type === 'uno')
      .map(({ pinName }) => pinName);
  const ioPinNames: string[] = [];
  const wireIds: string[] = [];
  for (const pinId of listTerminalPins(motor)) {
    const net = getNet(netlist, pinId);
    const boardPinNames = listBoardPins(net);
    const ioPinName = boardPinNames.find((pinName) => IO_PIN_NAMES.includes(pinName));
    const links = net.links.filter(({ fromPin, toPin }) => ioPinName !== undefined || [fromPin, toPin].includes(pinId));
    // Another part may depend on the wires to remove.
    const isShared = ioPinName ? net.pinIds.length > boardPinNames.length + 1 : links.length > 1;
    if (isShared || (!ioPinName && !boardPinNames.includes('GND1'))) return [];
    if (ioPinName) ioPinNames.push(ioPinName);
    wireIds.push(...links.flatMap(({ wireId }) => wireId ?? []));
  }

  const unwired = { ...schematic, wires: schematic.wires.filter(({ id }) => !wireIds.includes(id)) };
  const drivenPins = Object.entries(getComponentDefinition(motor).connections).filter(([, { driver }]) => driver);
  const pins = Object.fromEntries(drivenPins.map(([pinName]) => [pinName, ioPinNames[0]]));
  const needsBridge = ioPinNames.length > 1;
  const result = needsBridge ? addBridge(unwired, motor.id, ioPinNames) : connectPart(unwired, motor.id, { pins });
  if (!result.ok) return [];
  const label = { messageKey: `simulation:fixes.${needsBridge ? 'addBridge' : 'addTransistor'}` };
  const location = { componentIds: [motor.id], pinIds: [], wireIds };
  return [{ label, location, schematic: result.schematic, isCertain: true }];
}
