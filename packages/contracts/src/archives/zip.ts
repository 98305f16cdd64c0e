import type { Message } from '@blinkbench/engine/diagnostics';
import type { SourceFile } from '@blinkbench/engine/validation';
import { unzipSync, type UnzipFileInfo, zipSync } from 'fflate';

const MAX_ZIP_MEGABYTES = 100;
const MAX_TEXT_MEGABYTES = 2;
const MAX_ENTRY_COUNT = 20_000;
/** macOS metadata, hidden directories such as `.git`, and paths that leave the archive. */
const IGNORED_PATH_PATTERN = /(^|\/)(__MACOSX\/|\.)|\/$/;

/** Returns why an archive of `sizeBytes` is refused, so that it need not be read. */
export function checkZipSize(sizeBytes: number): Message | undefined {
  if (sizeBytes <= MAX_ZIP_MEGABYTES * 1_000_000) return undefined;
  return { messageKey: 'circuitFile:zipTooLarge', params: { maxMegabytes: MAX_ZIP_MEGABYTES } };
}

/** Windows PowerShell writes backslashes, and macOS decomposes accents. */
function normalizePath(path: string): string {
  return path
    .normalize('NFC')
    .replaceAll('\\', '/')
    .replace(/^(\.?\/)+/, '');
}

/** Returns the files of a zip whose paths match `namePattern`, decoded as UTF-8. It inflates no others. */
export function readZipFiles(bytes: Uint8Array, namePattern: RegExp): { files: SourceFile[] } | { fault: Message } {
  let entryCount = 0;
  let remainingByteCount = MAX_TEXT_MEGABYTES * 1_000_000;

  // fflate inflates an entry into a buffer of its declared size, so the declared sizes bound the memory.
  function acceptEntry({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (++entryCount > MAX_ENTRY_COUNT) throw new RangeError(`The archive has more than ${MAX_ENTRY_COUNT} entries`);
    const path = normalizePath(name);
    if (IGNORED_PATH_PATTERN.test(path) || !namePattern.test(path)) return false;
    remainingByteCount -= Math.max(size, originalSize);
    return remainingByteCount >= 0;
  }

  try {
    const entries = Object.entries(unzipSync(bytes, { filter: acceptEntry }));
    if (remainingByteCount < 0) {
      return { fault: { messageKey: 'circuitFile:zipContentTooLarge', params: { maxMegabytes: MAX_TEXT_MEGABYTES } } };
    }
    return {
      files: entries.map(([name, data]) => ({ name: normalizePath(name), text: new TextDecoder().decode(data) })),
    };
  } catch {
    return { fault: { messageKey: 'circuitFile:invalidZip' } };
  }
}

export function createZip(files: readonly SourceFile[]): Uint8Array {
  return zipSync(Object.fromEntries(files.map(({ name, text }) => [name, new TextEncoder().encode(text)])));
}
