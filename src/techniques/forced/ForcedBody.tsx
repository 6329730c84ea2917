import { useCallback, useState, type ReactElement } from 'react';
import { getLinkedIds } from '../../domain/entries';
import type { Entry } from '../../domain/types';
import { useEditor, useEntries } from '../common/editorContext';
import { EditorList } from '../common/EditorList';
import { listPairs } from './forcedModel';
import { LinksHeader, PairCard, SolutionSection } from './NoteSections';
import { WordComposer } from './WordComposer';
import { WordsSection } from './WordsSection';

/** The same for either order of `wordIds`, as a link may store them both ways. */
function getPairKey(wordIds: readonly string[]): string {
  return [...wordIds].sort().join(':');
}

/** The rows of the words and of the solution are keyed by their section. */
function getRowKey(entry: Entry): string {
  return entry.section === 'link'
    ? getPairKey(getLinkedIds(entry))
    : String(entry.section);
}

export function ForcedBody(): ReactElement {
  const { canEdit } = useEditor();
  const [isComposerOpen, setIsComposerOpen] = useState(false);
  const rowKeys = useEntries(entries => [
    'word',
    'linksHeader',
    ...listPairs(entries).map(({ first, second }) =>
      getPairKey([first.id, second.id]),
    ),
    'solution',
  ]);

  const renderRow = useCallback((rowKey: string) => {
    switch (rowKey) {
      case 'word':
        return <WordsSection onTypeWord={() => setIsComposerOpen(true)} />;
      case 'linksHeader':
        return <LinksHeader />;
      case 'solution':
        return <SolutionSection />;
      default:
        return <PairCard pairKey={rowKey} />;
    }
  }, []);

  return (
    <>
      <EditorList
        rowKeys={rowKeys}
        renderRow={renderRow}
        getRowKey={getRowKey}
      />
      {canEdit && (
        <WordComposer
          isOpen={isComposerOpen}
          onOpenChange={setIsComposerOpen}
        />
      )}
    </>
  );
}
