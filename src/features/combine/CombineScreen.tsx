import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, SegmentedControl, TopBar } from '../../components/ui';
import { isOwner } from '../../domain/access';
import { useFocusedState } from '../../hooks/useFocusedState';
import type { ScreenProps } from '../../navigation/routes';
import { sizes } from '../../theme';
import { selectCombinableFiles } from './combinableFiles';
import { GroupPanel } from './GroupPanel';
import { MergePanel } from './MergePanel';
import { useMergeSelection } from './useMergeSelection';
import { useSelection } from './useSelection';

const MODE_OPTIONS = [
  { value: 'project', label: 'Group in a project' },
  { value: 'merge', label: 'Merge entries' },
] as const;

export function CombineScreen({
  route: { params },
}: ScreenProps<'Combine'>): ReactElement {
  const state = useFocusedState();
  const initialFileIds = params?.fileIds ?? [];
  // Fixed at mount, so that a remote edit doesn't move a row under the user's finger.
  const [fileOrder] = useState(() =>
    selectCombinableFiles(state, initialFileIds).map(({ id }) => id),
  );
  const files = useMemo(
    () => selectCombinableFiles(state, fileOrder),
    [fileOrder, state],
  );
  const initialFiles = files.filter(({ id }) => initialFileIds.includes(id));
  const [mode, setMode] = useState(
    params?.mode ?? (initialFiles.every(isOwner) ? 'project' : 'merge'),
  );
  // Both selections live here, so that switching modes loses neither.
  const [groupedIds, toggleGroupedFiles] = useSelection(() => initialFileIds);
  const mergeSelection = useMergeSelection(state, initialFiles);

  return (
    <Screen>
      <TopBar title="Combine" />
      <View style={styles.modes}>
        <SegmentedControl
          label="How to combine"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      </View>
      {mode === 'merge' ? (
        <MergePanel state={state} files={files} selection={mergeSelection} />
      ) : (
        <GroupPanel
          state={state}
          files={files}
          selectedIds={groupedIds}
          toggleFiles={toggleGroupedFiles}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingBottom: 8, paddingHorizontal: sizes.pageMargin },
});
