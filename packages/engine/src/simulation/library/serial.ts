import { createByteString, type NativeCall } from '../../c';
import type { Board } from '../board/board';
import { MIN_DATA_BIT_COUNT, TWO_STOP_BITS } from '../board/hardware-serial';
import { blockUntil, defineCoreLibrary } from './arduino-library';
import { INTEGER_WRITE_OVERLOADS } from './print';
import { defineReceiveMethods } from './serial-receiver';

const QUEUE_US_PER_BYTE = 7;

// The bits of UCSR0C, whose values the SERIAL_8N1 family names.
const PARITY_BITS = { N: 0x00, E: 0x20, O: 0x30 };

const FRAME_FORMAT_MACROS = [5, 6, 7, 8].flatMap((dataBitCount) =>
  Object.entries(PARITY_BITS).flatMap(([parity, parityBits]) => {
    const bits = ((dataBitCount - MIN_DATA_BIT_COUNT) << 1) | parityBits;
    return [
      [`SERIAL_${dataBitCount}${parity}1`, String(bits)],
      [`SERIAL_${dataBitCount}${parity}2`, String(bits | TWO_STOP_BITS)],
    ];
  }),
);

function queueBytes(call: NativeCall, { hardwareSerial, watchdog }: Board): number {
  const length = call.getNumber(1);
  watchdog.recordPoll();
  if (!call.isResumed && length > 0) {
    hardwareSerial.transmitBytes(createByteString(call.memory.readBytes(call.getNumber(0), length)));
    call.chargeTime(length * QUEUE_US_PER_BYTE);
  }
  blockUntil(call, hardwareSerial.queueEndUs);
  return length;
}

export const SERIAL_LIBRARY = defineCoreLibrary({
  macros: {
    ...Object.fromEntries(FRAME_FORMAT_MACROS),
    SERIAL_RX_BUFFER_SIZE: '64',
    SERIAL_TX_BUFFER_SIZE: '64',
    SERIAL_PORT_MONITOR: 'Serial',
    SERIAL_PORT_HARDWARE: 'Serial',
    HAVE_HWSERIAL0: '',
  },
  functions: [
    {
      signature: 'void __openUart(unsigned long baud, uint8_t format)',
      costUs: 2,
      run: (call, board) => board.hardwareSerial.open(call.getNumber(0), call.getNumber(1)),
    },
    { signature: 'void __closeUart()', run: (_call, board) => board.hardwareSerial.close() },
    { signature: 'void __flushUart()', run: (call, board) => blockUntil(call, board.hardwareSerial.transmitEndUs) },
    { signature: 'size_t __writeUart(const uint8_t *buffer, size_t length)', run: queueBytes },
    {
      signature: 'int __countFreeUartBytes()',
      run(_call, board) {
        board.recordPoll();
        return board.hardwareSerial.freeByteCount;
      },
    },
  ],
  source: `
class HardwareSerial : public Stream {
 public:
  void begin(unsigned long baud, uint8_t format = SERIAL_8N1) { __openUart(baud, format); }
  void end() { __flushUart(); __closeUart(); }
  void flush() override { __flushUart(); }
  int availableForWrite() override { return __countFreeUartBytes(); }
  size_t write(uint8_t value) override { return __writeUart(&value, 1); }
  size_t write(const uint8_t *buffer, size_t length) override { return __writeUart(buffer, length); }
  ${INTEGER_WRITE_OVERLOADS}
  ${defineReceiveMethods('-1')}

 private:
  // The RAM of the core's two ring buffers and its register pointers.
  uint8_t reservedBytes[145];
};

HardwareSerial Serial;`,
  loopHooks: [
    {
      functionName: 'serialEvent',
      isDue(_call, board) {
        board.recordPoll();
        return board.hardwareSerial.receiver.availableCount > 0;
      },
    },
  ],
});
