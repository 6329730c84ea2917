import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../components/formatting';
import { FormPage } from '../../components/forms/FormPage';
import { useOverlay } from '../../components/overlay';
import { Button, Screen, ScreenFooter, TopBar } from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import type { IdeaFile } from '../../domain/types';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useSingleSuccess } from '../../hooks/useSingleSuccess';
import type { ScreenProps } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/hooks';
import { getTechnique } from '../../techniques/registry';
import { sizes } from '../../theme';
import { FileCheckRow } from '../combine/FileCheckRow';
import { useUploadSelection } from './useUploadSelection';

function describeCapacity(capacity: number, fileCount: number): string {
  if (capacity === 0) {
    return `It already holds ${LIMITS.fileCount} files, so the ones below stay on this phone. You can upload them once there is room.`;
  }
  return capacity < fileCount
    ? `Your account has room for ${formatCount(capacity, 'more file')}. Choose which to upload. The rest stay on this phone.`
    : 'Files in your account are on all your phones, and can be shared. Anything you leave out stays on this phone.';
}

export function UploadFilesScreen({
  navigation,
}: ScreenProps<'UploadFiles'>): ReactElement {
  const actions = useActions();
  const { showToast } = useOverlay();
  const reportRefusal = useRefusalToast();
  const {
    files,
    duplicateIds,
    capacity,
    isCounting,
    selectedItems: selectedIds,
    canToggleItem,
    toggleItem,
  } = useUploadSelection();
  const isSignedOut = useAppState(state => state.session === null);
  useCloseWhen(isSignedOut || files.length === 0);
  const selectionLabel = formatCount(selectedIds.length, 'file');

  const uploadFiles = useSingleSuccess(() => {
    const isAccepted = reportRefusal(actions.uploadLocalFiles(selectedIds));
    if (isAccepted) {
      showToast({ message: `${selectionLabel} added to your account` });
      navigation.goBack();
    }
    return isAccepted;
  });

  function getUploadLabel(): string {
    if (isCounting) {
      return 'Checking your account…';
    }
    return selectedIds.length > 0
      ? `Upload ${selectionLabel}`
      : 'Choose files to upload';
  }

  function describeRow({ id, technique }: IdeaFile): string {
    return joinDetails([
      getTechnique(technique).name,
      duplicateIds.includes(id)
        ? 'Already in your account'
        : !canToggleItem(id) && 'No room left',
    ]);
  }

  return (
    <Screen>
      <TopBar dismissal="close" />
      <FormPage
        title={capacity > 0 ? 'Upload your files?' : 'Your account is full'}
        message={describeCapacity(capacity, files.length)}
      >
        <View style={styles.fullWidth}>
          {files.map(file => (
            <FileCheckRow
              key={file.id}
              file={file}
              subtitle={describeRow(file)}
              isChecked={selectedIds.includes(file.id)}
              disabled={!canToggleItem(file.id)}
              onToggle={() => toggleItem(file.id)}
            />
          ))}
        </View>
      </FormPage>
      <ScreenFooter>
        {capacity > 0 ? (
          <Button
            label={getUploadLabel()}
            isBusy={isCounting}
            disabled={selectedIds.length === 0}
            onPress={uploadFiles}
          />
        ) : (
          <Button
            label="Make room"
            variant="secondary"
            onPress={() => navigation.navigate('MakeRoom')}
          />
        )}
        <Button
          label={capacity > 0 ? 'Not now' : 'Done'}
          variant={capacity > 0 ? 'plain' : 'primary'}
          onPress={navigation.goBack}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -sizes.pageMargin },
});
