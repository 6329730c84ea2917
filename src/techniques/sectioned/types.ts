import type { ReactElement } from 'react';
import type { Accent } from '../../theme';

/** A hat or a SCAMPER letter. */
export interface Section {
  /** The `section` of its entries. */
  id: string;
  /** "Red". */
  name: string;
  /** "Red · Feelings". */
  title: string;
  question: string;
  /** Tints its heading. */
  accent: Accent;
  prompts: readonly string[];
  /** Its decorative symbol, `size` dp square. */
  renderSymbol(size: number): ReactElement;
  /** Its decorative symbol in the strip, which shows progress. */
  renderProgress(noteCount: number): ReactElement;
}
