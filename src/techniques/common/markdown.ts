import { isErased } from '../../domain/entries';
import type { Entry } from '../../domain/types';
import type { FileContent } from '../types';

const INLINE_MARKUP = /[\\`*_[\]<>~|]|&(?=#?\w+;)/g;
const LEADING_SYMBOL = /^([ \t]*)([-+#=])/gm;
const LEADING_NUMBER = /^([ \t]*\d+)([.)])(?=\s|$)/gm;

/** Escapes `text` so that a Markdown renderer shows it as typed. */
export function escapeMarkdown(text: string): string {
  return text
    .replace(INLINE_MARKUP, '\\$&')
    .replace(LEADING_SYMBOL, '$1\\$2')
    .replace(LEADING_NUMBER, '$1\\$2');
}

export function formatEntryText(entry: Entry): string {
  return isErased(entry) ? 'Removed' : escapeMarkdown(entry.text);
}

/** `markdown` is already escaped. */
export function formatHeading(level: number, markdown: string): string {
  return `${'#'.repeat(level)} ${markdown.replace(/\s*\n\s*/g, ' ')}`;
}

/** `items` are already escaped. Their further lines are indented under the marker. */
export function formatList(
  items: readonly string[],
  style: 'bulleted' | 'numbered' = 'bulleted',
): string {
  return items
    .map((item, index) => {
      const marker = style === 'numbered' ? `${index + 1}. ` : '- ';
      return (
        marker + item.replace(/\n(?=.)/g, `\n${' '.repeat(marker.length)}`)
      );
    })
    .join('\n');
}

/** A whole file: its title and problem, then the technique's `blocks`. */
export function formatDocument(
  { title, problem }: FileContent['file'],
  blocks: readonly string[],
): string {
  const allBlocks = [
    formatHeading(1, escapeMarkdown(title)),
    escapeMarkdown(problem),
    ...blocks,
  ];
  return `${allBlocks.filter(block => block !== '').join('\n\n')}\n`;
}
