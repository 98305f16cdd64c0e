import { listBytes } from '../../byte-string';
import type { NativeCall, StandardStreams } from '../../native-library';
import { getModifiedIntegerSize } from '../data-model';
import { getDigitValue, parseFloatPrefix, parseIntegerPrefix } from './number-parsing';

export const END_OF_FILE = -1;

export type ByteInput = Pick<StandardStreams, 'readByte' | 'unreadByte'>;

const DIRECTIVE_PATTERN = /%(\*?)(\d*)(hh|ll|[hlLjzt]?)(\[\^?\]?[^\]]*\]|[^]?)/y;
/** Matches every prefix of a float, so that a byte that breaks the match ends the number. */
const FLOAT_PREFIX_PATTERN = /^[+-]?(?:\.|(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d*)?|i(?:n(?:f[inty]*)?)?|n(?:an?)?)?$/i;
/** Counts toward the statement limit, which a loop that retries bad input forever should reach soon. */
const FAILED_SCAN_COST_US = 10;
const MAX_FLOAT_LENGTH = 1024;
const INTEGER_BASES: Readonly<Record<string, number>> = { d: 10, u: 10, i: 0, o: 8, x: 16, X: 16 };

function isSpaceByte(byte: number): boolean {
  return byte === 0x20 || (byte >= 0x09 && byte <= 0x0d);
}

/** `scanset` is the whole of `[a-z_]` or `[^,]`. */
function isInScanset(byte: number, scanset: string): boolean {
  const isNegated = scanset[1] === '^';
  for (let index = isNegated ? 2 : 1; index < scanset.length - 1; index++) {
    const first = scanset.charCodeAt(index);
    if (scanset[index + 1] === '-' && index + 2 < scanset.length - 1) index += 2;
    if (byte >= first && byte <= scanset.charCodeAt(index)) return !isNegated;
  }
  return isNegated;
}

function continuesInteger(byte: number, text: string, base: number): boolean {
  const digitsStart = text[0] === '+' || text[0] === '-' ? 1 : 0;
  if (byte === 0x2b || byte === 0x2d) return text === '';
  const hasLeadingZero = text[digitsStart] === '0';
  if ((byte | 0x20) === 0x78) return hasLeadingZero && text.length === digitsStart + 1 && base % 16 === 0;
  return getDigitValue(byte) < (base || (/x/i.test(text) ? 16 : hasLeadingZero ? 8 : 10));
}

export function createStringInput(text: string): ByteInput {
  let index = 0;
  return {
    readByte: () => (index < text.length ? text.charCodeAt(index++) : END_OF_FILE),
    unreadByte: () => void index--,
  };
}

class FormatScanner {
  assignedCount = 0;
  hasReachedEnd = false;
  private consumedCount = 0;

  constructor(
    private readonly call: NativeCall,
    private readonly input: ByteInput,
    private argumentIndex: number,
  ) {}

  /** Returns false if the input ends or differs before `format` does. */
  scanFormat(format: string): boolean {
    for (let index = 0; index < format.length;) {
      DIRECTIVE_PATTERN.lastIndex = index;
      const directive = format[index] === '%' ? DIRECTIVE_PATTERN.exec(format) : null;
      if (!(directive ? this.scanDirective(directive) : this.scanLiteral(format.charCodeAt(index)))) return false;
      index += directive ? directive[0].length : 1;
    }
    return true;
  }

  private readWhile(maxLength: number, isAccepted: (byte: number, text: string) => boolean): string {
    let text = '';
    while (text.length < maxLength) {
      const byte = this.input.readByte();
      this.hasReachedEnd = byte === END_OF_FILE && text === '';
      if (byte === END_OF_FILE) break;
      if (!isAccepted(byte, text)) {
        this.input.unreadByte(byte);
        break;
      }
      text += String.fromCharCode(byte);
    }
    this.consumedCount += text.length;
    return text;
  }

