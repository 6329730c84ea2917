const NON_ASCII_RUN = /[\u0080-\uFFFF]+/g;
// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and variation selectors.
// The marks of other scripts are letters to their readers, and stay.
const IGNORED_MARKS = /[\u0300-\u036F]|[\u0591-\u05BD]|[\u064B-\u0652]|\uFE0F/g;
/** Characters that Unicode does not decompose into what people type for them. */
const EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const HAS_EQUIVALENT = new RegExp(
  `[${Object.keys(EQUIVALENTS).join('')}]`,
  'g',
);

/** The form in which texts are compared: lower case, without accents. */
export function foldText(text: string): string {
  // Hermes normalises through the platform, which is slow, so ASCII skips it.
  return text
    .replace(NON_ASCII_RUN, run =>
      run
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_MARKS, '')
        .replace(HAS_EQUIVALENT, character => EQUIVALENTS[character] ?? ''),
    )
    .toLowerCase();
}
