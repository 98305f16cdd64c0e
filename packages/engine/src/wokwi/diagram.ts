import type { Diagnostic, MessageParams } from '../diagnostics';

export type WokwiAttributes = Partial<Record<string, string>>;

export interface WokwiPart {
  id: string;
  type: string;
  /** The top left corner before the rotation, in CSS pixels. */
  left: number;
  top: number;
  /** Clockwise about the centre, in degrees. */
  rotate: number;
  attrs: WokwiAttributes;
}

export interface WokwiConnection {
  /** Each is `partId:pinName`. */
  endpoints: [string, string];
  /** A CSS colour. It is empty for a leg in a breadboard hole. */
  color: string;
}

/** The content of a `diagram.json` file: https://docs.wokwi.com/diagram-format */
export interface WokwiDiagram {
  parts: WokwiPart[];
  connections: WokwiConnection[];
}

const MAX_LISTED_NAME_COUNT = 20;
const MAX_NAME_LENGTH = 80;

/** Returns the message params for a list of distinct names. */
export function createListParams(names: readonly string[]): MessageParams {
  const distinctNames = [...new Set(names)];
  const listedNames = distinctNames.slice(0, MAX_LISTED_NAME_COUNT).map((name) => name.slice(0, MAX_NAME_LENGTH));
  if (distinctNames.length > listedNames.length) listedNames.push('…');
  return { count: distinctNames.length, names: listedNames.join(', ') };
}

const NOTICE_KINDS = {
  unknownParts: { code: 'part-missing', severity: 'warning' },
  unknownPins: { code: 'open-circuit', severity: 'warning' },
  changedAttributes: { code: 'value-out-of-range', severity: 'warning' },
  stepperModel: { code: 'board-difference', severity: 'info' },
  stepperDriver: { code: 'board-difference', severity: 'info' },
  logicAnalyzer: { code: 'board-difference', severity: 'info' },
  remoteCodes: { code: 'board-difference', severity: 'info' },
} as const satisfies Record<string, Partial<Diagnostic>>;

export type NoticeKind = keyof typeof NOTICE_KINDS;

/** Collects what a conversion omits or changes, as one diagnostic for each kind. */
export class NoticeLog {
  private readonly namesByKind = new Map<NoticeKind, string[]>();

  addNotice(kind: NoticeKind, name: string): void {
    this.namesByKind.set(kind, [...(this.namesByKind.get(kind) ?? []), name]);
  }

  listDiagnostics(): Diagnostic[] {
    return Array.from(this.namesByKind, ([kind, names]) => ({
      ...NOTICE_KINDS[kind],
      messageKey: `circuitFile:wokwi.${kind}`,
      params: createListParams(names),
    }));
  }
}
