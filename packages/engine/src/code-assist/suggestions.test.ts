import { expect, it } from 'vitest';
import type { ProfileName } from '../c';
import { runTask } from '../task';
import { acceptSuggestion, createOutline, findCallHint, listSuggestions } from '.';

const WIRED_PIN_NUMBERS = [2, 9, 14];
const FILES = [{ name: 'pitches.h', text: '#define NOTE_C4 262' }];

const wrapInLoop = (code: string, globals = '') => `${globals}\nvoid loop() {\n  ${code}\n}`;

/** `|` marks the caret. */
function openEditor(markedText: string, profile: ProfileName = 'sketch') {
  const offset = markedText.indexOf('|');
  const source = markedText.replace('|', '');
  const outline = runTask(
    createOutline({ source, files: FILES }, profile, { line: source.slice(0, offset).split('\n').length }),
  );
  const suggestions = listSuggestions(outline, source, offset, WIRED_PIN_NUMBERS);
  return {
    labels: suggestions.map(({ label }) => label),
    hint: findCallHint(outline, source, offset),
    acceptLabel(label: string) {
      const { text, caretOffset } = acceptSuggestion(
        source,
        offset,
        suggestions.find((item) => item.label === label)!,
      );
      return `${text.slice(0, caretOffset)}|${text.slice(caretOffset)}`;
    },
  };
}

it.each([
  ['a library function', wrapInLoop('dig|'), ['digitalWrite']],
  ['a name by its initials', wrapInLoop('dw|'), ['digitalWrite']],
  ['a name in another case', wrapInLoop('seria|'), ['Serial']],
  ['a macro of another file', wrapInLoop('tone(9, NOTE|);'), ['NOTE_C4']],
  ['inherited members', wrapInLoop('Serial.pr|'), ['print', 'println']],
  ['the members of an element', wrapInLoop('gates[i + 1].wr|', '#include <Servo.h>\nServo gates[2];'), ['write']],
  ['the members of a result', wrapInLoop('Serial.readString().toI|'), ['toInt']],
  ['wired pins and the board LED', wrapInLoop('digitalWrite(|);'), ['2', '9', 'A0', '13']],
  ['a pin by its name', wrapInLoop('analogWrite(|);', 'const int count = 9, ledPin = 9;'), ['ledPin']],
  ['analog pins', wrapInLoop('int a = analogRead(|);'), ['A0']],
  ['pin modes', wrapInLoop('pinMode(2, |);'), ['OUTPUT', 'INPUT_PULLUP', 'INPUT']],
  ['baud rates', wrapInLoop('Serial.begin(|);'), ['9600']],
  ['levels', wrapInLoop('if (digitalRead(2) == |) {}'), ['LOW', 'HIGH']],
  ['comparisons', wrapInLoop('if (millis()|) {}'), ['==', '<']],
  ['an interrupt handler', wrapInLoop('attachInterrupt(0, |);', 'void count() {}'), ['count']],
  ['headers', '#include <Ser|', ['Servo.h']],
  ['enumerators', wrapInLoop('a = Mode::|', 'enum class Mode { Off, On };'), ['Off', 'On']],
])('suggests %s first', (_name, markedText, expected) => {
  expect(openEditor(markedText).labels.slice(0, expected.length)).toEqual(expected);
});

it('suggests the names in scope, innermost first, despite errors on other lines', () => {
  const source = `#include <Missing.h>\nint zGlobal;\nint broken = "a;\nvoid other() { int zOther; }
void run(int zParameter) {\n  { int zClosed; }\n  delay(1 +);\n  for (int zIndex = 0; ; ) {\n    z|\n    int zLater;\n  }\n}`;
  expect(openEditor(source).labels).toEqual(['zIndex', 'zParameter', 'zGlobal']);
});

it('suggests private members only inside their class', () => {
  const led = 'class Led { int zPin; public: Led(); void zOn(); };\nLed *led;';
  expect(openEditor(wrapInLoop('led->|', led)).labels).toEqual(['zOn']);
  expect(openEditor(`${led}\nvoid Led::zOn() {\n  z|\n}`).labels).toEqual(['zPin', 'zOn']);
});

it.each(['// dig|', '/* a\n dig| */', 'Serial.print("dig|");', 'int |', 'unknown.|', 'delay(1);|'])(
  'suggests nothing in %j',
  (code) => {
    expect(openEditor(wrapInLoop(code)).labels).toEqual([]);
  },
);

it.each([
  ['dig|', 'digitalWrite', 'digitalWrite(|);'],
  ['if (mil|) {}', 'millis', 'if (millis()|) {}'],
  ['del|y(5);', 'delay', 'delay|(5);'],
  ['digitalWrite(|);', '9', 'digitalWrite(9, |);'],
  ['digitalWrite(9, |);', 'HIGH', 'digitalWrite(9, HIGH)|;'],
  ['S|', 'Serial', 'Serial.|'],
  ['i|', 'if', 'if (|) {\n  }'],
  ['if (1) {\n  }|', 'else', 'if (1) {\n  } else {\n    |\n  }'],
  ['int level|', '=', 'int level = |;'],
])('completes %j with %s', (code, label, expected) => {
  expect(openEditor(wrapInLoop(code)).acceptLabel(label)).toBe(wrapInLoop(expected));
});

it('adds the include of a library type, once', () => {
  expect(openEditor('// Gate\n#include "pitches.h"\nSer|').acceptLabel('Servo')).toBe(
    '// Gate\n#include "pitches.h"\n#include <Servo.h>\nServo |',
  );
  expect(openEditor('#include <Servo.h>\nSer|').acceptLabel('Servo')).toBe('#include <Servo.h>\nServo |');
});

it('offers the classes and objects of a library whose source has not been parsed', () => {
  expect(openEditor('keyp|').acceptLabel('Keypad')).toBe('#include <Keypad.h>\nKeypad |');
  expect(openEditor(wrapInLoop('spi|')).acceptLabel('SPI')).toBe(`#include <SPI.h>\n${wrapInLoop('SPI.|')}`);
});

it('suggests the C library, and not the board’s, in a hosted program', () => {
  const editor = openEditor('int main(void) {\n  p|\n}', 'hosted');
  expect(editor.labels).not.toContain('pinMode');
  expect(editor.acceptLabel('printf')).toBe('#include <stdio.h>\nint main(void) {\n  printf(|);\n}');
});

it.each([
  ['tone(max(1, 2), |);', '', 'tone', 'frequency'],
  ['blink("a, b|");', 'void blink(const char *text, int count) {}', undefined, 'text'],
  ['SoftwareSerial link(2, |);', '#include <SoftwareSerial.h>', 'SoftwareSerial.SoftwareSerial', 'txPin'],
])('names the parameter at the caret of %j', (code, globals, referenceName, parameterName) => {
  const { signature, argumentIndex, referenceNames } = openEditor(wrapInLoop(code, globals)).hint!;
  expect([referenceNames[0], signature.parameters[argumentIndex].name]).toEqual([referenceName, parameterName]);
});
