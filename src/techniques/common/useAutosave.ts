import { useRef, useState } from 'react';
import type { Result } from '../../domain/result';
import { normalizeText } from '../../domain/text';
import { useFlushOnExit } from '../../hooks/useFlushOnExit';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useDraft } from './useDraft';

export interface AutosaveOptions {
  storedText: string;
  /** The draft slot that keeps text which is too long to save. */
  draftKey: string;
  /** `previousText` is what this field last loaded or saved. */
  onSave: (text: string, previousText: string) => Result<unknown>;
}

interface Autosave {
  text: string;
  error: string | null;
  changeText: (text: string) => void;
  /** Saves at once. Returns the latest typed text. */
  flush: () => string;
}

const DEBOUNCE_MS = 400;

/**
 * Saves typing after a pause, in the background and on unmount. Unsaved typing
 * is kept when `storedText` changes; otherwise the field takes the change.
 */
export function useAutosave({
  storedText,
  draftKey,
  onSave,
}: AutosaveOptions): Autosave {
  const { text: draft, setText: setDraft } = useDraft(draftKey);
  const [field, setField] = useState({
    text: draft || storedText,
    previousText: storedText,
    lastStoredText: storedText,
  });
  const [error, setError] = useState<string | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const hasUnsavedText = field.text !== field.previousText;
  if (storedText !== field.lastStoredText) {
    // The store trims what it saves, which must not take a space from under the caret.
    const isOwnSave = normalizeText(storedText) === normalizeText(field.text);
    setField(
      hasUnsavedText || isOwnSave
        ? { ...field, lastStoredText: storedText }
        : {
            text: storedText,
            previousText: storedText,
            lastStoredText: storedText,
          },
    );
  }

  const flush = useLatestCallback(() => {
    clearTimeout(timerRef.current);
    const { text, previousText } = field;
    const result = hasUnsavedText ? onSave(text, previousText) : null;
    const isTooLong = result?.ok === false && result.reason === 'textTooLong';
    if (result?.ok) {
      setField(current => ({ ...current, previousText: text }));
    }
    if (isTooLong || draft !== '') {
      setDraft(isTooLong ? text : '');
    }
    setError(isTooLong ? result.message : null);
    return text;
  });
  useFlushOnExit(flush);

  return {
    text: field.text,
    error:
      error ?? (draft === '' ? null : 'This is too long to save. Shorten it.'),
    flush,
    changeText: text => {
      setField(current => ({ ...current, text }));
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(flush, DEBOUNCE_MS);
    },
  };
}
