import type { ReactElement } from 'react';
import { AppText, NumberBadge } from '../../components/ui';
import { createStyleHook, radii, sizes } from '../../theme';
import { AddEntryButton } from '../common/AddEntryButton';
import { ComposerHeader } from '../common/ComposerHeader';
import { useEditor, useEntries } from '../common/editorContext';
import { EditorList } from '../common/EditorList';
import { EntryComposer } from '../common/EntryComposer';
import { useComposerTarget } from '../common/useComposerTarget';
import { useEntryActions } from '../common/useEntryActions';
import { Connector } from './Connector';
import { EndpointCard } from './EndpointCard';
import { StageRow } from './StageRow';
import { hasStartAndEnd, listStages } from './stages';

/** The stages' section, which also names their draft. */
const STAGE = 'stage';

function renderStage(entryId: string, index: number): ReactElement {
  return <StageRow entryId={entryId} index={index} />;
}

export function TransformationBody(): ReactElement {
  const styles = useStyles();
  const { canEdit, technique } = useEditor();
  const { moveEntry } = useEntryActions();
  const stageIds = useEntries(entries =>
    listStages(entries).map(({ id }) => id),
  );
  const lastStageId = stageIds[stageIds.length - 1];
  const canAddStage = useEntries(hasStartAndEnd);
  const { targetId, selectTarget, clearTarget, inputRef, listRef } =
    useComposerTarget({
      targetIds: canAddStage ? [STAGE] : [],
      getDraftKey: () => STAGE,
      getRowKey: () => lastStageId,
    });

  return (
    <>
      <EditorList
        ref={listRef}
        rowKeys={stageIds}
        renderRow={renderStage}
        onMove={moveEntry}
        // The end card is the list's footer, directly below the last stage.
        getRowKey={({ id, section }) =>
          section === 'end' ? (lastStageId ?? id) : id
        }
        toolbar={
          <>
            <EndpointCard section="start" />
            <Connector />
          </>
        }
        footer={
          <>
            {canEdit && (
              <AddEntryButton
                label="Add a stage"
                draftKey={STAGE}
                isComposerOpen={targetId !== undefined}
                disabledReason={
                  canAddStage ? undefined : 'Set start and end first'
                }
                onPress={() => selectTarget(STAGE)}
                style={styles.placeholder}
              />
            )}
            {!canEdit && stageIds.length === 0 && (
              <AppText tone="textTertiary" style={styles.placeholder}>
                No stages yet
              </AppText>
            )}
            {(canEdit || stageIds.length === 0) && <Connector />}
            <EndpointCard section="end" />
          </>
        }
      />
      {targetId && (
        <EntryComposer
          ref={inputRef}
          label="Describe the stage"
          draftKey={STAGE}
          target={{ section: STAGE }}
          header={
            <ComposerHeader
              symbol={
                <NumberBadge
                  value={stageIds.length + 1}
                  accent={technique.accent}
                />
              }
              title={
                stageIds.length === 0 ? 'What comes first?' : 'What comes next?'
              }
              onClose={clearTarget}
            />
          }
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  placeholder: {
    gap: 16,
    paddingVertical: 13,
    paddingHorizontal: sizes.pageMargin,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
}));
