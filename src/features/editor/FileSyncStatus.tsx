import { memo, useDeferredValue, type ReactElement } from 'react';
import type { SyncStatus } from '../../domain/syncStatus';
import { useAppState } from '../../store/hooks';
import { selectFileSyncStatus } from '../../store/selectors';
import { useEditor } from '../../techniques/common/editorContext';
import { SyncErrorBanner } from '../sync/SyncErrorBanner';
import { SyncStatusLabel } from '../sync/SyncStatusLabel';

// The status changes twice for each edit, so only these two components follow it.

function useFileSyncStatus(): SyncStatus {
  const { fileId } = useEditor();
  return useAppState(state => selectFileSyncStatus(state, fileId));
}

const MemoizedLabel = memo(SyncStatusLabel);

export function FileSyncLabel(): ReactElement {
  // Deferred, so that the frame which shows an edit doesn't lay out the top bar too.
  const state = useDeferredValue(useFileSyncStatus().state);
  return <MemoizedLabel state={state} />;
}

export function FileSyncBanner(): ReactElement {
  return <SyncErrorBanner status={useFileSyncStatus()} />;
}
