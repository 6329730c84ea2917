import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, EmptyState } from '../../components/ui';
import { EyeIcon } from '../../components/ui/icons';
import { useEditor, useEntries, useIsComposing } from '../common/editorContext';
import { EditorList } from '../common/EditorList';
import { LastSegmentCard } from './LastSegmentCard';
import { SegmentComposer } from './SegmentComposer';

function renderLastSegment(entryId: string): ReactElement {
  return <LastSegmentCard entryId={entryId} />;
}

export function FoldedView({
  onReveal,
}: {
  onReveal: () => void;
}): ReactElement {
  const { canEdit } = useEditor();
  const isComposing = useIsComposing();
  const rowKeys = useEntries(entries => entries.slice(-1).map(({ id }) => id));
  const isEmpty = rowKeys.length === 0;
  return (
    <>
      <EditorList
        rowKeys={rowKeys}
        renderRow={renderLastSegment}
        footer={
          isEmpty || isComposing ? undefined : (
            <Button
              label="Reveal"
              variant="secondary"
              icon={EyeIcon}
              onPress={onReveal}
              style={styles.revealButton}
            />
          )
        }
        emptyState={
          <EmptyState
            title="A blank sheet"
            message={
              canEdit
                ? 'Write an opening and stop mid-sentence. The next writer sees only your last words.'
                : 'The latest segment appears here once the story begins.'
            }
          />
        }
      />
      <SegmentComposer
        label={isEmpty ? 'Start the story' : 'Continue the story'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  revealButton: { alignSelf: 'center', marginTop: 24 },
});
