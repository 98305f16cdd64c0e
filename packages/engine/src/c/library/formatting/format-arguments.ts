import type { NativeCall } from '../../native-library';
import { VARIADIC_SLOT_SIZE } from '../../types';
import { DATA_MODELS } from '../data-model';

/** The values after a format string. `directive`, such as `%d`, is for error messages. */
export interface FormatArguments {
  /** Returns a bigint only for a `size` of 8. The caller truncates the value to `size`. */
  readInteger(size: number, directive: string): number | bigint;
  readFloat(directive: string): number;
  readStringAddress(directive: string): number;
}

/** On a desktop a mismatched argument prints whatever a register held, so it is reported instead. */
class HostedArguments implements FormatArguments {
  constructor(
    protected readonly call: NativeCall,
    protected index: number,
  ) {}

  readInteger(size: number, directive: string): number | bigint {
    const index = this.takeArgument(directive, ['integer', 'pointer'], 'library:formatNeedsInteger');
    if (this.call.getArgumentType(index).size === 8) {
      const value = this.call.getBigInt(index);
      return size === 8 ? value : Number(BigInt.asIntN(32, value));
    }
    return size === 8 ? BigInt(this.call.getNumber(index) >>> 0) : this.call.getNumber(index);
  }

  readFloat(directive: string): number {
    return this.call.getNumber(this.takeArgument(directive, ['float'], 'library:formatNeedsFloat'));
  }

  readStringAddress(directive: string): number {
    return this.call.getNumber(this.takeArgument(directive, ['pointer'], 'library:formatNeedsString'));
  }

  protected takeArgument(directive: string, acceptedKinds: readonly string[], mismatchKey: string): number {
    if (this.index >= this.call.argumentCount) this.call.fail('library:formatMissingValue', { directive });
    const { kind, name } = this.call.getArgumentType(this.index);
    if (!acceptedKinds.includes(kind)) {
      this.call.fail(name.includes('String') ? 'library:formatNeedsCString' : mismatchKey, { directive, type: name });
    }
    return this.index++;
  }
}

const wordsView = new DataView(new ArrayBuffer(8));

/** The Uno passes arguments as consecutive 16-bit words, so a `long` printed with `%d` also fills the next directive. */
class AvrArguments extends HostedArguments {
  private readonly words: number[] = [];

  override readInteger(size: number, directive: string): number {
    const lowWord = this.readWord(directive);
    return size > 2 ? lowWord + this.readWord(directive) * 0x10000 : lowWord;
  }

  override readFloat(directive: string): number {
    wordsView.setUint32(0, this.readInteger(4, directive));
    return wordsView.getFloat32(0);
  }

  override readStringAddress(directive: string): number {
    if (this.words.length > 0) this.call.fail('library:formatMisaligned', { directive });
    return super.readStringAddress(directive);
  }

  private readWord(directive: string): number {
    if (this.words.length === 0) {
      const index = this.takeArgument(directive, ['integer', 'pointer', 'float'], 'library:formatNeedsInteger');
      const { kind, size } = this.call.getArgumentType(index);
      if (kind === 'float') wordsView.setFloat32(0, this.call.getNumber(index), true);
      else if (size === 8) wordsView.setBigInt64(0, this.call.getBigInt(index), true);
      else wordsView.setInt32(0, this.call.getNumber(index), true);
      for (let offset = 0; offset < size; offset += 2) this.words.push(wordsView.getUint16(offset, true));
    }
    return this.words.shift() ?? 0;
  }
}

/** Reads the arguments of `call` from `firstIndex` on. */
export function createCallArguments(call: NativeCall, firstIndex: number): FormatArguments {
  return call.profile === 'hosted' ? new HostedArguments(call, firstIndex) : new AvrArguments(call, firstIndex);
}

/** Reads a `va_list`, which points to one slot per value. */
export function createListArguments({ memory, profile }: NativeCall, listAddress: number): FormatArguments {
  let slotIndex = 0;
  const takeAddress = (): number => listAddress + VARIADIC_SLOT_SIZE * slotIndex++;
  const readUnsigned = (address: number, size: number): number => memory.readInteger(address, size, false);
  return {
    readInteger(size) {
      const address = takeAddress();
      if (size < 8) return readUnsigned(address, size);
      return BigInt(readUnsigned(address, 4)) | (BigInt(readUnsigned(address + 4, 4)) << 32n);
    },
    readFloat: () => memory.readFloat(takeAddress(), DATA_MODELS[profile].doubleSize),
    readStringAddress: () => readUnsigned(takeAddress(), memory.pointerSize),
  };
}
