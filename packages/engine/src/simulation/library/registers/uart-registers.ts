import {
  type ChipRegister,
  createSettingAccess,
  defineRegister,
  defineWordRegisters,
  type RegisterAccess,
} from './define-register';

function createUartAccess(name: 'UBRR0' | 'UCSR0B' | 'UCSR0C'): RegisterAccess {
  return createSettingAccess(
    ({ hardwareSerial }) => hardwareSerial.registers[name],
    ({ hardwareSerial }, value) => hardwareSerial.writeRegisters({ [name]: value }),
  );
}

export const UART_REGISTERS: readonly ChipRegister[] = [
  defineRegister('UCSR0A', 0xc0, 'RXC0 TXC0 UDRE0 FE0 DOR0 UPE0 U2X0 MPCM0', {
    read(board, call) {
      board.recordPoll();
      call.markValidUntil(board.hardwareSerial.findFrameEndUs());
      return board.hardwareSerial.readStatus();
    },
    write: ({ hardwareSerial }, value) => hardwareSerial.writeStatus(value),
  }),
  defineRegister('UCSR0B', 0xc1, 'RXCIE0 TXCIE0 UDRIE0 RXEN0 TXEN0 UCSZ02 RXB80 TXB80', createUartAccess('UCSR0B')),
  defineRegister('UCSR0C', 0xc2, 'UMSEL01 UMSEL00 UPM01 UPM00 USBS0 UCSZ01 UCSZ00 UCPOL0', createUartAccess('UCSR0C')),
  ...defineWordRegisters('UBRR0', 0xc4, createUartAccess('UBRR0')),
  defineRegister('UDR0', 0xc6, '', {
    read({ hardwareSerial }, call) {
      call.markChanged();
      return hardwareSerial.readData();
    },
    write: ({ hardwareSerial }, value) => hardwareSerial.writeData(value),
  }),
];
