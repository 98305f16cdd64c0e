/** The payload of one write at the default ATT MTU of 23 bytes. */
const MAX_PACKET_BYTES = 20;

/** Longer received text is split, so that a sketch that never ends a line cannot fill the memory. */
export const MAX_LINE_LENGTH = 200;

/** Returns the first character of `line` that is not printable ASCII. */
export function findUnsendableCharacter(line: string): string | undefined {
  return /[^ -~]/u.exec(line)?.[0];
}

/** Returns the packets that carry `line` and its line feed. */
export function encodeLine(line: string): Uint8Array<ArrayBuffer>[] {
  if (findUnsendableCharacter(line) !== undefined) {
    throw new RangeError(`line must be printable ASCII, received ${JSON.stringify(line)}`);
  }
  const bytes = new TextEncoder().encode(`${line}\n`);
  return Array.from({ length: Math.ceil(bytes.length / MAX_PACKET_BYTES) }, (_, index) =>
    bytes.slice(index * MAX_PACKET_BYTES, (index + 1) * MAX_PACKET_BYTES),
  );
}

/** Returns a function that takes UTF-8 packets, and calls `onLine` for each line that ends in LF, CRLF or CR. */
export function createLineDecoder(onLine: (line: string) => void): (packet: Uint8Array) => void {
  const decoder = new TextDecoder();
  let pendingText = '';
  return (packet) => {
    for (const character of decoder.decode(packet, { stream: true })) {
      const isTerminator = character === '\n' || character === '\r';
      if (!isTerminator) pendingText += character;
      if (pendingText !== '' && (isTerminator || pendingText.length >= MAX_LINE_LENGTH)) {
        onLine(pendingText);
        pendingText = '';
      }
    }
  };
}
