import { useState, type ReactElement } from 'react';
import { Composer, ScreenFooter } from '../../components/ui';
import { splitPastedList } from '../../domain/text';
import { useComposerFocusProps } from '../common/editorContext';
import { useDraft } from '../common/useDraft';
import { useAddWords } from './useAddWords';

interface WordComposerProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** Shows while it has focus or a draft. Each line becomes a word; refused lines stay. */
export function WordComposer({
  isOpen,
  onOpenChange,
}: WordComposerProps): ReactElement | null {
  const addWords = useAddWords();
  const { onFocus, onBlur } = useComposerFocusProps();
  const draft = useDraft('word');
  const [error, setError] = useState<string | null>(null);

  function submitDraft(): void {
    const refused = addWords(splitPastedList(draft.readLatestText()));
    draft.setText(refused?.texts.join('\n') ?? '');
    setError(refused?.message ?? null);
  }

  if (!isOpen && draft.text === '') {
    return null;
  }
  return (
    <ScreenFooter>
      <Composer
        label="Add a word"
        value={draft.text}
        error={error}
        onChangeText={text => {
          setError(null);
          draft.setText(text);
        }}
        onSubmit={submitDraft}
        onFocus={() => {
          onFocus();
          onOpenChange(true);
        }}
        onBlur={() => {
          onBlur();
          onOpenChange(false);
        }}
        autoFocus={isOpen}
        autoCapitalize="none"
      />
    </ScreenFooter>
  );
}
