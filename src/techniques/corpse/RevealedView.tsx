import { useState, type ReactElement } from 'react';
import { formatCount } from '../../components/formatting';
import {
  Button,
  ButtonRow,
  ScreenFooter,
  SegmentedControl,
} from '../../components/ui';
import { ExportIcon } from '../../components/ui/icons';
import { useShareText } from '../../hooks/useShareText';
import { useAppStore } from '../../store/hooks';
import { selectEntries, selectFile } from '../../store/selectors';
import { useEditor, useEntries } from '../common/editorContext';
import { EditorList } from '../common/EditorList';
import { ListToolbar } from '../common/ListToolbar';
import { escapeMarkdown, formatDocument } from '../common/markdown';
import { joinSegments } from './composition';
import { CompositionCard } from './CompositionCard';
import { SegmentRow } from './SegmentRow';

const LAYOUT_OPTIONS = [
  { value: 'composition', label: 'Story' },
  { value: 'segments', label: 'Segments' },
] as const;

const COMPOSITION_ROW_KEYS = ['composition'];

function renderComposition(): ReactElement {
  return <CompositionCard />;
}

function renderSegment(entryId: string, index: number): ReactElement {
  return <SegmentRow entryId={entryId} index={index} />;
}

export function RevealedView({ onFold }: { onFold: () => void }): ReactElement {
  const { fileId } = useEditor();
  const { store } = useAppStore();
  const shareText = useShareText();
  const segmentIds = useEntries(entries => entries.map(({ id }) => id));
  const [layout, setLayout] = useState<'composition' | 'segments'>(
    'composition',
  );
  const isComposition = layout === 'composition';

  function shareComposition(): void {
    const file = selectFile(store.getState(), fileId);
    const composition = joinSegments(selectEntries(store.getState(), fileId));
    if (file) {
      shareText(
        file.title,
        formatDocument(file, [escapeMarkdown(composition)]),
      );
    }
  }

  return (
    <>
      <EditorList
        rowKeys={isComposition ? COMPOSITION_ROW_KEYS : segmentIds}
        renderRow={isComposition ? renderComposition : renderSegment}
        toolbar={
          <ListToolbar summary={formatCount(segmentIds.length, 'segment')}>
            <SegmentedControl
              label="Show as"
              options={LAYOUT_OPTIONS}
              value={layout}
              onChange={setLayout}
              isCompact
            />
          </ListToolbar>
        }
      />
      <ScreenFooter>
        <ButtonRow>
          <Button
            label="Fold again"
            variant="secondary"
            onPress={onFold}
            fillsRow
          />
          <Button
            label="Send as text"
            icon={ExportIcon}
            onPress={shareComposition}
            fillsRow
          />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}
