import { useCallback, type ReactElement } from 'react';
import { EmptyState, NumberBadge } from '../../components/ui';
import { ComposerHeader } from '../common/ComposerHeader';
import { useEditor, useEntries } from '../common/editorContext';
import { EditorList } from '../common/EditorList';
import { EntryComposer } from '../common/EntryComposer';
import { useComposerTarget } from '../common/useComposerTarget';
import { useEntryActions } from '../common/useEntryActions';
import { usePromptCard } from '../prompts/usePromptCard';
import { PartCard } from './PartCard';
import { getImprovementDraftKey, listParts } from './parts';

export function AttributesBody(): ReactElement {
  const { canEdit, technique } = useEditor();
  const { moveEntry } = useEntryActions();
  const partIds = useEntries(entries => listParts(entries).map(({ id }) => id));
  const { targetId, selectTarget, clearTarget, inputRef, listRef } =
    useComposerTarget({
      targetIds: partIds,
      getDraftKey: getImprovementDraftKey,
      getRowKey: partId => partId,
    });
  const targetPart = useEntries(entries =>
    entries.find(({ id }) => id === targetId),
  );
  const promptCardProps = usePromptCard();

  const renderRow = useCallback(
    (partId: string, index: number) => (
      <PartCard
        partId={partId}
        index={index}
        isComposerOpen={partId === targetId}
        onAddImprovement={selectTarget}
      />
    ),
    [selectTarget, targetId],
  );

  return (
    <>
      <EditorList
        ref={listRef}
        rowKeys={partIds}
        renderRow={renderRow}
        onMove={moveEntry}
        initialRowCount={3}
        emptyState={
          <EmptyState
            title="No parts yet"
            message={
              canEdit
                ? 'Take it apart first. Add each part or step, then improve them one at a time.'
                : 'Parts and their improvements appear here as they are added.'
            }
          />
        }
      />
      {targetPart ? (
        <EntryComposer
          {...promptCardProps}
          ref={inputRef}
          label="Add an improvement"
          draftKey={getImprovementDraftKey(targetPart.id)}
          target={{ section: 'improvement', parentId: targetPart.id }}
          header={
            <ComposerHeader
              symbol={
                <NumberBadge
                  value={partIds.indexOf(targetPart.id) + 1}
                  accent={technique.accent}
                />
              }
              title={targetPart.text}
              onClose={clearTarget}
            />
          }
        />
      ) : (
        <EntryComposer
          ref={inputRef}
          label="Add a part or step"
          draftKey="part"
          target={{ section: 'part' }}
        />
      )}
    </>
  );
}
