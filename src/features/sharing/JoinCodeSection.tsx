import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlay } from '../../components/overlay';
import { AppText, Button, SectionHeader, Touchable } from '../../components/ui';
import { ArrowsClockwiseIcon, UsersIcon } from '../../components/ui/icons';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { sizes } from '../../theme';
import { JoinCodeCard } from './JoinCodeCard';
import type { Collaboration } from './useCollaboration';
import type { SharedFile } from './useSharedFile';

interface JoinCodeSectionProps {
  file: SharedFile;
  collaboration: Collaboration;
  isOffline: boolean;
}

export function JoinCodeSection({
  file,
  collaboration,
  isOffline,
}: JoinCodeSectionProps): ReactElement {
  const actions = useActions();
  const { showToast } = useOverlay();
  const reportRefusal = useRefusalToast();

  const [createCode, isCreating] = useExclusiveAction(async () => {
    if (reportRefusal(await actions.createJoinCode(file.id)) && file.joinCode) {
      showToast({ message: 'The old code no longer works.' });
    }
  });
  const [revokeCode, isRevoking] = useExclusiveAction(async () => {
    if (reportRefusal(await actions.revokeJoinCode(file.id))) {
      showToast({ message: 'The code is off. Your guests keep their places.' });
    }
  });
  const creationProps = {
    disabled: isOffline || collaboration.isStarting,
    isBusy: isCreating,
    onPress: createCode,
  };

  if (file.joinCode !== null) {
    const canRevoke = !isOffline && !isRevoking;
    return (
      <>
        <SectionHeader
          title="Join code"
          trailing={
            <Touchable
              aria-label="Turn off the join code"
              disabled={!canRevoke}
              onPress={revokeCode}
              style={styles.headerButton}
            >
              <AppText
                variant="caption"
                weight="medium"
                tone={canRevoke ? 'textPrimary' : 'textTertiary'}
              >
                Turn off
              </AppText>
            </Touchable>
          }
        />
        <View style={styles.body}>
          <JoinCodeCard
            file={file}
            code={file.joinCode}
            renewalButton={
              <Button
                {...creationProps}
                label="New code"
                icon={ArrowsClockwiseIcon}
                variant="secondary"
                size="small"
                fillsRow
              />
            }
          />
        </View>
      </>
    );
  }

  const canStart =
    collaboration.isStarting || (file.canCollaborate && !file.collaborative);
  return (
    <>
      <SectionHeader title="Join code" />
      <View style={styles.body}>
        <AppText tone="textSecondary">
          {file.canCollaborate
            ? 'A short code, link and QR code that bring people into this file.'
            : 'A short code, link and QR code that let people read this file. In this technique, only you write.'}
        </AppText>
        {canStart && (
          <Button
            label="Collaborate and get a code"
            icon={UsersIcon}
            disabled={isOffline || isCreating}
            isBusy={collaboration.isStarting}
            onPress={collaboration.startWithCode}
          />
        )}
        <Button
          {...creationProps}
          label={canStart ? 'Get a code for viewers' : 'Get a code'}
          variant={canStart ? 'secondary' : 'primary'}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: sizes.pageMargin },
  headerButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -13,
    paddingStart: 12,
  },
});
