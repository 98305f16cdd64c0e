import type { Library, ProfileName } from '../../native-library';
import { DATA_MODELS } from '../data-model';

interface IntegerType {
  /** Without `signed` or `unsigned`. */
  name: string;
  size: number;
  /** Of a literal of the type, after the integer promotions. */
  literalSuffix: string;
  scanModifier: string;
}

type IntegerTypes = Record<'char' | 'int' | 'short' | 'long' | 'longLong', IntegerType>;

/** In the order in which the exact-width types choose among those of equal size. */
function listIntegerTypes(profile: ProfileName): IntegerTypes {
  const { intSize, longSize } = DATA_MODELS[profile];
  return {
    char: { name: 'char', size: 1, literalSuffix: '', scanModifier: 'hh' },
    int: { name: 'int', size: intSize, literalSuffix: '', scanModifier: '' },
    short: { name: 'short', size: 2, literalSuffix: '', scanModifier: 'h' },
    long: { name: 'long', size: longSize, literalSuffix: 'l', scanModifier: 'l' },
    longLong: { name: 'long long', size: 8, literalSuffix: 'll', scanModifier: 'll' },
  };
}

function findTypeOfSize(types: IntegerTypes, size: number): IntegerType {
  return Object.values(types).find((type) => type.size === size) ?? types.longLong;
}

function getUnsignedSuffix(types: IntegerTypes, { size, literalSuffix }: IntegerType): string {
  return size < types.int.size ? '' : `u${literalSuffix}`;
}

/** Returns the macros `PREFIX_MIN`, `PREFIX_MAX` and `unsignedName`. */
function createLimits(
  types: IntegerTypes,
  type: IntegerType,
  prefix: string,
  unsignedName = `U${prefix}_MAX`,
): Record<string, string> {
  const max = BigInt.asUintN(8 * type.size - 1, -1n);
  return {
    [`${prefix}_MIN`]: `(-${max}${type.literalSuffix} - 1)`,
    [`${prefix}_MAX`]: `${max}${type.literalSuffix}`,
    [unsignedName]: `${2n * max + 1n}${getUnsignedSuffix(types, type)}`,
  };
}

function createLimitsLibrary(types: IntegerTypes): Library<unknown> {
  return {
    headers: ['limits.h'],
    macros: {
      CHAR_BIT: '8',
      ...createLimits(types, types.char, 'CHAR'),
      ...createLimits(types, types.char, 'SCHAR', 'UCHAR_MAX'),
      ...createLimits(types, types.short, 'SHRT'),
      ...createLimits(types, types.int, 'INT'),
      ...createLimits(types, types.long, 'LONG'),
      ...createLimits(types, types.longLong, 'LLONG'),
    },
  };
}

/** gcc defines `__INT_MAX__` and the like without any header. */
function createPredefinedLimits(types: IntegerTypes): Record<string, string> {
  const limits = Object.entries(createLimitsLibrary(types).macros ?? {});
  return Object.fromEntries(
    limits.filter(([name]) => /^[^UC].*_MAX$/.test(name)).map(([name, value]) => [`__${name}__`, value]),
  );
}

function createFixedWidthLibraries(types: IntegerTypes, pointerSize: number): Library<unknown>[] {
  const typedefs: Record<string, string> = {};
  const formatMacros: Record<string, string> = {};
  const macros = createLimits(types, findTypeOfSize(types, pointerSize), 'PTRDIFF', 'SIZE_MAX');
  const sizesByInfix: Record<string, number> = { ptr: pointerSize, max: 8 };
  for (const size of [1, 2, 4, 8]) {
    sizesByInfix[8 * size] = sizesByInfix[`_least${8 * size}`] = size;
    sizesByInfix[`_fast${8 * size}`] = size === 1 ? 1 : Math.max(size, pointerSize);
  }
  for (const [infix, size] of Object.entries(sizesByInfix)) {
    const type = findTypeOfSize(types, size);
    typedefs[`int${infix}_t`] = `signed ${type.name}`;
    typedefs[`uint${infix}_t`] = `unsigned ${type.name}`;
    const macroInfix = infix.toUpperCase();
    Object.assign(macros, createLimits(types, type, `INT${macroInfix}`));
    macros[`INT${macroInfix}_C(value)`] = `(value + 0${type.literalSuffix})`;
    macros[`UINT${macroInfix}_C(value)`] = `(value + 0${getUnsignedSuffix(types, type)})`;
    const formatInfix = macroInfix.replace('_', '');
    for (const conversion of 'diouxX') {
      formatMacros[`PRI${conversion}${formatInfix}`] = `"${type.literalSuffix}${conversion}"`;
      formatMacros[`SCN${conversion}${formatInfix}`] = `"${type.scanModifier}${conversion}"`;
    }
  }
  return [
    { headers: ['stdint.h'], typedefs, macros },
    { headers: ['inttypes.h'], includes: ['stdint.h'], macros: formatMacros },
  ];
}

function createFloatLimits(prefix: string, size: number, suffix: string): Record<string, string> {
  const [mantissaBits, maxExponent] = size === 4 ? [24, 128] : [53, 1024];
  const limits = {
    MANT_DIG: mantissaBits,
    DIG: Math.floor((mantissaBits - 1) * Math.log10(2)),
    MAX_EXP: maxExponent,
    MIN_EXP: `(${3 - maxExponent})`,
    MAX_10_EXP: Math.floor(maxExponent * Math.log10(2)),
    MIN_10_EXP: `(${Math.ceil((2 - maxExponent) * Math.log10(2))})`,
    EPSILON: `0x1p${1 - mantissaBits}${suffix}`,
    MIN: `0x1p${2 - maxExponent}${suffix}`,
    MAX: `0x${(2 ** mantissaBits - 1).toString(16)}p${maxExponent - mantissaBits}${suffix}`,
  };
  return Object.fromEntries(Object.entries(limits).map(([name, value]) => [`${prefix}_${name}`, String(value)]));
}

/** Returns limits.h, stdint.h, inttypes.h and float.h. */
export function createNumericLimitLibraries(profile: ProfileName): Library<unknown>[] {
  const types = listIntegerTypes(profile);
  const { pointerSize, doubleSize } = DATA_MODELS[profile];
  const floatMacros = {
    FLT_RADIX: '2',
    ...createFloatLimits('FLT', 4, 'f'),
    ...createFloatLimits('DBL', doubleSize, ''),
  };
  return [
    createLimitsLibrary(types),
    { headers: [], isImplicit: true, macros: createPredefinedLimits(types) },
    ...createFixedWidthLibraries(types, pointerSize),
    { headers: ['float.h'], macros: floatMacros },
  ];
}