  private scanLiteral(expectedByte: number): boolean {
    if (!isSpaceByte(expectedByte)) return this.readWhile(1, (byte) => byte === expectedByte) !== '';
    this.readWhile(Infinity, isSpaceByte);
    return true;
  }

  private scanDirective([directive, suppression, widthText, lengthModifier, conversion]: string[]): boolean {
    const { memory, profile } = this.call;
    const width = Number(widthText) || (conversion === 'c' ? 1 : Infinity);
    const integerSize = getModifiedIntegerSize(lengthModifier, profile);
    if (conversion === 'n') {
      if (!suppression) memory.writeInteger(this.takeTarget(directive), integerSize, this.consumedCount);
      return true;
    }
    if (conversion !== 'c' && conversion[0] !== '[') this.readWhile(Infinity, isSpaceByte);
    if (conversion === '%') return this.scanLiteral(0x25);

    const base = INTEGER_BASES[conversion];
    if (base !== undefined) {
      const { value, length } = parseIntegerPrefix(
        this.readWhile(width, (byte, text) => continuesInteger(byte, text, base)),
        base,
      );
      if (length === 0 || (profile === 'sketch' && integerSize === 8)) return false;
      if (!suppression) {
        memory.writeInteger(this.takeTarget(directive), integerSize, BigInt.asIntN(8 * integerSize, value));
      }
    } else if (/^[aefg]$/i.test(conversion)) {
      // The Arduino IDE links the `scanf` without floating point.
      if (profile === 'sketch') return false;
      const numeral = this.readWhile(Math.min(width, MAX_FLOAT_LENGTH), (byte, text) =>
        FLOAT_PREFIX_PATTERN.test(text + String.fromCharCode(byte)),
      );
      const { value, length } = parseFloatPrefix(numeral, profile);
      if (length === 0) return false;
      const size = lengthModifier === '' ? 4 : lengthModifier === 'L' ? 16 : 8;
      // The machine keeps a long double as a double in its first 8 bytes.
      if (!suppression) memory.writeFloat(this.takeTarget(directive, size), Math.min(size, 8), value);
    } else {
      const text = this.readText(directive, conversion, width);
      if (text === '') return false;
      if (suppression) return true;
      if (conversion === 'c') memory.writeBytes(this.takeTarget(directive), listBytes(text));
      else memory.writeString(this.takeTarget(directive), text);
    }
    if (!suppression) this.assignedCount++;
    return true;
  }

  private readText(directive: string, conversion: string, width: number): string {
    if (conversion === 'c') return this.readWhile(width, () => true);
    if (conversion === 's') return this.readWhile(width, (byte) => !isSpaceByte(byte));
    if (conversion.length > 1) return this.readWhile(width, (byte) => isInScanset(byte, conversion));
    return this.call.fail('library:invalidScanDirective', { directive });
  }

  /** Returns the next argument's address. `floatSize` is 0 for a directive that stores an integer or text. */
  private takeTarget(directive: string, floatSize = 0): number {
    const { call } = this;
    if (this.argumentIndex >= call.argumentCount) call.fail('library:formatMissingValue', { directive });
    const { kind, target } = call.getArgumentType(this.argumentIndex);
    if (kind !== 'pointer') call.fail('library:scanNeedsAddress', { directive });
    if (target?.kind === 'float' ? target.size !== floatSize : target?.kind === 'integer' && floatSize > 0) {
      call.fail('library:scanTypeMismatch', { directive, type: target?.name ?? '' });
    }
    return call.getNumber(this.argumentIndex++);
  }
}

/** Runs `scanf` on `input`, with the format at argument `formatIndex` of `call` and the targets after it. */
export function scanInput(call: NativeCall, input: ByteInput, formatIndex: number): number {
  const scanner = new FormatScanner(call, input, formatIndex + 1);
  const isComplete = scanner.scanFormat(call.getString(formatIndex));
  if (!isComplete) call.chargeTime(FAILED_SCAN_COST_US);
  return !isComplete && scanner.hasReachedEnd && scanner.assignedCount === 0 ? END_OF_FILE : scanner.assignedCount;
}
