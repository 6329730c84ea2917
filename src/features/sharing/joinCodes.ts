import { normalizeCode } from '../../domain/validation';
import { CODE_LENGTH } from '../signIn/codeInput';

const LINK_PATTERN = /(?:sparkfold:\/\/join|\/j)\/([a-z\d]{6})(?![a-z\d])/i;
const CODE_IN_SENTENCE_PATTERN = /\b[A-HJ-NP-Z2-9]{6}\b/;

export function buildJoinLink(baseUrl: string, code: string): string {
  return `${baseUrl}/j/${code}`;
}

export function formatInvitation(
  title: string,
  code: string,
  link: string,
): string {
  return `Join “${title}” in Sparkfold with the code ${code}, or open this link:\n${link}`;
}

/** Returns the code of an app link or a web link in `text`. */
export function findLinkCode(text: string): string | undefined {
  return text.match(LINK_PATTERN)?.[1]?.toUpperCase();
}

/** Returns the whole code in `text`, which may be a code, a link or a sentence. */
export function findJoinCode(text: string): string | undefined {
  return (
    findLinkCode(text) ??
    normalizeCode(text).match(/^[A-Z\d]{6}$/)?.[0] ??
    text.match(CODE_IN_SENTENCE_PATTERN)?.[0]
  );
}

export function parseJoinCode(text: string): string {
  return (
    findJoinCode(text) ??
    normalizeCode(text)
      .replace(/[^A-Z\d]/g, '')
      .slice(0, CODE_LENGTH)
  );
}
