import type { CircuitProbe } from '../../circuit';
import { US_PER_MS } from '../core/clock';
import { ALL_PINS, getFirstPin, type PinMask } from '../core/pins';
import type { RunContext } from '../core/run-context';
import type { ProbeReading, ProbeTarget } from '../types';

export function convertFloatingToNull(voltage: number): number | null {
  return Number.isNaN(voltage) ? null : voltage;
}

export function readProbe({ plan, electrical }: RunContext, probe: CircuitProbe, target: ProbeTarget): ProbeReading {
  const { solver } = electrical;
  switch (target.kind) {
    case 'pin':
      return {
        voltage: convertFloatingToNull(solver.getVoltage(target.pinId)),
        currentMa: Math.abs(probe.getPinCurrentMa(target.pinId)),
      };
    case 'wire': {
      const wire = plan.schematic.wires.find(({ id }) => id === target.wireId);
      return {
        voltage: wire ? convertFloatingToNull(solver.getVoltage(wire.fromPin)) : null,
        currentMa: probe.getWireCurrentMa(target.wireId),
      };
    }
    case 'component': {
      const type = solver.netlist.componentsById.get(target.componentId)?.type;
      return {
        voltage: convertFloatingToNull(Math.abs(probe.getPartVoltage(target.componentId))),
        currentMa: type === 'uno' || type === 'breadboard' ? null : solver.getPartCurrentMa(target.componentId),
      };
    }
  }
}

export function reportPinVoltages({ observer, machine, electrical }: RunContext, pinMask: PinMask): void {
  const { onPinVoltage } = observer;
  if (!onPinVoltage) return;
  const timeMs = machine.clock.getTimeUs() / US_PER_MS;
  const { solver } = electrical;
  for (let remainingPins = pinMask & ALL_PINS; remainingPins !== 0; remainingPins &= remainingPins - 1) {
    const pin = getFirstPin(remainingPins);
    onPinVoltage(timeMs, pin, solver.readPinVoltage(pin));
  }
}
