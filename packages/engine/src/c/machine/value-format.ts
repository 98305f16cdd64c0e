import { decodeByteString } from '../byte-string';
import type { NativeMemory } from '../native-library';
import { type ArrayType, type CType, type Field, getByteSize, type IntegerType, type RecordInfo } from '../types';
import { extractBits } from './bit-field';

const MAX_ELEMENT_COUNT = 16;
const MAX_TEXT_LENGTH = 80;
const MAX_DEPTH = 3;

/** Formats a value for the debugger. A reference shows what it refers to. */
export function formatScalar(memory: NativeMemory, type: CType, value: number | bigint): string {
  if (type.kind === 'integer') return formatInteger(type, value);
  const number = Number(value);
  if (type.kind === 'float') return String(Number(number.toPrecision(type.size === 4 ? 7 : 15)));
  if (type.kind === 'reference') return formatObject(memory, type.target, number);
  const isText = type.kind === 'pointer' && isPlainChar(type.target) && memory.getCapacity(number) > 0;
  return isText ? formatText(memory, number, MAX_TEXT_LENGTH) : formatAddress(number);
}

export function formatObject(memory: NativeMemory, type: CType, address: number, depth = 0): string {
  const size = getByteSize(type);
  if (memory.getCapacity(address) < Math.max(1, size)) return '?';
  switch (type.kind) {
    case 'array':
      return formatArray(memory, type, address, depth + 1);
    case 'record':
      return formatRecord(memory, type.record, address, depth + 1);
    case 'float':
      return formatScalar(memory, type, memory.readFloat(address, size));
    // Following a reference field could lead back to the object that holds it.
    case 'reference':
      return formatAddress(memory.readInteger(address, size, false));
    default:
      return formatScalar(memory, type, memory.readInteger(address, size, type.kind === 'integer' && type.isSigned));
  }
}

function isPlainChar(type: CType): boolean {
  return type.kind === 'integer' && type.name === 'char';
}

function formatAddress(address: number): string {
  return address === 0 ? 'NULL' : `0x${address.toString(16).toUpperCase()}`;
}

function formatInteger(type: IntegerType, value: number | bigint): string {
  if (type.enumeration) return type.enumeration.namesByValue.get(value) ?? String(value);
  if (type.name === 'bool') return value ? 'true' : 'false';
  return isPlainChar(type) && value >= 0x20 && value < 0x7f ? `'${String.fromCharCode(Number(value))}'` : String(value);
}

function formatText(memory: NativeMemory, address: number, maxLength: number): string {
  const length = Math.min(maxLength, MAX_TEXT_LENGTH, memory.getCapacity(address));
  return JSON.stringify(decodeByteString(memory.readString(address, length)));
}

function formatArray(memory: NativeMemory, type: ArrayType, address: number, depth: number): string {
  const elementSize = getByteSize(type.element);
  if (elementSize === 0) return '{…}';
  const length = type.length ?? Math.floor(memory.getCapacity(address) / elementSize);
  if (isPlainChar(type.element)) return formatText(memory, address, length);
  if (depth > MAX_DEPTH) return '{…}';
  const elements = Array.from({ length: Math.min(length, MAX_ELEMENT_COUNT) }, (_, index) =>
    formatObject(memory, type.element, address + index * elementSize, depth),
  );
  return `{${elements.join(', ')}${length > MAX_ELEMENT_COUNT ? ', …' : ''}}`;
}

function formatRecord(memory: NativeMemory, record: RecordInfo, address: number, depth: number): string {
  if (record.nativeClass && record.fields.length === 0) {
    return record.nativeClass.formatValue?.(memory, address) ?? record.name;
  }
  if (depth > MAX_DEPTH) return '{…}';
  const fields: Field[] = [];
  for (let owner: RecordInfo | null = record; owner; owner = owner.base) fields.unshift(...owner.fields);
  return `{${fields.map((field) => formatField(memory, field, address + field.offset, depth)).join(', ')}}`;
}

function formatField(memory: NativeMemory, { name, type, bits }: Field, address: number, depth: number): string {
  const label = name ? `${name}: ` : '';
  if (!bits || type.kind !== 'integer') return label + formatObject(memory, type, address, depth);
  const unit = memory.readInteger(address, Math.ceil((bits.offset + bits.width) / 8), false);
  return label + formatInteger(type, extractBits(unit, bits.offset, bits.width, bits.isSigned));
}
