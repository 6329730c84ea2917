import { useEntries } from '../common/editorContext';

export function useSelectedIds(): string[] {
  return useEntries(entries =>
    entries.filter(idea => idea.selected).map(idea => idea.id),
  );
}

export function describeContinuation(selectedCount: number): string {
  return selectedCount === 1
    ? 'Continue with the selected idea'
    : `Continue with the ${selectedCount} selected`;
}
