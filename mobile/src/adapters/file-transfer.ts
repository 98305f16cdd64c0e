import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';

export interface OutputFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** On iOS its methods present on top of an open modal, and close with it: keep the modal open until they settle. */
export interface FileTransfer {
  /** How `exportFile` delivers a file. */
  exportMethod: 'share' | 'download';
  exportFile(file: OutputFile): Promise<void>;
  /** Turns `html` into a PDF with the platform's print service. */
  exportPdf(name: string, html: string): Promise<void>;
  /** The pixels that `Svg.toDataURL` returns for each unit of the size that it is given. */
  svgPixelRatio: number;
  /** Resolves to no files if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Reports files that are dragged over the window and dropped on it. Returns the unsubscribe function. */
  watchDrops?(onDragChange: (isDragging: boolean) => void, onDrop: (files: PickedFile[]) => void): () => void;
}

/** In points. iOS ignores the margins of a CSS page. */
const PDF_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };
const IN_PROGRESS_ERROR_CODES = ['ERR_SHARING_IN_PROGRESS', 'ERR_PICKING_IN_PROGRESS'];

/** The second tap of a double tap is rejected while the first one's sheet opens, which is no failure. */
function ignoreRepeatedRequest(error: { code: string }): undefined {
  if (!IN_PROGRESS_ERROR_CODES.includes(error.code)) throw error;
}

async function shareFile({ name, mimeType, content }: OutputFile): Promise<void> {
  // The receiving app may read the file after `shareAsync` resolves, so it stays until the system clears the cache.
  const file = new File(Paths.cache, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name }).catch(ignoreRepeatedRequest);
}

export function createFileTransfer(): FileTransfer {
  return {
    exportMethod: 'share',
    exportFile: shareFile,
    async exportPdf(name, html) {
      const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
      await shareFile({ name, mimeType: 'application/pdf', content: await new File(uri).bytes() });
    },
    svgPixelRatio: Platform.OS === 'ios' ? PixelRatio.get() : 1,
    async pickFiles() {
      // Neither system has a type for .ino, so a type filter would hide those files.
      const assets = (await getDocumentAsync({ multiple: true }).catch(ignoreRepeatedRequest))?.assets ?? [];
      return assets.map(({ name, uri }) => {
        const file = new File(uri);
        return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
      });
    },
  };
}
