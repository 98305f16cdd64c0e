import { describe, expect, it } from 'vitest';
import { ENGINE_MESSAGES } from '../../messages';
import type { Dialect } from './environment';
import { getSyntaxError } from './testing/parse-source';

/** `markedSource` has a `§` at the position of the expected error. */
function expectSyntaxError(key: string, markedSource: string, params = {}, dialect: Dialect = 'c++') {
  const linesBefore = markedSource.split('§')[0].split('\n');
  const diagnostic = getSyntaxError(markedSource.replace('§', ''), dialect);
  expect(diagnostic).toMatchObject({
    messageKey: `syntax:${key}`,
    line: linesBefore.length,
    column: linesBefore.at(-1).length + 1,
    params,
  });
  for (const { syntax } of Object.values(ENGINE_MESSAGES)) {
    const message = key.split('.').reduce((messages, segment) => messages[segment], syntax);
    for (const [, name] of message.matchAll(/{{(\w+)}}/g)) expect(diagnostic.params).toHaveProperty(name);
  }
}

describe('mistakes inside a function', () => {
  it.each([
    ['missingSemicolon', 'delay(500)§ // wait\n\n  delay(1);'],
    ['missingSemicolon', 'int a = HIGH§\n  int b;'],
    ['missingSemicolon', '\n#define ON 0x1\na = ON§\nb = 1;', { previous: 'ON' }],
    ['missingSeparator', '\n#define ON 0x1\nf(13§ ON);', { found: 'ON' }],
    ['missingSemicolon', 'a = max(1, 2)§\n'],
    ['missingSemicolon', 'int a§\n  b = 1;'],
    ['missingSemicolon', 'do {} while (a)§\n  b();'],
    ['missingSemicolon', 'a = 1§\n  ++b;'],
    ['missingSemicolon', 'if (a) return§\n  int b;'],
    ['labelWithoutStatement', 'switch (a) { default§: }'],
    ['listNeedsBraces', 'int a[] = §1, 2;'],
    ['extraClosingBracket', 'delay time§);'],
    ['missingOpeningBrace', 'if (a)§\n    b();\n  }\n  c();', { closingLine: 4 }],
    ['colonForSemicolon', 'delay(1)§:'],
    ['missingCallBrackets', 'delay§ 1000;', { previous: 'delay', found: '1000' }],
    ['missingCallBrackets', 'Serial.println§ "a";'],
    ['commaInNumber', 'float volts = 3§,3;'],
    ['nameStartsWithDigit', 'int first = 1, §2nd = 2;'],
    ['missingOperator', 'a = 2§ b;'],
    ['missingSeparator', 'print("a"§ b);'],
    ['missingSeparator', 'int a[] = {1§ 2};'],
    ['missingClosingBracket', 'print(f(1)§;', { expected: ')' }],
    ['missingClosingBracket', 'if (f(1)§ {}'],
    ['missingClosingBracket', 'a[1§ ;', { expected: ']' }],
    ['extraClosingBracket', 'delay(1)§);'],
    ['extraClosingBracket', 'if (a)§) {}'],
    ['expectedValue', 'a = 1 +§;'],
    ['expectedToken', 'switch (a) { case 1§; }', { expected: ':' }],
    ['misspelledOperator', 'if (a §=> 1) {}', { operator: '>=' }],
    ['misspelledOperator', 'if (a §= = 1) {}', { operator: '==' }],
    ['misspelledWord', '§Int a;', { suggestion: 'int' }],
    ['misspelledWord', '§string a;', { suggestion: 'String' }],
    ['misspelledWord', '§unsinged long a;', { suggestion: 'unsigned' }],
    ['misspelledWord', '§If (a) {}', { suggestion: 'if' }],
    ['misspelledWord', 'if (a) {} §elif (b) {}', { suggestion: 'else if' }],
    ['misspelledWord', '§For (int i = 0; i < 3; i++) {}', { suggestion: 'for' }],
    ['misspelledWord', '§retrun 0;', { suggestion: 'return' }],
    ['missingInclude', '§Servo arm;', { header: 'Servo.h' }],
    ['unknownType', '§Display screen;'],
    ['conditionNeedsParentheses', '§if a > 1 {}'],
    ['conditionNeedsParentheses', 'while (a) §&& (b) {}'],
    ['invalidForHeader', '§for (int i = 0, i < 3, i++) {}'],
    ['invalidForHeader', 'for (int i = 0; i < 3; i++§;) {}'],
    ['semicolonBeforeElse', 'if (a)§; {\n} else {}'],
    ['semicolonBeforeElse', 'if (a) {}§; else {}'],
    ['statementsBeforeElse', 'if (a) b(); c(); §else d();'],
    ['elseWithoutIf', 'a(); §else {}'],
    ['elseWithCondition', 'if (a) {} else §(b) {}'],
    ['spaceInName', 'int §led pin = 13;'],
    ['keywordAsName', 'int §switch = 2;'],
    ['nameStartsWithDigit', 'int §2nd;'],
    ['macroAsName', 'int §HIGH = 1;', { name: 'HIGH' }],
    ['nonAsciiName', 'int §año;'],
    ['typeAsValue', 'blink(§int times);'],
    ['typeAsObject', '§String.trim();'],
    ['conflictingTypes', '§unsigned float a;'],
    ['bracketsForList', 'int a[] = §[1, 2];'],
    ['unterminatedString', 'print(§"hi);'],
    ['unterminatedCharacter', "print(§'h);"],
    ['unterminatedComment', '§/* note'],
    ['emptyCharacter', "a = §'';"],
    ['strayCharacter', 'a = 2 §× 3;'],
    ['invalidNumber', 'delay(§500ms);'],
    ['invalidOctal', 'a = §09;'],
    ['integerTooLarge', 'a = §18446744073709551616;'],
    ['invalidEscape', 'a = §"C:\\users";'],
    ['macroArgumentCount', 'a = §max(1, 2, 3);', { expected: 2, actual: 3 }],
    ['nestedFunction', 'void §blink() {}'],
  ])('reports %s for %j', (key, body, params) => {
    expectSyntaxError(key, `void loop() {\n  ${body}\n}`, params);
  });
});

