/** The animation of one text in a range of modules, for MD_Parola. */
export const TEXT_ZONE_SOURCE = `
enum textPosition_t { PA_LEFT, PA_CENTER, PA_RIGHT };
enum zoneEffect_t { PA_FLIP_UD, PA_FLIP_LR };
enum textEffect_t {
  PA_NO_EFFECT, PA_PRINT, PA_SCROLL_UP, PA_SCROLL_DOWN, PA_SCROLL_LEFT, PA_SCROLL_RIGHT, PA_SLICE = 7, PA_MESH, PA_FADE,
  PA_DISSOLVE, PA_BLINDS, PA_RANDOM, PA_WIPE, PA_WIPE_CURSOR, PA_SCAN_HORIZ, PA_SCAN_HORIZX, PA_SCAN_VERT, PA_SCAN_VERTX,
  PA_OPENING, PA_OPENING_CURSOR, PA_CLOSING, PA_CLOSING_CURSOR, PA_SCROLL_UP_LEFT, PA_SCROLL_UP_RIGHT, PA_SCROLL_DOWN_LEFT,
  PA_SCROLL_DOWN_RIGHT, PA_GROW_UP, PA_GROW_DOWN
};

struct __CustomGlyph {
  uint16_t code;
  const uint8_t *glyph;
  __CustomGlyph *next;
};

struct __TextZone {
  enum Phase { ENTERING, PAUSED, LEAVING, FINISHED };
  MD_MAX72XX *matrix;
  const char *text;
  MD_MAX72XX::fontType_t *font;
  __CustomGlyph *customGlyphs;
  uint8_t firstModule, lastModule, alignment, entryEffect, exitEffect, phase, spacing, intensity, flipMask;
  bool isInverted, isSuspended;
  uint16_t entryFrameMs, exitFrameMs, pauseMs;
  int16_t frame, textWidth;
  uint32_t frameStartMs;

  void restart() {
    phase = ENTERING;
    frame = 0;
  }
  // Draws the next frame if it is due. Returns whether the animation has finished.
  bool animate() {
    if (phase == FINISHED) return true;
    uint16_t intervalMs = phase == ENTERING ? entryFrameMs : phase == PAUSED ? max(pauseMs, exitFrameMs) : exitFrameMs;
    if (isSuspended || !text || millis() - frameStartMs < intervalMs) return false;
    frameStartMs = millis();
    if (phase == PAUSED) phase = LEAVING;
    uint8_t effect = phase == ENTERING ? entryEffect : exitEffect;
    if (effect == PA_NO_EFFECT) {
      phase = FINISHED;
      return true;
    }
    if (frame++ == 0 && phase == ENTERING) textWidth = measureText(text);
    if (drawFrame(effect)) {
      phase++;
      frame = 0;
    }
    return phase == FINISHED;
  }

  const uint8_t *findGlyph(uint8_t code) {
    for (__CustomGlyph *custom = customGlyphs; custom; custom = custom->next) {
      if (custom->code == code && custom->glyph) return custom->glyph;
    }
    return matrix->__findGlyph(font, code);
  }
  bool setGlyph(uint16_t code, const uint8_t *glyph) {
    __CustomGlyph **link = &customGlyphs;
    while (*link && (*link)->code != code) link = &(*link)->next;
    if (!*link) *link = (__CustomGlyph *)calloc(1, sizeof(__CustomGlyph));
    if (!*link) return false;
    (*link)->code = code;
    (*link)->glyph = glyph;
    return true;
  }
  int16_t measureText(const char *characters) {
    int16_t width = 0;
    for (; *characters; characters++) {
      uint8_t glyphWidth = *findGlyph(*characters);
      if (glyphWidth > 0) width += glyphWidth + (width > 0 ? spacing : 0);
    }
    return width;
  }

  // Returns whether it was the last frame of the effect.
  bool drawFrame(uint8_t effect) {
    int16_t width = 8 * (lastModule - firstModule + 1), slack = width - textWidth;
    int16_t left = slack < 0 ? (entryEffect == PA_SCROLL_LEFT ? slack : 0) : slack * alignment / 2;
    int16_t frameCount = getFrameCount(effect, width, left);
    // Negative while the text enters, 0 while it rests, and positive while it leaves.
    int16_t offset = phase == ENTERING ? frame - frameCount : frame;
    if (effect == PA_SCROLL_LEFT || effect == PA_SCROLL_UP_LEFT || effect == PA_SCROLL_DOWN_LEFT) left -= offset;
    if (effect == PA_SCROLL_RIGHT || effect == PA_SCROLL_UP_RIGHT || effect == PA_SCROLL_DOWN_RIGHT) left += offset;
    matrix->update(MD_MAX72XX::OFF);
    const char *character = text;
    const uint8_t *glyph = NULL;
    for (int16_t x = 0, nextLeft = left; x < width; x++) {
      while (x >= nextLeft && *character) {
        glyph = findGlyph(*character++);
        left = nextLeft;
        if (*glyph > 0) nextLeft += *glyph + spacing;
      }
      uint8_t column = glyph && x - left < *glyph ? glyph[1 + x - left] : 0;
      if (offset != 0) column = applyEffect(effect, column, x, width, offset, frameCount - abs(offset));
      matrix->setColumn(8 * firstModule + width - 1 - x, isInverted ? ~column : column);
    }
    if (bitRead(flipMask, PA_FLIP_UD)) matrix->transform(firstModule, lastModule, MD_MAX72XX::TFUD);
    if (bitRead(flipMask, PA_FLIP_LR)) matrix->transform(firstModule, lastModule, MD_MAX72XX::TFLR);
    matrix->update(MD_MAX72XX::ON);
    return frame >= frameCount;
  }
  int16_t getFrameCount(uint8_t effect, int16_t width, int16_t left) {
    if (effect == PA_SCROLL_LEFT || effect == PA_SCROLL_RIGHT) {
      return max((effect == PA_SCROLL_LEFT) == (phase == ENTERING) ? width - left : left + textWidth, 1);
    }
    if (effect == PA_SLICE || (effect >= PA_WIPE && effect <= PA_SCAN_HORIZX)) return width;
    return effect == PA_PRINT ? 1 : effect >= PA_OPENING && effect <= PA_CLOSING_CURSOR ? width / 2 : 8;
  }
  // extent counts the columns or rows that are uncovered.
  static uint8_t applyEffect(uint8_t effect, uint8_t column, int16_t x, int16_t width, int16_t offset, int16_t extent) {
    int16_t edgeDistance = min(x, width - 1 - x);
    switch (effect) {
      case PA_SCROLL_LEFT: case PA_SCROLL_RIGHT: return column;
      case PA_SCROLL_UP: case PA_SCROLL_UP_LEFT: case PA_SCROLL_UP_RIGHT: return shiftUp(column, offset);
      case PA_SCROLL_DOWN: case PA_SCROLL_DOWN_LEFT: case PA_SCROLL_DOWN_RIGHT: return shiftUp(column, -offset);
      case PA_MESH: return shiftUp(column, x & 1 ? offset : -offset);
      case PA_GROW_UP: return column & 0xFF00 >> extent;
      case PA_GROW_DOWN: return column & ~(0xFF << extent);
      case PA_FADE: case PA_DISSOLVE: case PA_RANDOM: return column & 0x101u * (uint8_t)~(0xFF << extent) >> (3 * x & 7);
      case PA_BLINDS: return (x & 7) < extent ? column : 0;
      case PA_SCAN_HORIZ: return x == extent - 1 ? column : 0;
      case PA_SCAN_HORIZX: return extent > 0 && x != extent - 1 ? column : 0;
      case PA_SCAN_VERT: return column & 1 << extent >> 1;
      case PA_SCAN_VERTX: return extent > 0 ? column & ~(1 << extent >> 1) : 0;
      case PA_OPENING: case PA_OPENING_CURSOR: x = width / 2 - 1 - edgeDistance; break;
      case PA_CLOSING: case PA_CLOSING_CURSOR: x = edgeDistance; break;
    }
    bool hasCursor = effect == PA_WIPE_CURSOR || effect == PA_OPENING_CURSOR || effect == PA_CLOSING_CURSOR;
    return hasCursor && x == extent - 1 ? 0xFF : x < extent ? column : 0;
  }
  static uint8_t shiftUp(uint16_t column, int8_t rowCount) { return rowCount > 0 ? column >> rowCount : column << -rowCount; }
};`;
