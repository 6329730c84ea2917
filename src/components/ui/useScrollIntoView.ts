import { createContext, useMemo, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useLatestCallback } from '../../hooks/useLatestCallback';

type Measurable = Pick<View, 'measureInWindow'>;

/** `nearest` scrolls the least distance that shows a view; `top` aligns it with the top edge. */
export type ScrollAlignment = 'nearest' | 'top';

interface ScrollContainer {
  scrollIntoView(view: Measurable | null, alignment?: ScrollAlignment): void;
  /** Also keeps `input` in view while the keyboard resizes the container. */
  setFocusedInput(input: Measurable | null): void;
}

export const ScrollContainerContext = createContext<ScrollContainer | null>(
  null,
);

interface ScrollIntoViewBinding {
  container: ScrollContainer;
  /** For the view that wraps the scroll view. */
  viewportProps: { ref: RefObject<View | null>; onLayout: () => void };
  trackOffset: (offset: number) => void;
}

const MARGIN = 16;

export function useScrollIntoView(
  scrollToOffset: (offset: number) => void,
): ScrollIntoViewBinding {
  const viewportRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const focusedInputRef = useRef<Measurable | null>(null);

  const scrollIntoView = useLatestCallback(
    (view: Measurable | null, alignment: ScrollAlignment = 'nearest') => {
      viewportRef.current?.measureInWindow(
        (_x, viewportTop, _width, height) => {
          view?.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
            const overflowBelow =
              viewTop + viewHeight + MARGIN - (viewportTop + height);
            const overflowAbove = viewportTop + MARGIN - viewTop;
            if (alignment === 'top') {
              scrollToOffset(Math.max(0, offsetRef.current - overflowAbove));
            } else if (overflowBelow > 0) {
              scrollToOffset(offsetRef.current + overflowBelow);
            } else if (overflowAbove > 0) {
              const distance = Math.min(overflowAbove, -overflowBelow);
              scrollToOffset(Math.max(0, offsetRef.current - distance));
            }
          });
        },
      );
    },
  );

  return useMemo(
    () => ({
      container: {
        scrollIntoView,
        setFocusedInput: input => {
          focusedInputRef.current = input;
          scrollIntoView(input);
        },
      },
      viewportProps: {
        ref: viewportRef,
        onLayout: () => scrollIntoView(focusedInputRef.current),
      },
      trackOffset: offset => {
        offsetRef.current = offset;
      },
    }),
    [scrollIntoView],
  );
}
