import { translateMessage } from '@blinkbench/cli/messages';
import { goalTestSchema } from '@blinkbench/contracts/content';
import { getPartDefinition, PART_TYPES } from '@blinkbench/engine/circuit';
import { describeCheck } from '@blinkbench/engine/grading';
import { createTraceRecorder } from '@blinkbench/engine/simulation';
import { describe, expect, it } from 'vitest';
import { checkExpectation } from '../../packages/engine/src/grading/expectation-check';
import { describeInput } from '../../packages/engine/src/grading/scripted-input';

const parseTest = (expectation, inputs) =>
  goalTestSchema.parse({ type: 'behavior', title: 'Title', inputs, expect: [{ toMs: 1000, ...expectation }] });

/** Checks `expectation` against a part whose outputs take each of `states` in turn, `stepMs` apart. */
function checkStates(expectation, states, stepMs = 200) {
  const [type] = expectation.of.split(':');
  const { trace, observer } = createTraceRecorder();
  states.forEach((state, index) => observer.onPartState(index * stepMs, 'part', { type, ...state }));
  const component = { id: 'part', type, x: 0, y: 0, props: {} };
  const expectations = parseTest({ fromMs: 100, ...expectation }).expect;
  const run = { binding: new Map([[type, component]]), inputs: [], expectations, trace, fullCurrentsMa: new Map() };
  return checkExpectation(expectations[0], { ...run, schematic: { components: [component], wires: [] } });
}

const LCD = { lines: ['Temp: 240\xdfC    ', 'Fan on          '], isDisplayOn: true, isBacklightOn: false };
const OLED = { rows: ['0000', '0a00', '0400'] };
const STRIP = { colors: ['200000', 'ff8000', '000000'] };

