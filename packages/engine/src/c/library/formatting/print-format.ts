import type { NativeCall } from '../../native-library';
import { DATA_MODELS, getModifiedIntegerSize } from '../data-model';
import { formatFloatMagnitude, hasSignBit } from './float-format';
import type { FormatArguments } from './format-arguments';

const DIRECTIVE_PATTERN = /%([-+ #0']*)(\*|\d*)(?:\.(\*|\d*))?(hh|ll|[hlLjzt]?)([^]?)/y;
/** The directives of the `printf` that the Arduino IDE links. Its output stops at any other. */
const AVR_DIRECTIVE_PATTERN = /^%(?:%|[-+ #0]*\d*(?:\.\d*)?(?:h*|l)[cdiuoxXpsSeEfFgG])$/;
/** The length of one conversion that C guarantees (C11 7.21.6.1). */
const MAX_FIELD_WIDTH = 4095;
const MAX_CACHED_FORMATS = 256;

const INTEGER_RADIXES: Readonly<Record<string, number>> = { d: 10, i: 10, u: 10, o: 8, x: 16, X: 16, b: 2, p: 16 };

interface Directive {
  text: string;
  flags: string;
  /** Digits, `*` or nothing. */
  width: string;
  precision: string | undefined;
  lengthModifier: string;
  conversion: string;
  isAvailableOnAvr: boolean;
}

/** Zero padding goes between `prefix`, a sign or `0x`, and `body`. */
interface Field {
  prefix: string;
  body: string;
  allowsZeroPadding: boolean;
}

const parsedFormats = new Map<string, (string | Directive)[]>();

function parseFormat(format: string): (string | Directive)[] {
  let parts = parsedFormats.get(format);
  if (parts) return parts;
  parts = [];
  let index = 0;
  for (let start = format.indexOf('%'); start >= 0; start = format.indexOf('%', index)) {
    DIRECTIVE_PATTERN.lastIndex = start;
    const [text = '%', flags, width, precision, lengthModifier, conversion] = DIRECTIVE_PATTERN.exec(format) ?? [];
    const isAvailableOnAvr = AVR_DIRECTIVE_PATTERN.test(text);
    parts.push(format.slice(index, start), {
      text,
      flags,
      width,
      precision,
      lengthModifier,
      conversion,
      isAvailableOnAvr,
    });
    index = start + text.length;
  }
  parts.push(format.slice(index));
  if (parsedFormats.size >= MAX_CACHED_FORMATS) parsedFormats.clear();
  parsedFormats.set(format, parts);
  return parts;
}

function createTextField(body: string): Field {
  return { prefix: '', body, allowsZeroPadding: false };
}

function formatSign(isNegative: boolean, flags: string): string {
  if (isNegative) return '-';
  return flags.includes('+') ? '+' : flags.includes(' ') ? ' ' : '';
}

function truncateInteger(value: number | bigint, size: number, isSigned: boolean): number | bigint {
  if (typeof value === 'bigint') return isSigned ? BigInt.asIntN(64, value) : BigInt.asUintN(64, value);
  const unusedBitCount = 32 - 8 * size;
  return isSigned ? (value << unusedBitCount) >> unusedBitCount : (value << unusedBitCount) >>> unusedBitCount;
}

function formatInteger(
  { profile }: NativeCall,
  args: FormatArguments,
  directive: Directive,
  precision: number | null,
): Field {
  const { conversion, flags } = directive;
  const isPointer = conversion === 'p';
  const isSigned = conversion === 'd' || conversion === 'i';
  const radix = INTEGER_RADIXES[conversion];
  const { pointerSize, intSize } = DATA_MODELS[profile];
  const modifiedSize = isPointer ? pointerSize : getModifiedIntegerSize(directive.lengthModifier, profile);
  // avr-libc ignores `h` and `hh`.
  const size = profile === 'sketch' ? Math.max(modifiedSize, intSize) : modifiedSize;
  const value = truncateInteger(args.readInteger(size, directive.text), size, isSigned);
  let body = (value < 0 ? -value : value).toString(radix);
  const isZero = body === '0';
  if (isZero && profile === 'hosted') {
    if (isPointer) return createTextField('(nil)');
    if (precision === 0) body = '';
  }
  if (precision !== null) body = body.padStart(precision, '0');
  const takesSign = isSigned || (conversion === 'u' && profile === 'sketch');
  let prefix = takesSign ? formatSign(value < 0, flags) : '';
  if (radix !== 10 && (isPointer || flags.includes('#'))) {
    if (radix === 8) prefix = body.startsWith('0') ? '' : '0';
    else if (!isZero) prefix = isPointer ? '0x' : `0${conversion}`;
  }
  return { prefix, body: conversion === 'X' ? body.toUpperCase() : body, allowsZeroPadding: precision === null };
}

function formatFloat(value: number, { conversion, flags }: Directive, precision: number | null): Field {
  const lowerCaseConversion = conversion.toLowerCase();
  const allowsZeroPadding = Number.isFinite(value);
  let prefix = formatSign(hasSignBit(value), flags);
  let body = Number.isNaN(value) ? 'nan' : 'inf';
  if (allowsZeroPadding) {
    if (lowerCaseConversion === 'a') prefix += '0x';
    body = formatFloatMagnitude(Math.abs(value), lowerCaseConversion, precision, flags.includes('#'));
  }
  if (conversion === lowerCaseConversion) return { prefix, body, allowsZeroPadding };
  return { prefix: prefix.toUpperCase(), body: body.toUpperCase(), allowsZeroPadding };
}

function formatField(call: NativeCall, args: FormatArguments, directive: Directive, precision: number | null): Field {
  const { text, conversion } = directive;
  if (INTEGER_RADIXES[conversion]) return formatInteger(call, args, directive, precision);
  if (conversion === 'c') return createTextField(String.fromCharCode(Number(args.readInteger(1, text)) & 0xff));
  if (conversion === 's' || (conversion === 'S' && call.profile === 'sketch')) {
    const address = args.readStringAddress(text);
    if (address === 0 && call.profile === 'hosted') return createTextField('(null)');
    return createTextField(call.memory.readString(address, precision ?? undefined));
  }
  if (conversion !== '' && 'fFeEgGaA'.includes(conversion)) {
    const value = args.readFloat(text);
    // The Arduino IDE links the `printf` without floating point.
    return call.profile === 'sketch' ? createTextField('?') : formatFloat(value, directive, precision);
  }
  if (conversion === 'n' || conversion === '$') call.fail('library:unsupportedDirective', { directive: text });
  return createTextField(conversion === '%' ? '%' : text);
}

function formatDirective(call: NativeCall, args: FormatArguments, directive: Directive): string {
  const { text, flags } = directive;
  const width = directive.width === '*' ? Number(args.readInteger(4, text)) | 0 : Number(directive.width);
  const precision =
    directive.precision === '*' ? Number(args.readInteger(4, text)) | 0 : Number(directive.precision ?? -1);
  if (Math.max(Math.abs(width), precision) > MAX_FIELD_WIDTH) {
    call.fail('library:fieldTooWide', { directive: text, limit: MAX_FIELD_WIDTH });
  }
  const { prefix, body, allowsZeroPadding } = formatField(call, args, directive, precision < 0 ? null : precision);
  if (width === 0) return prefix + body;
  if (width < 0 || flags.includes('-')) return (prefix + body).padEnd(Math.abs(width));
  if (allowsZeroPadding && flags.includes('0')) return prefix + body.padStart(width - prefix.length, '0');
  return (prefix + body).padStart(width);
}

/** Returns the byte string that `printf` writes: glibc's when hosted, and avr-libc's in a sketch. */
export function formatText(call: NativeCall, format: string, args: FormatArguments): string {
  const parts = parseFormat(format);
  let output = '';
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index];
    if (typeof part === 'string') output += part;
    else if (call.profile === 'sketch' ? !part.isAvailableOnAvr : part.conversion === '') break;
    else output += formatDirective(call, args, part);
  }
  return output;
}
