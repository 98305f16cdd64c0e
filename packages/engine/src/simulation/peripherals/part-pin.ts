import { createPinId, findPinByRole, type Component, type PartPin } from '../../circuit';
import { getLogicThreshold, MAX_LOGIC_THRESHOLD } from '../../circuit/solver/logic-levels';
import type { Board } from '../board/board';
import { getPulseWidthUs } from '../board/waveform';
import { listPins } from '../core/pins';
import type { RunPlan } from '../core/run-plan';

/** Lists the board pins that reach a pin of a part, directly or through resistors. */
export function listWiredPins({ pinWirings }: RunPlan, componentId: string, pinName: string | undefined): number[] {
  return pinWirings
    .filter(({ connections }) => connections.some((end) => end.componentId === componentId && end.pinName === pinName))
    .map(({ pinNumber }) => pinNumber);
}

export function createPartPin({ context, gpio }: Board, { id, type }: Component, pinName: string): PartPin {
  const { solver } = context.electrical;
  const pinId = createPinId(id, pinName);
  const load = solver.listBranches(id).find(({ element }) => element.kind === 'load');
  const groundPinName = findPinByRole(type, 'ground');
  const signal = solver.createVoltmeter(pinId, groundPinName && createPinId(id, groundPinName));
  const supply = load && solver.createVoltmeter(load.fromPinId, load.toPinId);
  // The wired pins come before those that reach the part in other ways, such as through a button or a transistor.
  const sourcePins = [...listWiredPins(context.plan, id, pinName), ...listPins(solver.getPinMask(pinId))];
  const getThreshold = (): number => (supply ? getLogicThreshold(supply.getVoltage()) : MAX_LOGIC_THRESHOLD);
  return {
    getVoltage: () => signal.getVoltage(),
    isHigh() {
      const voltage = signal.getVoltage();
      return voltage >= MAX_LOGIC_THRESHOLD || (voltage > 0 && voltage >= getThreshold());
    },
    isLow() {
      const voltage = signal.getVoltage();
      return voltage <= 0 || (voltage < MAX_LOGIC_THRESHOLD && voltage < getThreshold());
    },
    getDutyCycle: () => signal.getFractionAbove(supply ? getThreshold() : MAX_LOGIC_THRESHOLD),
    getWaveform() {
      for (let index = 0; index < sourcePins.length; index++) {
        const waveform = gpio.getWaveform(sourcePins[index]);
        if (waveform) return { frequencyHz: waveform.frequencyHz, pulseWidthUs: getPulseWidthUs(waveform) };
      }
      return null;
    },
  };
}
