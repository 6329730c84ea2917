import type { DocumentPicker } from '../../../src/services/documents';
import { createFakeFileSystem } from './fakeFileSystem';
import { loadAdapter } from './loadAdapter';

function loadDocumentPickerAdapter() {
  const { RNFSManager, files } = createFakeFileSystem();
  const RNDocumentPicker = {
    pick: jest
      .fn()
      .mockResolvedValue([{ uri: 'content://1', name: 'a.json', size: 5 }]),
    keepLocalCopy: jest.fn(async (): Promise<object[]> => {
      files.set('/cache/copy 1/import', Buffer.from('Café'));
      return [{ status: 'success', localUri: 'file:///cache/copy%201/import' }];
    }),
  };
  const { documentPicker } = loadAdapter<{ documentPicker: DocumentPicker }>(
    'documentPicker',
    { RNFSManager, RNDocumentPicker },
  );
  return { documentPicker, RNDocumentPicker, files };
}

describe('pickDocument', () => {
  test('returns the name and size', async () => {
    const { documentPicker } = loadDocumentPickerAdapter();

    const document = await documentPicker.pickDocument();

    expect(document).toMatchObject({ name: 'a.json', byteCount: 5 });
  });

  test('does not copy the file', async () => {
    const { documentPicker, RNDocumentPicker } = loadDocumentPickerAdapter();

    await documentPicker.pickDocument();

    expect(RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('resolves to null when the user cancels', async () => {
    const { documentPicker, RNDocumentPicker } = loadDocumentPickerAdapter();
    RNDocumentPicker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickDocument()).toBeNull();
  });

  test('rejects with any other error', async () => {
    const { documentPicker, RNDocumentPicker } = loadDocumentPickerAdapter();
    const error = { code: 'NULL_PRESENTER' };
    RNDocumentPicker.pick.mockRejectedValueOnce(error);

    await expect(documentPicker.pickDocument()).rejects.toBe(error);
  });
});

describe('readText', () => {
  test('decodes the file as UTF-8', async () => {
    const document =
      await loadDocumentPickerAdapter().documentPicker.pickDocument();

    expect(await document?.readText()).toBe('Café');
  });

  test('deletes its local copy', async () => {
    const { documentPicker, files } = loadDocumentPickerAdapter();
    const document = await documentPicker.pickDocument();

    await document?.readText();

    expect(files.size).toBe(0);
  });

  test('rejects when the copy fails', async () => {
    const { documentPicker, RNDocumentPicker } = loadDocumentPickerAdapter();
    RNDocumentPicker.keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'ENOSPC' },
    ]);
    const document = await documentPicker.pickDocument();

    await expect(document?.readText()).rejects.toThrow('ENOSPC');
  });
});
