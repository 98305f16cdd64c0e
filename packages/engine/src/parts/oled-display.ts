import { connectI2cTarget, I2C_ELEMENTS } from './common/i2c-target';
import { createLoad, createPinRow, definePart, type ByteBuffer, type PartContext, type Timer } from './definition';

const COLUMN_COUNT = 128;
const ROW_COUNT = 64;

const PAGE_COUNT = ROW_COUNT / 8;
const FRAME_US = 10_000;
const HEX_BYTES = Array.from({ length: 256 }, (_, value) => value.toString(16).padStart(2, '0'));
/** Moves bit N of a byte to bit 4N. */
const SPREAD_BYTES = Array.from({ length: 256 }, (_, value) => parseInt(value.toString(2), 16));
const PAGE_WORD_COUNT = COLUMN_COUNT / 4;
const DARK_ROW = '0'.repeat(COLUMN_COUNT / 4);
const LIT_ROW = 'f'.repeat(COLUMN_COUNT / 4);
// The bits of a control byte.
const CONTINUATION_BIT = 0x80;
const DATA_BIT = 0x40;
const AddressingMode = { Horizontal: 0, Vertical: 1, Page: 2 };
const SCROLL_FRAME_COUNTS = [5, 64, 128, 256, 3, 4, 25, 2];
const COMMANDS_BY_ARGUMENT_COUNT = [
  [],
  [0x20, 0x23, 0x81, 0x8d, 0xa8, 0xd3, 0xd5, 0xd6, 0xd9, 0xda, 0xdb],
  [0x21, 0x22, 0xa3],
  [],
  [],
  [0x29, 0x2a],
  [0x26, 0x27],
];

/** The values after reset, from section 9 of the datasheet. */
const RESET_STATE = {
  controlByte: null as number | null,
  commandBytes: [] as readonly number[],
  addressingMode: AddressingMode.Page,
  column: 0,
  firstColumn: 0,
  lastColumn: COLUMN_COUNT - 1,
  page: 0,
  firstPage: 0,
  lastPage: PAGE_COUNT - 1,
  contrast: 0x7f,
  startLine: 0,
  offset: 0,
  multiplexRatio: ROW_COUNT,
  isOn: false,
  isChargePumpOn: false,
  isInverted: false,
  isAllLit: false,
  isSegmentRemapped: false,
  isScanRemapped: false,
  areComPinsAlternating: true,
  /** The last scroll setup command with its arguments. */
  scrollSetup: [0x26, 0, 0, 0, 0, 0] as readonly number[],
  scrolledRowCount: 0,
};

/** Returns a word for each four columns of a page. Its nibble N holds their pixels in row N of the page. */
function transposeColumns(bytes: Uint8Array): number[] {
  const words = new Array<number>(bytes.length / 4);
  for (let index = 0, count = bytes.length; index < count; index += 4) {
    words[index >> 2] =
      (SPREAD_BYTES[bytes[index]] << 3) |
      (SPREAD_BYTES[bytes[index + 1]] << 2) |
      (SPREAD_BYTES[bytes[index + 2]] << 1) |
      SPREAD_BYTES[bytes[index + 3]];
  }
  return words;
}

class Ssd1306 {
  /** By page, then by column as the viewer sees it. */
  private readonly ram: ByteBuffer;
  private readonly state: typeof RESET_STATE;
  private readonly scrollTimer: Timer;

  constructor(private readonly part: PartContext) {
    this.ram = part.createBuffer(PAGE_COUNT * COLUMN_COUNT);
    this.state = part.createState({ ...RESET_STATE });
    this.scrollTimer = part.createTimer((dueUs) => this.scrollDisplay(dueUs));
  }

  startTransfer(): void {
    this.state.controlByte = null;
  }

  writeByte(value: number): void {
    const { state } = this;
    const { controlByte } = state;
    if (controlByte === null) {
      state.controlByte = value;
      return;
    }
    if (controlByte & CONTINUATION_BIT) state.controlByte = null;
    if (controlByte & DATA_BIT) this.writeData(value);
    else this.writeCommand(value);
  }

