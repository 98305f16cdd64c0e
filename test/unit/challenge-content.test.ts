import { loadContent } from '@blinkbench/cli/content';
import { runTask } from '@blinkbench/engine/grading';
import { describe, expect, it } from 'vitest';
import { gradeChallenge } from '../../mobile/components/features/challenges/challenge-grader';
import { buildSchematic } from '../../packages/engine/src/circuit/testing';

const challenges = loadContent(['content']).en.challenges.filter((challenge) => challenge.kind === 'challenge');

const SKETCH_PROLOGUE = `#include <Servo.h>
Servo servo; long count = 0, startMs = -10000; bool state = false;
bool isPressed(int pin) { pinMode(pin, INPUT_PULLUP); return !digitalRead(pin); }
void writePin(int pin, bool level) { pinMode(pin, OUTPUT); digitalWrite(pin, level); }
void writeServo(int angle) { servo.attach(9); servo.write(angle); }
bool waitForRelease(int pin) { if (!isPressed(pin)) return false; while (isPressed(pin)) delay(1); return true; }
void setup() { Serial.begin(9600); }`;

function gradeAnswer(title, statements = '', schematic = {}) {
  const challenge = challenges.find((candidate) => candidate.title === title)!;
  const program = statements
    ? { blocks: null, generatedC: '', source: `${SKETCH_PROLOGUE}\nvoid loop() { ${statements} }` }
    : challenge.starter.program;
  return runTask(gradeChallenge(challenge, { ...challenge.starter, ...schematic, program }, 'Allowed parts'));
}

const listFailedTitles = ({ testResults }) => testResults.filter(({ isPassed }) => !isPassed).map(({ title }) => title);

it('gives every challenge three to six tests, and no window that could close', () => {
  for (const { title, tests, startsAt, endsAt } of challenges) {
    expect([3, 4, 5, 6], title).toContain(tests.length);
    expect([startsAt, endsAt], title).toEqual([null, null]);
  }
});

it('gives every challenge a picture of its own', () => {
  expect(new Set(challenges.flatMap(({ iconSvg }) => iconSvg ?? [])).size).toBe(challenges.length);
});

it('leaves solutions out of the bundled and published records', () => {
  expect(JSON.stringify(challenges)).not.toMatch(/"(solution|wrong)":/);
});

it.each(challenges.filter(({ isCompetition }) => isCompetition))(
  'gives no points for the starter of $title',
  ({ title }) => {
    expect(gradeAnswer(title).score).toBe(0);
  },
);

it('scores 0 for a right program with a part that is not allowed', () => {
  const schematic = buildSchematic(
    { r1: 'resistor', d1: 'led', b1: 'buzzer' },
    'uno:13-r1:1 r1:2-d1:anode d1:cathode-uno:GND1',
  );
  const result = gradeAnswer('The stubborn bike light', 'writePin(13, millis() % 500 < 100);', schematic);
  expect(result.score).toBe(0);
  expect(listFailedTitles(result)).toEqual(['Allowed parts']);
});

describe('an answer that differs from the reference solution passes', () => {
  it.each([
    [
      'Lighthouse signal',
      'delay(2000); for (int i = 0; i < 3; i++) { writePin(13, i != 1); delay(300); } writePin(13, 0);',
    ],
    [
      'Rocket countdown',
      'if (count <= 5) Serial.println("T minus " + String(5 - count)); delay(1000); writePin(13, ++count > 5);',
    ],
    ['Fuel gauge', 'writeServo(150 - analogRead(A0) * 120L / 1023); delay(500);'],
    ['Street lamp', 'writePin(13, analogRead(A0) <= 299); delay(900);'],
    [
      'Bedside lamp',
      'bool level = isPressed(2); if (level && !state) count++; state = level; writePin(13, count % 2); delay(200);',
    ],
    [
      'Egg incubator',
      `float celsius = analogRead(A0) * 500.0 / 1023 - 50; state = celsius < 36 || (state && celsius <= 39);
       writePin(13, state); if (celsius < 30 || celsius > 42) tone(8, 2000); else noTone(8); delay(900);`,
    ],
    [
      'Room for three',
      `int change = waitForRelease(5) - waitForRelease(2); count = constrain(count + change, 0, 3);
       if (change || !state) Serial.println("Cars: " + String(count)); state = true; writePin(13, count == 3); delay(100);`,
    ],
    ['Stairwell timer', 'if (isPressed(2)) startMs = millis(); writePin(13, millis() - startMs < 3000); delay(150);'],
    [
      'Binary counter',
      'count += waitForRelease(2); writePin(13, count & 4); writePin(9, count & 2); writePin(6, count & 1); delay(50);',
    ],
    [
      'Three jobs at once',
      'writePin(13, count / 6 % 2); writePin(6, count / 14 % 2); writePin(9, isPressed(2)); count++; delay(50);',
    ],
    [
      'Morse decoder',
      `long pressMs = millis();
       if (waitForRelease(2)) { startMs = millis(); state = true; Serial.println(startMs - pressMs < 400 ? '.' : '-'); }
       if (state && millis() - startMs >= 1500) { Serial.println('/'); state = false; } delay(20);`,
    ],
    [
      'Number cracker',
      `count = Serial.parseInt();
       for (int divisor = 2; count > 1; divisor++) for (; count % divisor == 0; count /= divisor) Serial.println(divisor);`,
    ],
    [
      'The safe',
      `static String presses; if (waitForRelease(5)) presses += 'L'; if (waitForRelease(2)) presses += 'R';
       if (presses.endsWith("LLRL")) { startMs = millis(); presses = ""; }
       writeServo(millis() - startMs < 2000 ? 120 : 0); delay(100);`,
    ],
  ])('%s, as a typed sketch', (title, statements) => {
    expect(listFailedTitles(gradeAnswer(title, statements))).toEqual([]);
  });

  it.each([
    [
      'Two-hand switch',
      { r1: 'resistor', d1: 'led', s1: 'pushButton', s2: 'pushButton' },
      'uno:3V3-d1:anode d1:cathode-s1:2a s1:1b-r1:1 r1:2-s2:1a s2:2b-uno:GND2',
    ],
    [
      'Dimmer without code',
      { r1: ['resistor', { resistanceOhms: 180 }], d1: 'led', p1: ['potentiometer', { resistanceOhms: 1200 }] },
      'uno:5V-r1:1 r1:2-d1:anode d1:cathode-p1:2 p1:wiper-uno:GND1 p1:1-uno:GND1',
    ],
    [
      'One pin, two lights',
      { r1: 'resistor', r2: 'resistor', d1: ['led', { color: 'red' }], d2: ['led', { color: 'green' }] },
      'uno:13-d1:anode d1:cathode-r1:1 r1:2-uno:GND1 uno:3V3-d2:anode d2:cathode-r2:1 r2:2-uno:13',
    ],
  ])('%s, wired another way', (title, parts, wires) => {
    expect(listFailedTitles(gradeAnswer(title, '', buildSchematic(parts, wires)))).toEqual([]);
  });
});
