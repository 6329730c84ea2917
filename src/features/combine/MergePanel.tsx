import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { formatCount } from '../../components/formatting';
import { useOverlay } from '../../components/overlay';
import { Banner, Button, FieldError, ScreenFooter } from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import { selectFreeFileCount } from '../../store/selectors';
import type { AppState } from '../../store/state';
import { useNewFileSheet } from '../picker/useNewFileSheet';
import {
  buildMergePrefill,
  listMergeItems,
  type MergeItem,
} from './mergeModel';
import { CandidateRow, SourceRow } from './MergeRows';
import { ModeCaption } from './ModeCaption';
import type { MergeSelection } from './useMergeSelection';

/** Fills a tablet's screen in the first render. */
const INITIAL_ITEM_COUNT = 20;
/** In viewport heights. It bounds the rows that a tap can render again. */
const WINDOW_SIZE = 7;

interface MergePanelProps {
  state: AppState;
  selection: MergeSelection;
}

export function MergePanel({
  state,
  selection,
}: MergePanelProps): ReactElement {
  const {
    sources,
    selectedKeys,
    expandedFileIds,
    toggleSelection,
    toggleExpansion,
  } = selection;
  const navigation = useNavigation();
  const { showToast } = useOverlay();
  const openNewFileSheet = useNewFileSheet();
  const prefill = buildMergePrefill(sources, selectedKeys, state.projects);
  const entryCount = prefill.entries.length;
  const excessCount = entryCount - LIMITS.entryCount;

  function startMerge(): void {
    if (excessCount > 0) {
      showToast({
        message: `A file holds ${LIMITS.entryCount} entries. Choose ${excessCount} fewer.`,
      });
    } else {
      openNewFileSheet('brainstorm', prefill);
    }
  }

  function renderItem({ item }: { item: MergeItem }): ReactElement {
    return item.type === 'file' ? (
      <SourceRow
        source={item.source}
        selectedCount={item.selectedCount}
        isExpanded={item.isExpanded}
        toggleSelection={toggleSelection}
        toggleExpansion={toggleExpansion}
      />
    ) : (
      <CandidateRow
        candidate={item.candidate}
        isSelected={item.isSelected}
        toggleSelection={toggleSelection}
      />
    );
  }

  return (
    <>
      <FlatList
        data={listMergeItems(sources, selectedKeys, expandedFileIds)}
        renderItem={renderItem}
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={WINDOW_SIZE}
        ListHeaderComponent={
          <ModeCaption text="Copy the entries you choose into a new Brainstorming file." />
        }
      />
      <ScreenFooter>
        {selectFreeFileCount(state) === 0 && (
          <Banner
            severity="warning"
            message={`Merging makes a new file, and all ${LIMITS.fileCount} of yours are in use.`}
            action={{
              label: 'Make room',
              onPress: () => navigation.navigate('MakeRoom'),
            }}
          />
        )}
        {excessCount > 0 && (
          <FieldError
            message={`${entryCount} of ${LIMITS.entryCount} entries chosen`}
          />
        )}
        <Button
          label={
            entryCount === 0
              ? 'Choose entries to merge'
              : `Merge ${formatCount(entryCount, 'entry', 'entries')}`
          }
          disabled={entryCount === 0}
          onPress={startMerge}
        />
      </ScreenFooter>
    </>
  );
}
