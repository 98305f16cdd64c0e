import { decodeByteString, listBytes } from '../../c';
import type { SerialLine } from '../frame';
import type { Clock } from './clock';
import { reuseIfEqual } from './identity';
import type { StateStore } from './state-store';

export const MAX_SERIAL_LINE_COUNT = 500;
/** A line that reaches this many bytes ends before the next character. */
const MAX_LINE_BYTE_COUNT = 1000;
const STARTS_WITH_CONTINUATION_BYTE = /^[\x80-\xbf]/;

type TextListener = (atMs: number, text: string) => void;

/** The latest lines of a serial byte stream. */
export class SerialLog {
  private readonly state;
  private readonly streamDecoder = new TextDecoder();
  private visibleLines: readonly SerialLine[] = [];

  constructor(
    states: StateStore,
    private readonly clock: Clock,
    private readonly getListener: () => TextListener | undefined,
  ) {
    this.state = states.register({ lines: [] as SerialLine[], lineCount: 0, pendingBytes: '', pendingAtMs: 0 });
  }

  appendBytes(bytes: string): void {
    const { state } = this;
    this.reportText(bytes);
    if (state.pendingBytes.length >= MAX_LINE_BYTE_COUNT && !STARTS_WITH_CONTINUATION_BYTE.test(bytes)) this.endLine();
    for (let start = 0; start < bytes.length;) {
      if (state.pendingBytes === '') state.pendingAtMs = this.clock.timeMs;
      const end = bytes.indexOf('\n', start);
      state.pendingBytes += bytes.slice(start, end < 0 ? bytes.length : end);
      if (end < 0) return;
      this.endLine();
      start = end + 1;
    }
  }

  getLines(): readonly SerialLine[] {
    const { lines, pendingBytes } = this.state;
    const lastVisibleLine = this.visibleLines.at(-1);
    const pendingLine = pendingBytes === '' ? undefined : reuseIfEqual(lastVisibleLine, this.createLine(false));
    if (lastVisibleLine !== (pendingLine ?? lines.at(-1))) {
      this.visibleLines = (pendingLine ? lines.concat(pendingLine) : lines).slice(-MAX_SERIAL_LINE_COUNT);
    }
    return this.visibleLines;
  }

  private reportText(bytes: string): void {
    const onText = this.getListener();
    if (!onText) return;
    const text = this.streamDecoder.decode(listBytes(bytes), { stream: true });
    if (text !== '') onText(this.clock.timeMs, text);
  }

  private createLine(isComplete: boolean): SerialLine {
    const { lineCount, pendingAtMs, pendingBytes } = this.state;
    const text = decodeByteString(pendingBytes.endsWith('\r') ? pendingBytes.slice(0, -1) : pendingBytes);
    return { index: lineCount, atMs: pendingAtMs, text, isComplete };
  }

  private endLine(): void {
    const { state } = this;
    // Dropping old lines in batches keeps the cost per line constant.
    if (state.lines.length >= 2 * MAX_SERIAL_LINE_COUNT) state.lines = state.lines.slice(MAX_SERIAL_LINE_COUNT);
    state.lines.push(this.createLine(true));
    state.lineCount++;
    state.pendingBytes = '';
  }
}
