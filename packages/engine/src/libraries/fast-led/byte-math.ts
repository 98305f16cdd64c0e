/** FastLED's arithmetic on fractions of 256 and 65,536, its waves and its timers. */
export const BYTE_MATH_SOURCE = `
typedef uint8_t fract8;
typedef uint16_t fract16;
typedef uint16_t accum88;

uint8_t scale8(uint8_t value, fract8 scale) { return (uint16_t)value * (scale + 1) >> 8; }
uint8_t scale8_video(uint8_t value, fract8 scale) { return ((uint16_t)value * scale >> 8) + (value && scale); }
uint16_t scale16(uint16_t value, fract16 scale) { return value * (scale + 1UL) >> 16; }
uint8_t qadd8(uint8_t first, uint8_t second) { return min(first + second, 255); }
uint8_t qsub8(uint8_t first, uint8_t second) { return max(first - second, 0); }
uint8_t dim8_raw(uint8_t value) { return scale8(value, value); }
uint8_t dim8_video(uint8_t value) { return scale8_video(value, value); }
uint8_t lerp8by8(uint8_t from, uint8_t to, fract8 amount) { return to > from ? from + scale8(to - from, amount) : from - scale8(from - to, amount); }
uint8_t map8(uint8_t value, uint8_t low, uint8_t high) { return low + scale8(value, high - low); }

int16_t sin16(uint16_t angle) { return __getSineWord(angle); }
int16_t cos16(uint16_t angle) { return sin16(angle + 0x4000); }
uint8_t sin8(uint8_t angle) { return 128 + (sin16((uint16_t)angle << 8) >> 8); }
uint8_t cos8(uint8_t angle) { return sin8(angle + 64); }
uint8_t triwave8(uint8_t angle) { return (angle & 0x80 ? 255 - angle : angle) << 1; }
uint8_t ease8InOutQuad(uint8_t value) { return value & 0x80 ? 255 - 2 * dim8_raw(255 - value) : 2 * dim8_raw(value); }
uint8_t ease8InOutCubic(uint8_t value) { return min(3 * dim8_raw(value) - 2 * scale8(dim8_raw(value), value), 255); }
uint8_t quadwave8(uint8_t angle) { return ease8InOutQuad(triwave8(angle)); }
uint8_t cubicwave8(uint8_t angle) { return ease8InOutCubic(triwave8(angle)); }

// The rate of beat88 is in 256ths of a beat per minute.
uint16_t beat88(accum88 rate, uint32_t startMs = 0) { return (millis() - startMs) * rate * 280 >> 16; }
uint16_t beat16(accum88 bpm, uint32_t startMs = 0) { return beat88(bpm < 256 ? bpm << 8 : bpm, startMs); }
uint8_t beat8(accum88 bpm, uint32_t startMs = 0) { return beat16(bpm, startMs) >> 8; }
uint16_t beatsin88(accum88 rate, uint16_t low = 0, uint16_t high = 65535, uint32_t startMs = 0, uint16_t phase = 0) {
  return low + scale16(sin16(beat88(rate, startMs) + phase) + 32768U, high - low);
}
uint16_t beatsin16(accum88 bpm, uint16_t low = 0, uint16_t high = 65535, uint32_t startMs = 0, uint16_t phase = 0) {
  return beatsin88(bpm < 256 ? bpm << 8 : bpm, low, high, startMs, phase);
}
uint8_t beatsin8(accum88 bpm, uint8_t low = 0, uint8_t high = 255, uint32_t startMs = 0, uint8_t phase = 0) {
  return map8(sin8(beat8(bpm, startMs) + phase), low, high);
}

uint16_t rand16seed = 1337;
uint16_t random16() { return rand16seed = rand16seed * 2053 + 13849; }
uint16_t random16(uint16_t limit) { return (uint32_t)random16() * limit >> 16; }
uint16_t random16(uint16_t low, uint16_t limit) { return low + random16(limit - low); }
uint8_t random8() {
  uint16_t value = random16();
  return value + (value >> 8);
}
uint8_t random8(uint8_t limit) { return (uint16_t)random8() * limit >> 8; }
uint8_t random8(uint8_t low, uint8_t limit) { return low + random8(limit - low); }
void random16_set_seed(uint16_t seed) { rand16seed = seed; }
void random16_add_entropy(uint16_t entropy) { rand16seed += entropy; }

struct __IntervalTimer {
  uint32_t startMs = millis();
  bool restartIfDue(uint32_t intervalMs) {
    if (millis() - startMs < intervalMs) return false;
    startMs = millis();
    return true;
  }
};

#define __EVERY_INTERVAL(line, intervalMs) static __IntervalTimer __timer##line; if (__timer##line.restartIfDue(intervalMs))
#define __EVERY_INTERVAL_AT(line, intervalMs) __EVERY_INTERVAL(line, intervalMs)
#define EVERY_N_MILLISECONDS(count) __EVERY_INTERVAL_AT(__LINE__, count)
#define EVERY_N_MILLIS(count) EVERY_N_MILLISECONDS(count)
#define EVERY_N_SECONDS(count) EVERY_N_MILLISECONDS((count) * 1000UL)
#define EVERY_N_MINUTES(count) EVERY_N_MILLISECONDS((count) * 60000UL)`;
