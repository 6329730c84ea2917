import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Screen,
  ScrollBody,
  TopBar,
} from '../../components/ui';
import { DownloadSimpleIcon, ExportIcon } from '../../components/ui/icons';
import { createRefusal, type Result } from '../../domain/result';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import { selectOwnFileCount, selectProjects } from '../../store/selectors';
import { ActionCard } from './ActionCard';
import type { Backup } from './backupSchema';
import { readBackup } from './readBackup';
import { describeContents } from './restoreModel';
import { RestorePreview } from './RestorePreview';
import { SyncWarning } from './SyncWarning';
import { useShareBackup } from './useShareBackup';

const PICKER_FAILURE = createRefusal(
  'storageFailed',
  'Your phone’s files couldn’t be opened. Try again.',
);

export function BackupScreen({ route }: ScreenProps<'Backup'>): ReactElement {
  const { documentPicker } = useServices();
  const [saveBackup, isSaving] = useExclusiveAction(useShareBackup());
  const [pickedBackup, setPickedBackup] = useState<Result<Backup> | null>(null);
  const contents = useAppState(state =>
    describeContents(selectOwnFileCount(state), selectProjects(state).length),
  );

  const [pickBackup, isReading] = useExclusiveAction(async () => {
    setPickedBackup(null);
    setPickedBackup(
      await documentPicker.pickDocument().then(
        document => document && readBackup(document),
        () => PICKER_FAILURE,
      ),
    );
  });

  const opensPicker = route.params?.opensPicker;
  useEffect(() => {
    if (opensPicker) {
      pickBackup();
    }
  }, [opensPicker, pickBackup]);

  if (pickedBackup?.ok) {
    return (
      <Screen>
        <RestorePreview
          backup={pickedBackup.value}
          onCancel={() => setPickedBackup(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen background="editorBackground">
      <TopBar title="Back up and restore" />
      <ScrollBody hasMargin contentContainerStyle={styles.body}>
        <SyncWarning />
        <ActionCard
          icon={ExportIcon}
          title="Back up"
          subtitle={contents || 'No files of your own yet'}
          message="Put all your files and projects in one backup, to keep somewhere safe or send to a new phone."
        >
          <Button
            label={contents ? 'Save a backup' : 'Nothing to back up'}
            disabled={!contents}
            isBusy={isSaving}
            onPress={() => saveBackup()}
          />
        </ActionCard>
        <ActionCard
          icon={DownloadSimpleIcon}
          title="Restore"
          subtitle="From this phone or another"
          message="See what a backup holds, then add copies of the files you choose. Nothing is replaced."
        >
          {pickedBackup && (
            <Banner
              severity="danger"
              title="Nothing was restored"
              message={pickedBackup.message}
            />
          )}
          <Button
            label="Choose a backup"
            variant={contents ? 'secondary' : 'primary'}
            isBusy={isReading}
            onPress={pickBackup}
          />
        </ActionCard>
        <AppText variant="caption" tone="textTertiary" style={styles.note}>
          A backup leaves out guests, unsent drafts and files shared with you.
          Anyone who has it can read it.
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12, paddingTop: 8 },
  note: { paddingHorizontal: 4 },
});
