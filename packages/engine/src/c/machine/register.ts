/** An object, and not an element of a typed array: Hermes reads and writes a cached property in half the time. */
export class Register {
  value: number;
  /** The register that follows, which holds the second half of a 64-bit value. */
  successor: Register = this;

  constructor(value: number) {
    this.value = value;
  }
}

export function createRegisters(values: readonly number[]): Register[] {
  // `| 0` keeps an integer from an array of doubles unboxed in V8.
  const registers = values.map((value) => new Register(Object.is(value | 0, value) ? value | 0 : value));
  for (let index = 1; index < registers.length; index++) registers[index - 1].successor = registers[index];
  return registers;
}
