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

export function createFileTransfer(): FileTransfer {
  return {
    exportMethod: 'share',
    async exportFile({ name, mimeType, text }) {
      // The receiving app may read the file after `shareAsync` resolves, so it stays until the system clears the cache.
      const file = new File(Paths.cache, name);
      file.write(text);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
    async pickFile() {
      // Neither system has a type for .ino, so a type filter would hide those files.
      const { assets } = await getDocumentAsync();
      if (!assets) return null;
      const [{ name, uri }] = assets;
      const file = new File(uri);
      return { name, sizeBytes: file.size, readText: async () => new TextDecoder().decode(await file.bytes()) };
    },
  };
}
