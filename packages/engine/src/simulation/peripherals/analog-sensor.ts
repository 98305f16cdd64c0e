import { createPinId } from '../../circuit';
import type { Board } from '../board/board';
import type { SensorState } from '../frame';
import { Peripheral } from './peripheral';

export class AnalogSensor extends Peripheral<SensorState> {
  constructor(board: Board, componentId: string, type: SensorState['type']) {
    super(board, componentId, { type, value: 0, isPowered: false, outputVoltage: 0 });
  }

  protected update(): void {
    const { isPowered, componentId } = this;
    const outputVoltage = isPowered ? this.context.electrical.solver.getVoltage(createPinId(componentId, 'out')) : 0;
    this.publishState({ type: this.state.type, value: this.inputValue, isPowered, outputVoltage });
  }
}
