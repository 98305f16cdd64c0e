import { MIN_DATA_BIT_COUNT, TWO_STOP_BITS } from '../board/hardware-serial';
import { blockUntil, defineCoreLibrary } from './arduino-library';
import { DEFAULT_STREAM_TIMEOUT_MS } from './stream-object';

/** With its two 64-byte buffers. */
const HARDWARE_SERIAL_SIZE = 157;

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

export const SERIAL_LIBRARY = defineCoreLibrary({
  macros: {
    ...Object.fromEntries(FRAME_FORMAT_MACROS),
    SERIAL_RX_BUFFER_SIZE: '64',
    SERIAL_TX_BUFFER_SIZE: '64',
    SERIAL_PORT_MONITOR: 'Serial',
    SERIAL_PORT_HARDWARE: 'Serial',
    HAVE_HWSERIAL0: '',
  },
  classes: [
    {
      name: 'HardwareSerial',
      size: HARDWARE_SERIAL_SIZE,
      baseClass: 'Stream',
      members: [
        {
          signature: 'void begin(unsigned long baud, uint8_t format = 6)',
          costUs: 3,
          run: (call, board) => board.hardwareSerial.open(call.getNumber(0), call.getNumber(1)),
        },
        {
          signature: 'void end()',
          run(call, { hardwareSerial }) {
            if (!blockUntil(call, hardwareSerial.transmitEndUs)) hardwareSerial.close();
          },
        },
        { signature: 'operator bool()', isIdempotent: true, run: () => true },
      ],
    },
  ],
  objects: [
    {
      name: 'Serial',
      type: 'HardwareSerial',
      initialBytes: [DEFAULT_STREAM_TIMEOUT_MS & 0xff, DEFAULT_STREAM_TIMEOUT_MS >> 8],
    },
  ],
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
