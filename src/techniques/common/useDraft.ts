import { useAppState, useAppStore } from '../../store/hooks';
import { selectDraft } from '../../store/selectors';
import { useEditor } from './editorContext';

interface Draft {
  text: string;
  setText: (text: string) => void;
  /** For submit handlers: a second tap can arrive before `text` has rendered as empty. */
  readLatestText: () => string;
}

/** Unsent text that survives a restart. A `slotKey` that contains an entry's id ends with that entry. */
export function useDraft(slotKey: string): Draft {
  const { fileId } = useEditor();
  const { store, actions } = useAppStore();
  return {
    text: useAppState(state => selectDraft(state, fileId, slotKey)),
    setText: text => actions.setDraft(fileId, slotKey, text),
    readLatestText: () => selectDraft(store.getState(), fileId, slotKey),
  };
}
