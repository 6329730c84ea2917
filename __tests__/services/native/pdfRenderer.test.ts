import type { PdfRenderer } from '../../../src/services/documents';
import { createFakeFileSystem } from './fakeFileSystem';
import { loadAdapter } from './loadAdapter';

type Options = { html: string; fileName: string };

function loadPdfRendererAdapter() {
  const { RNFSManager, files, readUrl } = createFakeFileSystem();
  let isConverting = false;
  const convert = jest.fn(async ({ html, fileName }: Options) => {
    if (isConverting) {
      throw new Error('CONVERSION_IN_PROGRESS');
    }
    isConverting = true;
    await new Promise(setImmediate);
    isConverting = false;
    const filePath = `/tmp/${fileName}.pdf`;
    files.set(filePath, Buffer.from(html));
    return { filePath };
  });
  const { pdfRenderer } = loadAdapter<{ pdfRenderer: PdfRenderer }>(
    'pdfRenderer',
    { RNFSManager, HtmlToPdf: { convert } },
  );
  return { pdfRenderer, convert, readUrl };
}

describe('renderPdf', () => {
  test('returns a file in the cache with the given name', async () => {
    const { pdfRenderer } = loadPdfRendererAdapter();

    const file = await pdfRenderer.renderPdf('<p>a</p>', 'Café names.pdf');

    expect(file).toEqual({
      url: 'file:///cache/exports/Caf%C3%A9%20names.pdf',
      mimeType: 'application/pdf',
    });
  });

  test('requests white A4 pages', async () => {
    const { pdfRenderer, convert } = loadPdfRendererAdapter();

    await pdfRenderer.renderPdf('<p>a</p>', 'a.pdf');

    expect(convert).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842, bgColor: '#FFFFFF' }),
    );
  });

  test('serializes concurrent conversions', async () => {
    const { pdfRenderer, readUrl } = loadPdfRendererAdapter();

    const files = await Promise.all([
      pdfRenderer.renderPdf('first', 'a.pdf'),
      pdfRenderer.renderPdf('second', 'b.pdf'),
    ]);

    expect(files.map(file => readUrl(file.url))).toEqual(['first', 'second']);
  });

  test('converts again after a failure', async () => {
    const { pdfRenderer, convert } = loadPdfRendererAdapter();
    convert.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));

    const results = await Promise.allSettled([
      pdfRenderer.renderPdf('first', 'a.pdf'),
      pdfRenderer.renderPdf('second', 'b.pdf'),
    ]);

    expect(results.map(result => result.status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
  });
});
