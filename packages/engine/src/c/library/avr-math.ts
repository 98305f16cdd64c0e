/*
 * A numerical model of avr-libc 2.0's elementary functions. Their errors reach the sixth digit and show in ordinary
 * sketches: on an Uno, `int(pow(2, i))` is 7 when `i` is 3. Arguments and results are floats; intermediate values have
 * 32-bit mantissas.
 */
import { hasSignBit } from './formatting/float-format';

const { fround } = Math;
const FLOAT_BITS = 24;
const EXTENDED_BITS = 32;
const DOUBLE_BITS = 53;
/** An addition ignores an operand that is this much smaller than the other. */
const NEGLIGIBLE_RATIO = 2 ** -EXTENDED_BITS;

/** Polynomial coefficients, highest degree first. */
const SINE_SERIES = [-2.39e-8, 2.7526e-6, -1.98409e-4, 0.0083333315, -0.1666666664, 1];
const TANGENT_SERIES = [0.0095168091, 0.002900525, 0.0245650893, 0.0533740603, 0.1333923995, 0.3333314036, 1];
const ARC_TANGENT_SERIES = [
  0.0028662257, -0.0161657367, 0.0429096138, -0.07528964, 0.1065626393, -0.1420889944, 0.1999355085, -0.3333314528, 1,
];
const NEGATIVE_EXP2_SERIES = [
  -1.0863502e-5, 1.4749112023e-4, -1.3282399632e-3, 9.6159779168e-3, -0.055503654163, 0.24022646883, -0.69314718014, 1,
];
const LOG_NEAR_ONE_SERIES = [-1 / 8, 1 / 7, -1 / 6, 1 / 5, -1 / 4, 1 / 3, -1 / 2, 1, 0];
const LOG_SERIES = [
  -0.0064535442, 0.0360884937, -0.0953293897, 0.1676540711, -0.2407338084, 0.3317990258, -0.4998741238, 0.9999964239, 0,
];

const bitsView = new DataView(new ArrayBuffer(8));

function truncateMantissa(value: number, bitCount: number): number {
  bitsView.setFloat64(0, value);
  bitsView.setInt32(4, bitsView.getInt32(4) & (-1 << (DOUBLE_BITS - bitCount)));
  return bitsView.getFloat64(0);
}

/** Rounds to nearest by Veltkamp's splitting. */
function roundToExtended(value: number): number {
  const scaled = value * (2 ** (DOUBLE_BITS - EXTENDED_BITS) + 1);
  return scaled - (scaled - value);
}

const HALF_PI = roundToExtended(Math.PI / 2);

/** Horner's rule, in which each multiplication drops the extra bits of the sum before it. */
function evaluateSeries(coefficients: readonly number[], x: number): number {
  let sum = fround(coefficients[0]);
  for (let index = 1; index < coefficients.length; index++) {
    const product = truncateMantissa(truncateMantissa(sum, FLOAT_BITS) * x, EXTENDED_BITS);
    sum = roundToExtended(coefficients[index]);
    if (Math.abs(product) >= Math.abs(sum) * NEGLIGIBLE_RATIO) sum += product;
  }
  return sum;
}

function evaluateOddSeries(coefficients: readonly number[], x: number): number {
  return fround(truncateMantissa(evaluateSeries(coefficients, fround(x * x)), FLOAT_BITS) * x);
}

function countQuadrants(magnitude: number): number {
  return Math.floor((magnitude % (4 * HALF_PI)) / HALF_PI);
}

function computeShiftedSine(magnitude: number, quadrantOffset: number): number {
  const quadrant = countQuadrants(magnitude) + quadrantOffset;
  const angle = fround((magnitude % HALF_PI) - (quadrant & 1) * HALF_PI);
  return evaluateOddSeries(SINE_SERIES, (quadrant + 1) & 2 ? -angle : angle);
}

function computeTangent(x: number): number {
  const angle = Math.abs(x) % HALF_PI;
  const isOddQuadrant = countQuadrants(Math.abs(x)) % 2 === 1;
  const isReflected = angle > HALF_PI / 2;
  const tangent = evaluateOddSeries(
    TANGENT_SERIES,
    isReflected ? fround(HALF_PI - angle) : truncateMantissa(angle, FLOAT_BITS),
  );
  const magnitude = isReflected === isOddQuadrant ? tangent : 1 / tangent;
  return isOddQuadrant === hasSignBit(x) ? magnitude : -magnitude;
}

function computeArcTangent(x: number): number {
  const isInverted = Math.abs(x) > 1;
  const ratio = isInverted ? fround(1 / x) : x;
  const angle = fround(evaluateSeries(ARC_TANGENT_SERIES, fround(ratio * ratio))) * ratio;
  return fround(isInverted ? Math.sign(x) * HALF_PI - truncateMantissa(angle, EXTENDED_BITS) : angle);
}

function computePolarAngle(y: number, x: number): number {
  if (x === 0 && y === 0) return 0;
  const halfTurn = fround(hasSignBit(y) ? -Math.PI : Math.PI);
  if (Math.abs(y) > Math.abs(x)) return halfTurn / 2 - computeArcTangent(fround(x / y));
  const angle = computeArcTangent(fround(y / x));
  return x < 0 ? angle + halfTurn : angle;
}

function computeExponential(x: number): number {
  if (!Number.isFinite(x)) return Math.exp(x);
  const exponent = truncateMantissa(Math.abs(x) * fround(Math.LOG2E), FLOAT_BITS);
  const fraction = truncateMantissa(evaluateSeries(NEGATIVE_EXP2_SERIES, exponent % 1), FLOAT_BITS);
  const reciprocal = fround(fraction * 2 ** -Math.floor(exponent));
  return x < 0 ? reciprocal : 1 / reciprocal;
}

function computeLogarithm(x: number): number {
  if (!(x > 0 && x < Infinity)) return Math.log(x);
  let exponent = Math.round(Math.log2(x));
  if (x < 0.875 * 2 ** exponent) exponent--;
  const offset = x / 2 ** exponent - 1;
  const series = evaluateSeries(offset < 0.1875 ? LOG_NEAR_ONE_SERIES : LOG_SERIES, offset);
  return fround(series + exponent * fround(Math.LN2));
}

function computePower(x: number, y: number): number {
  if (x === 1 || y === 0) return 1;
  const magnitude = computeExponential(fround(computeLogarithm(Math.abs(x)) * y));
  return x < 0 ? (-1) ** y * magnitude : magnitude;
}

export const AVR_APPROXIMATIONS: Readonly<Partial<Record<string, (x: number, y: number) => number>>> = {
  sin: (x) => computeShiftedSine(Math.abs(x), hasSignBit(x) ? 2 : 0),
  cos: (x) => computeShiftedSine(Math.abs(x), 1),
  tan: computeTangent,
  atan: computeArcTangent,
  atan2: computePolarAngle,
  exp: computeExponential,
  log: computeLogarithm,
  log10: (x) => computeLogarithm(x) * fround(Math.LOG10E),
  pow: computePower,
};
