import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../../circuit/testing';
import { compileSketch } from '../prepare-simulation';
import { runProgram, type RunSetup, startProgram, writeSketch } from '../testing/run-sketch';

const HEADERS = ['avr/sleep', 'avr/wdt', 'avr/power', 'Servo', 'TimerOne'].map((name) => `#include <${name}.h>\n`);
const GLOBALS = `${HEADERS.join('')} volatile int count; void countCall() { count++; }\n`;

function runSetup(setup: string, globals = '', options: RunSetup = {}) {
  const run = runProgram(writeSketch(`Serial.begin(115200); ${setup}`, '', GLOBALS + globals), options);
  return {
    ...run,
    timedLines: run.frame.serialLines.map(({ atMs, text }) => [Math.round(atMs), text]),
    messageNames: run.frame.diagnostics.map(({ messageKey }) => messageKey.split('.').at(-1)),
    getWaveform: (pinName: string) => run.trace.pinWaveforms.get(pinName)?.at(-1)?.[1],
  };
}

describe('timers', () => {
  it('changes the frequency of analogWrite with the prescaler', () => {
    const { getWaveform } = runSetup('analogWrite(9, 64); TCCR1B = (TCCR1B & 0xf8) | 1;');
    expect(getWaveform('9')).toEqual({ kind: 'pwm', duty: 64, frequencyHz: 16e6 / 510 });
  });

  it('turns a servo with fast PWM', () => {
    const { frame } = runSetup(
      'DDRB = 2; TCCR1A = _BV(COM1A1) | _BV(WGM11); TCCR1B = 0x1a; ICR1 = 39999; OCR1A = 4799;',
      '',
      { schematic: buildSchematic({ m1: 'servo' }, 'uno:9-m1:signal uno:5V-m1:vcc uno:GND1-m1:gnd') },
    );
    expect(frame.parts.m1).toMatchObject({ angleDegrees: 180 });
  });

  it('toggles a slow compare output edge by edge, and a fast one as a tone', () => {
    const { trace, getWaveform } = runSetup(
      'DDRB = 0x0a; TCCR1A = _BV(COM1A0); OCR1A = 37499; TCCR1B = 0x0c; OCR2A = 124; TCCR2A = 0x42; TCCR2B = 5;',
    );
    expect(
      trace.pinLevels
        .get('9')
        ?.listChanges()
        .map(([atMs]) => Math.round(atMs)),
    ).toEqual([600, 1200, 1800]);
    expect(getWaveform('11')).toEqual({ kind: 'tone', frequencyHz: 500 });
  });

  it('captures the count at an edge of pin 8', () => {
    const { lines } = runSetup(
      'tone(7, 500); TCCR1A = 0; TCCR1B = _BV(ICES1) | _BV(CS11); TIMSK1 = _BV(ICIE1); delay(20); Serial.print(count);',
      'ISR(TIMER1_CAPT_vect) { static unsigned lastCount; count = ICR1 - lastCount; lastCount = ICR1; }',
      { schematic: buildSchematic({}, 'uno:7-uno:8'), durationMs: 30 },
    );
    expect(lines).toEqual(['4000']);
  });

  it('counts the edges of pin 5', () => {
    const setup = 'tone(7, 500); TCCR1A = 0; TCCR1B = 7; TCNT1 = 0; delay(101); Serial.print(TCNT1);';
    expect(runSetup(setup, '', { schematic: buildSchematic({}, 'uno:7-uno:5'), durationMs: 110 }).lines).toEqual([
      '50',
    ]);
  });

  it('prolongs a cycle-counting wait by the time of the handlers', () => {
    const { timedLines } = runSetup(
      'TIMSK2 = _BV(TOIE2); _delay_ms(50); Serial.print(1);',
      'ISR(TIMER2_OVF_vect) { _delay_us(1020); }',
    );
    expect(timedLines[0][0]).toBeCloseTo(100, -1);
  });

  it('runs every method of TimerOne', () => {
    const { lines, getWaveform, codes } = runSetup(`
      Timer1.initialize(); Timer1.attachInterrupt(countCall, 10000); Timer1.restart(); delay(5); count = 0;
      delay(100); Timer1.stop(); delay(100); Timer1.resume(); delay(50); Timer1.detachInterrupt(); delay(50);
      Serial.print(count); Timer1.pwm(10, 9, 40); Timer1.pwm(9, 9); Timer1.setPwmDuty(9, 256); Timer1.disablePwm(10);`);
    expect({ lines, codes }).toEqual({ lines: ['15'], codes: [] });
    expect([getWaveform('9'), getWaveform('10')]).toEqual([{ kind: 'pwm', duty: 63.75, frequencyHz: 25_000 }, null]);
  });
});

describe('ADC', () => {
  it.each([
    ['free running', 0, '95'],
    ['triggered by Timer0', 4, '9'],
  ])('converts %s', (_name, source, expectedCount) => {
    const { lines } = runSetup(
      `ADMUX = 0x4e; ADCSRB = ${source}; ADCSRA |= _BV(ADATE) | _BV(ADIE) | !${source} << ADSC;
      delay(10); Serial.println(count); Serial.println(ADC);`,
      'ISR(ADC_vect) { count++; }',
      { durationMs: 20 },
    );
    expect(lines).toEqual([expectedCount, '225']);
  });
});

