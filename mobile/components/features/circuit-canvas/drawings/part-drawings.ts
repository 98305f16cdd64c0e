import type { PartType } from '@blinkbench/engine/circuit';
import type { ComponentType } from 'react';

import { BluetoothModuleDrawing } from './BluetoothModuleDrawing';
import { BreadboardDrawing } from './BreadboardDrawing';
import { BuzzerDrawing, BuzzerToneIcon } from './BuzzerDrawing';
import { LedDrawing } from './LedDrawing';
import { LightSensorDrawing } from './LightSensorDrawing';
import { PotentiometerDrawing, PotentiometerKnob } from './PotentiometerDrawing';
import type { DrawingProps, OverlayProps } from './primitives';
import { PushButtonCap, PushButtonDrawing } from './PushButtonDrawing';
import { ResistorDrawing } from './ResistorDrawing';
import { ServoDrawing, ServoHorn } from './ServoDrawing';
import { TemperatureSensorDrawing } from './TemperatureSensorDrawing';
import { UltrasonicSensorDrawing } from './UltrasonicSensorDrawing';
import { UnoDrawing } from './UnoDrawing';

interface PartDrawing {
  /** What stays the same during a run. */
  Body: ComponentType<DrawingProps>;
  /** What a run moves or shows, except lights, which `listPartLights` describes. */
  Overlay?: ComponentType<OverlayProps>;
}

/** Unrotated drawings, in canvas units from the part's top left corner. */
export const PART_DRAWINGS: Partial<Record<PartType, PartDrawing>> = {
  uno: { Body: UnoDrawing },
  breadboard: { Body: BreadboardDrawing },
  led: { Body: LedDrawing },
  resistor: { Body: ResistorDrawing },
  pushButton: { Body: PushButtonDrawing, Overlay: PushButtonCap },
  potentiometer: { Body: PotentiometerDrawing, Overlay: PotentiometerKnob },
  buzzer: { Body: BuzzerDrawing, Overlay: BuzzerToneIcon },
  servo: { Body: ServoDrawing, Overlay: ServoHorn },
  ultrasonicSensor: { Body: UltrasonicSensorDrawing },
  lightSensor: { Body: LightSensorDrawing },
  temperatureSensor: { Body: TemperatureSensorDrawing },
  bluetoothModule: { Body: BluetoothModuleDrawing },
};

export const DRAWN_PART_TYPES = Object.keys(PART_DRAWINGS) as PartType[];
