import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { ENGINE_MESSAGES } from '../../messages';
import { compileHosted } from '..';
import { compileSketch } from '../testing/test-sketch';

const MESSAGES: Record<string, string> = ENGINE_MESSAGES.en.compiler;

/** The message, the globals, the body of `setup`, and the params that matter. */
type Case = [string, string, string, object?];

const ERRORS: Record<string, Case[]> = {
  names: [
    ['undeclaredName', '', 'brightness = 1;', { name: 'brightness' }],
    ['misspelledName', '', 'writeoutput(1);', { suggestion: 'writeOutput' }],
    ['misspelledName', 'int counter;', 'conuter++;', { suggestion: 'counter' }],
    ['misspelledName', 'enum class Mode { Idle };', 'Mode mode = Idle;', { suggestion: 'Mode::Idle' }],
    ['waitAsDelay', '', 'wait(500);'],
    ['outOfScope', 'void f() { int level; }', 'level = 1;', { declarationLine: 1 }],
    ['functionDeclaredLater', 'void f() { g(); } void g(int a = 1) {}', ''],
    ['redeclaredName', '', 'for (int i = 0; i < 2; i++) { int i; }'],
    ['redeclaredName', 'enum A { ON }; enum B { ON };', ''],
    ['libraryNameTaken', 'int delay = 5;', ''],
    ['redefinedFunction', 'void loop() {}', ''],
    ['conflictingDeclaration', 'int f(); void f() {}', ''],
    ['undefinedFunction', 'void f();', 'f();'],
    ['undefinedVariable', 'struct A { static int n; };', 'A::n = 1;', { name: 'A::n' }],
    ['typeAfterFunction', 'void f() {} struct A {}; void g(A a) {}', '', { typeName: 'A', firstName: 'f' }],
  ],
  expressions: [
    ['assignmentToConstant', 'const int pin = 1;', 'pin++;'],
    ['assignmentToArray', 'char text[4];', 'text = "abc";'],
    ['assignmentToFunction', '', 'delay = 1000;', { name: 'delay' }],
    ['assignmentToValue', '', 'if (readInput() = 1) {}', { name: 'readInput()' }],
    ['incompatibleTypes', 'long n;', 'int *p = &n;', { sourceType: 'long *', targetType: 'int *' }],
    ['voidValue', '', 'int x = delay(1);'],
    ['textAddition', '', '"a" + "b";'],
    ['floatRemainder', '', '1.5 % 2;'],
    ['floatXor', 'float r;', 'r ^ 2;'],
    ['invalidOperands', 'enum class E { A };', 'E::A == 0;'],
    ['enumIncrement', 'enum E { A } e;', 'e++;'],
    ['notArray', 'int pins;', 'pins[0] = 1;'],
    ['indexNotInteger', 'int a[2];', 'a[0.5] = 1;'],
    ['arrayHasNoMembers', 'int a[2];', 'a.length;'],
    ['notPointer', 'int a;', '*a = 1;'],
    ['functionNotCalled', '', 'if (millis - 5 > 0) {}'],
  ],
  calls: [
    ['tooFewArguments', '', 'delay();', { expectedCount: 1, actualCount: 0 }],
    ['tooManyArguments', 'void (*f)();', 'f(1);', { expectedCount: 0, actualCount: 1 }],
    ['notFunction', 'int a;', 'a(2);'],
    ['ambiguousCall', 'void f(long) {} void f(float) {}', 'f(1);'],
    [
      'printTakesOneValue',
      'struct Log { void print(double, int) {} void print(float, int) {} } out;',
      'out.print("x", 1);',
    ],
    ['noMatchingOverload', 'void f(long) {} void f(const char *) {} unsigned char a[2];', 'f(a);'],
    ['referenceNeedsVariable', 'void f(int &) {} char c;', 'f(c);'],
  ],
  arrays: [
    ['arrayLengthNotConstant', 'int n = 3; int a[n];', ''],
    ['arrayLengthMissing', 'int a[];', ''],
    ['negativeArrayLength', 'int a[-1];', ''],
    ['tooManyInitializers', 'int a[2] = {1, 2, 3};', ''],
    ['listForScalar', 'int pins = {1, 2};', ''],
    ['arrayNeedsList', 'int a[2] = 1;', ''],
    ['globalsTooLarge', 'int a[1024]; char b, unused[9]; int *p = a;', 'b = *p;', { byteCount: 2051, limit: 2048 }],
    ['objectTooLarge', '', 'long a[10000][10000];'],
  ],
  classes: [
    ['misspelledMember', 'struct A { int speed; } a;', 'a.sped;', { suggestion: 'speed' }],
    ['inaccessibleMember', 'class A { int n; } a;', 'a.n;', { access: 'private' }],
    ['inaccessibleMember', 'struct A { int n; }; class B : A {} b;', 'b.n;'],
    ['arrowExpected', 'struct A { int n; } *a;', 'a.n;'],
    ['dotExpected', 'struct A { int n; } a;', 'a->n;'],
    ['methodNotCalled', 'struct A { int f(); } a;', 'if (a.f) {}'],
    ['objectRequired', 'struct A { void f() {} };', 'A::f();'],
    ['functionAsObject', 'struct A { int n; }; A a();', 'a.n;'],
    ['noDefaultConstructor', 'struct A { A(int) {} };', 'A a[2];'],
    ['abstractClass', 'struct A { virtual void f() = 0; };', 'new A;'],
    ['invalidOverride', 'struct A { virtual void f() {} }; struct B : A { void f(int) override {} };', ''],
    ['deletedFunction', 'struct A { A() {} A(const A &) = delete; } a;', 'A b = a;'],
    ['incompleteType', 'struct A { A inner; };', ''],
    ['undeclaredMethod', 'struct A { void f(); }; void A::f(int) {}', ''],
    ['staticMemberInitializer', 'struct A { static int n = 1; };', ''],
    ['listWithFieldDefaults', 'struct A { int x = 1, y; };', 'A a = {1, 2};'],
  ],
  statements: [
    ['jumpOutsideLoop', '', 'switch (1) { default: continue; }'],
    ['switchNotInteger', '', 'switch (1.5) {}'],
    ['caseNotConstant', 'int n;', 'switch (1) { case n:; }'],
    ['duplicateCase', '', 'switch (1) { case 9: case 1 ... 5: case 3:; }', { label: 'case 3' }],
    ['unknownLabel', '', 'goto end;'],
    ['jumpSkipsVariable', 'struct A { ~A() {} };', 'goto end; A a; end:;', { name: 'a' }],
    ['notRange', 'int *p;', 'for (int x : p) {}'],
  ],
  'unsupported features': [
    ['unsupportedMemberPointer', 'struct A { int n; };', 'auto p = &A::n;'],
    ['unsupportedFunctionAddress', 'void f() {} void f(int) {}', 'void (*p)() = f;'],
    ['unsupportedOperator', 'struct A { A *operator&() { return 0; } };', ''],
    ['unsupportedWideBitField', 'struct A { long long n : 40; };', ''],
  ],
};

