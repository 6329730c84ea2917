import { memo, useEffect, useRef, type ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  EmptyState,
  ScreenFooter,
  SectionHeader,
  type RowListHandle,
} from '../../components/ui';
import { IntersectIcon, ShuffleIcon } from '../../components/ui/icons';
import { useEditor, useEntries } from '../common/editorContext';
import { EditorList } from '../common/EditorList';
import { CandidateList } from './CandidateList';
import { GeneratorControls } from './GeneratorControls';
import { useLinkWords } from './useLinkWords';
import { useWordGenerator } from './useWordGenerator';
import { WordChips } from './WordChips';

const GENERATOR_ROW_KEY = 'generator';
const KEPT_ROW_KEY = 'kept';

export function RandomWordsBody(): ReactElement {
  const { canEdit } = useEditor();
  const generator = useWordGenerator();
  const linkWords = useLinkWords();
  const hasKeptWords = useEntries(entries => entries.length > 0);
  const listRef = useRef<RowListHandle>(null);

  useEffect(() => {
    if (generator.generatedWords.length > 0) {
      listRef.current?.scrollToRow(GENERATOR_ROW_KEY);
    }
  }, [generator.generatedWords]);

  return (
    <>
      <EditorList
        ref={listRef}
        rowKeys={[
          ...(canEdit ? [GENERATOR_ROW_KEY] : []),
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
              fillsRow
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
