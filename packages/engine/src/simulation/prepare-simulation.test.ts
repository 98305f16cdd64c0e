import { expect, it } from 'vitest';
import { compileSketch } from '.';

it.each([
  [
    "command == '1'",
    [{ messageKey: 'compiler:stringComparedWithNumber', params: { name: 'command', operator: '==' } }],
  ],
  ['command != 5', [{ messageKey: 'compiler:stringComparedWithNumber', severity: 'warning' }]],
  ['command != NULL', []],
  ['command == "1"', []],
  ['True', [{ messageKey: 'compiler:misspelledName', params: { suggestion: 'true' } }]],
])('diagnoses the condition %s', (condition, expected) => {
  const { diagnostics } = compileSketch(`String command; void setup() { if (${condition}) {} } void loop() {}`);
  expect(diagnostics).toMatchObject(expected);
});

it.each([
  ['#include <WiFi.h>', { board: 'ESP32' }],
  ['#include "ESP32Servo.h"', { board: 'ESP32' }],
  ['void IRAM_ATTR countPulse() {}', { board: 'ESP32' }],
  ['hw_timer_t *timer;', { board: 'ESP32' }],
  ['void dim() { ledcWrite(0, 9); }', { board: 'ESP32' }],
  ['void report() { Serial.printf("a"); }', { board: 'ESP32' }],
  ['void report() { Serial1.begin(9600); }', { board: 'Mega' }],
  ['int pin = A12;', { board: 'Mega' }],
  ['int d4, pin = D4;', { suggestion: 'd4' }],
  ['#include <VarSpeedServo.h>', { header: 'Servo.h' }],
  ['#include "AltSoftSerial.h"', { header: 'SoftwareSerial.h' }],
  ['#include <softwareserial.h>', { suggestion: 'SoftwareSerial.h' }],
])('names the board or the library for %s', (source, params) => {
  expect(compileSketch(`${source}\nvoid setup() {} void loop() {}`).diagnostics).toMatchObject([{ params }]);
});
