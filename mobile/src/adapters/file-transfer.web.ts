import { getDocumentAsync } from 'expo-document-picker';

import type { FileTransfer } from './file-transfer';

/** Safari reads the URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export function createFileTransfer(): FileTransfer {
  return {
    // The Web Share API accepts neither .ino nor .json files.
    exportMethod: 'download',
    async exportFile({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
    },
  };
}
