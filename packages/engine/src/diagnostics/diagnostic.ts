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
  | 'part-reversed'
  | 'part-disabled'
  | 'overvoltage'
  | 'flyback-missing'
  | 'i2c-wiring'
  | 'input-stuck'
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
  | 'library-mismatch'
  | 'call-missing'
  | 'part-missing'
  | 'out-of-memory'
  | 'board-difference'
  | 'value-out-of-range';

export type MessageParams = Record<string, string | number>;

/** Text for a learner, which the app or the command line formats in the user's language. */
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

/** Two diagnostics describe one fault if they have the same code and the same part, pin or line. */
export function getFaultKey({ code, componentIds, pinIds, file, line }: Diagnostic): string {
  const isPinFault = code.startsWith('pin-') || !componentIds;
  return `${code} ${(isPinFault ? pinIds?.[0] : componentIds[0]) ?? `${file}:${line}`}`;
}

export function isSameFault(first: Diagnostic, second: Diagnostic): boolean {
  return getFaultKey(first) === getFaultKey(second);
}

/** Returns the last segment of the message key, which distinguishes the causes that share a code. */
export function getDiagnosticCause({ messageKey }: Message): string {
  return messageKey.replace(/.*[:.]/, '');
}

/** Lists the entries of a lesson's `teaches` that apply to `diagnostic`, the most specific first. */
export function listDiagnosticTopics(diagnostic: Diagnostic, partType?: string): string[] {
  const { code } = diagnostic;
  return [`${code}/${getDiagnosticCause(diagnostic)}`, ...(partType ? [`${code}/${partType}`] : []), code];
}

/** Returns the heading, or the short label on the canvas. A cause can have its own, as an i18next context of its code. */
export function describeDiagnostic(diagnostic: Diagnostic, form: 'titles' | 'labels' = 'titles'): Message {
  return { messageKey: `diagnostics:${form}.${diagnostic.code}`, params: { context: getDiagnosticCause(diagnostic) } };
}

/** Formats a line for a message: `12` in the main file, and `12 (Motor.h)` in another. */
export function formatFileLine({ file, line }: { file?: string; line?: number | null }): string {
  return `${line ?? 1}${file === undefined ? '' : ` (${file})`}`;
}
