import { useCallback, useEffect, useRef, useState } from 'react';
import { EXIT_DURATION_MS } from '../../animations/motion';

export interface SlotContent<Options> {
  id: number;
  options: Options;
  isClosing: boolean;
}

/** Holds one overlay, and keeps it mounted during its exit animation. */
export function useOverlaySlot<Options>(): [
  content: SlotContent<Options> | null,
  openOverlay: (options: Options) => void,
  closeOverlay: () => void,
] {
  const [content, setContent] = useState<SlotContent<Options> | null>(null);
  const lastIdRef = useRef(0);

  const openOverlay = useCallback((options: Options) => {
    lastIdRef.current += 1;
    setContent({ id: lastIdRef.current, options, isClosing: false });
  }, []);
  const closeOverlay = useCallback(
    () => setContent(current => current && { ...current, isClosing: true }),
    [],
  );

  useEffect(() => {
    if (!content?.isClosing) {
      return undefined;
    }
    const timer = setTimeout(
      () => setContent(current => (current === content ? null : current)),
      EXIT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content]);

  return [content, openOverlay, closeOverlay];
}
