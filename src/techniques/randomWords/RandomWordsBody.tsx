import { memo, type ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  EmptyState,
  ScreenFooter,
  SectionHeader,
} from '../../components/ui';
import { IntersectIcon, ShuffleIcon } from '../../components/ui/icons';
import { useEditor, useEntries } from '../shared/editorContext';
import { EditorList } from '../shared/EditorList';
import { CandidateList } from './CandidateList';
import { GeneratorControls } from './GeneratorControls';
import { useLinkWords } from './useLinkWords';
import { useWordGenerator } from './useWordGenerator';
import { WordChips } from './WordChips';

const KEPT_ROW_KEY = 'kept';

export function RandomWordsBody(): ReactElement {
  const { canEdit } = useEditor();
  const generator = useWordGenerator();
  const linkWords = useLinkWords();
  const hasKeptWords = useEntries(entries => entries.length > 0);
  return (
    <>
      <EditorList
        rowKeys={[
          ...(canEdit ? ['generator'] : []),
          ...(hasKeptWords ? [KEPT_ROW_KEY] : []),
        ]}
        getRowKey={() => KEPT_ROW_KEY}
        renderRow={rowKey =>
          rowKey === KEPT_ROW_KEY ? (
            <KeptWords />
          ) : (
            <>
              <GeneratorControls generator={generator} />
              <CandidateList generator={generator} />
            </>
          )
        }
        emptyState={
          <EmptyState
            title="No words yet"
            message="Words appear here as they are kept."
          />
        }
      />
      <ScreenFooter>
        <ButtonRow>
          {hasKeptWords && (
            <Button
              label="Link words"
              variant="secondary"
              icon={IntersectIcon}
              onPress={linkWords}
              fillsRow={!canEdit}
            />
          )}
          {canEdit && (
            <Button
              label="Generate"
              icon={ShuffleIcon}
              onPress={generator.generateWords}
              fillsRow
            />
          )}
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

const KeptWords = memo(function KeptWordsView(): ReactElement {
  const words = useEntries(entries => entries);
  return (
    <>
      <SectionHeader title={`Kept · ${words.length}`} isFlush />
      <WordChips label="Kept words" words={words} />
    </>
  );
});
