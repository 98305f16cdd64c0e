import {
  type ChipRegister,
  createSettingAccess,
  defineRegister,
  defineStoredRegister,
  defineWordRegisters,
  type RegisterAccess,
} from './define-register';

const DATA_ACCESS: RegisterAccess = {
  read(board) {
    board.recordPoll();
    return board.adc.getData();
  },
  write: () => false,
};

export const ADC_REGISTERS: readonly ChipRegister[] = [
  ...defineWordRegisters('ADC', 0x78, DATA_ACCESS),
  defineRegister('ADCW', 0x78, '', DATA_ACCESS, 2),
  defineRegister('ADCSRA', 0x7a, 'ADEN ADSC ADATE ADIF ADIE ADPS2 ADPS1 ADPS0', {
    read: ({ adc }) => adc.registers.ADCSRA,
    write: ({ adc }, value) => adc.writeControl(value),
  }),
  defineRegister(
    'ADCSRB',
    0x7b,
    'ACME - - - ADTS2 ADTS1 ADTS0',
    createSettingAccess(
      ({ adc }) => adc.registers.ADCSRB,
      ({ adc }, value) => adc.writeTriggerSource(value),
    ),
  ),
  defineRegister(
    'ADMUX',
    0x7c,
    'REFS1 REFS0 ADLAR - MUX3 MUX2 MUX1 MUX0',
    createSettingAccess(
      ({ adc }) => adc.registers.ADMUX,
      ({ adc }, value) => (adc.registers.ADMUX = value),
    ),
  ),
  defineStoredRegister('DIDR0', 0x7e, 'ADC5D ADC4D ADC3D ADC2D ADC1D ADC0D'),
  defineStoredRegister('DIDR1', 0x7f, 'AIN1D AIN0D'),
];
