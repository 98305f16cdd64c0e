import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface OutputFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** On iOS both methods present on top of an open modal, and close with it: keep the modal open until they settle. */
export interface FileTransfer {
  /** How `exportFile` delivers a file. */
  exportMethod: 'share' | 'download';
  exportFile(file: OutputFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

const IN_PROGRESS_ERROR_CODES = ['ERR_SHARING_IN_PROGRESS', 'ERR_PICKING_IN_PROGRESS'];

/** The second tap of a double tap is rejected while the first one's sheet opens, which is no failure. */
function ignoreRepeatedRequest(error: { code: string }): undefined {
  if (!IN_PROGRESS_ERROR_CODES.includes(error.code)) throw error;
}

export function createFileTransfer(): FileTransfer {
  return {
    exportMethod: 'share',
    async exportFile({ name, mimeType, text }) {
      // The receiving app may read the file after `shareAsync` resolves, so it stays until the system clears the cache.
      const file = new File(Paths.cache, name);
      file.write(text);
      await shareAsync(file.uri, { mimeType, dialogTitle: name }).catch(ignoreRepeatedRequest);
    },
    async pickFile() {
      // Neither system has a type for .ino, so a type filter would hide those files.
      const assets = (await getDocumentAsync().catch(ignoreRepeatedRequest))?.assets;
      if (!assets) return null;
      const [{ name, uri }] = assets;
      const file = new File(uri);
      return { name, sizeBytes: file.size, readText: async () => new TextDecoder().decode(await file.bytes()) };
    },
  };
}