describe('an output of a kit part', () => {
  it.each([
    [{ of: 'i2cLcd', stays: { text: 'temp:240 °c' } }, LCD],
    [{ of: 'i2cLcd', row: 0, stays: { number: [239, 241] } }, LCD],
    [
      { of: 'characterLcd', stays: 'off' },
      { ...LCD, isDisplayOn: false },
    ],
    [
      { of: 'characterLcd', stays: 'off' },
      { ...LCD, contrast: 0 },
    ],
    [{ of: 'fourDigitDisplay', stays: { number: 12.5 } }, { digits: [0, 0x06, 0xdb, 0x6d] }],
    [{ of: 'pixelStrip', pixel: 0, stays: { color: 'red' } }, STRIP],
    [{ of: 'pixelStrip', stays: 2 }, STRIP],
    [{ of: 'rgbLed', stays: { color: 'purple' } }, { currentsMa: [13, 0.1, 9] }],
    [{ of: 'ledBarGraph', stays: 2 }, { currentsMa: [9, 9, 0] }],
    [{ of: 'oledDisplay', stays: { pixels: ['#.#', '.#.'] } }, OLED],
    [{ of: 'ledMatrix', stays: { pixels: ['##'] } }, { modules: [[0x01], [0x80]] }],
    [{ of: 'dcMotor', stays: 'on' }, { rpm: -2600 }],
  ])('meets %j', (expectation, state) => {
    expect(checkStates(expectation, [state]).isPassed).toBe(true);
  });

  it.each([
    [
      { of: 'i2cLcd', row: 0, stays: { text: 'Temp: 24' } },
      LCD,
      /^Row 0 of .* should keep showing “Temp: 24”, but it kept showing “Temp: 240°C”\.$/,
    ],
    [{ of: 'i2cLcd', measure: 'isBacklightOn', stays: 'on' }, LCD, /^The backlight of .* stayed off/],
    [{ of: 'sevenSegment', stays: { text: '8' } }, { digits: [0x4f] }, /showing “8”, but it kept showing “3”/],
    [{ of: 'pixelStrip', pixel: 1, stays: { color: 'green' } }, STRIP, /^Pixel 1 .* shining green, .* shining orange/],
    [{ of: 'pixelStrip', stays: { color: 'red' } }, STRIP, /shining in several colours/],
    [{ of: 'rgbLed:green', measure: 'currentsMa', stays: 'on' }, { currentsMa: [9, 0, 9] }, /^The green light of/],
    [{ of: 'oledDisplay', area: [8, 0, 8, 3], stays: 'on' }, OLED, /at x 8–15 and y 0–2, .* stayed dark/],
    [{ of: 'dcMotor', stays: 2600 }, { rpm: -2600 }, /at 2,600 rpm, but it stayed at 2,600 rpm in reverse/],
    [{ of: 'relayModule', stays: 'on' }, { isEnergized: false }, /^The relay should stay on, but it stayed off/],
    [{ of: 'stepperMotor', stays: 360 }, { angleDegrees: -90 }, /at 360°, but it stayed at -90°/],
    [{ of: 'shiftRegister', stays: 5 }, { value: 160 }, /at 5, but it stayed at 160/],
  ])('explains why it fails %j', (expectation, state, expectedFailure) => {
    const check = checkStates(expectation, [state]);
    expect(check.isPassed).toBe(false);
    expect(describeCheck(check, translateMessage).failure).toMatch(expectedFailure);
    expect(describeCheck(check, (message) => translateMessage(message, 'es')).failure).not.toMatch(
      /\{\{|\$t|[a-z]\.[a-z]/,
    );
  });

  it('ignores a display that is half redrawn', () => {
    const states = [{ lines: ['Hi'] }, ...Array(200).fill({ lines: ['Hi'] }), { lines: ['H '] }, { lines: ['Hi'] }];
    expect(checkStates({ of: 'i2cLcd', stays: { text: 'Hi' } }, states, 2).isPassed).toBe(true);
  });

  it('follows a sequence of digits', () => {
    const expectation = { of: 'sevenSegment', sequence: [{ is: { number: 1 }, forMs: 200 }, { is: { number: 2 } }] };
    const checkMasks = (masks) =>
      checkStates(
        expectation,
        masks.map((mask) => ({ digits: [mask] })),
      ).isPassed;
    expect([checkMasks([0x3f, 0x06, 0x5b]), checkMasks([0x3f, 0x5b, 0x06])]).toEqual([true, false]);
  });
});

describe('an input of a kit part', () => {
  it.each([
    [{ part: 'keypad', value: '#' }, 'the # key is pressed'],
    [{ part: 'rotaryEncoder', value: -3 }, 'the rotary encoder is turned 3 clicks to the left'],
    [{ part: 'joystick', input: 'y', value: 1 }, 'the joystick is 100% from the top'],
    [{ part: 'humiditySensor.DHT11', input: 'humidityPercent', value: 70 }, 'the humidity is set to 70%'],
    [{ part: 'irReceiver', value: 0x0c }, '1 is pressed on the remote'],
    [{ part: 'motionSensor', value: 1 }, 'something moves'],
  ])('formats %j', (input, expectedText) => {
    expect(translateMessage(describeInput(input))).toBe(expectedText);
  });

  it('can be set and formatted in both languages, for every part', () => {
    const inputs = PART_TYPES.flatMap((part) =>
      Object.entries(getPartDefinition(part).inputs).flatMap(([input, { min = '', max = '1' }]) =>
        [min, max].map((value) => ({ atMs: 0, part, input, value })),
      ),
    );
    for (const { messageKey, params } of parseTest({ of: 'led', stays: 'on' }, inputs).inputs.map(describeInput)) {
      for (const key of [messageKey, messageKey.replace('cause', 'inputLabel')]) {
        const texts = ['en', 'es'].map((locale) => translateMessage({ messageKey: key, params }, locale));
        expect(texts.join()).not.toMatch(/\{\{|\$t|[a-z]\.[a-z]/);
      }
    }
  });
});

it.each([
  [{ of: 'keypad', stays: 'on' }, [], 'which has the outputs []'],
  [{ of: 'i2cLcd', measure: 'rpm', stays: 'on' }, [], 'lines, isDisplayOn, isBacklightOn'],
  [{ of: 'servo', stays: { color: 'red' } }, [], 'servo has no level with'],
  [{ of: 'led', stays: 'on' }, [{ atMs: 0, part: 'joystick', input: 'z', value: 1 }], 'x, y, pressed'],
  [{ of: 'led', stays: 'on' }, [{ atMs: 0, part: 'potentiometer', value: 50 }], 'position cannot be 50'],
])('reports the authoring error in %j and %j', (expectation, inputs, expectedError) => {
  expect(() => parseTest(expectation, inputs)).toThrow(expectedError);
});
