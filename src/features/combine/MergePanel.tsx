import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatting';
import { useOverlay } from '../../components/overlay';
import { Banner, Button, FieldError, ScreenFooter } from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import type { IdeaFile } from '../../domain/types';
import { selectFreeFileCount } from '../../store/selectors';
import type { AppState } from '../../store/state';
import { sizes } from '../../theme';
import { useNewFileSheet } from '../picker/useNewFileSheet';
import { CandidateRow } from './CandidateRow';
import {
  buildMergePrefill,
  listMergeItems,
  listMergeSources,
  type MergeItem,
} from './mergeModel';
import { ModeCaption } from './ModeCaption';
import { SourceRow } from './SourceRow';
import type { MergeSelection } from './useMergeSelection';

/** Fills a phone's screen in the first render. */
const INITIAL_ITEM_COUNT = 10;
/** In viewport heights. It bounds the rows that a tap can render again. */
const WINDOW_SIZE = 3;

interface MergePanelProps {
  state: AppState;
  files: readonly IdeaFile[];
  selection: MergeSelection;
}

export function MergePanel({
  state,
  files,
  selection,
}: MergePanelProps): ReactElement {
  const { selectedKeys, expandedFileIds, toggleSelection, toggleExpansion } =
    selection;
  const navigation = useNavigation();
  const { showToast } = useOverlay();
  const openNewFileSheet = useNewFileSheet();
  const sources = useMemo(
    () => listMergeSources(files, state.entriesByFileId),
    [files, state.entriesByFileId],
  );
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
        isLast={item.isLast}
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
          selectFreeFileCount(state) === 0 ? (
            <View style={styles.banner}>
              <Banner
                severity="warning"
                message={`Merging makes a new file, and all ${LIMITS.fileCount} of yours are in use.`}
                action={{
                  label: 'Make room',
                  onPress: () => navigation.navigate('MakeRoom'),
                }}
              />
            </View>
          ) : (
            <ModeCaption text="Copy the entries you choose into a new Brainstorming file." />
          )
        }
      />
      <ScreenFooter>
        {excessCount > 0 && (
          <FieldError message={`${excessCount} too many for one file`} />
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

const styles = StyleSheet.create({
  banner: { paddingVertical: 4, paddingHorizontal: sizes.pageMargin },
});
