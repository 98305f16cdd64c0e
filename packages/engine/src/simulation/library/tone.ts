import { defineCoreLibrary, validatePin } from './arduino-library';

export const TONE_LIBRARY = defineCoreLibrary({
  functions: [
    {
      signature: 'void tone(uint8_t pin, unsigned int frequency, unsigned long duration = 0)',
      costUs: 150,
      isIdempotent: true,
      run(call, board) {
        const pin = call.getNumber(0);
        if (!validatePin(board, pin)) return;
        if (board.tone.startTone(pin, call.getNumber(1), call.getNumber(2))) call.markChanged();
        board.pinUsage.recordModeChange();
        board.pinUsage.recordWrite(pin, true);
      },
    },
    {
      signature: 'void noTone(uint8_t pin)',
      costUs: 6,
      isIdempotent: true,
      run(call, board) {
        const pin = call.getNumber(0);
        if (!validatePin(board, pin)) return;
        if (board.tone.stopTone(pin)) call.markChanged();
        board.pinUsage.recordWrite(pin, false);
      },
    },
  ],
});
