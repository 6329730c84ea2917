import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { formatCount, joinDetails } from '../../components/formatting';
import {
  Button,
  EmptyState,
  SectionHeader,
  SegmentedControl,
} from '../../components/ui';
import { ArrowBendDownRightIcon } from '../../components/ui/icons';
import { sortByScore } from '../../domain/ordering';
import type { Entry, EntrySort } from '../../domain/types';
import { useActions, useAppState } from '../../store/hooks';
import {
  selectEntries,
  selectEntrySort,
  selectMembers,
} from '../../store/selectors';
import { useEditor, useEntries, useIsComposing } from '../common/editorContext';
import { EditorList } from '../common/EditorList';
import { EntryComposer } from '../common/EntryComposer';
import { ListToolbar } from '../common/ListToolbar';
import {
  selectIsPrivateEntry,
  selectIsSilentRoundRunning,
} from '../common/silentRound';
import { useEntryActions } from '../common/useEntryActions';
import { usePromptCard } from '../prompts/usePromptCard';
import { EarlierIdeasRow } from './EarlierIdeasRow';
import { IdeaRow } from './IdeaRow';
import { describeContinuation, useSelectedIds } from './selection';
import { useEarlierIdeas } from './useEarlierIdeas';
import { useHeldOrder } from './useHeldOrder';

const SORT_OPTIONS = [
  { value: 'order', label: 'Order' },
  { value: 'score', label: 'Score' },
] as const;

const EARLIER_IDEAS_KEY = 'earlierIdeas';

function listIds(ideas: readonly Entry[]): string[] {
  return ideas.map(idea => idea.id);
}

export function BrainstormBody(): ReactElement {
  const { fileId, canEdit } = useEditor();
  const actions = useActions();
  const { moveEntry } = useEntryActions();
  const promptCardProps = usePromptCard();
  const isComposing = useIsComposing();
  const sort = useAppState(state => selectEntrySort(state, fileId));
  const isWritingPrivately = useAppState(
    state => canEdit && selectIsSilentRoundRunning(state, fileId),
  );
  // With guests, the problem must stay in view instead: typing collapses it.
  const isNewSoloFile = useAppState(
    state =>
      selectEntries(state, fileId).length === 0 &&
      selectMembers(state, fileId).length < 2,
  );
  const sortedIds = useAppState(state => {
    const ideas = selectEntries(state, fileId);
    if (isWritingPrivately) {
      return listIds(ideas.filter(idea => selectIsPrivateEntry(state, idea)));
    }
    return listIds(sort === 'score' ? sortByScore(ideas) : ideas);
  });
  const { displayedIds, holdOrder, releaseOrder } = useHeldOrder(sortedIds);

  const { hiddenCount, showAll } = useEarlierIdeas(
    displayedIds.length,
    isComposing,
  );
  const rowKeys =
    hiddenCount > 0
      ? [EARLIER_IDEAS_KEY, ...displayedIds.slice(hiddenCount)]
      : displayedIds;

  const isCompact = isComposing || isWritingPrivately;
  const renderRow = useCallback(
    (rowKey: string, rowIndex: number, isLast: boolean) => {
      if (rowKey === EARLIER_IDEAS_KEY) {
        return <EarlierIdeasRow hiddenCount={hiddenCount} onPress={showAll} />;
      }
      const ideaIndex = hiddenCount > 0 ? hiddenCount + rowIndex - 1 : rowIndex;
      return (
        <IdeaRow
          entryId={rowKey}
          compactIndex={isCompact ? ideaIndex : undefined}
          isLast={isCompact && isLast}
          isPrivate={isWritingPrivately}
          onInteraction={holdOrder}
        />
      );
    },
    [hiddenCount, holdOrder, isCompact, isWritingPrivately, showAll],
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
        rowKeys={rowKeys}
        renderRow={renderRow}
        initialRowCount={5}
        onMove={moveIdea}
        isOrderLocked={
          sort === 'score' || isWritingPrivately || hiddenCount > 0
        }
        toolbar={
          sortedIds.length > 0 &&
          (isWritingPrivately ? (
            <SectionHeader title="Your ideas" isFlush isFirst />
          ) : (
            <IdeaToolbar sort={sort} onSortChange={changeSort} />
          ))
        }
        footer={isCompact ? undefined : <ContinueButton />}
        emptyState={
          <EmptyState
            title={isWritingPrivately ? 'Your ideas go here' : 'No ideas yet'}
            message={
              canEdit
                ? 'Add the first thing that comes to mind. Go for quantity, and judge later.'
                : 'Ideas appear here as they are added.'
            }
          />
        }
      />
      <EntryComposer
        {...promptCardProps}
        label="Add an idea"
        draftKey="idea"
        autoFocus={isNewSoloFile}
      />
    </>
  );
}

interface IdeaToolbarProps {
  sort: EntrySort;
  onSortChange: (sort: EntrySort) => void;
}

function IdeaToolbar({ sort, onSortChange }: IdeaToolbarProps): ReactElement {
  const ideaCount = useEntries(entries => entries.length);
  const selectedCount = useSelectedIds().length;
  const summary = joinDetails([
    formatCount(ideaCount, 'idea'),
    selectedCount > 0 && `${selectedCount} selected`,
  ]);
  return (
    <ListToolbar summary={summary}>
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
      label={describeContinuation(entryIds.length)}
      onPress={() =>
        navigation.navigate('TechniquePicker', {
          continuation: { fileId, entryIds },
        })
      }
    />
  );
}
