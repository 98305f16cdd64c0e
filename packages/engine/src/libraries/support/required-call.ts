import type { ArduinoFunction } from '../../simulation/library/arduino-library';
import { reportMissingCall, type MissingCall } from '../../simulation/library/missing-call';

interface RequiredCall extends MissingCall {
  /** The qualified name of a method that is not virtual, since a program contains all of those that are. */
  methodName: string;
}

/** Defines the primitive `name(this)`, which warns if the program calls a method nowhere. */
export function defineRequiredCall(name: string, requiredCall: RequiredCall): ArduinoFunction {
  const [className, ownName] = requiredCall.methodName.split('::');
  return {
    signature: `void ${name}(const void *object)`,
    isIdempotent: true,
    run(call, { context }) {
      if (context.plan.program.functions.some((info) => info.className === className && info.name === ownName)) return;
      reportMissingCall(context, call.getNumber(0), requiredCall);
    },
  };
}
