import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOverlay } from '../../components/overlay';
import {
  AppText,
  CheckMark,
  Glyph,
  IconButton,
  Touchable,
} from '../../components/ui';
import { CaretUpDownIcon, XIcon } from '../../components/ui/icons';
import type { Result } from '../../domain/result';
import type { GuestRole, Member } from '../../domain/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { sizes, useTheme } from '../../theme';
import { GUEST_ROLES, ROLE_DESCRIPTIONS, ROLE_LABELS } from './roles';
import type { SharedFile } from './useSharedFile';

interface GuestControlsProps {
  file: SharedFile;
  guest: Member;
  name: string;
  isOffline: boolean;
}

/** The owner's role menu and remove button for one guest. */
export function GuestControls({
  file,
  guest,
  name,
  isOffline,
}: GuestControlsProps): ReactElement {
  const actions = useActions();
  const { colors } = useTheme();
  const { openMenu, openDialog, showToast } = useOverlay();
  const reportRefusal = useRefusalToast();
  const codeNote = file.joinCode ? ' The join code changes too.' : '';

  const [runChange, isSaving] = useExclusiveAction(
    async (change: () => Promise<Result>, message: string) => {
      if (reportRefusal(await change())) {
        showToast({ message });
      }
    },
  );

  function changeRole(role: GuestRole): void {
    if (role !== guest.role) {
      runChange(
        () => actions.setGuestRole(file.id, guest.userId, role),
        role === 'editor'
          ? `${name} can now edit.`
          : `${name} can now only read.${codeNote}`,
      );
    }
  }

  function openRoleMenu(): void {
    const items = GUEST_ROLES.map(role => ({
      label: ROLE_LABELS[role],
      detail: ROLE_DESCRIPTIONS[role],
      leading: <CheckMark isChecked={role === guest.role} />,
      disabledReason:
        role === 'editor' && !file.collaborative
          ? 'Switch Collaborative on first'
          : undefined,
      onPress: () => changeRole(role),
    }));
    openMenu({ label: 'Role', title: name, groups: [items] });
  }

  function confirmRemoval(): void {
    openDialog({
      title: `Remove ${name}?`,
      message: `The file leaves their phone, and what they wrote stays in it.${codeNote}`,
      actions: [
        {
          label: 'Remove',
          variant: 'danger',
          onPress: () =>
            runChange(
              () => actions.removeGuest(file.id, guest.userId),
              `${name} was removed.`,
            ),
        },
      ],
    });
  }

  const isDisabled = isOffline || isSaving;
  return (
    <>
      {file.canCollaborate && (
        <Touchable
          aria-label={`Role of ${name}: ${ROLE_LABELS[guest.role]}`}
          disabled={isDisabled}
          onPress={openRoleMenu}
          style={styles.role}
        >
          <AppText
            tone={isDisabled ? 'textTertiary' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
          >
            {ROLE_LABELS[guest.role]}
          </AppText>
          <Glyph icon={CaretUpDownIcon} size={16} tone="textTertiary" />
        </Touchable>
      )}
      {isSaving ? (
        <ActivityIndicator
          aria-label="Saving"
          color={colors.textTertiary}
          style={styles.indicator}
        />
      ) : (
        <IconButton
          icon={XIcon}
          label={`Remove ${name}`}
          size={18}
          disabled={isOffline}
          onPress={confirmRemoval}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  role: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: sizes.touchTarget,
    paddingStart: 8,
  },
  indicator: { width: sizes.touchTarget },
});
