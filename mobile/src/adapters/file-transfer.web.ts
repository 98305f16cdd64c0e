import { getDocumentAsync } from 'expo-document-picker';

import type { FileTransfer, PickedFile } from './file-transfer';

/** Safari reads the URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;
/** The frame stays until the next report, since a phone's browser reads it after `print` returns. */
const PRINT_FRAME_ID = 'print-frame';

function createPickedFile(file: File): PickedFile {
  return { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

export function createFileTransfer(): FileTransfer {
  return {
    // The Web Share API accepts neither .ino nor .json files.
    exportMethod: 'download',
    async exportFile({ name, mimeType, content }) {
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },
    // In a browser, expo-print ignores `html` and prints the app's own page.
    async exportPdf(name, html) {
      document.getElementById(PRINT_FRAME_ID)?.remove();
      const frame = Object.assign(document.createElement('iframe'), {
        id: PRINT_FRAME_ID,
        title: name,
        srcdoc: html,
        inert: true,
      });
      frame.sandbox.add('allow-same-origin', 'allow-modals');
      // Firefox prints an empty page for a frame that is not displayed.
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow?.print();
    },
    svgPixelRatio: 1,
    async pickFiles() {
      const { assets } = await getDocumentAsync({ base64: false, multiple: true });
      return (assets ?? []).flatMap(({ file }) => file ?? []).map(createPickedFile);
    },
    watchDrops(onDragChange, onDrop) {
      const controller = new AbortController();
      function handleDrag(event: DragEvent): void {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // By default, the browser leaves the app to show the file.
        event.preventDefault();
        // `relatedTarget` is null when the drag leaves the window.
        onDragChange(event.type === 'dragleave' ? event.relatedTarget !== null : event.type !== 'drop');
        if (event.type === 'drop') onDrop(Array.from(event.dataTransfer.files, createPickedFile));
      }
      for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
        window.addEventListener(type, handleDrag, { signal: controller.signal });
      }
      return () => {
        controller.abort();
        onDragChange(false);
      };
    },
  };
}
