import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, SegmentedControl, TopBar } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { selectSharedFiles } from '../../store/selectors';
import { sizes } from '../../theme';
import { useFocusedState } from '../../hooks/useFocusedState';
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
  const isFromSharedFile = selectSharedFiles(state).some(({ id }) =>
    initialFileIds.includes(id),
  );
  const [mode, setMode] = useState(
    params?.mode ?? (isFromSharedFile ? 'merge' : 'project'),
  );
  // Both selections live here, so that switching modes loses neither.
  const [groupedIds, toggleGroupedFiles] = useSelection(() => initialFileIds);
  const mergeSelection = useMergeSelection(state, initialFileIds);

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
        <MergePanel state={state} selection={mergeSelection} />
      ) : (
        <GroupPanel
          state={state}
          files={mergeSelection.sources.map(({ file }) => file)}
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
