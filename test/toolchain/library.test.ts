import fc from 'fast-check';
import { describe, it } from 'vitest';
import { expectSameAsAvrGcc, expectSameAsGcc, SEED } from './support/compare-output';
import { combineSource } from './support/random-expressions';

function sampleStatements(count: number, ...arbitraries: fc.Arbitrary<string>[]): string[] {
  return fc.sample(fc.oneof(...arbitraries), { seed: SEED, numRuns: count, unbiased: true });
}

const makeOptional = (arbitrary: fc.Arbitrary<unknown>) => fc.option(arbitrary, { nil: '', freq: 2 });

const flags = fc.subarray([...'-+ #0']).map((characters) => characters.join(''));
const directiveStart = combineSource`%${flags}${makeOptional(fc.integer({ min: 1, max: 14 }))}${makeOptional(combineSource`.${fc.nat(12)}`)}`;
const integer = fc.oneof(fc.integer({ min: -2, max: 9 }), fc.integer({ min: -32_767, max: 32_767 }));
const integerConversion = fc.constantFrom(...'diuoxX');
// Many end in 5, where the libraries' rounding rules differ.
const float = combineSource`${fc.constantFrom('', '-')}${fc.oneof(fc.nat(9), fc.nat(99_999))}.${fc.constantFrom('', '0', '9', '99', '12', '37', '4567')}${fc.constantFrom(0, 5, 5)}${makeOptional(combineSource`e${fc.integer({ min: -12, max: 20 })}`)}`;

const formatArguments = [
  combineSource`"<${directiveStart}${fc.constantFrom('', 'h', 'hh')}${integerConversion}>", ${integer}`,
  combineSource`"<${directiveStart}l${integerConversion}>", ${fc.integer({ min: -2_147_483_647 })}L`,
  combineSource`"<${directiveStart}${fc.constantFrom(...'fegEG')}>", ${float}`,
  combineSource`"<${directiveStart}s|${directiveStart}c>", "some text", 'x'`,
];

const numericText = fc.string({ unit: fc.constantFrom(...' -+0123789af,', '0x1', '2147483648'), maxLength: 5 });
const scanFormat = fc.constantFrom('%d%d', '%d,%d', '%2d%x', ' %u , %o', '%*c%d%n', '%*[^,],%d', '%*[0-3]%d');

const COMMON_STATEMENTS = [
  ...formatArguments.map((values) => combineSource`PRINT(${values});`),
  combineSource`a = b = 0; count = sscanf("${numericText.filter((text) => text.length < 10)}", "${scanFormat}", &a, &b); PRINT("%d %d %d", count, a, b);`,
  combineSource`value = ${fc.constantFrom('strtol', 'strtoul')}("${numericText}", &end, ${fc.constantFrom(0, 2, 10, 16)}); PRINT("%ld %s", value, end);`,
  combineSource`srand(${fc.nat()}); rand(); srandom(${fc.integer()}); value = random(); PRINT("%d %ld", rand(), value);`,
];

const VARIABLES = '#include <stdlib.h>\nint a, b, count; long value; char *end; char line[80];\n';

describe('the C library', () => {
  it('agrees with glibc', () =>
    expectSameAsGcc(
      `${VARIABLES}#define PRINT(...) printf(__VA_ARGS__), puts("")`,
      sampleStatements(2000, ...COMMON_STATEMENTS),
    ));

  // The literals of one sketch must fit the Uno's 2 KB of RAM.
  it('agrees with avr-libc', () =>
    expectSameAsAvrGcc(
      `${VARIABLES}#define PRINT(format, ...) sprintf_P(line, PSTR(format), __VA_ARGS__), Serial.println(line)`,
      sampleStatements(200, ...COMMON_STATEMENTS),
    ));

  it("agrees with avr-libc's own conversions", () =>
    expectSameAsAvrGcc(
      VARIABLES,
      sampleStatements(
        400,
        combineSource`Serial.println(dtostrf(${float}, ${fc.integer({ min: -12, max: 12 })}, ${fc.nat(3)}, line));`,
        combineSource`Serial.println(dtostrf(${float}, 1, ${fc.nat(12)}, line));`,
        combineSource`Serial.println(dtostre(${float}, line, ${fc.nat(8)}, ${fc.nat(7)}));`,
        combineSource`Serial.println(dtostre(atof(strcpy_P(line, PSTR("${float}"))), line, 7, 0));`,
        combineSource`Serial.println(${fc.constantFrom('itoa', 'utoa', 'ltoa', 'ultoa')}(${integer}, line, ${fc.constantFrom(2, 10, 16, 36)}));`,
      ),
    ));

  it("agrees with avr-libc's mathematics to the last bit", () => {
    const argument = fc.oneof(
      fc.nat(10),
      fc.integer({ min: -2000, max: 4000 }).map((value) => value / 200),
    );
    const unary = fc.constantFrom(...'sin cos tan atan exp log log10 sqrt floor ceil trunc lround'.split(' '));
    const binary = fc.constantFrom('pow', 'pow', 'atan2', 'fmod', 'fmin');
    return expectSameAsAvrGcc(
      `${VARIABLES}volatile float x, y;\nvoid printFloat(float z) { Serial.println(isnan(z) ? "nan" : dtostre(z, line, 7, 0)); }`,
      sampleStatements(
        300,
        combineSource`x = ${argument}; printFloat(${unary}(x));`,
        combineSource`x = ${argument}; y = ${argument}; printFloat(${binary}(x, y));`,
        combineSource`x = ${argument}; printFloat(pow(${fc.oneof(fc.constant('x'), fc.nat(10))}, ${fc.integer({ min: -2, max: 4 })}));`,
      ),
    );
  });
});
