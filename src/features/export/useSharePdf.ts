import { useOverlay } from '../../components/overlay';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import type { PdfDocument } from './pdfDocument';
import { createPdfFileName } from './pdfFileName';
import { renderPdfHtml } from './pdfHtml';

export function useSharePdf(): [
  sharePdf: (pdf: PdfDocument) => Promise<void>,
  isSharing: boolean,
] {
  const { pdfRenderer, shareSheet } = useServices();
  const { showToast } = useOverlay();

  function reportFailure(cause: string): null {
    showToast({
      message: `${cause} Your ideas are safe, so you can try again.`,
    });
    return null;
  }

  return useExclusiveAction(async (pdf: PdfDocument) => {
    const file = await pdfRenderer
      .renderPdf(renderPdfHtml(pdf), createPdfFileName(pdf.title))
      .catch(() => reportFailure('The PDF couldn’t be made.'));
    if (file) {
      await shareSheet
        .shareFile(file)
        .catch(() => reportFailure('The PDF couldn’t be shared.'));
    }
  });
}
