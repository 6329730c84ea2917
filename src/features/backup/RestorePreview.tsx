import { StackActions, useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../components/formatting';
import { FormPage } from '../../components/forms/FormPage';
import { useOverlay } from '../../components/overlay';
import {
  Banner,
  Button,
  IconTile,
  ListRow,
  ScreenFooter,
  SectionHeader,
  TopBar,
} from '../../components/ui';
import { StackIcon } from '../../components/ui/icons';
import { LIMITS } from '../../domain/limits';
import { useFocusedState } from '../../hooks/useFocusedState';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useSingleSuccess } from '../../hooks/useSingleSuccess';
import { useBackButton } from '../../navigation/useBackButton';
import { useAppStore } from '../../store/hooks';
import { selectFreeFileCount } from '../../store/selectors';
import { sizes } from '../../theme';
import { FileCheckRow } from '../combine/FileCheckRow';
import { useLimitedSelection } from '../combine/useLimitedSelection';
import type { Backup, BackupFile } from './backupSchema';
import {
  describeBackupFile,
  describeContents,
  isOnPhone,
  listNewProjects,
  restoreFiles,
} from './restoreModel';

interface RestorePreviewProps {
  backup: Backup;
  onCancel: () => void;
}

function describeCapacity(capacity: number): {
  title: string;
  message: string;
} {
  return capacity === 0
    ? {
        title: 'There’s no room left',
        message: `All ${LIMITS.fileCount} of your files are in use.`,
      }
    : {
        title: `There’s room for ${formatCount(capacity, 'more file')}`,
        message: 'The rest stay in the backup.',
      };
}

export function RestorePreview({
  backup,
  onCancel,
}: RestorePreviewProps): ReactElement {
  const appStore = useAppStore();
  const navigation = useNavigation();
  const { showToast } = useOverlay();
  const reportRefusal = useRefusalToast();
  const state = useFocusedState();
  useBackButton(onCancel);
  const sizeLabels = useMemo(
    () => backup.files.map(describeBackupFile),
    [backup],
  );
  const capacity = selectFreeFileCount(state);
  const missingFiles = backup.files.filter(file => !isOnPhone(state, file));
  const {
    selectedItems: selectedFiles,
    canToggleItem,
    toggleItem,
  } = useLimitedSelection(backup.files, missingFiles, capacity);
  const newProjects = listNewProjects(state, backup, selectedFiles);
  const selectionLabel = describeContents(
    selectedFiles.length,
    newProjects.length,
  );
  const isShortOfRoom =
    backup.files.length > 0 &&
    (capacity === 0 || missingFiles.length > capacity);

  const restoreSelection = useSingleSuccess(() => {
    const isRestored = reportRefusal(
      restoreFiles(appStore, backup, selectedFiles),
    );
    if (isRestored) {
      showToast({ message: `${selectionLabel} restored` });
      navigation.dispatch(StackActions.popToTop());
    }
    return isRestored;
  });

  function renderFile(file: BackupFile, index: number): ReactElement {
    const canToggle = canToggleItem(file);
    return (
      <FileCheckRow
        key={index}
        file={file}
        subtitle={joinDetails([
          sizeLabels[index],
          !missingFiles.includes(file) && 'Already on this phone',
          !canToggle && 'No room left',
        ])}
        isChecked={selectedFiles.includes(file)}
        disabled={!canToggle}
        onToggle={() => toggleItem(file)}
      />
    );
  }

  return (
    <>
      <TopBar dismissal="close" onDismiss={onCancel} />
      <FormPage
        title="Restore this backup?"
        message={`${describeContents(backup.files.length, backup.projects.length)}, saved on ${format(backup.createdAt, "d MMMM yyyy 'at' HH:mm")}. You get copies, so nothing is replaced.`}
      >
        {isShortOfRoom && (
          <Banner
            severity="warning"
            {...describeCapacity(capacity)}
            action={
              capacity < LIMITS.fileCount
                ? {
                    label: 'Make room',
                    onPress: () => navigation.navigate('MakeRoom'),
                  }
                : undefined
            }
          />
        )}
        <View style={styles.fullWidth}>
          {backup.files.map(renderFile)}
          {newProjects.length > 0 && <SectionHeader title="Projects to add" />}
          {newProjects.map(({ id, title }) => (
            <ListRow
              key={id}
              leading={<IconTile icon={StackIcon} />}
              title={title}
            />
          ))}
        </View>
      </FormPage>
      <ScreenFooter>
        <Button
          label={
            selectionLabel
              ? `Restore ${selectionLabel}`
              : 'Choose files to restore'
          }
          disabled={selectionLabel === ''}
          onPress={restoreSelection}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -sizes.pageMargin },
});
