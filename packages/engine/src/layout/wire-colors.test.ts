import { describe, expect, it } from 'vitest';
import { removeWire, setWireColor, type Schematic } from '../circuit';
import { buildSchematic, unwrapEdit } from '../circuit/testing';
import { createLayout } from './schematic-layout';
import { BLINK, NIGHT_LIGHT, PARKING_SENSOR } from './testing/schematics';

const listColors = (schematic: Schematic) => [...createLayout(schematic).wireColors.values()];

describe('wire colours', () => {
  it('are red from a supply and black from ground, also through breadboard strips', () => {
    expect(listColors(NIGHT_LIGHT)).toEqual(['orange', 'violet', 'black', 'black', 'red', 'black', 'red']);
    expect(listColors(buildSchematic({ r: 220 }, 'uno:3V3-r:1 r:2-uno:GND3'))).toEqual(['red', 'black']);
  });

  it('follow the rails before they reach the board, unless an I/O pin drives them', () => {
    const parts = { b: 'breadboard', s: 'lightSensor' } as const;
    expect(listColors(buildSchematic(parts, 'b:a1-b:tp3 b:a2-b:bn3'))).toEqual(['red', 'black']);
    expect(listColors(buildSchematic(parts, 'uno:7-s:vcc'))).toEqual(['orange']);
  });

  it('differ between signals, and stay when another wire is deleted', () => {
    const colors = listColors(PARKING_SENSOR);
    expect(new Set(colors.filter((color) => color !== 'red' && color !== 'black')).size).toBe(4);
    expect(listColors(unwrapEdit(removeWire(PARKING_SENSOR, 'w1')))).toEqual(colors.slice(1));
  });

  it("use a wire's own colour only if it is a known one", () => {
    expect(listColors(unwrapEdit(setWireColor(BLINK, 'w3', 'blue')))[2]).toBe('blue');
    expect(listColors(unwrapEdit(setWireColor(BLINK, 'w3', 'url(#x)')))[2]).toBe('black');
  });
});
