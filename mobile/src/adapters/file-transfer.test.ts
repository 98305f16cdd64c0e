import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { expect, it, vi } from 'vitest';

import { createFileTransfer } from './file-transfer';

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    write = (content) => contentByUri.set(this.uri, content);
    bytes = async () => contentByUri.get(this.uri);
  },
}));
vi.mock('expo-print', () => ({
  async printToFileAsync({ html }) {
    contentByUri.set('print/0f3a.pdf', `PDF of ${html}`);
    return { uri: 'print/0f3a.pdf' };
  },
}));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn(async () => {}) }));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const contentByUri = new Map();

it("shares the print service's PDF under the report's name", async () => {
  await createFileTransfer().exportPdf('Blink.pdf', '<h1>Blink</h1>');
  expect(shareAsync).toHaveBeenCalledWith('cache/Blink.pdf', expect.objectContaining({ mimeType: 'application/pdf' }));
  expect(contentByUri.get('cache/Blink.pdf')).toBe('PDF of <h1>Blink</h1>');
});

it('ignores a second request while the picker opens, and reports any other error', async () => {
  vi.mocked(getDocumentAsync).mockRejectedValueOnce({ code: 'ERR_PICKING_IN_PROGRESS' });
  expect(await createFileTransfer().pickFiles()).toEqual([]);

  const readError = { code: 'ERR_FAILED_TO_READ_DOCUMENT' };
  vi.mocked(getDocumentAsync).mockRejectedValueOnce(readError);
  await expect(createFileTransfer().pickFiles()).rejects.toBe(readError);
});
