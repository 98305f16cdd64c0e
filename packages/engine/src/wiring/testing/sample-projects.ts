import type { PartType } from '../../circuit';

function repeatPart(type: PartType, count: number): PartType[] {
  return Array.from({ length: count }, () => type);
}

/** The parts that a student picks for each project. Connected, they make circuits of 5 to 25 parts. */
export const SAMPLE_PROJECTS: Record<string, PartType[]> = {
  doorbell: ['buzzer', 'led', 'pushButton'],
  keypadLock: ['keypad', 'i2cLcd', 'servo', 'buzzer'],
  trafficLight: ['breadboard', ...repeatPart('led', 3), 'pushButton'],
  fan: ['dcMotor', 'potentiometer', 'temperatureSensor'],
  dice: ['sevenSegment', 'pushButton'],
  moodLamp: ['breadboard', 'rgbLed', 'photoresistor', 'potentiometer', 'pushButton'],
  weatherStation: ['humiditySensor', 'oledDisplay', 'realTimeClock', 'lightSensor', 'led'],
  parkingSensor: ['characterLcd', 'ultrasonicSensor', 'buzzer', 'led'],
  rover: ['breadboard', 'motorDriver', 'dcMotor', 'dcMotor', 'ultrasonicSensor', 'irReceiver', 'battery'],
  memoryGame: [
    'breadboard',
    ...repeatPart('led', 8),
    ...repeatPart('pushButton', 4),
    'buzzer',
    'potentiometer',
    'i2cLcd',
  ],
};
