import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOverlay } from '../../components/overlay';
import { AppText, Touchable } from '../../components/ui';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { sizes, typography } from '../../theme';

interface RevokeCodeButtonProps {
  fileId: string;
  isOffline: boolean;
}

export function RevokeCodeButton({
  fileId,
  isOffline,
}: RevokeCodeButtonProps): ReactElement {
  const actions = useActions();
  const { showToast } = useOverlay();
  const reportRefusal = useRefusalToast();
  const [revokeCode, isRevoking] = useExclusiveAction(async () => {
    if (reportRefusal(await actions.revokeJoinCode(fileId))) {
      showToast({ message: 'The code is off. Your guests keep their places.' });
    }
  });
  const isDisabled = isOffline || isRevoking;
  return (
    <Touchable
      aria-label="Turn off the join code"
      disabled={isDisabled}
      onPress={revokeCode}
      style={styles.button}
    >
      <AppText
        variant="caption"
        weight="medium"
        tone={isDisabled ? 'textTertiary' : 'textPrimary'}
      >
        Turn off
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    // Keeps the section header one line high.
    marginVertical: (typography.caption.lineHeight - sizes.touchTarget) / 2,
    paddingStart: 12,
  },
});
