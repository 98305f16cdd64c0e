import type { NativeCall } from '../c';
import type { Board } from '../simulation/board/board';
import { PIN_COUNT } from '../simulation/core/pins';
import { reportWarning } from '../simulation/core/run-context';
import { type ArduinoLibrary, samplePinVoltage, validatePin } from '../simulation/library/arduino-library';
import { IR_SENDER_SOURCE } from './support/ir-sender';
import { defineDeviceDeclaration } from './support/device-declaration';
import { defineRequiredCall } from './support/required-call';

const TICK_US = 50;

function restartRecorder(call: NativeCall, board: Board): void {
  const pin = call.getNumber(0);
  const feedbackPin = call.getNumber(1);
  if (pin >= 0 && !validatePin(board, pin)) return;
  if (pin >= 0) samplePinVoltage(call, board, pin, 'digital');
  board.pulseRecorder.restart(pin, feedbackPin < PIN_COUNT ? feedbackPin : -1);
}

function readFrame(call: NativeCall, board: Board): number {
  const { frameEndUs, durationsUs } = board.pulseRecorder;
  board.recordPoll();
  if (call.timeUs < frameEndUs) {
    call.markValidUntil(frameEndUs);
    return 0;
  }
  durationsUs.forEach((durationUs, index) => {
    call.memory.writeInteger(call.getNumber(0) + 2 * index, 2, Math.min(Math.round(durationUs / TICK_US), 0xffff));
  });
  return durationsUs.length;
}

