import { PART_TYPES } from '@blinkbench/engine/circuit';
import { RESOURCES } from '@blinkbench/mobile/src/i18n/resources';
import { expect, it } from 'vitest';

import { searchParts } from './part-search';

it.each([
  ['74HC595', ['shiftRegister']],
  ['595', ['shiftRegister']],
  ['dht11', ['humiditySensor']],
  [' DHT 11 ', ['humiditySensor']],
  ['dht-22', ['humiditySensor']],
  ['hc sr04', ['ultrasonicSensor']],
  ['mq2', ['gasSensor']],
  ['rele', ['relayModule']],
  ['POTENCIÓMETRO', ['potentiometer']],
  ['ventiladores', ['dcMotor']],
  ['16×2', ['characterLcd', 'i2cLcd']],
  ['flux compressor', []],
  ['(*', []],
])('finds %j', (query, expected) => {
  expect(searchParts(PART_TYPES, query).sort()).toEqual(expected);
});

it('finds every part by its name in each language', () => {
  for (const { circuit } of Object.values(RESOURCES)) {
    expect(PART_TYPES.filter((type) => !searchParts(PART_TYPES, circuit.parts[type].name).includes(type))).toEqual([]);
  }
});

it('lists matches by name before matches by synonym, among the allowed parts', () => {
  expect(searchParts(['servo', 'led', 'dcMotor'], 'motor')).toEqual(['dcMotor', 'servo']);
});

it.each([
  ['SN74HC595N', 'shiftRegister'],
  ['74 HC 595', 'shiftRegister'],
  ['green LED', 'led'],
  ['10k resistor', 'resistor'],
  ['220 ohm resistor', 'resistor'],
  ['9V battery', 'battery'],
  ['LCD1602 I2C', 'i2cLcd'],
])('finds "%s", as a parts list names it, first', (query, expectedType) => {
  expect(searchParts(PART_TYPES, query)[0]).toBe(expectedType);
});
