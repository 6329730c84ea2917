import { createPdfFileName } from '../../../src/features/export/pdfFileName';

test.each([
  ['Café names', 'Café names.pdf'],
  ['a/b: "c"?', 'a b c.pdf'],
  ['..', 'Ideas.pdf'],
  ['../../notes', 'notes.pdf'],
  ['50% #1', '50 1.pdf'],
  ['카페 咖啡 قهوة 😀', '카페 咖啡 قهوة 😀.pdf'],
])('the title %j gives the file name %j', (title, expectedName) => {
  expect(createPdfFileName(title)).toBe(expectedName);
});

test('a title of 80 emoji gives a name within 255 bytes', () => {
  const fileName = createPdfFileName('😀'.repeat(80));

  expect(fileName).toBe(`${'😀'.repeat(60)}.pdf`);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
