import type { Register } from './register';

interface RegisterLink {
  readonly register: Register;
  readonly next: RegisterLink | null;
}

/** The same registers as two linked lists in opposite orders. */
export interface RegisterList {
  readonly pushOrder: RegisterLink | null;
  readonly popOrder: RegisterLink | null;
}

class Cell {
  savedValue = 0;
  above: Cell | null = null;
  /** The bottom cell holds no value, and refers to itself. */
  readonly below: Cell;

  constructor(below: Cell | null) {
    this.below = below ?? this;
  }
}

export function createRegisterList(registers: readonly Register[]): RegisterList {
  const prependLink = (next: RegisterLink | null, register: Register): RegisterLink | null => ({ register, next });
  return { pushOrder: registers.reduceRight(prependLink, null), popOrder: registers.reduce(prependLink, null) };
}

/** The stack on which recursive calls save registers. Hermes follows a link faster than it indexes an array. */
export class ValueStack {
  private readonly bottom = new Cell(null);
  private top = this.bottom;

  isEmpty(): boolean {
    return this.top === this.bottom;
  }

  pushRegisters({ pushOrder }: RegisterList): void {
    let { top } = this;
    for (let link = pushOrder; link !== null; link = link.next) {
      top = top.above ??= new Cell(top);
      top.savedValue = link.register.value;
    }
    this.top = top;
  }

  popRegisters({ popOrder }: RegisterList): void {
    let { top } = this;
    for (let link = popOrder; link !== null; link = link.next) {
      link.register.value = top.savedValue;
      top = top.below;
    }
    this.top = top;
  }

  /** Returns the values from the bottom up. */
  takeSnapshot(): number[] {
    const values: number[] = [];
    for (let cell = this.top; cell !== this.bottom; cell = cell.below) values.push(cell.savedValue);
    return values.reverse();
  }

  restoreSnapshot(values: readonly number[]): void {
    this.top = this.bottom;
    for (const value of values) {
      this.top = this.top.above ??= new Cell(this.top);
      this.top.savedValue = value;
    }
  }
}
