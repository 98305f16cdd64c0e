import type { Message, MessageParams } from '../diagnostics';

export interface Refusal {
  ok: false;
  refusal: Message;
}

/** Creates a message whose `key` is in the `circuit` namespace. */
export function createMessage(key: string, params?: MessageParams): Message {
  return { messageKey: `circuit:${key}`, ...(params && { params }) };
}

export function createRefusal(key: string, params?: MessageParams): Refusal {
  return { ok: false, refusal: createMessage(`refusals.${key}`, params) };
}
