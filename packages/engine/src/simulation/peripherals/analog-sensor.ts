import { createPinId } from '../../circuit';
import type { Board } from '../board/board';
import type { PartState } from '../frame';
import { Peripheral } from './peripheral';

export class AnalogSensor extends Peripheral<PartState<'lightSensor' | 'temperatureSensor'>> {
  constructor(board: Board, componentId: string, type: PartState<'lightSensor' | 'temperatureSensor'>['type']) {
    super(board, componentId, {
      ...(type === 'lightSensor' ? { type, level: 0 } : { type, temperatureC: 0 }),
      outputVoltage: 0,
    });
  }

  protected update(): void {
    const { isPowered, componentId } = this;
    const outputVoltage = isPowered ? this.context.electrical.solver.getVoltage(createPinId(componentId, 'out')) : 0;
    this.publishState({
      ...this.state,
      ...this.context.electrical.solver.getPartInputs(componentId),
      isPowered,
      outputVoltage,
    });
  }
}
