import { defineCoreLibrary } from './arduino-library';

const REGISTERS = 'ACSR SPCR SPSR SPDR TWBR TWCR TWSR TWDR TWAR EECR EEDR EEAR CLKPR SP SPH SPL OSCCAL';

/** The bits of those registers whose names a sketch is likely to choose for itself, which a real board rejects. */
const REGISTER_BITS = 'CPOL CPHA MSTR PUD ACD ACI ACO';

const CORE_INTERNALS = 'StringSumHelper digitalPinToTimer clock_prescale_set';

/** Returns macros with which the compiler refuses each of the space-separated `names`, instead of calling it undeclared. */
export function defineUnsupportedNames(names: string): Record<string, string> {
  return Object.fromEntries(names.split(' ').map((name) => [name, '__builtin_unsupported']));
}

/** Names that a real Uno has. */
export const UNSUPPORTED_NAME_LIBRARY = defineCoreLibrary({
  macros: defineUnsupportedNames(`${REGISTERS} ${REGISTER_BITS} ${CORE_INTERNALS}`),
});