  readStatus(): number {
    return this.state.isOn ? 0 : 0x40;
  }

  getOutputs(): { rows: string[]; brightness: number } {
    const words = transposeColumns(this.ram.bytes);
    const rows = Array.from({ length: ROW_COUNT }, (_, row) => this.renderRow(row, words));
    return { rows, brightness: (this.state.contrast + 1) / 256 };
  }

  private writeData(value: number): void {
    const { state } = this;
    const column = state.isSegmentRemapped ? state.column : COLUMN_COUNT - 1 - state.column;
    const index = state.page * COLUMN_COUNT + column;
    if (this.ram.bytes[index] !== value) {
      this.ram.writeByte(index, value);
      this.part.publishOutputs();
    }
    if (state.addressingMode === AddressingMode.Vertical) {
      if (this.advancePage()) this.advanceColumn();
    } else if (this.advanceColumn() && state.addressingMode === AddressingMode.Horizontal) {
      this.advancePage();
    }
  }

  /** Returns whether the pointer wrapped, as does `advancePage`. */
  private advanceColumn(): boolean {
    const { state } = this;
    const isLast = state.column === state.lastColumn;
    state.column = isLast ? state.firstColumn : (state.column + 1) % COLUMN_COUNT;
    return isLast;
  }

  private advancePage(): boolean {
    const { state } = this;
    const isLast = state.page === state.lastPage;
    state.page = isLast ? state.firstPage : (state.page + 1) % PAGE_COUNT;
    return isLast;
  }

  private writeCommand(value: number): void {
    const bytes = [...this.state.commandBytes, value];
    const isComplete = bytes.length > COMMANDS_BY_ARGUMENT_COUNT.findIndex((commands) => commands.includes(bytes[0]));
    this.state.commandBytes = isComplete ? [] : bytes;
    if (!isComplete) return;
    Object.assign(this.state, this.decodeCommand(bytes));
    if (bytes[0] === 0x2e) this.scrollTimer.cancel();
    if (bytes[0] === 0x2f) this.scheduleScroll(this.part.getTimeUs());
    this.part.publishOutputs();
  }

  private decodeCommand(bytes: number[]): Partial<typeof RESET_STATE> {
    const [command, first, second] = bytes;
    const isOdd = (command & 1) === 1;
    if (command < 0x10) return { column: (this.state.column & 0x70) | command };
    if (command < 0x20) return { column: (this.state.column & 0x0f) | ((command & 0x07) << 4) };
    if (command === 0x20) return { addressingMode: first & 0x03 };
    if (command === 0x21) return { column: first & 0x7f, firstColumn: first & 0x7f, lastColumn: second & 0x7f };
    if (command === 0x22) return { page: first & 0x07, firstPage: first & 0x07, lastPage: second & 0x07 };
    if (bytes.length > 5) return { scrollSetup: bytes };
    if (command === 0x2e) return { scrolledRowCount: 0 };
    if (command >= 0x40 && command < 0x80) return { startLine: command & 0x3f };
    if (command === 0x81) return { contrast: first };
    if (command === 0x8d) return { isChargePumpOn: (first & 0x04) !== 0 };
    if (command === 0xa0 || command === 0xa1) return { isSegmentRemapped: isOdd };
    if (command === 0xa4 || command === 0xa5) return { isAllLit: isOdd };
    if (command === 0xa6 || command === 0xa7) return { isInverted: isOdd };
    if (command === 0xa8) return { multiplexRatio: (first & 0x3f) + 1 };
    if (command === 0xae || command === 0xaf) return { isOn: isOdd };
    if (command >= 0xb0 && command < 0xb8) return { page: command & 0x07 };
    if (command >= 0xc0 && command < 0xd0) return { isScanRemapped: command >= 0xc8 };
    if (command === 0xd3) return { offset: first & 0x3f };
    return command === 0xda ? { areComPinsAlternating: (first & 0x10) !== 0 } : {};
  }

