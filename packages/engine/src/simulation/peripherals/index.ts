import type { Component } from '../../circuit';
import type { Board } from '../board/board';
import { AnalogSensor } from './analog-sensor';
import { BluetoothModule } from './bluetooth-module';
import { BuiltInLed } from './built-in-led';
import { Buzzer } from './buzzer';
import { Led } from './led';
import { Potentiometer, PushButton } from './manual-controls';
import type { Peripheral } from './peripheral';
import { ServoMotor } from './servo-motor';
import { UltrasonicSensor } from './ultrasonic-sensor';

export { BluetoothModule, type Peripheral };

/** Returns null for a part that has no state of its own. */
export function createPeripheral(board: Board, { id, type }: Component): Peripheral | null {
  switch (type) {
    case 'uno':
      return new BuiltInLed(board, id);
    case 'led':
      return new Led(board, id);
    case 'pushButton':
      return new PushButton(board, id, { type, pressed: 0 });
    case 'potentiometer':
      return new Potentiometer(board, id, { type, position: 0 });
    case 'buzzer':
      return new Buzzer(board, id);
    case 'servo':
      return new ServoMotor(board, id);
    case 'ultrasonicSensor':
      return new UltrasonicSensor(board, id);
    case 'lightSensor':
    case 'temperatureSensor':
      return new AnalogSensor(board, id, type);
    case 'bluetoothModule':
      return new BluetoothModule(board, id);
    default:
      return null;
  }
}