const WARNINGS: Case[] = [
  ['assignmentInCondition', 'int a, b;', 'if (a = b) {}'],
  ['assignmentInCondition', 'int a, b;', 'while (b > 0 && (a = 1)) {}'],
  ['emptyBody', 'int a;', 'if (a); a = 1;'],
  ['emptyBody', 'int a;', 'for (a = 0; a < 3; a++); { a = 1; }'],
  ['constantOverflow', '', 'delay(1000 * 60);', { value: '-5536', suggestion: '1000L * 60' }],
  ['constantTruncated', 'int durationMs = 60000;', '', { value: '-5536' }],
  ['constantTruncated', 'unsigned char level = 300;', '', { value: '44' }],
  ['clockTruncated', '', 'int startMs = millis();', { max: 32767 }],
  ['functionNotCalled', 'void blink() {}', 'blink;'],
  ['unusedComparison', 'int a;', 'a == 1;'],
  ['commaInNumber', 'float volts;', 'volts = readInput() * 0,5 + 1;'],
  ['commaInNumber', 'float volts;', 'if (volts > 2,5) {}'],
  ['unusedResult', 'int a;', 'a + 1;'],
  ['chainedComparison', 'int a;', 'if (1 < a < 5) {}'],
  ['textComparison', 'char text[4];', 'if (text == "on") {}'],
  ['textAddition', 'int score;', 'strlen("Score: " + score);'],
  ['bareAlternative', 'char key;', "if (key == 'y' || 'Y') {}", { name: 'key', comparison: '==', operator: '||' }],
  ['declarationForCall', 'void blink() {}', 'void blink();', { name: 'blink' }],
  ['textAsNumber', '', 'char c = "A";'],
  ['arrayAsNumber', 'int durationsMs[2];', 'delay(durationsMs);'],
  ['shadowedGlobal', 'int best;', 'int best = readInput();', { name: 'best', declarationLine: 1 }],
  ['textTooLong', 'char text[3] = "abc";', '', { neededLength: 4 }],
  ['multiCharacterConstant', "int c = 'on';", ''],
  ['missingReturnValue', 'int f() {}', ''],
  ['variableHidesCases', '', 'switch (1) { case 0: int n = 1; case 1:; }'],
];

