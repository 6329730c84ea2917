import type { ShareSheet } from '../../../src/services/documents';
import { loadAdapter } from './loadAdapter';

const FILE = { url: 'file:///cache/a.pdf', mimeType: 'application/pdf' };

function loadShareSheetAdapter() {
  const open = jest.fn().mockResolvedValue({ success: true });
  const { shareSheet } = loadAdapter<{ shareSheet: ShareSheet }>('shareSheet', {
    RNShare: { getConstants: () => ({}), open },
  });
  return { shareSheet, open };
}

describe('shareSheet', () => {
  test('shares a file by URL and MIME type', async () => {
    const { shareSheet, open } = loadShareSheetAdapter();

    const outcome = await shareSheet.shareFile(FILE);

    expect(outcome).toBe('shared');
    expect(open).toHaveBeenCalledWith(
      expect.objectContaining({ urls: [FILE.url], type: FILE.mimeType }),
    );
  });

  test('shares text with its title as the subject', async () => {
    const { shareSheet, open } = loadShareSheetAdapter();

    await shareSheet.shareText('Names', '# Names');

    expect(open).toHaveBeenCalledWith(
      expect.objectContaining({ subject: 'Names', message: '# Names' }),
    );
  });

  test('resolves to "dismissed" when the user cancels', async () => {
    const { shareSheet, open } = loadShareSheetAdapter();
    open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

    expect(await shareSheet.shareFile(FILE)).toBe('dismissed');
  });

  test('rejects when the sheet does not open', async () => {
    const { shareSheet, open } = loadShareSheetAdapter();
    open.mockRejectedValueOnce(new Error('not_available'));

    await expect(shareSheet.shareFile(FILE)).rejects.toThrow('not_available');
  });
});
