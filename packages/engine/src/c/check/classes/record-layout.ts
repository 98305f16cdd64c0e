import {
  type CType,
  type Field,
  getByteSize,
  getInnermostElement,
  type Profile,
  type RecordInfo,
  roundUp,
} from '../../types';

const BITS_PER_BYTE = 8;

/** The machine reads a bit-field with one 32-bit access. */
export const MAX_BIT_FIELD_WIDTH = 32;

/** Places the fields of a record as gcc does: with no padding on the AVR, and naturally aligned on a desktop. */
export class RecordLayout {
  private readonly profile: Profile;
  private readonly record: RecordInfo;
  private bitCount: number;

  constructor(profile: Profile, record: RecordInfo, baseSize: number, isPacked = false) {
    this.profile = isPacked ? { ...profile, maxAlignment: 1 } : profile;
    this.record = record;
    this.bitCount = baseSize * BITS_PER_BYTE;
  }

  /** Returns the field's offset. */
  addField(type: CType): number {
    const firstBit = roundUp(this.getNextBit(), this.alignRecord(type) * BITS_PER_BYTE);
    this.bitCount = Math.max(this.bitCount, firstBit + getByteSize(type) * BITS_PER_BYTE);
    return firstBit / BITS_PER_BYTE;
  }

  addBitField(type: CType, width: number): Pick<Field, 'offset' | 'bits'> {
    const unitWidth = this.alignRecord(type) * BITS_PER_BYTE;
    const maxSpan = this.profile.maxAlignment === 1 ? MAX_BIT_FIELD_WIDTH : unitWidth;
    let firstBit = this.getNextBit();
    if (width === 0 || (firstBit % unitWidth) + width > maxSpan) firstBit = roundUp(firstBit, unitWidth);
    if ((firstBit % BITS_PER_BYTE) + width > MAX_BIT_FIELD_WIDTH) firstBit = roundUp(firstBit, BITS_PER_BYTE);
    this.bitCount = Math.max(this.bitCount, firstBit + width);
    return {
      offset: Math.floor(firstBit / BITS_PER_BYTE),
      bits: { offset: firstBit % BITS_PER_BYTE, width, isSigned: type.kind === 'integer' && type.isSigned },
    };
  }

  completeRecord(): void {
    const size = roundUp(Math.ceil(this.bitCount / BITS_PER_BYTE), this.record.alignment);
    this.record.size = this.profile.dialect === 'c++' ? Math.max(1, size) : size;
    this.record.isComplete = true;
  }

  private getNextBit(): number {
    return this.record.keyword === 'union' ? 0 : this.bitCount;
  }

  /** Returns the alignment of `type`, and raises the record's to it. */
  private alignRecord(type: CType): number {
    const element = getInnermostElement(type);
    const alignment =
      element.kind === 'record' ? element.record.alignment : Math.min(getByteSize(element), this.profile.maxAlignment);
    this.record.alignment = Math.max(this.record.alignment, alignment);
    return alignment;
  }
}
