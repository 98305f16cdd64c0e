import { reportWarning } from '../../simulation/core/run-context';
import type { ArduinoFunction } from '../../simulation/library/arduino-library';

interface RequiredCall {
  /** The qualified name of a method that is not virtual, since a program contains all of those that are. */
  methodName: string;
  /** What a sketch writes after the object's name, such as `begin(16, 2)`. */
  callText: string;
  /** The instance that the library itself defines. */
  libraryObjectName?: string;
  /** Where the call belongs, which selects the message and the fix. */
  position: 'setup' | 'loop' | 'afterStart' | 'afterDrawing' | 'afterReading';
}

/** Defines the primitive `name(this)`, which warns if the program calls a method nowhere. */
export function defineRequiredCall(
  name: string,
  { methodName, callText, position, libraryObjectName = '' }: RequiredCall,
): ArduinoFunction {
  const [className, ownName] = methodName.split('::');
  return {
    signature: `void ${name}(const void *object)`,
    isIdempotent: true,
    run(call, { context }) {
      const { functions, globals } = context.plan.program;
      if (functions.some((info) => info.className === className && info.name === ownName)) return;
      const objectName =
        globals.find(({ type, index }) => type.kind === 'record' && index === call.getNumber(0))?.name ??
        libraryObjectName;
      const statement = `${objectName && `${objectName}.`}${callText};`;
      if (context.diagnostics.diagnostics.some(({ params }) => params?.statement === statement)) return;
      reportWarning(context, 'call-missing', `callMissing.${position}`, { params: { objectName, statement } });
    },
  };
}