describe('mistakes in a file', () => {
  it.each([
    ['missingClosingBrace', 'void setup() §{\n  a();\n\nvoid loop() {\n}'],
    ['missingClosingBrace', 'void loop() {\n  if (a &&\n      b) §{\n    c();\n  while (d) {\n    e();\n  }\n}'],
    ['missingClosingBrace', 'void loop() {\n  if (a) §{\n    b();\n  else {\n    c();\n  }\n}'],
    ['missingClosingBrace', 'class A {\n  void f() §{\n    a();\n};\nvoid loop() {}'],
    ['extraClosingBrace', 'void loop() {\n  }\n§}'],
    ['statementOutsideFunction', 'void loop() {}\n§delay(1);'],
    ['statementOutsideFunction', 'int a;\n§a = 1;'],
    ['missingVariableType', '§ledPin = 13;'],
    ['missingVariableType', 'const §ledPin = 13;'],
    ['missingOpeningBrace', 'void loop()§\n  a();\n}'],
    ['missingFunctionBody', 'void loop()§\n  a();'],
    ['missingParameterList', 'void §loop {}'],
    ['missingParameterType', 'int add(int a, §b) {}'],
    ['semicolonBeforeBody', 'void loop()§;\n{}'],
    ['missingSemicolonAfterType', 'struct A { int a; }§\nvoid loop() {}'],
    ['missingSemicolonAfterType', 'enum Mode { ON }§\nMode mode;'],
    ['semicolonInEnum', 'enum Mode { ON§; OFF };'],
    ['macroAsName', 'int §max(int a, int b) {}', { name: 'max' }],
    ['macroWithSemicolon', '#define LED 13§;\nvoid loop() { f(LED, 1); }', { name: 'LED', useLine: 2 }],
    ['macroWithEquals', '#define LED §= 13\nvoid loop() { f(LED, 1); }'],
    ['misspelledWord', '#§Define LED 13', { suggestion: '#define' }],
    ['misspelledWord', '§define LED 13', { suggestion: '#define' }],
    ['misspelledWord', '#include §<servo.h>', { suggestion: 'Servo.h' }],
    ['misspelledWord', '#include §<studio.h>', { suggestion: 'stdio.h' }],
    ['unknownDirective', '# §blinks the light'],
    ['invalidInclude', '#§include Servo.h'],
    ['missingEndif', '#§ifdef A\nint a;'],
    ['unmatchedDirective', '#§endif'],
    ['invalidCondition', '#§if 1 +\n#endif'],
    ['errorDirective', '#§error wrong board', { text: 'wrong board' }],
  ])('reports %s for %j', (key, source, params) => {
    expectSyntaxError(key, source, params);
  });
});

