import { useOverlay } from '../../components/overlay';
import type { TechniqueId } from '../../domain/types';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { Continuation } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { getTechnique } from '../../techniques/registry';
import {
  buildContinuationPrefill,
  findContinuationSource,
  type FilePrefill,
} from './continuation';
import { NewFileSheet } from './NewFileSheet';
import { useFileSlotCheck } from '../../hooks/useFileSlotCheck';

/** An explicit value overrides the one that `continuation` supplies. */
interface NewFileOptions extends Pick<
  FilePrefill,
  'title' | 'problem' | 'projectId' | 'entries'
> {
  continuation?: Continuation;
}

/** Returns a function that opens the new-file sheet, or shows the limit toast. */
export function useNewFileSheet(): (
  techniqueId: TechniqueId,
  options?: NewFileOptions,
) => void {
  const { store } = useAppStore();
  const { openSheet } = useOverlay();
  const checkFileSlot = useFileSlotCheck();

  return useLatestCallback((techniqueId, options = {}) => {
    if (!checkFileSlot()) {
      return;
    }
    const technique = getTechnique(techniqueId);
    const source =
      options.continuation &&
      findContinuationSource(store.getState(), options.continuation);
    const carried = source ? buildContinuationPrefill(source, technique) : {};
    const prefill = {
      ...carried,
      title: options.title ?? carried.title,
      problem: options.problem ?? carried.problem,
      projectId: options.projectId ?? carried.projectId,
      entries: options.entries ?? carried.entries,
    };
    openSheet({
      label: 'New file',
      content: <NewFileSheet technique={technique} prefill={prefill} />,
    });
  });
}
