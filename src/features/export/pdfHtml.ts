import { brainstorm } from '../../techniques/brainstorm';
import { SCORES } from '../../techniques/brainstorm/scores';
import { themes } from '../../theme';
import {
  describeScore,
  UNSCORED_MARK,
  type PdfDocument,
  type PdfRow,
} from './pdfDocument';

const { colors } = themes.light;

// System fonts: the phone's web view can't load the app's, and these cover every script.
const STYLE_SHEET = `
@page { margin: 48pt; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.textPrimary}; font: 11pt/1.45 -apple-system, Roboto, "Noto Sans", sans-serif; overflow-wrap: anywhere; }
p, h1 { margin: 0; white-space: pre-wrap; }
h1 { margin: 4pt 0; font-size: 22pt; line-height: 1.25; font-weight: 600; }
ol { margin: 16pt 0 0; padding: 0; list-style: none; }
li { padding: 9pt 0; border-top: 0.75pt solid ${colors.controlFill}; page-break-inside: avoid; }
svg { width: 11pt; height: 11pt; margin-left: 2pt; vertical-align: -1.5pt; }
.row { display: flex; }
.technique { color: ${brainstorm.accent.light}; font-size: 9.5pt; font-weight: 600; }
.problem { margin-bottom: 6pt; color: ${colors.textSecondary}; font-size: 12pt; }
.note { color: ${colors.textTertiary}; font-size: 9pt; }
.number { flex: none; width: 26pt; color: ${colors.textTertiary}; }
.idea { flex: 1; min-width: 0; }
.selected { font-weight: 600; }
.score { flex: none; width: 70pt; margin-left: 14pt; white-space: nowrap; }
.mark { flex: none; width: 20pt; text-align: right; }
`;

const STAR_POINTS =
  '10,1 12.8,7 19.3,7.7 14.5,12.1 15.8,18.6 10,15.3 4.2,18.6 5.5,12.1 0.7,7.7 7.2,7';
const SELECTED_MARK = `<svg viewBox="0 0 20 20" role="img" aria-label="Selected"><circle cx="10" cy="10" r="10" fill="${colors.textPrimary}"/><path d="M5.5 10.5l3 3 6-6.5" fill="none" stroke="${colors.textInverse}" stroke-width="2"/></svg>`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderParagraph(className: string, text: string): string {
  return text === ''
    ? ''
    : `<p class="${className}" dir="auto">${escapeHtml(text)}</p>`;
}

function renderScore(score: number): string {
  if (score === 0) {
    return `<div class="score">${UNSCORED_MARK}</div>`;
  }
  const stars = SCORES.map(value => {
    const fill = value <= score ? colors.star : colors.controlFill;
    return `<svg viewBox="0 0 20 20"><polygon points="${STAR_POINTS}" fill="${fill}"/></svg>`;
  });
  return `<div class="score" role="img" aria-label="${describeScore(score)}">${stars.join('')}</div>`;
}

function renderRow(row: PdfRow): string {
  return `<li><div class="row">
<div class="number">${row.number}</div>
<div class="idea">${renderParagraph(row.isSelected ? 'selected' : '', row.text)}${renderParagraph('note', row.note)}</div>
${row.score === null ? '' : renderScore(row.score)}
<div class="mark">${row.isSelected ? SELECTED_MARK : ''}</div>
</div></li>`;
}

/** The renderer runs scripts, so all user text is escaped and the policy allows none. */
export function renderPdfHtml(pdf: PdfDocument): string {
  return `<!doctype html>
<html lang="en"><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(pdf.title)}</title>
<style>${STYLE_SHEET}</style>
</head><body>
${renderParagraph('technique', brainstorm.name)}
<h1 dir="auto">${escapeHtml(pdf.title)}</h1>
${renderParagraph('problem', pdf.problem)}
${renderParagraph('note', pdf.summary)}
<ol>${pdf.rows.map(renderRow).join('\n')}</ol>
</body></html>`;
}
