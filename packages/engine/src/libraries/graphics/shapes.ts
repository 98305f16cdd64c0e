/** The geometry of Adafruit_GFX. A subclass supplies `drawPixel`, and may replace `fillRect` with something faster. */
export const SHAPES_SOURCE = `
static void swapCoordinates(int16_t &first, int16_t &second) {
  int16_t previous = first;
  first = second;
  second = previous;
}

class __ShapeCanvas : public Print {
 public:
  __ShapeCanvas(int16_t w, int16_t h) : WIDTH(w), HEIGHT(h), _width(w), _height(h) {}
  int16_t width() const { return _width; }
  int16_t height() const { return _height; }
  uint8_t getRotation() const { return rotation; }
  void setRotation(uint8_t quarterTurns) {
    rotation = quarterTurns & 3;
    _width = rotation & 1 ? HEIGHT : WIDTH;
    _height = rotation & 1 ? WIDTH : HEIGHT;
  }

  virtual void drawPixel(int16_t x, int16_t y, uint16_t color) = 0;
  virtual void fillRect(int16_t x, int16_t y, int16_t w, int16_t h, uint16_t color) {
    for (int16_t column = x; column < x + w; column++) {
      for (int16_t row = y; row < y + h; row++) drawPixel(column, row, color);
    }
  }
  void fillScreen(uint16_t color) { fillRect(0, 0, _width, _height, color); }
  void drawFastHLine(int16_t x, int16_t y, int16_t w, uint16_t color) { fillRect(x, y, w, 1, color); }
  void drawFastVLine(int16_t x, int16_t y, int16_t h, uint16_t color) { fillRect(x, y, 1, h, color); }
  void drawRect(int16_t x, int16_t y, int16_t w, int16_t h, uint16_t color) { drawSides(x, y, w, h, 0, color); }

  // A buffered display needs no transaction around its writes.
  void startWrite() {}
  void endWrite() {}
  void writePixel(int16_t x, int16_t y, uint16_t color) { drawPixel(x, y, color); }
  void writeFillRect(int16_t x, int16_t y, int16_t w, int16_t h, uint16_t color) { fillRect(x, y, w, h, color); }
  void writeFastHLine(int16_t x, int16_t y, int16_t w, uint16_t color) { fillRect(x, y, w, 1, color); }
  void writeFastVLine(int16_t x, int16_t y, int16_t h, uint16_t color) { fillRect(x, y, 1, h, color); }
  void writeLine(int16_t x0, int16_t y0, int16_t x1, int16_t y1, uint16_t color) { drawLine(x0, y0, x1, y1, color); }

  // Bresenham's algorithm, upwards along the longer axis.
  void drawLine(int16_t x0, int16_t y0, int16_t x1, int16_t y1, uint16_t color) {
    int16_t spanX = abs(x1 - x0), spanY = abs(y1 - y0);
    if (spanX == 0 || spanY == 0) return fillRect(min(x0, x1), min(y0, y1), spanX + 1, spanY + 1, color);
    bool isSteep = spanY > spanX;
    if (isSteep ? y0 > y1 : x0 > x1) {
      swapCoordinates(x0, x1);
      swapCoordinates(y0, y1);
    }
    int16_t length = max(spanX, spanY), rise = min(spanX, spanY), error = length >> 1;
    int16_t major = isSteep ? y0 : x0, minor = isSteep ? x0 : y0, direction = x0 < x1 && y0 < y1 ? 1 : -1;
    for (int16_t end = major + length; major <= end; major++) {
      drawPixel(isSteep ? minor : major, isSteep ? major : minor, color);
      if ((error -= rise) >= 0) continue;
      error += length;
      minor += direction;
    }
  }

  void drawCircle(int16_t x, int16_t y, int16_t radius, uint16_t color) {
    drawRoundRect(x - radius, y - radius, 2 * radius + 1, 2 * radius + 1, radius, color);
  }
  void fillCircle(int16_t x, int16_t y, int16_t radius, uint16_t color) {
    fillRoundRect(x - radius, y - radius, 2 * radius + 1, 2 * radius + 1, radius, color);
  }
  void drawRoundRect(int16_t x, int16_t y, int16_t w, int16_t h, int16_t radius, uint16_t color) {
    radius = min(radius, min(w, h) / 2);
    drawSides(x, y, w, h, radius, color);
    traceCorners(x + radius, y + radius, x + w - 1 - radius, y + h - 1 - radius, radius, color, false);
  }
  void fillRoundRect(int16_t x, int16_t y, int16_t w, int16_t h, int16_t radius, uint16_t color) {
    radius = min(radius, min(w, h) / 2);
    fillRect(x + radius, y, w - 2 * radius, h, color);
    traceCorners(x + radius, y + radius, x + w - 1 - radius, y + h - 1 - radius, radius, color, true);
  }

  void drawTriangle(int16_t x0, int16_t y0, int16_t x1, int16_t y1, int16_t x2, int16_t y2, uint16_t color) {
    drawLine(x0, y0, x1, y1, color);
    drawLine(x1, y1, x2, y2, color);
    drawLine(x2, y2, x0, y0, color);
  }
  void fillTriangle(int16_t x0, int16_t y0, int16_t x1, int16_t y1, int16_t x2, int16_t y2, uint16_t color) {
    sortVertices(x0, y0, x1, y1);
    sortVertices(x1, y1, x2, y2);
    sortVertices(x0, y0, x1, y1);
    if (y0 == y2) return drawLine(min(x0, min(x1, x2)), y0, max(x0, max(x1, x2)), y0, color);
    for (int16_t y = y0; y <= y2; y++) {
      int16_t shortEdgeX = y < y1 || y1 == y2 ? intersectEdge(x0, y0, x1, y1, y) : intersectEdge(x1, y1, x2, y2, y);
      drawLine(shortEdgeX, y, intersectEdge(x0, y0, x2, y2, y), y, color);
    }
  }

 protected:
  int16_t WIDTH, HEIGHT, _width, _height;
  uint8_t rotation = 0;

  // Converts x and y to a position in the buffer. Returns false if they are off the screen.
  bool removeRotation(int16_t &x, int16_t &y) const {
    if (x < 0 || y < 0 || x >= _width || y >= _height) return false;
    if (rotation & 1) swapCoordinates(x, y);
    if (rotation == 1 || rotation == 2) x = WIDTH - 1 - x;
    if (rotation >= 2) y = HEIGHT - 1 - y;
    return true;
  }

 private:
  static void sortVertices(int16_t &upperX, int16_t &upperY, int16_t &lowerX, int16_t &lowerY) {
    if (upperY <= lowerY) return;
    swapCoordinates(upperX, lowerX);
    swapCoordinates(upperY, lowerY);
  }
  static int16_t intersectEdge(int16_t x0, int16_t y0, int16_t x1, int16_t y1, int16_t y) {
    return x0 + (int32_t)(x1 - x0) * (y - y0) / (y1 - y0);
  }

  void drawSides(int16_t x, int16_t y, int16_t w, int16_t h, int16_t inset, uint16_t color) {
    fillRect(x + inset, y, w - 2 * inset, 1, color);
    fillRect(x + inset, y + h - 1, w - 2 * inset, 1, color);
    fillRect(x, y + inset, 1, h - 2 * inset, color);
    fillRect(x + w - 1, y + inset, 1, h - 2 * inset, color);
  }

  // The midpoint algorithm over one octant, mirrored around the four corners' centres. A fill covers each column once.
  void traceCorners(int16_t left, int16_t top, int16_t right, int16_t bottom, int16_t radius, uint16_t color, bool isFilled) {
    for (int16_t minor = 0, major = radius, error = 1 - radius; minor < major;) {
      if (error >= 0) {
        if (isFilled) plotCorners(left - major, top - minor, right + major, bottom + minor, color, true);
        error -= 2 * --major;
      }
      error += 2 * ++minor + 1;
      if (!isFilled) plotCorners(left - major, top - minor, right + major, bottom + minor, color, false);
      if (!isFilled || minor <= major) plotCorners(left - minor, top - major, right + minor, bottom + major, color, isFilled);
    }
  }
  void plotCorners(int16_t left, int16_t top, int16_t right, int16_t bottom, uint16_t color, bool isFilled) {
    if (isFilled) {
      fillRect(left, top, 1, bottom - top + 1, color);
      fillRect(right, top, 1, bottom - top + 1, color);
    } else {
      drawPixel(left, top, color);
      drawPixel(right, top, color);
      drawPixel(left, bottom, color);
      drawPixel(right, bottom, color);
    }
  }
};`;
