import type { ByteBuffer, OutputValues, PartContext } from '../definition';
import { LCD_PANELS, type LCD_OUTPUTS, type LcdSize } from './lcd-panel';

const DDRAM_SIZE = 80;
const LINE_LENGTH = DDRAM_SIZE / 2;
const SECOND_LINE_ADDRESS = 0x40;
const CGRAM_SIZE = 64;
const SPACE = 0x20;
const BUSY_FLAG = 0x80;
const INSTRUCTION_US = 37;
const HOME_US = 1520;

type ControllerOutputs = Omit<OutputValues<typeof LCD_OUTPUTS>, 'isBacklightOn' | 'contrast'>;

/** The HD44780 character display controller. It reports its busy flag, but loses no write while it is busy. */
export class Hd44780 {
  private readonly ddram: ByteBuffer;
  private readonly cgram: ByteBuffer;
  private readonly state;

  constructor(private readonly part: PartContext<{ size: LcdSize }>) {
    this.ddram = part.createBuffer(DDRAM_SIZE, SPACE);
    this.cgram = part.createBuffer(CGRAM_SIZE);
    this.state = part.createState({
      /** The address counter, as an index into the selected RAM. */
      index: 0,
      isCgramSelected: false,
      increment: 1,
      shiftsOnWrite: false,
      /** The number of cells by which the display has moved left. */
      shift: 0,
      isDisplayOn: false,
      isUnderlineOn: false,
      isBlinkOn: false,
      isEightBit: true,
      isTwoLine: false,
      /** The first half of a 4-bit transfer. */
      highNibble: null as number | null,
      busyUntilUs: 0,
    });
  }

  /** Returns what the controller drives on D0 to D7 while RW and E are high. `isData` is the level of RS. */
  readBus(isData: boolean): number {
    const { index, isCgramSelected, isTwoLine, highNibble, busyUntilUs } = this.state;
    const isOnSecondLine = !isCgramSelected && isTwoLine && index >= LINE_LENGTH;
    const address = isOnSecondLine ? index - LINE_LENGTH + SECOND_LINE_ADDRESS : index;
    const value = isData
      ? this.getSelectedRam().bytes[index]
      : address | (this.part.getTimeUs() < busyUntilUs ? BUSY_FLAG : 0);
    return highNibble === null ? value : (value << 4) & 0xff;
  }

  /** Handles a falling edge of E, with `busValue` on D0 to D7. */
  strobeBus(isData: boolean, isRead: boolean, busValue: number): void {
    const { state } = this;
    if (!state.isEightBit && state.highNibble === null) {
      state.highNibble = busValue & 0xf0;
      return;
    }
    const value = state.highNibble === null ? busValue : state.highNibble | (busValue >> 4);
    state.highNibble = null;
    const isRewrite = isData && !state.shiftsOnWrite && this.getSelectedRam().bytes[state.index] === value;
    if (!isRead) {
      state.busyUntilUs = this.part.getTimeUs() + (!isData && value < 0x04 ? HOME_US : INSTRUCTION_US);
      if (isData) this.writeData(value);
      else this.executeInstruction(value);
    }
    if (isData) this.moveCursor(state.increment);
    if (!isRewrite || this.isCursorShown()) this.part.publishOutputs();
  }

  getOutputs(): ControllerOutputs {
    const { index, isCgramSelected, isTwoLine, shift, isDisplayOn, isUnderlineOn, isBlinkOn } = this.state;
    const { columnCount, rowCount } = LCD_PANELS[this.part.props.size].cells;
    const lineLength = isTwoLine ? LINE_LENGTH : DDRAM_SIZE;
    const lines: string[] = [];
    let cursorIndex = -1;
    for (let row = 0; row < rowCount; row++) {
      let line = '';
      for (let column = 0; column < columnCount; column++) {
        // Rows 2 and 3 continue rows 0 and 1. In one-line mode, the odd rows lie beyond the RAM.
        const cellIndex = (row % 2) * lineLength + (((row >> 1) * columnCount + column + shift) % lineLength);
        if (cellIndex === index && !isCgramSelected && this.isCursorShown()) cursorIndex = row * columnCount + column;
        line += String.fromCharCode(cellIndex < DDRAM_SIZE ? this.ddram.bytes[cellIndex] : SPACE);
      }
      lines.push(line);
    }
    const glyphRows = Array.from(this.cgram.bytes, (dots) => dots & 0x1f);
    return { lines, isDisplayOn, glyphRows, cursorIndex, isUnderlineOn, isBlinkOn };
  }

  private isCursorShown(): boolean {
    return this.state.isUnderlineOn || this.state.isBlinkOn;
  }

  private getSelectedRam(): ByteBuffer {
    return this.state.isCgramSelected ? this.cgram : this.ddram;
  }

  private writeData(value: number): void {
    const { index, shiftsOnWrite, isCgramSelected, increment } = this.state;
    this.getSelectedRam().writeByte(index, value);
    if (shiftsOnWrite && !isCgramSelected) this.shiftDisplay(increment);
  }

  /** The highest set bit selects the instruction, as in table 6 of the datasheet. */
  private executeInstruction(value: number): void {
    const { state } = this;
    const hasBit = (bit: number): boolean => ((value >> bit) & 1) === 1;
    if (hasBit(7)) {
      this.setDdramAddress(value & 0x7f);
    } else if (hasBit(6)) {
      Object.assign(state, { index: value % CGRAM_SIZE, isCgramSelected: true });
    } else if (hasBit(5)) {
      Object.assign(state, { isEightBit: hasBit(4), isTwoLine: hasBit(3) });
    } else if (hasBit(4)) {
      if (hasBit(3)) this.shiftDisplay(hasBit(2) ? -1 : 1);
      else this.moveCursor(hasBit(2) ? 1 : -1);
    } else if (hasBit(3)) {
      Object.assign(state, { isDisplayOn: hasBit(2), isUnderlineOn: hasBit(1), isBlinkOn: hasBit(0) });
    } else if (hasBit(2)) {
      Object.assign(state, { increment: hasBit(1) ? 1 : -1, shiftsOnWrite: hasBit(0) });
    } else if (value !== 0) {
      this.setDdramAddress(0);
      state.shift = 0;
      if (hasBit(1)) return;
      state.increment = 1;
      this.ddram.getWritableBytes().fill(SPACE);
    }
  }

  private setDdramAddress(address: number): void {
    const { state } = this;
    const isOnSecondLine = state.isTwoLine && address >= SECOND_LINE_ADDRESS;
    state.index = (isOnSecondLine ? address - SECOND_LINE_ADDRESS + LINE_LENGTH : address) % DDRAM_SIZE;
    state.isCgramSelected = false;
  }

  private moveCursor(cellCount: number): void {
    const size = this.getSelectedRam().bytes.length;
    this.state.index = (this.state.index + cellCount + size) % size;
  }

  private shiftDisplay(cellCount: number): void {
    this.state.shift = (this.state.shift + cellCount + DDRAM_SIZE) % DDRAM_SIZE;
  }
}
