import { watchEdges } from './common/edges';
import { listBits } from './common/pulse-train';
import {
  assignToAll,
  createLoad,
  createPinRow,
  createPullUp,
  definePart,
  type PartBehavior,
  type PartContext,
} from './definition';

/** MIFARE Classic 1K cards, by the key that presents them. */
const CARD_UIDS: Record<string, number[]> = {
  1: [0x01, 0x02, 0x03, 0x04],
  2: [0x11, 0x22, 0x33, 0x44],
  3: [0x55, 0x66, 0x77, 0x88],
  4: [0xaa, 0xbb, 0xcc, 0xdd],
};
/** The time that a hand takes to move a card out of the field. */
const REMOVAL_US = 500_000;
const Register = {
  Command: 0x01,
  ComIrq: 0x04,
  DivIrq: 0x05,
  FifoData: 0x09,
  FifoLevel: 0x0a,
  BitFraming: 0x0d,
  TxControl: 0x14,
  CrcHigh: 0x21,
  CrcLow: 0x22,
  Version: 0x37,
};
const REGISTER_COUNT = 64;
const VERSION = 0x92;
const Command = { CalcCrc: 0x03, Transceive: 0x0c, SoftReset: 0x0f };
const Irq = { Timer: 0x01, Crc: 0x04, Received: 0x20 };
const CardCommand = { Request: 0x26, WakeUp: 0x52, Select: 0x93, Halt: 0x50 };
const CARD_ATQA = [0x04, 0x00];
const CARD_SAK = 0x08;
const Level = { High: 1, Driven: 2 };

type Context = PartContext<unknown, { card: string }>;

/** The CRC_A of ISO/IEC 14443-3, with its low byte first. */
function computeCrc(bytes: number[]): number[] {
  const crc = listBits(bytes, 'lsbFirst').reduce((sum, bit) => (sum >> 1) ^ ((sum ^ bit) & 1 ? 0x8408 : 0), 0x6363);
  return [crc & 0xff, crc >> 8];
}

/** The card in the field. `exchangeFrame` returns its response, which is empty if it stays silent. */
function createCard(part: Context): { exchangeFrame(frame: number[]): number[]; handleInputs(): void } {
  const state = part.createState({ key: '', phase: 'idle' as 'idle' | 'ready' | 'active' | 'halted' });
  const removalTimer = part.createTimer(() => (state.key = ''));
  return {
    handleInputs() {
      const { card } = part.getInputs();
      if (card === '') return removalTimer.schedule(part.getTimeUs() + REMOVAL_US);
      removalTimer.cancel();
      Object.assign(state, { key: card, phase: 'idle' });
    },
    exchangeFrame([command, ...parameters]) {
      const { key, phase } = state;
      if (key === '' || (phase === 'halted' && command !== CardCommand.WakeUp)) return [];
      const uid = CARD_UIDS[key];
      const isRequest = command === CardCommand.Request || command === CardCommand.WakeUp;
      if (isRequest && (phase === 'idle' || phase === 'halted')) {
        state.phase = 'ready';
        return [...CARD_ATQA];
      }
      if (phase === 'ready' && command === CardCommand.Select) {
        if (parameters.length === 1) return [...uid, uid.reduce((checksum, value) => checksum ^ value)];
        state.phase = uid.every((value, index) => value === parameters[index + 1]) ? 'active' : 'idle';
        return state.phase === 'active' ? [CARD_SAK, ...computeCrc([CARD_SAK])] : [];
      }
      state.phase = phase === 'active' && command === CardCommand.Halt ? 'halted' : 'idle';
      return [];
    },
  };
}

