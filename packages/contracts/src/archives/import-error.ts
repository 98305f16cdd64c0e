import type { Message } from '@blinkbench/engine/diagnostics';

/** The file cannot be imported. */
export class ImportError extends Error {
  override name = 'ImportError';

  constructor(
    readonly fileName: string,
    readonly reason: Message,
  ) {
    super(`Cannot import ${fileName}: ${reason.messageKey}`);
  }
}

export function rejectFault({ name }: { name: string }, fault: Message | undefined): void {
  if (fault) throw new ImportError(name, fault);
}
