import { defineCoreLibrary } from './arduino-library';

const TIMER_REGISTERS = [0, 1, 2].flatMap((timer) =>
  'TCCR#A TCCR#B TCNT# OCR#A OCR#B TIMSK# TIFR#'.replaceAll('#', String(timer)).split(' '),
);

const OTHER_REGISTERS = `ICR1 ASSR GTCCR ADMUX ADCSRA ADCSRB ADCL ADCH DIDR0 ACSR EICRA EIMSK EIFR PCICR PCIFR PCMSK0
  PCMSK1 PCMSK2 UDR0 UCSR0A UCSR0B UCSR0C UBRR0 UBRR0H UBRR0L SPCR SPSR SPDR TWBR TWCR TWSR TWDR EECR EEDR EEAR
  MCUSR MCUCR SMCR WDTCSR CLKPR PRR ADC ADCW DIDR1 SP SPH SPL OSCCAL GPIOR0 GPIOR1 GPIOR2 TCCR1C TCNT1H TCNT1L
  OCR1AH OCR1AL OCR1BH OCR1BL ICR1H ICR1L TWAR`.split(/\s+/);

/** The bits of those registers whose names a sketch is likely to choose for itself, which a real board rejects. */
const REGISTER_BITS = 'SE SM0 SM1 SM2 MUX0 MUX1 MUX2 MUX3 CPOL CPHA MSTR PUD ACD ACI ACO'.split(' ');

const CORE_INTERNALS =
  `Printable StringSumHelper digitalPinToPort digitalPinToBitMask digitalPinToTimer digitalPinToPCICR
  digitalPinToPCMSK portOutputRegister portInputRegister portModeRegister`.split(/\s+/);

/** Names that a real Uno has. The compiler refuses each by name, instead of calling it undeclared. */
export const UNSUPPORTED_NAME_LIBRARY = defineCoreLibrary({
  macros: Object.fromEntries(
    [...TIMER_REGISTERS, ...OTHER_REGISTERS, ...REGISTER_BITS, ...CORE_INTERNALS].map((name) => [
      name,
      '__builtin_unsupported',
    ]),
  ),
});
