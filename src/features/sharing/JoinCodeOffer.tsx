import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, SectionHeader } from '../../components/ui';
import { UsersIcon } from '../../components/ui/icons';
import { sizes } from '../../theme';
import type { Collaboration } from './useCollaboration';
import { useJoinCodeCreation } from './useJoinCodeCreation';
import type { SharedFile } from './useSharedFile';

interface JoinCodeOfferProps {
  file: SharedFile;
  collaboration: Collaboration;
  isOffline: boolean;
}

/** Replaces JoinCodeSection while the file has no join code. */
export function JoinCodeOffer({
  file,
  collaboration: { isStarting, startWithCode },
  isOffline,
}: JoinCodeOfferProps): ReactElement {
  const [createCode, isCreating] = useJoinCodeCreation(file);
  const offersCollaboration =
    isStarting || (file.canCollaborate && !file.collaborative);
  return (
    <>
      <SectionHeader title="Join code" />
      <View style={styles.body}>
        <AppText tone="textSecondary">
          {file.canCollaborate
            ? 'People type it, tap its link or scan it to join.'
            : 'Anyone with the code can read this file. In this technique, only you write.'}
        </AppText>
        {offersCollaboration && (
          <Button
            label="Collaborate and get a code"
            icon={UsersIcon}
            disabled={isOffline || isCreating}
            isBusy={isStarting}
            onPress={startWithCode}
          />
        )}
        <Button
          label={offersCollaboration ? 'Get a code for viewers' : 'Get a code'}
          variant={offersCollaboration ? 'secondary' : 'primary'}
          disabled={isOffline || isStarting}
          isBusy={isCreating}
          onPress={createCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: sizes.pageMargin },
});
