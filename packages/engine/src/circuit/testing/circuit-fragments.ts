import type { PartSpec } from './build-schematic';

/** With this breadboard, hole `a1` is at (1020, 50). */
export const BREADBOARD: PartSpec = ['breadboard', { x: 1000, y: 0 }];
/** The cathode is in `a5` and the anode in `a6`. */
export const PLUGGED_LED: PartSpec = ['led', { x: 1050, y: 0 }];
export const LED = { r: 220, d: 'led' } as const;
export const LED_PAIR = { ...LED, e: 'led' } as const;
export const BLINK = 'uno:13-r:1 r:2-d:anode d:cathode-uno:GND1';
export const POWER = 'uno:5V-s:vcc uno:GND2-s:gnd';
