import { getDocumentAsync } from 'expo-document-picker';
import { expect, it, vi } from 'vitest';

import { createFileTransfer } from './file-transfer';

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-file-system', () => ({}));
vi.mock('expo-sharing', () => ({}));

it('ignores a second request while the picker opens, and reports any other error', async () => {
  vi.mocked(getDocumentAsync).mockRejectedValueOnce({ code: 'ERR_PICKING_IN_PROGRESS' });
  expect(await createFileTransfer().pickFile()).toBeNull();

  const readError = { code: 'ERR_FAILED_TO_READ_DOCUMENT' };
  vi.mocked(getDocumentAsync).mockRejectedValueOnce(readError);
  await expect(createFileTransfer().pickFile()).rejects.toBe(readError);
});