function expectDiagnostic(severity: string, [messageName, globals, setup, params]: Case) {
  const { program, diagnostics } = compileSketch(globals, setup);
  expect(diagnostics).toMatchObject([{ severity, messageKey: `compiler:${messageName}`, ...(params && { params }) }]);
  expect(program === null).toBe(severity === 'error');
  for (const [, name] of MESSAGES[messageName].matchAll(/{{(\w+)}}/g)) {
    expect(diagnostics[0].params).toHaveProperty(name);
  }
}

describe.each(Object.entries(ERRORS))('errors in %s', (_area, cases) => {
  it.each(cases)('reports %s for %s %s', (...testCase) => expectDiagnostic('error', testCase));
});

describe('warnings', () => {
  it.each(WARNINGS)('reports %s for %s %s', (...testCase) => expectDiagnostic('warning', testCase));

  it.each([
    'int a; if ((a = readInput())) {}',
    'int a; while ((a = readInput()) != 0) {}',
    'while (!readInput());',
    'int a, b; for (a = 0, b = 9; a < b; a++, b--) {}',
    'delay(1000L * 60);',
    'int a = 1; if (a == 2 || 0) {} if (a == 2 && 1) {}',
    'unsigned mask = 1 << 15; char c = 0xFF; unsigned char b = ~0x80; unsigned limit = 60000; b &= ~(1 << 7);',
    'int elapsedMs = millis() - 5; int seed = (int)millis();',
    'char *p = NULL; char c = NULL; if (p == NULL) {}',
  ])('reports nothing for %s', (setup) => {
    expect(compileSketch('', setup).diagnostics).toEqual([]);
  });

  it('allows a loop counter, or a local of another function, to shadow a global', () => {
    const { diagnostics } = compileSketch('int i; void f() { int i = 1; }', 'for (int i = 0; i < 2; i++) delay(i);');
    expect(diagnostics).toEqual([]);
  });
});

describe('hosted programs', () => {
  it.each([
    ['misspelledEntryPoint', 'error', 'int Main(void) {}'],
    ['missingEntryPoint', 'error', ''],
    ['cppMember', 'error', 'struct A { int n = 1; }; int main(void) {}'],
    ['functionDeclaredLater', 'error', 'int main(void) { f(); } double f(void) { return 1; }'],
    ['functionDeclaredLater', 'warning', 'int main(void) { f(); } int f(void) { return 1; }'],
    ['missingInclude', 'warning', 'int main(void) { puts("a"); }'],
  ])('reports %s as an %s', (messageName, severity, source) => {
    expect(compileHosted(source).diagnostics).toMatchObject([{ severity, messageKey: `compiler:${messageName}` }]);
  });
});

it('has a message for each name that the compiler reports, and no others', () => {
  const source = ['..']
    .flatMap((directory) =>
      readdirSync(join(import.meta.dirname, directory), { recursive: true, encoding: 'utf8' }).map((name) =>
        join(import.meta.dirname, directory, name),
      ),
    )
    .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  const reportedNames = [...source.matchAll(/(?:throwCompileError\(|reportWarning\(\s*context,)\s*[\w.]+,\s*'(\w+)'/g)];
  expect(reportedNames.map(([, name]) => name).filter((name) => !MESSAGES[name])).toEqual([]);
  expect(Object.keys(MESSAGES).filter((name) => !new RegExp(`[':]${name}'`).test(source))).toEqual([]);
});
