import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { formatCount } from '../../components/formatting';
import { Button, EmptyState, SegmentedControl } from '../../components/ui';
import { ArrowBendDownRightIcon } from '../../components/ui/icons';
import { sortByScore } from '../../domain/ordering';
import type { EntrySort } from '../../domain/types';
import { useActions, useAppState } from '../../store/hooks';
import { selectEntrySort } from '../../store/selectors';
import { usePromptCard } from '../prompts/usePromptCard';
import { useEditor, useEntries, useIsComposing } from '../shared/editorContext';
import { EditorList } from '../shared/EditorList';
import { EntryComposer } from '../shared/EntryComposer';
import { ListToolbar } from '../shared/ListToolbar';
import { useEntryActions } from '../shared/useEntryActions';
import { IdeaRow } from './IdeaRow';
import { useHeldOrder } from './useHeldOrder';

const SORT_OPTIONS = [
  { value: 'order', label: 'Order' },
  { value: 'score', label: 'Score' },
] as const;

export function BrainstormBody(): ReactElement {
  const { fileId, canEdit } = useEditor();
  const actions = useActions();
  const { moveEntry } = useEntryActions();
  const promptCardProps = usePromptCard();
  const isComposing = useIsComposing();
  const sort = useAppState(state => selectEntrySort(state, fileId));
  const sortedIds = useEntries(entries =>
    (sort === 'score' ? sortByScore(entries) : entries).map(idea => idea.id),
  );
  const { displayedIds, holdOrder, releaseOrder } = useHeldOrder(sortedIds);

  const lastCompactIndex = isComposing ? displayedIds.length - 1 : null;
  const renderRow = useCallback(
    (entryId: string, index: number) => (
      <IdeaRow
        entryId={entryId}
        compactIndex={lastCompactIndex === null ? undefined : index}
        isLast={index === lastCompactIndex}
        onInteraction={holdOrder}
      />
    ),
    [holdOrder, lastCompactIndex],
  );
  const moveIdea = useCallback(
    (entryId: string, toIndex: number) => {
      releaseOrder();
      moveEntry(entryId, toIndex);
    },
    [moveEntry, releaseOrder],
  );

  function changeSort(nextSort: EntrySort): void {
    releaseOrder();
    actions.setEntrySort(fileId, nextSort);
  }

  return (
    <>
      <EditorList
        rowKeys={displayedIds}
        renderRow={renderRow}
        onMove={sort === 'order' ? moveIdea : undefined}
        toolbar={
          sortedIds.length > 0 && (
            <IdeaToolbar sort={sort} onSortChange={changeSort} />
          )
        }
        footer={isComposing ? undefined : <ContinueButton />}
        emptyState={
          <EmptyState
            title="No ideas yet"
            message={
              canEdit
                ? 'Type the first thing that comes to mind and press Enter. Judge them later.'
                : 'Ideas appear here as they are added.'
            }
          />
        }
      />
      <EntryComposer {...promptCardProps} label="Add an idea" draftKey="idea" />
    </>
  );
}

function useSelectedIds(): string[] {
  return useEntries(entries =>
    entries.filter(idea => idea.selected).map(idea => idea.id),
  );
}

interface IdeaToolbarProps {
  sort: EntrySort;
  onSortChange: (sort: EntrySort) => void;
}

function IdeaToolbar({ sort, onSortChange }: IdeaToolbarProps): ReactElement {
  const ideaCount = useEntries(entries => entries.length);
  const selectedCount = useSelectedIds().length;
  const selectedText = selectedCount > 0 ? ` · ${selectedCount} selected` : '';
  return (
    <ListToolbar summary={formatCount(ideaCount, 'idea') + selectedText}>
      <SegmentedControl
        label="Sort by"
        options={SORT_OPTIONS}
        value={sort}
        onChange={onSortChange}
        isCompact
      />
    </ListToolbar>
  );
}

function ContinueButton(): ReactElement | null {
  const { fileId } = useEditor();
  const navigation = useNavigation();
  const entryIds = useSelectedIds();
  if (entryIds.length === 0) {
    return null;
  }
  return (
    <Button
      variant="plain"
      icon={ArrowBendDownRightIcon}
      label={`Continue with the ${entryIds.length === 1 ? 'selected idea' : `${entryIds.length} selected`}`}
      onPress={() =>
        navigation.navigate('TechniquePicker', {
          continuation: { fileId, entryIds },
        })
      }
    />
  );
}