describe('valid code that is not supported', () => {
  it.each([
    ['library', '#include §<Wire.h>', { name: 'Wire' }],
    ['standardLibrary', '§std::vector<int> a;'],
    ['exceptions', 'void f() { §try {} catch (...) {} }'],
    ['assembly', 'void f() { §__asm__ volatile("sbi 5, 5"); }'],
    ['multipleInheritance', 'class A {}; class B : A§, String {};'],
    ['memberPointers', 'class A {}; void (A::§*f)();'],
    ['rvalueReferences', 'void f(String §&&a);'],
    ['wideCharacters', 'auto a = §L"a";'],
    ['keyword', 'void f() { §TCCR1A = 0; }', { name: 'TCCR1A' }],
    ['nestedFunctions', 'int main() { int §f() {} }', {}, 'c'],
    ['keyword', 'struct __attribute__((§aligned)) A { int a; };', {}, 'c'],
  ])('refuses %s in %j', (feature, source, params, dialect) => {
    expectSyntaxError(`unsupported.${feature}`, source, params, dialect);
  });
});

describe('limits', () => {
  const createDoublingMacros = (leaf: string) =>
    `#define M0 ${leaf}\n${Array.from({ length: 60 }, (_, index) => `#define M${index + 1} M${index} M${index}\n`).join('')}M60`;

  it.each([
    ['sourceTooLarge', 'long source', ' '.repeat(262_145)],
    ['sourceTooLarge', 'multi-byte source', `// ${'ñ'.repeat(140_000)}`],
    ['expansionTooLarge', 'exponential macros', createDoublingMacros(';')],
    ['expansionTooLarge', 'exponential empty macros', createDoublingMacros('')],
    ['expansionTooLarge', 'exponential arguments', `int a = ${'max(1, '.repeat(40)}1${')'.repeat(40)};`],
    ['nestingTooDeep', 'parentheses', `int a = ${'('.repeat(50_000)}`],
    ['nestingTooDeep', 'blocks', `void f() ${'{'.repeat(50_000)}`],
    ['nestingTooDeep', 'bodies', `void f() {${'do '.repeat(50_000)}`],
    ['nestingTooDeep', 'prefix operators', `int a = ${'!'.repeat(50_000)}`],
    ['nestingTooDeep', 'pointers', `int ${'*'.repeat(50_000)}a;`],
    ['nestingTooDeep', 'records', 'struct {'.repeat(20_000)],
    ['nestingTooDeep', 'initializers', `int a = ${'{'.repeat(50_000)}`],
    ['expressionTooLong', 'a sum', `int a = ${'1+'.repeat(50_000)}1;`],
    ['tooManyBranches', 'else if', `void f() {${'if (a); else '.repeat(10_000)};}`],
  ])('reports %s for %s', (key, _, source) => {
    expect(getSyntaxError(source)?.messageKey).toBe(`syntax:${key}`);
  });

  it('accepts a long expansion that discards an exponential macro', () => {
    const source = createDoublingMacros(';').replace(
      /M60$/,
      '#define DISCARD(x)\n#define BODY M14 DISCARD((M60))\nBODY',
    );
    expect(getSyntaxError(source)).toBeUndefined();
  });

  it('accepts deep and long code within the limits', () => {
    const nestedIfs = `${'if (a) {'.repeat(190)}${'}'.repeat(190)}`;
    expect(
      getSyntaxError(`int a[] = {${'1 + 1,'.repeat(5000)}}; void f() {${nestedIfs}${'if (a); else '.repeat(500)};}`),
    ).toBeUndefined();
  });
});
