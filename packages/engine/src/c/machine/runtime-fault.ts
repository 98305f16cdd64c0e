import type { Message, MessageParams } from '../../diagnostics';

/** Thrown inside the machine, which reports it as a `runtime-error` at the current instruction. */
export class RuntimeFault extends Error implements Message {
  readonly messageKey: string;
  readonly params: MessageParams;
  /** An address inside the object concerned, from which the machine finds the variable's name. */
  readonly objectAddress: number | undefined;

  constructor(messageKey: string, params: MessageParams = {}, objectAddress?: number) {
    super(messageKey);
    this.messageKey = messageKey;
    this.params = params;
    this.objectAddress = objectAddress;
  }
}
