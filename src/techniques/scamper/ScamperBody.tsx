import type { ReactElement } from 'react';
import { SectionedBody } from '../sectioned/SectionedBody';
import type { Section } from '../sectioned/types';
import { LETTERS } from './letters';
import { LetterProgress, LetterSymbol, SCAMPER_ACCENT } from './LetterSymbol';

export const LETTER_SECTIONS: readonly Section[] = LETTERS.map(letter => ({
  ...letter,
  title: letter.name,
  accent: SCAMPER_ACCENT,
  renderSymbol: size => <LetterSymbol letter={letter.id} size={size} />,
  renderProgress: noteCount => (
    <LetterProgress letter={letter.id} hasNotes={noteCount > 0} />
  ),
}));

export function ScamperBody(): ReactElement {
  return (
    <SectionedBody
      sections={LETTER_SECTIONS}
      introduction="Picture the thing you want to improve, then add a note under any letter."
    />
  );
}
