import type { NativeCall } from '../c';
import { listNumberedNames } from '../parts/definition';
import type { ArduinoLibrary } from '../simulation/library/arduino-library';
import type { DeviceUse } from '../simulation/monitors/device-monitor';
import { assignPins, defineDeviceDeclaration, readArrayArgument } from './support/device-declaration';

const ROW_NAMES = listNumberedNames('r', 1, 4);
const COLUMN_NAMES = listNumberedNames('c', 1, 4);
/** The keys that identify each row and column of the part. A telephone keypad lacks the last column. */
const LINE_KEYS = ['123', '456', '789', '*0#', '147', '258', '369', 'ABC'];

/** A keymap may be mirrored or transposed to suit the wiring, so its keys identify the pins, where they can. */
function findKeypadPins(call: NativeCall): DeviceUse['pins'] {
  const rowPins = readArrayArgument(call, 1);
  const columnPins = readArrayArgument(call, 3);
  const keyCount = Math.min(rowPins.length * columnPins.length, call.memory.getCapacity(call.getNumber(0)));
  const keys = Array.from(call.memory.readBytes(call.getNumber(0), keyCount), (code, index) => ({
    label: String.fromCharCode(code),
    pins: [rowPins[Math.floor(index / columnPins.length)], columnPins[index % columnPins.length]],
  }));
  const linePins = LINE_KEYS.map((labels) =>
    [...rowPins, ...columnPins].find((pin) =>
      [...labels].every((label) => keys.some((key) => key.label === label && key.pins.includes(pin))),
    ),
  );
  return linePins.slice(0, -1).includes(undefined)
    ? { ...assignPins(ROW_NAMES, rowPins), ...assignPins(COLUMN_NAMES, columnPins) }
    : assignPins(
        [...ROW_NAMES, ...COLUMN_NAMES],
        linePins.filter((pin) => pin !== undefined),
      );
}

export const KEYPAD_LIBRARY: ArduinoLibrary = {
  headers: ['Keypad.h', 'Key.h'],
  functions: [
    defineDeviceDeclaration(
      'void __declareKeypad(const char *keymap, const byte *rowPins, byte rowCount, const byte *columnPins, byte columnCount)',
      (call) => {
        const pins = findKeypadPins(call);
        const columnPins = COLUMN_NAMES.flatMap((name) => pins[name] ?? []);
        return {
          partTypes: ['keypad'],
          pins,
          classifyWiring: (wiredPins) =>
            columnPins.every((pin) => ROW_NAMES.some((name) => wiredPins[name] === pin)) ? 'keypadSwapped' : 'pin',
        };
      },
    ),
  ],
  source: String.raw`
#define OPEN LOW
#define CLOSED HIGH
#define LIST_MAX 10
#define MAPSIZE 10
#define makeKeymap(keys) ((char *)keys)

typedef char KeypadEvent;
typedef unsigned int uint;
typedef unsigned long ulong;
enum KeyState { IDLE, PRESSED, HOLD, RELEASED };
const char NO_KEY = '\0';

struct Key {
  char kchar = NO_KEY;
  int kcode = -1;
  KeyState kstate = IDLE;
  bool stateChanged = false;
};

class Keypad {
 public:
  // By row, the columns whose key is down.
  uint bitMap[MAPSIZE];
  // The keys that are down or have just been released.
  Key key[LIST_MAX];
  unsigned long holdTimer = 0;

  Keypad(const char *keymap, const byte *rowPins, const byte *columnPins, byte rowCount, byte columnCount)
      : labels(keymap), rows(rowPins), columns(columnPins), height(rowCount), width(columnCount) {
    __declareKeypad(keymap, rowPins, rowCount, columnPins, columnCount);
  }
  void begin(const char *keymap) { labels = keymap; }
  void setDebounceTime(uint ms) { debounceMs = max(ms, 1); }
  void setHoldTime(uint ms) { holdMs = ms; }
  void addEventListener(void (*handler)(char)) { listener = handler; }

  char getKey() { return pollKeys(1) && key[0].stateChanged && key[0].kstate == PRESSED ? key[0].kchar : NO_KEY; }
  bool getKeys() { return pollKeys(LIST_MAX); }
  char waitForKey() {
    for (;;) {
      char label = getKey();
      if (label != NO_KEY) return label;
    }
  }
  KeyState getState() { return key[0].kstate; }
  bool keyStateChanged() { return key[0].stateChanged; }
  bool isPressed(char label) {
    int index = findInList(label);
    return index >= 0 && key[index].kstate == PRESSED && key[index].stateChanged;
  }
  int findInList(char label) {
    for (byte index = 0; index < LIST_MAX; index++) if (key[index].kchar == label) return index;
    return -1;
  }
  int findInList(int code) {
    for (byte index = 0; index < LIST_MAX; index++) if (key[index].kcode == code) return index;
    return -1;
  }
  byte numKeys() { return LIST_MAX; }

 private:
  const char *labels;
  const byte *rows, *columns;
  byte height, width;
  // The entries of key from this index on are unused.
  byte entryCount = 0;
  uint debounceMs = 10, holdMs = 500;
  unsigned long scanMs = 0;
  void (*listener)(char) = NULL;

  // The listener is notified of the first reportedCount entries. Returns whether an entry has changed.
  bool pollKeys(byte reportedCount) {
    if (millis() - scanMs <= debounceMs) return false;
    for (byte index = 0; index < entryCount; index++) if (key[index].kstate == IDLE) key[index] = Key();
    while (entryCount > 0 && key[entryCount - 1].kcode < 0) entryCount--;
    scanMatrix();
    bool hasChange = false;
    for (byte index = 0; index < entryCount; index++) {
      Key &entry = key[index];
      if (entry.kcode < 0) continue;
      KeyState state = getNextState(entry.kstate, bitRead(bitMap[entry.kcode / width], entry.kcode % width));
      entry.stateChanged = state != entry.kstate;
      if (!entry.stateChanged) continue;
      hasChange = true;
      entry.kstate = state;
      if (listener && index < reportedCount) listener(entry.kchar);
      if (state == PRESSED) holdTimer = millis();
    }
    scanMs = millis();
    return hasChange;
  }

  KeyState getNextState(KeyState state, bool isDown) {
    if (state == RELEASED) return IDLE;
    if (state == IDLE) return PRESSED;
    if (state == PRESSED && millis() - holdTimer > holdMs) return HOLD;
    return isDown ? state : RELEASED;
  }

  void scanMatrix() {
    for (byte row = 0; row < height; row++) {
      pinMode(rows[row], INPUT_PULLUP);
      bitMap[row] = 0;
    }
    for (byte column = 0; column < width; column++) {
      pinMode(columns[column], OUTPUT);
      digitalWrite(columns[column], LOW);
      for (byte row = 0; row < height; row++) if (!digitalRead(rows[row])) bitSet(bitMap[row], column);
      digitalWrite(columns[column], HIGH);
      pinMode(columns[column], INPUT);
    }
    for (byte row = 0; row < height; row++) {
      for (byte column = 0; column < width && bitMap[row] >> column; column++) if (bitRead(bitMap[row], column)) addKey(row, column);
    }
  }

  void addKey(byte row, byte column) {
    int code = row * width + column, freeIndex = findInList(-1);
    if (freeIndex < 0 || findInList(code) >= 0) return;
    key[freeIndex].kcode = code;
    key[freeIndex].kchar = labels[code];
    if (freeIndex >= entryCount) entryCount = freeIndex + 1;
  }
};`,
};
