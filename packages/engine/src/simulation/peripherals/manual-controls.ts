import type { PartState } from '../frame';
import { Peripheral } from './peripheral';

export class PushButton extends Peripheral<PartState<'pushButton'>> {
  protected update(): void {
    this.publishState({ type: 'pushButton', pressed: this.inputValue });
  }
}

export class Potentiometer extends Peripheral<PartState<'potentiometer'>> {
  protected update(): void {
    this.publishState({ type: 'potentiometer', position: this.inputValue });
  }
}
