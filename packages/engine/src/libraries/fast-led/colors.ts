import { COLOR_ENUMERATORS } from './color-names';

const PALETTES = {
  Cloud: 'FF 8B 8B 8B 8B 8B 8B 8B FF 8B 87CEEB 87CEEB ADD8E6 FFFFFF ADD8E6 87CEEB',
  Forest: '6400 6400 556B2F 6400 8000 228B22 6B8E23 8000 2E8B57 66CDAA 32CD32 9ACD32 90EE90 7CFC00 66CDAA 228B22',
  Heat: '0 330000 660000 990000 CC0000 FF0000 FF3300 FF6600 FF9900 FFCC00 FFFF00 FFFF33 FFFF66 FFFF99 FFFFCC FFFFFF',
  Lava: '0 800000 0 800000 8B0000 8B0000 800000 8B0000 8B0000 8B0000 FF0000 FFA500 FFFFFF FFA500 FF0000 8B0000',
  Ocean: '191970 8B 191970 80 8B CD 2E8B57 8080 5F9EA0 FF 8B8B 6495ED 7FFFD4 2E8B57 FFFF 87CEFA',
  Party: '5500AB 84007C B5004B E5001B E81700 B84700 AB7700 ABAB00 AB5500 DD2200 F2000E C2003E 8F0071 5F00A1 2F00D0 7F9',
  Rainbow: 'FF0000 D52A00 AB5500 AB7F00 ABAB00 56D500 FF00 D52A AB55 56AA FF 2A00D5 5500AB 7F0081 AB0055 D5002B',
  RainbowStripe: 'FF0000 0 AB5500 0 ABAB00 0 FF00 0 AB55 0 FF 0 5500AB 0 AB0055 0',
};

const PALETTE_DEFINITIONS = Object.entries(PALETTES).map(
  ([name, codes]) => `const TProgmemRGBPalette16 ${name}Colors_p PROGMEM = {0x${codes.replaceAll(' ', ', 0x')}};`,
);

