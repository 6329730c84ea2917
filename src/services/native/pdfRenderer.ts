import { generatePDF } from 'react-native-html-to-pdf';

import type { CachedFile, PdfRenderer } from '../documents';
import { moveToCache } from './fileCache';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };
// Only iOS reads `padding`. Android takes its margins from the HTML's @page rule.
const IOS_MARGIN_IN_POINTS = 48;

async function convertHtml(
  html: string,
  fileName: string,
): Promise<CachedFile> {
  const { filePath } = await generatePDF({
    html,
    // Android appends digits to this name, and rejects one under 3 characters.
    fileName: 'export',
    ...A4_SIZE_IN_POINTS,
    padding: IOS_MARGIN_IN_POINTS,
    // The default on iOS is beige.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  return moveToCache(filePath, fileName, 'application/pdf');
}

// The native module holds the state of one conversion at a time.
let previousConversion: Promise<unknown> = Promise.resolve();

export const pdfRenderer: PdfRenderer = {
  renderPdf(html, fileName) {
    const conversion = previousConversion.then(() =>
      convertHtml(html, fileName),
    );
    previousConversion = Promise.allSettled([conversion]);
    return conversion;
  },
};
