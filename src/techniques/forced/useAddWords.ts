import { useOverlay } from '../../components/overlay';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../store/hooks';
import { selectEntries } from '../../store/selectors';
import { useEditor } from '../common/editorContext';
import { filterBySection } from '../common/entryQueries';
import { createWordEntry, getWordError } from './forcedModel';

interface RefusedWords {
  /** The first refused text and all that follow it. */
  texts: readonly string[];
  message: string;
}

/** Returns a function that adds `texts` in order, and gives null if it added them all. */
export function useAddWords(): (
  texts: readonly string[],
) => RefusedWords | null {
  const { fileId } = useEditor();
  const { store, actions } = useAppStore();
  const { hideToast } = useOverlay();
  const { haptics } = useServices();

  function addWord(text: string): string | null {
    const entries = selectEntries(store.getState(), fileId);
    const error = getWordError(filterBySection(entries, 'word'), text);
    if (error) {
      return error;
    }
    const result = actions.addEntry(fileId, createWordEntry(text));
    // Undoing an earlier removal could now make a seventh word, or a duplicate.
    hideToast();
    return result.ok ? null : result.message;
  }

  return texts => {
    for (const [index, text] of texts.entries()) {
      const message = addWord(text);
      if (message) {
        return { texts: texts.slice(index), message };
      }
    }
    haptics.playImpact();
    return null;
  };
}
