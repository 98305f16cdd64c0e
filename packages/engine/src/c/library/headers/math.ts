import type { Library, NativeCall, NativeFunction, ProfileName } from '../../native-library';
import { AVR_APPROXIMATIONS } from '../avr-math';
import { DATA_MODELS } from '../data-model';
import { declareFunctions, declareUnsupportedFunctions } from '../declarations';
import { decomposeDouble, hasSignBit, roundHalfToEven } from '../formatting/float-format';

/** The function's `length` gives the number of parameters. */
type MathFunction = [compute: (x: number, y: number, z: number) => number, avrCostUs?: number];

function roundHalfAwayFromZero(x: number): number {
  return x < 0 ? -Math.round(-x) : Math.round(x);
}

/** Unlike in JavaScript, 1 to any power and -1 to an infinite power are 1. */
function computePower(x: number, y: number): number {
  return x === 1 || (x === -1 && Math.abs(y) === Infinity) ? 1 : x ** y;
}

function scaleByPowerOfTwo(x: number, exponent: number): number {
  // In two steps, since `2 ** exponent` alone can overflow when the result does not.
  return x === 0 ? x : x * 2 ** (exponent >> 1) * 2 ** (exponent - (exponent >> 1));
}

function splitExponent(call: NativeCall): number {
  const x = call.getNumber(0);
  const { mantissa, exponent } = decomposeDouble(x);
  const binaryExponent = x === 0 || !Number.isFinite(x) ? 0 : exponent + mantissa.toString(2).length;
  call.memory.writeInteger(call.getNumber(1), DATA_MODELS[call.profile].intSize, binaryExponent);
  return scaleByPowerOfTwo(x, -binaryExponent);
}

function splitFraction(call: NativeCall, size: number): number {
  const x = call.getNumber(0);
  call.memory.writeFloat(call.getNumber(1), size, Math.trunc(x));
  return Math.abs(x) === Infinity ? 0 : x % 1;
}

const COMMON_FUNCTIONS: Record<string, MathFunction> = {
  sin: [Math.sin, 100],
  cos: [Math.cos, 100],
  tan: [Math.tan, 140],
  asin: [Math.asin, 150],
  acos: [Math.acos, 150],
  atan: [Math.atan, 140],
  atan2: [Math.atan2, 170],
  sinh: [Math.sinh, 180],
  cosh: [Math.cosh, 180],
  tanh: [Math.tanh, 190],
  exp: [Math.exp, 160],
  log: [Math.log, 140],
  log10: [Math.log10, 150],
  pow: [computePower, 300],
  sqrt: [Math.sqrt, 30],
  cbrt: [Math.cbrt, 150],
  hypot: [(x, y) => Math.hypot(x, y), 50],
  floor: [Math.floor, 5],
  ceil: [Math.ceil, 5],
  trunc: [Math.trunc, 5],
  round: [roundHalfAwayFromZero, 5],
  fabs: [Math.abs, 0.1],
  fmod: [(x, y) => x % y, 6],
  fmin: [(x, y) => (x < y || Number.isNaN(y) ? x : y), 2],
  fmax: [(x, y) => (x > y || Number.isNaN(y) ? x : y), 2],
  fdim: [(x, y) => Math.max(x - y, 0), 7],
  fma: [(x, y, z) => x * y + z, 17],
  copysign: [(x, y) => (hasSignBit(x) === hasSignBit(y) ? x : -x), 0.2],
};

const PROFILE_FUNCTIONS: Record<ProfileName, Record<string, MathFunction>> = {
  sketch: { square: [(x) => x * x, 10] },
  hosted: {
    log2: [Math.log2],
    log1p: [Math.log1p],
    expm1: [Math.expm1],
    exp2: [(x) => 2 ** x],
    asinh: [Math.asinh],
    acosh: [Math.acosh],
    atanh: [Math.atanh],
    rint: [roundHalfToEven],
    nearbyint: [roundHalfToEven],
    remainder: [(x, y) => x - roundHalfToEven(x / y) * y],
  },
};

const INLINED_EXPONENTS = [-1, 1, 2];

