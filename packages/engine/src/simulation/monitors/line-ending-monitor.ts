import { decodeByteString } from '../../c';
import type { UartReceiver } from '../board/uart-receiver';
import { reportWarning, type RunContext } from '../core/run-context';

const LINE_ENDINGS = /^[\r\n]+|[\r\n]+$/g;

/** Finds received text that fails a comparison only because of its line ending. */
export class LineEndingMonitor {
  private readonly state;

  constructor(
    private readonly context: RunContext,
    private readonly receivers: readonly UartReceiver[],
  ) {
    this.state = context.states.register({ handlesLineEndings: false });
  }

  /** Takes the two byte strings of a test for equality. */
  recordComparison(left: string, right: string): void {
    const { state, context } = this;
    if (state.handlesLineEndings || !this.receivers.some((receiver) => receiver.hasReceivedLineEnding)) return;
    const text = left.replace(LINE_ENDINGS, '');
    if (text === '' || text !== right.replace(LINE_ENDINGS, '')) return;
    if (left !== right) {
      reportWarning(context, 'serial-line-ending', 'serialLineEnding', { params: { text: decodeByteString(text) } });
    } else if (left !== text) {
      // `command == "on" || command == "on\n"` is correct.
      state.handlesLineEndings = true;
      context.diagnostics.retract(({ code }) => code === 'serial-line-ending');
    }
  }
}
