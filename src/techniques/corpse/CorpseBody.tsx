import { useState, type ReactElement } from 'react';
import { useEntries } from '../common/editorContext';
import { FoldedView } from './FoldedView';
import { RevealedView } from './RevealedView';

export function CorpseBody(): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const isEmpty = useEntries(entries => entries.length === 0);
  if (isRevealed && isEmpty) {
    setIsRevealed(false);
  }
  return isRevealed ? (
    <RevealedView onFold={() => setIsRevealed(false)} />
  ) : (
    <FoldedView onReveal={() => setIsRevealed(true)} />
  );
}