const CONSTANTS = {
  M_E: Math.E,
  M_LOG2E: Math.LOG2E,
  M_LOG10E: Math.LOG10E,
  M_LN2: Math.LN2,
  M_LN10: Math.LN10,
  M_PI: Math.PI,
  M_PI_2: Math.PI / 2,
  M_PI_4: Math.PI / 4,
  M_1_PI: 1 / Math.PI,
  M_2_PI: 2 / Math.PI,
  M_2_SQRTPI: 2 / Math.sqrt(Math.PI),
  M_SQRT2: Math.SQRT2,
  M_SQRT1_2: Math.SQRT1_2,
};

/** avr-gcc computes a call with constant arguments itself, exactly, and turns `pow(x, 2)` into `x * x`. */
function isOptimizedAway(call: NativeCall, name: string): boolean {
  if (!call.isConstantArgument(call.argumentCount - 1)) return false;
  return call.isConstantArgument(0) || (name === 'pow' && INLINED_EXPONENTS.includes(call.getNumber(1)));
}

/** Declares the functions on `type`, whose names end in `suffix`: `sin` on double and `sinf` on float. */
function declareTypedFunctions(
  profile: ProfileName,
  type: string,
  suffix: string,
  size: number,
): NativeFunction<unknown>[] {
  const functions = Object.entries({ ...COMMON_FUNCTIONS, ...PROFILE_FUNCTIONS[profile] }).map(
    ([name, [compute, avrCostUs]]): NativeFunction<unknown> => {
      const arity = compute.length;
      const approximate = profile === 'sketch' ? AVR_APPROXIMATIONS[name] : undefined;
      const parameters = ['x', 'y', 'z'].slice(0, arity).map((parameter) => `${type} ${parameter}`);
      return {
        signature: `${type} ${name}${suffix}(${parameters.join(', ')})`,
        costUs: profile === 'sketch' ? avrCostUs : 0,
        isIdempotent: true,
        run(call) {
          const evaluate = approximate && !isOptimizedAway(call, name) ? approximate : compute;
          return evaluate(call.getNumber(0), arity > 1 ? call.getNumber(1) : 0, arity > 2 ? call.getNumber(2) : 0);
        },
      };
    },
  );
  return functions.concat(
    declareFunctions(
      {
        [`long lround${suffix}(${type} x)`]: (call) => roundHalfAwayFromZero(call.getNumber(0)),
        [`long long llround${suffix}(${type} x)`]: (call) => roundHalfAwayFromZero(call.getNumber(0)),
        [`long lrint${suffix}(${type} x)`]: (call) => roundHalfToEven(call.getNumber(0)),
        [`${type} ldexp${suffix}(${type} x, int exponent)`]: (call) =>
          scaleByPowerOfTwo(call.getNumber(0), call.getNumber(1)),
        [`${type} frexp${suffix}(${type} x, int *exponent)`]: splitExponent,
        [`${type} modf${suffix}(${type} x, ${type} *wholePart)`]: (call) => splitFraction(call, size),
      },
      { costUs: 3, isIdempotent: true },
    ),
  );
}

const CLASSIFYING_FUNCTIONS = declareFunctions(
  {
    'int isnan(double x)': (call) => Number.isNaN(call.getNumber(0)),
    'int isinf(double x)': (call) => (Math.abs(call.getNumber(0)) === Infinity ? Math.sign(call.getNumber(0)) : 0),
    'int isfinite(double x)': (call) => Number.isFinite(call.getNumber(0)),
    'int signbit(double x)': (call) => hasSignBit(call.getNumber(0)),
  },
  { costUs: 0.5, isIdempotent: true },
);

export function createMathLibrary(profile: ProfileName): Library<unknown> {
  return {
    headers: ['math.h'],
    macros: {
      ...Object.fromEntries(Object.entries(CONSTANTS).map(([name, value]) => [name, String(value)])),
      ...(profile === 'hosted' && {
        HUGE_VAL: '1e999',
        ...declareUnsupportedFunctions('erf erfc tgamma lgamma nextafter'),
      }),
      INFINITY: '1e999f',
      NAN: '(1e999f - 1e999f)',
    },
    functions: [
      ...declareTypedFunctions(profile, 'double', '', DATA_MODELS[profile].doubleSize),
      ...declareTypedFunctions(profile, 'float', 'f', 4),
      ...(profile === 'hosted'
        ? declareTypedFunctions(profile, 'long double', 'l', DATA_MODELS.hosted.doubleSize)
        : []),
      ...CLASSIFYING_FUNCTIONS,
    ],
  };
}