/** FastLED's colour types, and its functions on arrays of them. */
export const COLORS_SOURCE = `
enum HSVHue { HUE_RED = 0, HUE_ORANGE = 32, HUE_YELLOW = 64, HUE_GREEN = 96, HUE_AQUA = 128, HUE_BLUE = 160, HUE_PURPLE = 192, HUE_PINK = 224 };

struct CHSV {
  union { uint8_t h; uint8_t hue; };
  union { uint8_t s; uint8_t sat; uint8_t saturation; };
  union { uint8_t v; uint8_t val; uint8_t value; };
  CHSV() : CHSV(0, 0, 0) {}
  CHSV(uint8_t newHue, uint8_t newSaturation, uint8_t newValue) {
    h = newHue;
    s = newSaturation;
    v = newValue;
  }
};

struct CRGB {
  enum HTMLColorCode : uint32_t {${COLOR_ENUMERATORS}};
  union { uint8_t r; uint8_t red; };
  union { uint8_t g; uint8_t green; };
  union { uint8_t b; uint8_t blue; };

  CRGB() { setRGB(0, 0, 0); }
  CRGB(uint8_t newRed, uint8_t newGreen, uint8_t newBlue) { setRGB(newRed, newGreen, newBlue); }
  CRGB(uint32_t code) { setColorCode(code); }
  CRGB(const CHSV &color) { setHSV(color.h, color.s, color.v); }
  CRGB &setRGB(uint8_t newRed, uint8_t newGreen, uint8_t newBlue) {
    r = newRed;
    g = newGreen;
    b = newBlue;
    return *this;
  }
  CRGB &setColorCode(uint32_t code) { return setRGB(code >> 16, code >> 8, code); }
  CRGB &setHSV(uint8_t hue, uint8_t saturation, uint8_t value) { return setColorCode(__convertRainbowHsv(hue, saturation, value)); }
  CRGB &setHue(uint8_t hue) { return setHSV(hue, 255, 255); }

  CRGB &nscale8(uint8_t scale) { return setRGB(scale8(r, scale), scale8(g, scale), scale8(b, scale)); }
  CRGB &nscale8_video(uint8_t scale) { return setRGB(scale8_video(r, scale), scale8_video(g, scale), scale8_video(b, scale)); }
  CRGB &fadeToBlackBy(uint8_t amount) { return nscale8(255 - amount); }
  CRGB &fadeLightBy(uint8_t amount) { return nscale8_video(255 - amount); }
  uint8_t getAverageLight() const { return scale8(r, 85) + scale8(g, 85) + scale8(b, 85); }
  uint8_t getLuma() const { return scale8(r, 54) + scale8(g, 183) + scale8(b, 18); }

  uint8_t &operator[](uint8_t index) { return index == 0 ? r : index == 1 ? g : b; }
  explicit operator bool() const { return r || g || b; }
  bool operator==(const CRGB &other) const { return r == other.r && g == other.g && b == other.b; }
  bool operator!=(const CRGB &other) const { return !(*this == other); }
  CRGB &operator+=(const CRGB &other) { return setRGB(qadd8(r, other.r), qadd8(g, other.g), qadd8(b, other.b)); }
  CRGB &operator-=(const CRGB &other) { return setRGB(qsub8(r, other.r), qsub8(g, other.g), qsub8(b, other.b)); }
  CRGB &operator|=(const CRGB &other) { return setRGB(max(r, other.r), max(g, other.g), max(b, other.b)); }
  CRGB &operator*=(uint16_t factor) { return setRGB(min(r * factor, 255), min(g * factor, 255), min(b * factor, 255)); }
  CRGB &operator/=(uint8_t divisor) { return setRGB(r / divisor, g / divisor, b / divisor); }
  CRGB &operator%=(uint8_t scale) { return nscale8_video(scale); }
  CRGB operator+(const CRGB &other) const { return CRGB(r, g, b) += other; }
  CRGB operator-(const CRGB &other) const { return CRGB(r, g, b) -= other; }
};

void hsv2rgb_rainbow(const CHSV &source, CRGB &target) { target = source; }
CRGB blend(const CRGB &from, const CRGB &to, fract8 amount) {
  return CRGB(lerp8by8(from.r, to.r, amount), lerp8by8(from.g, to.g, amount), lerp8by8(from.b, to.b, amount));
}
CRGB &nblend(CRGB &color, const CRGB &overlay, fract8 amount) { return color = blend(color, overlay, amount); }
// Black, red, yellow and white in three ramps.
CRGB HeatColor(uint8_t temperature) {
  uint8_t level = scale8_video(temperature, 191), ramp = level << 2;
  return level >= 128 ? CRGB(255, 255, ramp) : level >= 64 ? CRGB(255, ramp, 0) : CRGB(ramp, 0, 0);
}

void fill_solid(CRGB *leds, int count, CRGB color) {
  for (int index = 0; index < count; index++) leds[index] = color;
}
void fill_rainbow(CRGB *leds, int count, uint8_t hue, uint8_t hueStep = 5) {
  for (int index = 0; index < count; index++, hue += hueStep) leds[index].setHSV(hue, 240, 255);
}
void fill_gradient_RGB(CRGB *leds, uint16_t count, CRGB first, CRGB last) {
  for (uint16_t index = 0; index < count; index++) leds[index] = blend(first, last, 255UL * index / max(count - 1, 1));
}
void nscale8(CRGB *leds, uint16_t count, uint8_t scale) {
  for (uint16_t index = 0; index < count; index++) leds[index].nscale8(scale);
}
void fadeToBlackBy(CRGB *leds, uint16_t count, uint8_t amount) { nscale8(leds, count, 255 - amount); }
void fadeLightBy(CRGB *leds, uint16_t count, uint8_t amount) {
  for (uint16_t index = 0; index < count; index++) leds[index].fadeLightBy(amount);
}
// Each pixel gives half of the amount to each of its neighbours.
void blur1d(CRGB *leds, uint16_t count, fract8 amount) {
  CRGB previousShare;
  for (uint16_t index = 0; index < count; index++) {
    CRGB share = leds[index];
    share.nscale8(amount / 2);
    leds[index].fadeToBlackBy(amount) += previousShare;
    if (index > 0) leds[index - 1] += share;
    previousShare = share;
  }
}

typedef uint32_t TProgmemRGBPalette16[16];
typedef uint32_t TProgmemPalette16[16];
enum TBlendType { NOBLEND, LINEARBLEND };
${PALETTE_DEFINITIONS.join('\n')}

// A gradient is a list of stops, each a position and a colour, that ends at position 255.
#define DEFINE_GRADIENT_PALETTE(name) const uint8_t name[] PROGMEM =

struct CRGBPalette16 {
  CRGB entries[16];
  CRGBPalette16() {}
  CRGBPalette16(const uint32_t *codes) {
    for (uint8_t index = 0; index < 16; index++) entries[index].setColorCode(pgm_read_dword(codes + index));
  }
  CRGBPalette16(const uint8_t *gradient) {
    uint8_t stops[8];
    for (uint8_t index = 0; index < 16; index++) {
      while (pgm_read_byte(gradient + 4) < 17 * index) gradient += 4;
      memcpy_P(stops, gradient, 8);
      uint8_t amount = 255U * qsub8(17 * index, stops[0]) / max(stops[4] - stops[0], 1);
      entries[index] = blend(CRGB(stops[1], stops[2], stops[3]), CRGB(stops[5], stops[6], stops[7]), amount);
    }
  }
  CRGBPalette16(CRGB color) { fill_solid(entries, 16, color); }
  CRGBPalette16(CRGB first, CRGB last) { fill_gradient_RGB(entries, 16, first, last); }
  CRGBPalette16(CRGB first, CRGB middle, CRGB last) {
    fill_gradient_RGB(entries, 9, first, middle);
    fill_gradient_RGB(entries + 8, 8, middle, last);
  }
  CRGBPalette16(CRGB first, CRGB second, CRGB third, CRGB last) {
    fill_gradient_RGB(entries, 6, first, second);
    fill_gradient_RGB(entries + 5, 6, second, third);
    fill_gradient_RGB(entries + 10, 6, third, last);
  }
  CRGBPalette16(CRGB c0, CRGB c1, CRGB c2, CRGB c3, CRGB c4, CRGB c5, CRGB c6, CRGB c7, CRGB c8, CRGB c9, CRGB c10, CRGB c11,
                CRGB c12, CRGB c13, CRGB c14, CRGB c15)
      : entries{c0, c1, c2, c3, c4, c5, c6, c7, c8, c9, c10, c11, c12, c13, c14, c15} {}
  operator CRGB *() { return entries; }
  CRGB &operator[](int index) { return entries[index]; }
};

CRGB ColorFromPalette(const CRGBPalette16 &palette, uint8_t position, uint8_t brightness = 255, TBlendType blendType = LINEARBLEND) {
  uint8_t index = position >> 4;
  return blend(palette.entries[index], palette.entries[(index + 1) & 15], blendType == NOBLEND ? 0 : position << 4).nscale8(brightness);
}`;