/** Has both `IrReceiver` of version 4 and `decode_results` of version 2. It decodes NEC, which the kit's remote sends. */
export const IR_REMOTE_LIBRARY: ArduinoLibrary = {
  headers: ['IRremote.hpp', 'IRremote.h', 'IRremoteInt.h'],
  functions: [
    { signature: 'void __restartPulseRecorder(int pin, uint8_t feedbackPin)', run: restartRecorder },
    { signature: 'uint8_t __readPulseFrame(uint16_t *ticks)', costUs: 0.5, isIdempotent: true, run: readFrame },
    {
      signature: 'void __reportLostIrTimer()',
      isIdempotent: true,
      run: (_call, { context }) => reportWarning(context, 'chip-setup', 'chipSetup.irTimer'),
    },
    defineDeviceDeclaration('void __declareIrReceiver(uint8_t pin)', (call) => ({
      partTypes: ['irReceiver'],
      pins: { out: call.getNumber(0) },
    })),
    defineRequiredCall('__requireIrStart', {
      methodName: 'IRrecv::start',
      callText: 'enableIRIn()',
      position: 'setup',
    }),
    defineRequiredCall('__requireIrBegin', {
      methodName: 'IRrecv::start',
      callText: 'begin(…)',
      position: 'setup',
      libraryObjectName: 'IrReceiver',
    }),
    defineRequiredCall('__requireIrResume', {
      methodName: 'IRrecv::resume',
      callText: 'resume()',
      position: 'afterReading',
      libraryObjectName: 'IrReceiver',
    }),
  ],
  source: `
#define VERSION_IRREMOTE "4.7.1"
#define ENABLE_LED_FEEDBACK true
#define DISABLE_LED_FEEDBACK false
#define USE_DEFAULT_FEEDBACK_LED_PIN 0xFF
#define MICROS_PER_TICK ${TICK_US}
#define USECPERTICK ${TICK_US}
#define STR_HELPER(text) #text
#define STR(text) STR_HELPER(text)
#define REPEAT 0xFFFFFFFF
#define IRDATA_FLAGS_EMPTY 0x00
#define IRDATA_FLAGS_IS_REPEAT 0x01
#define IRDATA_FLAGS_IS_AUTO_REPEAT 0x02
#define IRDATA_FLAGS_PARITY_FAILED 0x04
#define IRDATA_FLAGS_TOGGLE_BIT 0x08
#define IRDATA_FLAGS_WAS_OVERFLOW 0x40
#define IRDATA_FLAGS_IS_MSB_FIRST 0x80
${IR_SENDER_SOURCE}

typedef uint32_t IRRawDataType, IRDecodedRawDataType;

// These are constants, so that a sketch's macro of the same name takes precedence.
const int RAW_BUFFER_LENGTH = 100, RECORD_GAP_MICROS = 8000, MARK_EXCESS_MICROS = 20;

enum decode_type_t {
  UNKNOWN, PULSE_WIDTH, PULSE_DISTANCE, APPLE, DENON, JVC, LG, NEC, NEC2, ONKYO, PANASONIC, KASEIKYO, RC5 = 16, RC6,
  SAMSUNG = 19, SHARP = 22, SONY, BOSEWAVE = 25, LEGO_PF, MAGIQUEST, WHYNTER, SANYO = 40, MITSUBISHI, DISH, AIWA_RC_T501
};

struct IRData {
  decode_type_t protocol;
  uint16_t address, command, extra;
  uint32_t decodedRawData;
  uint16_t numberOfBits;
  uint8_t flags, rawlen;
  uint16_t initialGapTicks;
};

struct decode_results {
  decode_type_t decode_type;
  uint16_t address;
  uint32_t value;
  int bits;
  uint16_t *rawbuf;
  int rawlen;
  bool overflow;
};

const __FlashStringHelper *getProtocolString(decode_type_t protocol) { return protocol == NEC ? F("NEC") : F("UNKNOWN"); }
void printActiveIRProtocols(Print *output) { output->print(F("NEC, ")); }

class IRrecv {
 public:
  IRData decodedIRData;

  IRrecv(uint8_t pin = NO_PIN, uint8_t feedbackLedPin = LED_BUILTIN) : receivePin(pin), feedbackPin(feedbackLedPin) {}
  void begin(uint8_t pin, uint8_t hasFeedback = false, uint8_t feedbackLedPin = USE_DEFAULT_FEEDBACK_LED_PIN) {
    // Version 5 takes the LED's pin before the flag.
    if (hasFeedback > 1 && feedbackLedPin <= 1) return begin(pin, feedbackLedPin, hasFeedback);
    receivePin = pin;
    if (feedbackLedPin > 1 && feedbackLedPin != USE_DEFAULT_FEEDBACK_LED_PIN) feedbackPin = feedbackLedPin;
    start();
    blink13(hasFeedback);
  }
  void setReceivePin(uint8_t pin) { receivePin = pin; }
  void start(uint32_t elapsedUs = 0) {
    __declareIrReceiver(receivePin);
    pinMode(receivePin, INPUT);
    // The real library samples the pin from Timer2, which it takes from PWM and from tone().
    TIMSK2 = 0;
    TCCR2A = _BV(WGM21);
    TCCR2B = _BV(CS21);
    OCR2A = TIMER_TOP;
    setRecording(true);
  }
  void enableIRIn() { start(); }
  void restartTimer(uint32_t elapsedUs = 0) { start(); }
  void restartAfterSend() { start(); }
  void stop() { setRecording(false); }
  void stopTimer() { stop(); }
  void disableIRIn() { stop(); }
  void end() { stop(); }
  void blink13(bool isEnabled) {
    isFeedbackOn = isEnabled;
    if (isEnabled) pinMode(feedbackPin, OUTPUT);
    setRecording(isRecording);
  }
  void resume() {
    if (available()) setRecording(isRecording);
  }

  bool available() { return __readPulseFrame(ticks) > 0; }
  bool isIdle() { return digitalRead(receivePin) == HIGH; }
  IRData *read() { return decode() ? &decodedIRData : NULL; }
  bool decode() {
    if (receivePin == NO_PIN) __requireIrBegin(this);
    else if (!isRecording) __requireIrStart(this);
    uint8_t length = __readPulseFrame(ticks);
    if (length == 0) return false;
    if (OCR2A != TIMER_TOP || TCCR2B != _BV(CS21)) {
      __reportLostIrTimer();
      return false;
    }
    __requireIrResume(this);
    decodedIRData = IRData();
    decodedIRData.rawlen = length;
    decodedIRData.initialGapTicks = ticks[0];
    if (length == 68 && isNear(ticks[1], 9000) && isNear(ticks[2], 4500)) decodeNecBits();
    return true;
  }
  // Version 2 puts the first bit highest.
  bool decode(decode_results *results) {
    if (!decode()) return false;
    const IRData &data = decodedIRData;
    *results = {data.protocol, 0, 0, (int)data.numberOfBits, ticks, data.rawlen, false};
    for (uint8_t bit = 0; bit < 32; bit++) results->value = results->value << 1 | (data.decodedRawData >> bit & 1);
    return true;
  }

  const __FlashStringHelper *getProtocolString() { return ::getProtocolString(decodedIRData.protocol); }
  bool printIRResultShort(Print *output, bool checksGap = true) {
    output->print(F("Protocol="));
    output->print(getProtocolString());
    printField(output, F(" Address=0x"), decodedIRData.address, HEX);
    printField(output, F(", Command=0x"), decodedIRData.command, HEX);
    printField(output, F(", Raw-Data=0x"), decodedIRData.decodedRawData, HEX);
    printField(output, F(", "), decodedIRData.numberOfBits, DEC);
    printField(output, F(" bits, LSB first, Gap="), (uint32_t)ticks[0] * MICROS_PER_TICK, DEC);
    output->print(F("us, "));
    printDuration(output);
    return false;
  }
  void printIRResultMinimal(Print *output) {
    printField(output, F("P="), decodedIRData.protocol, DEC);
    printField(output, F(" A=0x"), decodedIRData.address, HEX);
    printField(output, F(" C=0x"), decodedIRData.command, HEX);
    printField(output, F(" Raw=0x"), decodedIRData.decodedRawData, HEX);
  }
  void printIRSendUsage(Print *output) {
    if (decodedIRData.protocol != NEC) return;
    printField(output, F("Send with: IrSender.sendNEC(0x"), decodedIRData.address, HEX);
    printField(output, F(", 0x"), decodedIRData.command, HEX);
    output->println(F(", <numberOfRepeats>);"));
  }
  void printIRResultRawFormatted(Print *output, bool isInMicroseconds = true) {
    printField(output, F("rawIRTimings["), decodedIRData.rawlen, DEC);
    output->println(F("]:"));
    for (uint8_t index = 0; index < decodedIRData.rawlen; index++) {
      char text[12];
      uint32_t duration = (uint32_t)ticks[index] * (isInMicroseconds ? MICROS_PER_TICK : 1);
      sprintf_P(text, index & 1 ? PSTR(" +%4lu") : index > 0 ? PSTR(",-%4lu") : PSTR(" -%lu"), duration);
      output->print(text);
      if (index == 0 || index % 8 == 2 || index + 1 == decodedIRData.rawlen) output->println();
    }
    printDuration(output);
  }

 private:
  enum { NO_PIN = 255, TIMER_TOP = 99 };
  uint8_t receivePin, feedbackPin;
  bool isRecording = false, isFeedbackOn = false;
  uint16_t ticks[RAW_BUFFER_LENGTH];

  void setRecording(bool isOn) {
    isRecording = isOn;
    __restartPulseRecorder(isOn ? receivePin : -1, isFeedbackOn ? feedbackPin : NO_PIN);
  }
  static bool isNear(uint16_t tickCount, long durationUs) { return abs((long)tickCount * MICROS_PER_TICK - durationUs) <= durationUs / 4; }
  // After the header, the pause that follows each pulse is a bit. A byte and its complement represent eight bits.
  void decodeNecBits() {
    uint32_t bits = 0;
    for (uint8_t index = 66; index >= 4; index -= 2) bits = bits << 1 | (ticks[index] > 1125 / MICROS_PER_TICK);
    decodedIRData.protocol = NEC;
    decodedIRData.numberOfBits = 32;
    decodedIRData.decodedRawData = bits;
    decodedIRData.address = removeComplement(bits);
    decodedIRData.command = removeComplement(bits >> 16);
  }
  static uint16_t removeComplement(uint16_t field) { return (lowByte(field) ^ highByte(field)) == 0xFF ? lowByte(field) : field; }
  static void printField(Print *output, const __FlashStringHelper *label, uint32_t value, int base) {
    output->print(label);
    output->print(value, base);
  }
  void printDuration(Print *output) {
    uint32_t tickCount = 0;
    for (uint8_t index = 1; index < decodedIRData.rawlen; index++) tickCount += ticks[index];
    printField(output, F("Duration="), tickCount * MICROS_PER_TICK, DEC);
    output->println(F("us"));
  }
};

IRrecv IrReceiver;

void setLEDFeedback(bool isEnabled) { IrReceiver.blink13(isEnabled); }
void enableLEDFeedback() { setLEDFeedback(true); }
void disableLEDFeedback() { setLEDFeedback(false); }`,
};
