import { defineCoreLibrary } from './arduino-library';

export const STREAM_LIBRARY = defineCoreLibrary({
  source: String.raw`
enum LookaheadMode { SKIP_ALL, SKIP_NONE, SKIP_WHITESPACE };

class Stream : public Print {
 public:
  virtual int available() = 0;
  virtual int read() = 0;
  virtual int peek() = 0;
  void setTimeout(unsigned long ms) { _timeout = ms; }
  unsigned long getTimeout() { return _timeout; }

  long parseInt(LookaheadMode lookahead = SKIP_ALL, char ignore = 1) { return readDigits(lookahead, ignore, NULL); }
  float parseFloat(LookaheadMode lookahead = SKIP_ALL, char ignore = 1) {
    float scale = 1;
    long digits = readDigits(lookahead, ignore, &scale);
    return digits * scale;
  }

  size_t readBytes(char *buffer, size_t length) { return fillBuffer(buffer, length, -1); }
  size_t readBytes(uint8_t *buffer, size_t length) { return fillBuffer((char *)buffer, length, -1); }
  size_t readBytesUntil(char terminator, char *buffer, size_t length) { return fillBuffer(buffer, length, terminator); }
  size_t readBytesUntil(char terminator, uint8_t *buffer, size_t length) {
    return fillBuffer((char *)buffer, length, terminator);
  }

  String readString() { return readStringUntil(-1); }
  String readStringUntil(char terminator) {
    String text;
    for (int value = timedRead(); value >= 0 && value != terminator; value = timedRead()) text += (char)value;
    return text;
  }

  bool find(const char *target) { return findUntil(target, strlen(target), NULL, 0); }
  bool find(const char *target, size_t length) { return findUntil(target, length, NULL, 0); }
  bool find(char target) { return findUntil(&target, 1, NULL, 0); }
  bool findUntil(const char *target, const char *terminator) {
    return findUntil(target, strlen(target), terminator, strlen(terminator));
  }
  bool findUntil(const char *target, size_t targetLength, const char *terminator, size_t terminatorLength) {
    size_t targetCount = 0, terminatorCount = 0;
    while (targetCount < targetLength) {
      int value = terminatorLength > 0 && terminatorCount == terminatorLength ? -1 : timedRead();
      if (value < 0) return false;
      targetCount = extendMatch(target, targetCount, value);
      if (terminatorLength > 0) terminatorCount = extendMatch(terminator, terminatorCount, value);
    }
    return true;
  }

 protected:
  unsigned long _timeout = 1000;
  unsigned long _startMillis;

  // Returns -1 if no byte comes within the timeout.
  virtual int timedPeek() {
    _startMillis = millis();
    while (peek() < 0 && millis() - _startMillis < _timeout) {}
    return peek();
  }
  int timedRead() { return timedPeek() < 0 ? -1 : read(); }

 private:
  size_t fillBuffer(char *buffer, size_t length, int terminator) {
    size_t count = 0;
    while (count < length) {
      int value = timedRead();
      if (value < 0 || value == terminator) break;
      buffer[count++] = value;
    }
    return count;
  }

  // With a scale, one decimal point is accepted. The core multiplies by 0.1 for each decimal, which adds rounding errors.
  long readDigits(LookaheadMode lookahead, char ignore, float *scale) {
    int value = timedPeek();
    for (; !isdigit(value) && value != '-' && !(scale && value == '.'); value = timedPeek()) {
      bool isWhitespace = value == ' ' || value == '\t' || value == '\r' || value == '\n';
      if (value < 0 || lookahead == SKIP_NONE || (lookahead == SKIP_WHITESPACE && !isWhitespace)) return 0;
      read();
    }
    bool isNegative = value == '-', isFraction = false;
    long digits = 0;
    do {
      if (value == '.' && value != ignore) {
        isFraction = true;
      } else if (isdigit(value) && value != ignore) {
        digits = digits * 10 + (value - '0');
        if (isFraction) *scale *= 0.1;
      }
      read();
      value = timedPeek();
    } while (isdigit(value) || value == ignore || (scale && value == '.' && !isFraction));
    return isNegative ? -digits : digits;
  }

  // Returns the length of the longest prefix of pattern that ends the input, after count matched bytes and character.
  static size_t extendMatch(const char *pattern, size_t count, char character) {
    for (size_t start = 0; start <= count; start++) {
      size_t length = count - start;
      if (pattern[length] == character && memcmp(pattern, pattern + start, length) == 0) return length + 1;
    }
    return 0;
  }
};`,
});
