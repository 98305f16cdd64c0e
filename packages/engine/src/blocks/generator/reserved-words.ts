const LANGUAGE_WORDS = `
  alignas alignof and asm auto bitand bitor bool break case catch char class compl const constexpr continue decltype
  default defined delete do double else enum explicit export extern false float for friend goto if inline int long
  main mutable namespace new noexcept not nullptr operator or private protected public register restrict return short
  signed sizeof static struct switch template this throw true try typedef typeid typename typeof union unsigned using
  virtual void volatile while xor`;

/** The global names and macros of Arduino.h, on an Uno or in the engine, that start in lower case and have no underscore. */
const LIBRARY_WORDS = `
  abort abs acos acosf alloca analogInPinToBit analogInputToDigitalPin analogRead analogReference analogWrite asin
  asinf assert atan atan2 atan2f atanf atexit atof atoi atol attachInterrupt bit bitClear bitRead bitSet bitToggle
  bitWrite boolean bsearch byte calloc cbrt cbrtf ceil ceilf clearerr clearerror cli clockCyclesPerMicrosecond
  clockCyclesToMicroseconds constrain copysign copysignf cos cosf cosh coshf degrees delay delayMicroseconds
  detachInterrupt digitalPinHasPWM digitalPinToBitMask digitalPinToInterrupt digitalPinToPCICR digitalPinToPCICRbit
  digitalPinToPCMSK digitalPinToPCMSKbit digitalPinToPort digitalPinToTimer digitalRead digitalWrite div dtostre
  dtostrf errno exit exp expf fabs fabsf fclose fdevopen fdim fdimf fdopen feof ferror fflush ffs ffsl ffsll fgetc
  fgetpos fgets fileno floor floorf fma fmaf fmax fmaxf fmin fminf fmod fmodf fopen fprintf fputc fputs fread free
  freopen frexp frexpf fscanf fseek fsetpos ftell fwrite getc getchar getenv gets highByte hypot hypotf init
  initVariant interrupts isAlpha isAlphaNumeric isAscii isControl isDigit isGraph isHexadecimalDigit isLowerCase
  isPrintable isPunct isSpace isUpperCase isWhitespace isalnum isalpha isascii isblank iscntrl isdigit isfinite
  isfinitef isgraph isinf isinff islower isnan isnanf isprint ispunct isspace isupper isxdigit itoa labs ldexp ldexpf
  ldiv llround llroundf log log10 log10f logf loop lowByte lrint lrintf lround lroundf ltoa makeWord malloc map max
  memccpy memchr memcmp memcpy memmem memmove memrchr memset micros microsecondsToClockCycles millis min modf modff
  noInterrupts noTone offsetof perror pinMode portInputRegister portModeRegister portOutputRegister pow powf printf
  pulseIn pulseInLong putc putchar puts qsort radians rand random randomSeed realloc remove rename reti rewind round
  roundf scanf sei serialEvent serialEventRun setbuf setup setvbuf shiftIn shiftOut signbit signbitf sin sinf sinh
  sinhf snprintf sprintf sq sqrt sqrtf square squaref srand srandom sscanf stderr stdin stdout strcasecmp strcasestr
  strcat strchr strchrnul strcmp strcoll strcpy strcspn strdup strerror strlcat strlcpy strlen strlwr strncasecmp
  strncat strncmp strncpy strndup strnlen strpbrk strrchr strrev strsep strspn strstr strtod strtok strtol strtoul
  strupr strxfrm system tan tanf tanh tanhf tmpfile tmpnam toAscii toLowerCase toUpperCase toascii tolower tone
  toupper trunc truncf u16 u32 u8 uint ulong ultoa ungetc utoa vfprintf vfscanf vprintf vscanf vsnprintf vsprintf word yield`;

export const RESERVED_WORDS: ReadonlySet<string> = new Set((LANGUAGE_WORDS + LIBRARY_WORDS).trim().split(/\s+/));
