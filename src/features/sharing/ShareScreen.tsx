import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Screen, TopBar } from '../../components/ui';
import { CloudSlashIcon } from '../../components/ui/icons';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import type { ScreenProps } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/hooks';
import { sizes } from '../../theme';
import { selectActiveUser } from '../signIn/session';
import { GuestView } from './GuestView';
import { OwnerView } from './OwnerView';
import { SignInPrompt, UploadPrompt } from './SharePrompts';
import { useSharedFile, type SharedFile } from './useSharedFile';

export function ShareScreen({ route }: ScreenProps<'Share'>): ReactElement {
  const { fileId, section } = route.params;
  const actions = useActions();
  const file = useSharedFile(fileId);
  useCloseWhen(file === undefined);
  useEffect(() => actions.watchFile(fileId), [actions, fileId]);
  return (
    <Screen>
      {file && (
        <>
          <TopBar title={file.isOwn ? `Share “${file.title}”` : file.title} />
          <ShareBody file={file} startsAtGuests={section === 'guests'} />
        </>
      )}
    </Screen>
  );
}

interface ShareBodyProps {
  file: SharedFile;
  startsAtGuests: boolean;
}

function ShareBody({ file, startsAtGuests }: ShareBodyProps): ReactElement {
  const isSignedIn = useAppState(state => selectActiveUser(state) !== null);
  const isOffline = useAppState(state => !state.isConnected);
  if (!isSignedIn) {
    return <SignInPrompt />;
  }
  if (file.isLocal) {
    return <UploadPrompt fileId={file.id} />;
  }
  return (
    <>
      {isOffline && (
        <View style={styles.banner}>
          <Banner
            severity="warning"
            icon={CloudSlashIcon}
            message="You’re offline. Reconnect to make changes."
          />
        </View>
      )}
      {file.isOwn ? (
        <OwnerView
          file={file}
          isOffline={isOffline}
          startsAtGuests={startsAtGuests}
        />
      ) : (
        <GuestView file={file} isOffline={isOffline} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 4, paddingHorizontal: sizes.pageMargin },
});
