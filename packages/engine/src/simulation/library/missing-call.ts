import { reportWarning, type RunContext } from '../core/run-context';

export interface MissingCall {
  /** What a sketch writes after the object's name, such as `begin(16, 2)`. */
  callText: string;
  /** The instance that the library itself defines. */
  libraryObjectName?: string;
  /** Where the call belongs, which selects the message and the fix. */
  position: 'setup' | 'loop' | 'afterStart' | 'afterDrawing' | 'afterReading';
}

/** Warns once that the program never makes a call on the object at `address`. */
export function reportMissingCall(
  context: RunContext,
  address: number,
  { callText, position, libraryObjectName = '' }: MissingCall,
): void {
  const objectName =
    context.plan.program.globals.find(({ type, index }) => type.kind === 'record' && index === address)?.name ??
    libraryObjectName;
  const statement = `${objectName && `${objectName}.`}${callText};`;
  if (context.diagnostics.diagnostics.some(({ params }) => params?.statement === statement)) return;
  reportWarning(context, 'call-missing', `callMissing.${position}`, { params: { objectName, statement } });
}