describe('sleep', () => {
  const POWER_DOWN = 'set_sleep_mode(SLEEP_MODE_PWR_DOWN); sleep_mode(); Serial.print(millis());';

  it('stops millis() until a low level wakes the chip, however long that takes', () => {
    const { timedLines, codes } = runSetup(
      `pinMode(2, INPUT_PULLUP); attachInterrupt(0, handleWake, LOW); ${POWER_DOWN}`,
      'void handleWake() { detachInterrupt(0); }',
      { events: [{ atMs: 12_000, pin: '2', voltage: 0 }], durationMs: 13_000 },
    );
    expect({ timedLines, codes }).toEqual({ timedLines: [[12_000, '0']], codes: [] });
  });

  it('ends at the interrupt of the watchdog', () => {
    const setup = `WDTCSR |= _BV(WDCE) | _BV(WDE); WDTCSR = _BV(WDIE) | WDTO_1S; ${POWER_DOWN}`;
    expect(runSetup(setup, 'EMPTY_INTERRUPT(WDT_vect)').timedLines).toEqual([[1025, '0']]);
  });

  it('ends at each overflow of Timer0 in idle mode', () => {
    expect(runSetup('for (int i = 0; i < 100; i++) sleep_mode(); Serial.print(millis());').lines).toEqual(['102']);
  });
});

it('restarts a program that stops resetting the watchdog', () => {
  const run = runSetup('Serial.println(MCUSR); wdt_enable(WDTO_1S); while (millis() < 500) wdt_reset();');
  expect(run).toMatchObject({
    timedLines: [
      [0, '0'],
      [1525, '8'],
    ],
    messageNames: ['watchdogReset'],
  });
});

it.each([
  ['missingHandler', 'delay(100); TIMSK1 = _BV(TOIE1);'],
  ['clockStopped', 'TCCR0B = 0; delay(1);'],
  ['adcDisabled', 'pinMode(A0, INPUT_PULLUP); power_adc_disable(); analogRead(A0);'],
  ['servoTimer', 'Servo arm; arm.attach(5); Timer1.initialize(1000);'],
  ['sleepingTransmitter', 'Serial.print("bye"); set_sleep_mode(SLEEP_MODE_PWR_DOWN); sleep_mode();'],
])('reports %s', (messageName, setup) => {
  expect(runSetup(setup).messageNames).toEqual([messageName]);
});

it.each([
  ['', ['simulation:chipSetup.initMissing'], undefined],
  ['init();', [], 1],
])('has delay() in an own main() only after init(): "%s"', (call, messageKeys, edgeCount) => {
  const source = `int main() { ${call} delay(5); DDRB = PORTB = 0x20; }`;
  const { frame, trace } = runProgram({ blocks: null, generatedC: '', source });
  expect(frame.diagnostics.map(({ messageKey }) => messageKey)).toEqual(messageKeys);
  expect(trace.pinLevels.get('13')?.length).toBe(edgeCount);
});

it.each([
  ['TIMER0_OVF_vect', '', 'millis'],
  ['TIMER1_COMPA_vect', 'Servo arm;', 'Servo'],
  ['TIMER1_OVF_vect', 'Timer1.stop();', 'TimerOne'],
  ['USART_RX_vect', 'Serial.begin(9600);', 'Serial'],
])('refuses a second handler for %s', (name, setup, ownerName) => {
  const { diagnostics } = compileSketch(`${GLOBALS} ISR(${name}) {} void setup() { ${setup} } void loop() {}`);
  expect(diagnostics).toMatchObject([{ messageKey: 'compiler:interruptVectorTaken', params: { name, ownerName } }]);
});

it('compiles the attributes of ISR() without a warning', () => {
  const handlers = 'ISR(INT0_vect, ISR_NOBLOCK) {}\nISR(INT1_vect, ISR_ALIASOF(INT0_vect));';
  expect(compileSketch(`${handlers} void setup() {} void loop() {}`).diagnostics).toEqual([]);
});

it('steps back through timer, pin change and ADC handlers, and forward again', () => {
  const program = writeSketch(
    'DDRB = 1; PCMSK0 = 1; PCICR = 1; TIMSK2 = _BV(TOIE2); ADMUX = 0x4e;',
    'ADCSRA |= _BV(ADSC) | _BV(ADIE);\ncount += TCNT2;\ndelay(1);',
    'volatile int count; ISR(TIMER2_OVF_vect) { PINB = 1; } ISR(PCINT0_vect) { count++; } ISR(ADC_vect) { count += ADC; }',
  );
  const simulation = startProgram(program, { isReversible: true });
  const collectFrames = (moveStep: () => unknown) =>
    Array.from({ length: 40 }, () => {
      moveStep();
      const { timeMs, line, debug } = simulation.getFrame();
      return { timeMs, line, variables: debug?.variables, pins: debug?.pins };
    });
  const frames = collectFrames(() => simulation.step());
  simulation.step();
  expect(collectFrames(() => simulation.stepBack()).reverse()).toEqual(frames);
  expect(collectFrames(() => simulation.step()).slice(0, -1)).toEqual(frames.slice(1));
});
