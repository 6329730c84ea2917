import { normalizeCode } from '../../domain/validation';
import { CODE_LENGTH } from './codeInput';

// Arabic and Persian number pads type these. In both ranges the low 4 bits are the digit.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

function normalizeDigits(text: string): string {
  return normalizeCode(text).replace(ARABIC_DIGIT_PATTERN, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

/** Returns the whole sign-in code in `text`, which may be a sentence. */
export function findSignInCode(text: string): string | undefined {
  return normalizeDigits(text).match(/\d{6}/)?.[0];
}

export function parseSignInCode(text: string): string {
  return (
    findSignInCode(text) ??
    normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}
