import type { Library, NativeCall } from '../../native-library';
import { declareFunctions, declareUnsupportedFunctions } from '../declarations';

/** Every run starts at 2025-01-01 00:00 UTC, so that `srand(time(NULL))` gives a result that can be graded. */
const START_TIME_SECONDS = 1_735_689_600;
const MICROSECONDS_PER_SECOND = 1_000_000;
const SLEPT_KEY = 'time.sleptUs';

function getSleptUs(call: NativeCall): number {
  return call.getStatic(SLEPT_KEY) ?? 0;
}

/** The machine's own clock counts statements toward the run's limit, so sleeping is counted apart from it. */
function advanceClock(call: NativeCall, durationUs: number): number {
  call.setStatic(SLEPT_KEY, getSleptUs(call) + durationUs);
  return 0;
}

export const HOSTED_TIME_LIBRARIES: Library<unknown>[] = [
  {
    headers: ['time.h'],
    includes: ['stddef.h'],
    typedefs: { time_t: 'long', clock_t: 'long' },
    macros: {
      CLOCKS_PER_SEC: `${MICROSECONDS_PER_SECOND}L`,
      ...declareUnsupportedFunctions('localtime gmtime mktime strftime ctime asctime clock_gettime nanosleep'),
    },
    functions: declareFunctions({
      'time_t time(time_t *result)': (call) => {
        const seconds = START_TIME_SECONDS + Math.floor((call.timeUs + getSleptUs(call)) / MICROSECONDS_PER_SECOND);
        if (call.getNumber(0) !== 0) call.memory.writeInteger(call.getNumber(0), 8, seconds);
        return seconds;
      },
      'clock_t clock()': (call) => Math.floor(call.timeUs),
      'double difftime(time_t end, time_t start)': (call) => call.getNumber(0) - call.getNumber(1),
    }),
  },
  {
    headers: ['unistd.h'],
    includes: ['stddef.h', 'sys/types.h'],
    macros: declareUnsupportedFunctions('fork pipe getpid getopt'),
    functions: declareFunctions({
      'unsigned int sleep(unsigned int seconds)': (call) =>
        advanceClock(call, call.getNumber(0) * MICROSECONDS_PER_SECOND),
      'int usleep(unsigned int microseconds)': (call) => advanceClock(call, call.getNumber(0)),
    }),
  },
];
