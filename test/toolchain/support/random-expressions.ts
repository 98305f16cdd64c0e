import fc from 'fast-check';

const INTEGER_TYPES = ['signed char', 'short', 'int', 'long', 'long long'].flatMap((type) => [
  type,
  `unsigned ${type.replace('signed ', '')}`,
]);
const FLOAT_TYPES = ['float', 'double', 'float', 'double'];
const COMPARISON_OPERATORS = ['<', '<=', '==', '!=', '>=', '>'];
const WRAPPING_OPERATORS = ['+', '-', '*', '&', '|', '^'];

const chooseFrom = (options: readonly string[]) => fc.constantFrom(...options);

/** A template literal whose placeholders are drawn from arbitraries. */
export function combineSource(texts: TemplateStringsArray, ...parts: fc.Arbitrary<unknown>[]): fc.Arbitrary<string> {
  return fc.tuple(...parts).map((values) => String.raw({ raw: texts }, ...values));
}

const integerType = chooseFrom(INTEGER_TYPES);
const integerVariable = chooseFrom(INTEGER_TYPES.map((_, index) => `integer${index}`));
const floatVariable = chooseFrom(FLOAT_TYPES.map((_, index) => `float${index}`));

/** Values around each power of two are where promotions and literal types change. */
const magnitude = fc.oneof(
  fc.bigInt(0n, 300n),
  fc.bigInt(0n, 2n ** 62n),
  fc
    .tuple(fc.constantFrom(7n, 8n, 15n, 16n, 24n, 31n, 32n, 53n), fc.bigInt(-1n, 1n))
    .map(([bit, offset]) => 2n ** bit + offset),
);

const integerLiteral = combineSource`${fc.oneof(
  magnitude,
  magnitude.map((value) => `0x${value.toString(16)}`),
)}${chooseFrom(['', '', '', 'U', 'L', 'UL', 'LL', 'ULL'])}`;

const floatLiteral = combineSource`${fc.nat(999)}.${fc.nat(999)}${chooseFrom(['', '', 'e-6', 'e7'])}${chooseFrom(['', 'f'])}`;

/** The operands are guarded so that nothing is undefined: no divisor is 0 or -1, and shifts and conversions fit. */
function createExpressions(depth: number): { integer: fc.Arbitrary<string>; float: fc.Arbitrary<string> } {
  const integerLeaf = fc.oneof(integerVariable, integerVariable, integerLiteral);
  const floatLeaf = fc.oneof(floatVariable, floatLiteral);
  if (depth === 0) return { integer: integerLeaf, float: floatLeaf };
  const { integer, float } = createExpressions(depth - 1);
  const number = fc.oneof(integer, float);
  const divisor = combineSource`((${integer} | 3) ^ 2)`;
  const shiftOperator = chooseFrom(['<<', '>>']);
  const floatOperator = chooseFrom(['+', '-', '*', '/']);
  return {
    integer: fc.oneof(
      integerLeaf,
      { weight: 4, arbitrary: combineSource`(${integer} ${chooseFrom(WRAPPING_OPERATORS)} ${integer})` },
      { weight: 2, arbitrary: combineSource`(${integer} ${chooseFrom(['/', '%'])} ${divisor})` },
      combineSource`(${integer} ${shiftOperator} (${integer} & 15))`,
      combineSource`((${chooseFrom(INTEGER_TYPES.slice(-2))})${integer} ${shiftOperator} (${integer} & 63))`,
      combineSource`(${integer} ${chooseFrom(COMPARISON_OPERATORS)} ${integer})`,
      combineSource`(${number} ${chooseFrom([...COMPARISON_OPERATORS, '&&', '||'])} ${number})`,
      combineSource`(${chooseFrom(['-', '~', '!', '+'])}${integer})`,
      combineSource`(${number} ? ${integer} : ${integer})`,
      combineSource`((${integerType})${integer})`,
      combineSource`((long)limitRange(${float}))`,
    ),
    float: fc.oneof(
      floatLeaf,
      combineSource`(${float} ${floatOperator} ${number})`,
      combineSource`(${number} ${floatOperator} ${float})`,
      combineSource`(-${float})`,
      combineSource`(${integer} ? ${float} : ${number})`,
      combineSource`((${chooseFrom(FLOAT_TYPES)})${number})`,
    ),
  };
}

const { integer, float } = createExpressions(3);
const { integer: operand, float: floatOperand } = createExpressions(1);

/** Prints an expression's value and type through `printBits(unsigned long long bits, int typeCode)`. */
export const expressionStatementArbitrary = fc.oneof(
  { weight: 6, arbitrary: combineSource`PRINT_INTEGER(${integer});` },
  { weight: 3, arbitrary: combineSource`PRINT_FLOAT(${float});` },
  combineSource`{ ${integerType} x = ${operand}; x ${chooseFrom(WRAPPING_OPERATORS)}= ${operand}; x++; PRINT_INTEGER(x); }`,
  combineSource`{ ${integerType} x = ${operand}; x ${chooseFrom(['/', '%', '>>', '<<'])}= ${operand} & 14 | 1; PRINT_INTEGER(x); }`,
  combineSource`{ float x = ${operand}; x ${chooseFrom(['+', '-', '*', '/'])}= ${floatOperand}; PRINT_FLOAT(x); }`,
);

const HELPER_DECLARATIONS = `
double limitRange(double value) { return value > -2e9 && value < 2e9 ? value : 0; }
unsigned long long getBits(double value) {
  union { double value; unsigned long long bits; } view;
  view.bits = 0;
  if (value == value) view.value = value + 0.0;
  return view.bits;
}
#define PRINT_INTEGER(x) printBits(x, sizeof(x) * ((__typeof__(x))-1 < 0 ? -1 : 1))
#define PRINT_FLOAT(x) printBits(getBits(x), sizeof(x))`;

const sign = chooseFrom(['', '-']);

/** The variables and helpers that the statements use. Volatile keeps gcc from folding them. */
export const expressionDeclarationsArbitrary = fc
  .tuple(
    ...INTEGER_TYPES.map((type, index) =>
      fc.tuple(sign, integerLiteral).map((parts) => `volatile ${type} integer${index} = ${parts.join('')};`),
    ),
    ...FLOAT_TYPES.map((type, index) =>
      fc.tuple(sign, floatLiteral).map((parts) => `volatile ${type} float${index} = ${parts.join('')};`),
    ),
  )
  .map((lines) => lines.join('\n') + HELPER_DECLARATIONS);
