import type { PotentiometerState, PushButtonState } from '../frame';
import { Peripheral } from './peripheral';

export class PushButton extends Peripheral<PushButtonState> {
  protected update(): void {
    this.publishState({ type: 'pushButton', isPressed: this.inputValue >= 0.5 });
  }
}

export class Potentiometer extends Peripheral<PotentiometerState> {
  protected update(): void {
    this.publishState({ type: 'potentiometer', value: this.inputValue });
  }
}
