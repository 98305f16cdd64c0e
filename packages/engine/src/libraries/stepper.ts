import type { ArduinoLibrary } from '../simulation/library/arduino-library';
import type { DeviceUse } from '../simulation/monitors/device-monitor';
import { assignPins, defineDeviceDeclaration, readArrayArgument } from './support/device-declaration';
import { defineRequiredCall } from './support/required-call';

export function createFourWireUse(pinNumbers: number[]): DeviceUse {
  const getCoil = (pin = -1): number => pinNumbers.indexOf(pin) >> 1;
  return {
    partTypes: ['stepperMotor'],
    pins: assignPins(['in1', 'in3', 'in2', 'in4'], pinNumbers),
    // The motor turns, one way or the other, if each pair of the constructor's pins drives opposite coils.
    classifyWiring({ in1, in2, in3, in4 }) {
      if ([in1, in2, in3, in4].some((pin) => getCoil(pin) < 0)) return 'pin';
      return getCoil(in1) === getCoil(in3) ? null : 'coilOrder';
    },
  };
}

export const STEPPER_LIBRARY: ArduinoLibrary = {
  headers: ['Stepper.h'],
  functions: [
    defineDeviceDeclaration('void __declareStepper(const uint8_t *pins, uint8_t pinCount)', (call) =>
      createFourWireUse(readArrayArgument(call, 0)),
    ),
    defineRequiredCall('__requireSpeed', {
      methodName: 'Stepper::setSpeed',
      callText: 'setSpeed(10)',
      position: 'setup',
    }),
  ],
  source: `
class Stepper {
 public:
  Stepper(int stepsPerTurn, int pin1, int pin2, int pin3, int pin4)
      : stepsPerTurn(stepsPerTurn), pinCount(4), pins{(uint8_t)pin1, (uint8_t)pin2, (uint8_t)pin3, (uint8_t)pin4} {
    __declareStepper(pins, pinCount);
    configurePins();
  }
  Stepper(int stepsPerTurn, int pin1, int pin2) : stepsPerTurn(stepsPerTurn), pinCount(2), pins{(uint8_t)pin1, (uint8_t)pin2} {
    configurePins();
  }

  // A division by zero gives all ones on the board, so a speed of 0 is the longest interval.
  void setSpeed(long rpm) { intervalUs = rpm == 0 ? 0xFFFFFFFF : 60000000 / stepsPerTurn / rpm; }
  void step(int stepCount) {
    if (intervalUs == 0 && abs(stepCount) > 1) __requireSpeed(this);
    for (int remainingCount = abs(stepCount); remainingCount > 0; remainingCount--) {
      unsigned long elapsedUs = micros() - stepUs;
      if (elapsedUs < intervalUs) __waitMicroseconds(intervalUs - elapsedUs);
      stepUs += max(elapsedUs, intervalUs);
      position += stepCount > 0 ? 1 : -1;
      if (position < 0) position += stepsPerTurn;
      if (position == stepsPerTurn) position = 0;
      energizeCoils();
    }
  }
  int version() { return 5; }

 private:
  int stepsPerTurn, position = 0;
  uint8_t pinCount, pins[4];
  unsigned long intervalUs = 0, stepUs = 0;

  // Full steps: the two windings reverse in turn. With four pins, each winding has a pin at both ends.
  void energizeCoils() {
    bool isFirstReversed = (position + 1) & 2, isSecondReversed = position & 2;
    bool levels[] = {!isFirstReversed, isFirstReversed, !isSecondReversed, isSecondReversed};
    for (uint8_t index = 0; index < pinCount; index++) digitalWrite(pins[index], levels[index + (pinCount == 2)]);
  }
  void configurePins() {
    for (uint8_t index = 0; index < pinCount; index++) pinMode(pins[index], OUTPUT);
  }
};`,
};
