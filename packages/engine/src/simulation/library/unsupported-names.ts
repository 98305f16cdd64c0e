import { defineCoreLibrary } from './arduino-library';

const REGISTERS = 'ACSR SPCR SPSR SPDR TWBR TWCR TWSR TWDR TWAR EECR EEDR EEAR CLKPR SP SPH SPL OSCCAL'.split(' ');

/** The bits of those registers whose names a sketch is likely to choose for itself, which a real board rejects. */
const REGISTER_BITS = 'CPOL CPHA MSTR PUD ACD ACI ACO'.split(' ');

const CORE_INTERNALS = `StringSumHelper digitalPinToTimer clock_prescale_set`.split(/\s+/);

/** Names that a real Uno has. The compiler refuses each by name, instead of calling it undeclared. */
export const UNSUPPORTED_NAME_LIBRARY = defineCoreLibrary({
  macros: Object.fromEntries(
    [...REGISTERS, ...REGISTER_BITS, ...CORE_INTERNALS].map((name) => [name, '__builtin_unsupported']),
  ),
});