function createReader(part: Context): PartBehavior {
  const { exchangeFrame, handleInputs } = createCard(part);
  const registers = part.createBuffer(REGISTER_COUNT);
  const state = part.createState({ fifo: [] as number[] });
  const port = part.createState({ shiftRegister: 0, bitCount: 0, writeAddress: null as number | null });

  function readRegister(address: number): number {
    if (address === Register.FifoData) return state.fifo.shift() ?? 0;
    if (address === Register.FifoLevel) return state.fifo.length;
    return address === Register.Version ? VERSION : registers.bytes[address];
  }

  function writeRegister(address: number, value: number): void {
    const hasTopBit = value >= 0x80;
    const previousValue = registers.bytes[address];
    const isIrq = address === Register.ComIrq || address === Register.DivIrq;
    // The top bit of a request register selects whether the other bits set or clear their flags.
    registers.writeByte(address, !isIrq ? value : hasTopBit ? previousValue | (value & 0x7f) : previousValue & ~value);
    const command = registers.bytes[Register.Command] & 0x0f;
    if (address === Register.FifoData && state.fifo.length < REGISTER_COUNT) state.fifo.push(value);
    if (address === Register.FifoLevel && hasTopBit) state.fifo = [];
    if (address === Register.Command && command === Command.SoftReset) registers.getWritableBytes().fill(0);
    if (address === Register.Command && command === Command.CalcCrc) {
      const [low, high] = computeCrc(state.fifo.splice(0));
      registers.writeByte(Register.CrcLow, low);
      registers.writeByte(Register.CrcHigh, high);
      writeRegister(Register.DivIrq, 0x80 | Irq.Crc);
    }
    if (address === Register.BitFraming && hasTopBit && command === Command.Transceive) {
      const isAntennaOn = (registers.bytes[Register.TxControl] & 0x03) !== 0;
      state.fifo = isAntennaOn ? exchangeFrame(state.fifo) : [];
      writeRegister(Register.ComIrq, 0x80 | (state.fifo.length > 0 ? Irq.Received : Irq.Timer));
    }
  }

  /** Returns the byte that `miso` sends next. */
  function receiveByte(value: number): number {
    const address = (value >> 1) % REGISTER_COUNT;
    if (port.writeAddress !== null) writeRegister(port.writeAddress, value);
    else if (value & 0x80) return readRegister(address);
    else port.writeAddress = address;
    return 0;
  }

  const [select, reset, data] = ['ss', 'rst', 'mosi'].map((name) => part.getPin(name));
  const isSelected = (): boolean => select.isLow() && !reset.isLow();
  part.watchPins(['ss', 'rst'], () => {
    if (reset.isLow()) writeRegister(Register.Command, Command.SoftReset);
    if (!isSelected()) Object.assign(port, { shiftRegister: 0, bitCount: 0, writeAddress: null });
    updateOutput();
  });
  function updateOutput(): void {
    part.setLevels(isSelected() ? Level.Driven | (port.shiftRegister >> 7) : 0);
  }
  watchEdges(part, 'sck', (isHigh) => {
    if (!isHigh || !isSelected()) return updateOutput();
    port.shiftRegister = ((port.shiftRegister << 1) | Number(data.isHigh())) & 0xff;
    port.bitCount = (port.bitCount + 1) % 8;
    if (port.bitCount === 0) port.shiftRegister = receiveByte(port.shiftRegister);
  });
  return { handleInputs };
}

/** An RC522 module with four cards. */
export const RFID_READER = definePart({
  idPrefix: 'rfid',
  category: 'inputs',
  requiresC: true,
  searchTerms: ['MFRC522', 'RC522', 'RFID', 'NFC', 'SPI'],
  geometry: {
    width: 110,
    height: 180,
    body: { x: 0, y: 0, width: 110, height: 162 },
    pins: {
      ...createPinRow(20, 170, { ...assignToAll(['ss', 'sck', 'mosi'], 'digitalInput'), miso: 'digitalOutput' }),
      ...createPinRow(70, 170, { gnd: 'ground', rst: 'digitalInput', vcc: 'supply' }),
    },
  },
  optionalPins: ['rst'],
  enablePins: { rst: { level: 1, cause: 'heldInReset' } },
  inputs: { card: { kind: 'key', keys: Object.keys(CARD_UIDS), defaultValue: '' } },
  elements: [
    createLoad(20, { maxVoltage: 3.6 }),
    createPullUp('rst', 10_000),
    {
      kind: 'output',
      fromPin: 'vcc',
      toPin: 'miso',
      levelMask: Level.Driven | Level.High,
      getVoltage: ({ levels, supplyVoltage }) => (levels & Level.Driven ? (levels & Level.High) * supplyVoltage : null),
    },
  ],
  connections: { vcc: { to: 'lowSupply' }, mosi: { to: 'mosi' }, miso: { to: 'miso' }, sck: { to: 'sck' } },
  createBehavior: createReader,
});
