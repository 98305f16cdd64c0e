export type DiagnosticSeverity = 'error' | 'warning' | 'info';

export type DiagnosticCode =
  | 'short-circuit'
  | 'led-no-resistor'
  | 'compile-error'
  | 'compile-warning'
  | 'runtime-error'
  | 'loop-timeout'
  | 'invalid-circuit'
  | 'board-missing'
  | 'multiple-boards'
  | 'led-overcurrent'
  | 'pin-overcurrent'
  | 'led-reversed'
  | 'led-undervoltage'
  | 'divider-incomplete'
  | 'open-circuit'
  | 'part-unpowered'
  | 'part-bypassed'
  | 'floating-input'
  | 'pin-not-output'
  | 'pin-not-pwm'
  | 'pin-not-connected'
  | 'serial-pin-conflict'
  | 'serial-not-started'
  | 'serial-wiring'
  | 'wait-missing'
  | 'uninitialized-variable'
  | 'missing-volatile'
  | 'wait-in-interrupt'
  | 'chip-setup'
  | 'serial-line-ending'
  | 'board-difference'
  | 'value-out-of-range';

export type MessageParams = Record<string, string | number>;

/** Text for a learner, which the app or the command line words in the user's language. */
export interface Message {
  /** An i18next key with its namespace, such as `compiler:missingSemicolon`. */
  messageKey: string;
  params?: MessageParams;
}

export interface Diagnostic extends Message {
  code: DiagnosticCode;
  severity: DiagnosticSeverity;
  componentIds?: string[];
  pinIds?: string[];
  wireIds?: string[];
  blockId?: string;
  /** The file of `line`, unless that is the main one. */
  file?: string;
  /** 1-based position in the C source. */
  line?: number;
  column?: number;
}

export function isErrorDiagnostic(diagnostic: Diagnostic): boolean {
  return diagnostic.severity === 'error';
}
