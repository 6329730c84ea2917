import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatCount,
  formatRelativeTime,
  joinDetails,
} from '../../components/formatting';
import { FormPage } from '../../components/forms/FormPage';
import {
  Button,
  Screen,
  ScreenFooter,
  SectionHeader,
  TopBar,
} from '../../components/ui';
import { ExportIcon } from '../../components/ui/icons';
import type { IdeaFile } from '../../domain/types';
import { useFocusedState } from '../../hooks/useFocusedState';
import { useServices } from '../../hooks/useServices';
import { useActions } from '../../store/hooks';
import { selectEntries, selectOwnFiles } from '../../store/selectors';
import { selectIsSilentRoundRunning } from '../../techniques/common/silentRound';
import { sizes } from '../../theme';
import { FileCheckRow } from '../combine/FileCheckRow';
import { useSelection } from '../combine/useSelection';
import { FileCounter } from '../home/FileCounter';
import { describeFile } from '../home/homeModel';
import { listGuests } from '../sharing/guests';
import { SyncWarning } from './SyncWarning';
import { useMakeRoom } from './useMakeRoom';

export function MakeRoomScreen(): ReactElement {
  const actions = useActions();
  const { clock } = useServices();
  const state = useFocusedState();
  const [selectedIds, toggleFiles] = useSelection();
  const [makeRoom, isSaving] = useMakeRoom();
  const files = selectOwnFiles(state).reverse();
  // A copy made during a silent round would lack the ideas that the server withholds.
  const canCopyFile = (file: IdeaFile): boolean =>
    !selectIsSilentRoundRunning(state, file.id);
  const selectedFiles = files.filter(
    file => selectedIds.has(file.id) && canCopyFile(file),
  );

  useEffect(() => {
    actions.syncNow();
  }, [actions]);

  function describeRow(file: IdeaFile): string {
    const guestCount = listGuests(file.members).length;
    return joinDetails([
      describeFile({ file, entries: selectEntries(state, file.id) }),
      state.session && file.ownerId === null && 'Only on this phone',
      guestCount > 0 && formatCount(guestCount, 'guest'),
      canCopyFile(file)
        ? formatRelativeTime(file.updatedAt, clock.getTime())
        : 'A silent round is running',
    ]);
  }

  return (
    <Screen>
      <TopBar dismissal="close" />
      <FormPage
        title="Make room"
        message="Save a copy of files you’ve finished with, then delete them. You can restore them from Account."
      >
        <SyncWarning />
        <View style={styles.list}>
          <SectionHeader
            title="Oldest first"
            trailing={<FileCounter fileCount={files.length} />}
          />
          {files.map(file => (
            <FileCheckRow
              key={file.id}
              file={file}
              subtitle={describeRow(file)}
              isChecked={selectedFiles.includes(file)}
              disabled={!canCopyFile(file)}
              onToggle={() => toggleFiles([file.id])}
            />
          ))}
        </View>
      </FormPage>
      <ScreenFooter>
        <Button
          label={
            selectedFiles.length === 0
              ? 'Choose files to put away'
              : `Save a copy of ${formatCount(selectedFiles.length, 'file')}`
          }
          icon={selectedFiles.length === 0 ? undefined : ExportIcon}
          disabled={selectedFiles.length === 0}
          isBusy={isSaving}
          onPress={() => makeRoom(selectedFiles)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // SectionHeader brings its own top padding.
  list: { marginTop: -16, marginHorizontal: -sizes.pageMargin },
});
