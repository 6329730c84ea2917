import { useOverlay } from '../../components/overlay';
import type { TechniqueId } from '../../domain/types';
import { useFileSlotCheck } from '../../hooks/useFileSlotCheck';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { Continuation } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { getTechnique } from '../../techniques/registry';
import { findContinuationSource } from './continuationSource';
import { buildContinuationPrefill, type FilePrefill } from './filePrefill';
import { NewFileSheet } from './NewFileSheet';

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
    const defaults = source ? buildContinuationPrefill(source, technique) : {};
    const prefill = {
      ...defaults,
      title: options.title ?? defaults.title,
      problem: options.problem ?? defaults.problem,
      projectId: options.projectId ?? defaults.projectId,
      entries: options.entries ?? defaults.entries,
    };
    openSheet({
      label: 'New file',
      content: <NewFileSheet technique={technique} prefill={prefill} />,
    });
  });
}