  private scheduleScroll(timeUs: number): void {
    this.scrollTimer.schedule(timeUs + FRAME_US * SCROLL_FRAME_COUNTS[this.state.scrollSetup[3] & 0x07]);
  }

  /** Horizontal scrolling rotates the RAM itself. */
  private scrollDisplay(dueUs: number): void {
    const { state } = this;
    const [command, , firstPage, , lastPage, rowStep] = state.scrollSetup;
    const isRightward = (command === 0x26 || command === 0x29) === state.isSegmentRemapped;
    const splitColumn = isRightward ? COLUMN_COUNT - 1 : 1;
    for (let page = firstPage & 0x07; page <= (lastPage & 0x07); page++) {
      const columns = this.ram.getWritableBytes().subarray(page * COLUMN_COUNT, (page + 1) * COLUMN_COUNT);
      const wrappedColumns = columns.slice(0, splitColumn);
      columns.copyWithin(0, splitColumn).set(wrappedColumns, COLUMN_COUNT - splitColumn);
    }
    if (command >= 0x29) state.scrolledRowCount = (state.scrolledRowCount + rowStep) % ROW_COUNT;
    this.scheduleScroll(dueUs);
    this.part.publishOutputs();
  }

  /** The module's glass is mounted upside down, and its rows alternate between the two halves of the COM pins. */
  private renderRow(viewerRow: number, words: readonly number[]): string {
    const { state } = this;
    const panelRow = ROW_COUNT - 1 - viewerRow;
    const scanIndex = state.areComPinsAlternating ? panelRow : (panelRow >> 1) + (panelRow & 1) * (ROW_COUNT / 2);
    const directedIndex = state.isScanRemapped ? ROW_COUNT + state.multiplexRatio - 1 - scanIndex : scanIndex;
    const displayRow = (directedIndex + state.offset) % ROW_COUNT;
    if (!state.isOn || !state.isChargePumpOn || displayRow >= state.multiplexRatio) return DARK_ROW;
    if (state.isAllLit) return LIT_ROW;
    const ramRow = (displayRow + state.startLine + state.scrolledRowCount) % ROW_COUNT;
    const shift = 4 * (ramRow & 7);
    const inversion = state.isInverted ? 0xff : 0;
    let text = '';
    for (let index = (ramRow >> 3) * PAGE_WORD_COUNT, end = index + PAGE_WORD_COUNT; index < end; index += 2) {
      text += HEX_BYTES[((((words[index] >> shift) & 0x0f) << 4) | ((words[index + 1] >> shift) & 0x0f)) ^ inversion];
    }
    return text;
  }
}

/** An SSD1306 module with its I2C interface. */
export const OLED_DISPLAY = definePart({
  idPrefix: 'oled',
  category: 'displays',
  searchTerms: ['SSD1306', '128x64', 'I2C'],
  props: { address: { kind: 'choice', format: 'hex', choices: [0x3c, 0x3d] } },
  geometry: {
    width: 110,
    height: 120,
    body: { x: 0, y: 18, width: 110, height: 102 },
    pins: createPinRow(40, 10, { gnd: 'ground', vcc: 'supply', scl: 'i2cClock', sda: 'i2cData' }),
    anchors: {
      screen: {
        x: 7,
        y: 46,
        width: 96,
        height: 48,
        pitchX: 0.75,
        pitchY: 0.75,
        columnCount: COLUMN_COUNT,
        rowCount: ROW_COUNT,
      },
    },
  },
  outputs: { rows: { kind: 'bitmap' }, brightness: { kind: 'number', unit: 'ratio', isDetail: true } },
  elements: [createLoad(10), ...I2C_ELEMENTS],
  createBehavior(part) {
    const controller = new Ssd1306(part);
    connectI2cTarget(part, {
      address: part.props.address,
      startTransfer: () => controller.startTransfer(),
      writeByte: (value) => controller.writeByte(value),
      readByte: () => controller.readStatus(),
    });
    return { getOutputs: () => controller.getOutputs() };
  },
});
