import { useCallback, useState } from 'react';

interface EarlierIdeas {
  /** How many ideas are left out from the start of the list. */
  hiddenCount: number;
  showAll: () => void;
}

const MAX_UNCOLLAPSED_COUNT = 20;
const RECENT_COUNT = 5;

/**
 * Collapses a long list to its last ideas when typing starts. A new idea then
 * shows at once, where scrolling to it would first render every row above it.
 */
export function useEarlierIdeas(
  ideaCount: number,
  isComposing: boolean,
): EarlierIdeas {
  const [state, setState] = useState({ isComposing: false, hiddenCount: 0 });
  if (state.isComposing !== isComposing) {
    const shouldCollapse = isComposing && ideaCount > MAX_UNCOLLAPSED_COUNT;
    setState({
      isComposing,
      hiddenCount: shouldCollapse ? ideaCount - RECENT_COUNT : 0,
    });
  } else if (state.hiddenCount > 0 && state.hiddenCount >= ideaCount) {
    // Deletions, or a silent round, have left nothing below the hidden ideas.
    setState({ isComposing, hiddenCount: 0 });
  }
  return {
    hiddenCount: state.hiddenCount,
    showAll: useCallback(
      () => setState(current => ({ ...current, hiddenCount: 0 })),
      [],
    ),
  };
}
