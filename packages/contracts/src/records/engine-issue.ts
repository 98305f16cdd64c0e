import type { Message } from '@blinkbench/engine/diagnostics';
import type { z } from 'zod';

/** Wraps a refusal from an engine validator as a zod issue, from which `getEngineMessage` recovers it. */
export function createEngineIssue(engineMessage: Message, path: PropertyKey[] = []): z.core.$ZodSuperRefineIssue {
  const message = `Breaks the rule ${engineMessage.messageKey} ${JSON.stringify(engineMessage.params ?? {})}`;
  return { code: 'custom', message, path, params: { engineMessage } };
}

export function getEngineMessage(issue: z.core.$ZodIssue): Message | undefined {
  return issue.code === 'custom' ? issue.params?.engineMessage : undefined;
}
