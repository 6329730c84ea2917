import { useState } from 'react';
import { getMemberIdentity } from '../../components/members';
import { useOverlay } from '../../components/overlay';
import type { GuestRole, Member } from '../../domain/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { formatConjunction } from '../../components/formatting';
import type { SharedFile } from './useSharedFile';

export interface Collaboration {
  /** The switch's position, which leads the server's answer. */
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
  /** Switches collaboration on and creates a join code. */
  startWithCode: () => void;
  isStarting: boolean;
}

export function useCollaboration(file: SharedFile): Collaboration {
  const actions = useActions();
  const { openDialog } = useOverlay();
  const reportRefusal = useRefusalToast();
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);
  const editors = file.members.filter(({ role }) => role === 'editor');
  const viewers = file.members.filter(({ role }) => role === 'viewer');

  function formatNames(guests: Member[]): string {
    return formatConjunction(
      guests.map(({ userId }) => getMemberIdentity(file.members, userId).name),
    );
  }

  async function setRoles(guests: Member[], role: GuestRole): Promise<boolean> {
    for (const { userId } of guests) {
      if (!reportRefusal(await actions.setGuestRole(file.id, userId, role))) {
        return false;
      }
    }
    return true;
  }

  function offerPromotion(): void {
    openDialog({
      title: 'Let your viewers edit too?',
      message: `${formatNames(viewers)} can only read this file at the moment.`,
      actions: [
        { label: 'Let them edit', onPress: () => setRoles(viewers, 'editor') },
      ],
      cancelLabel: 'Not now',
    });
  }

  async function saveSwitch(isOn: boolean): Promise<boolean> {
    setRequestedValue(isOn);
    const isSaved = reportRefusal(
      await actions.setCollaborative(file.id, isOn),
    );
    setRequestedValue(null);
    if (isSaved && isOn && viewers.length > 0) {
      offerPromotion();
    }
    return isSaved;
  }

  const [changeSwitch] = useExclusiveAction(saveSwitch);

  const [startWithCode, isStarting] = useExclusiveAction(async () => {
    if (await saveSwitch(true)) {
      reportRefusal(await actions.createJoinCode(file.id));
    }
  });

  async function demoteAndSwitchOff(): Promise<void> {
    if (await setRoles(editors, 'viewer')) {
      await changeSwitch(false);
    }
  }

  function confirmSwitchOff(): void {
    openDialog({
      title: 'Switch collaboration off?',
      message: `${formatNames(editors)} won’t be able to open this file, unless you let them stay to read it.`,
      actions: [
        { label: 'Switch off and let them read', onPress: demoteAndSwitchOff },
        {
          label: 'Switch off',
          variant: 'secondary',
          onPress: () => changeSwitch(false),
        },
      ],
    });
  }

  return {
    isOn: requestedValue ?? file.collaborative,
    setIsOn: isOn =>
      !isOn && editors.length > 0 ? confirmSwitchOff() : changeSwitch(isOn),
    startWithCode,
    isStarting,
  };
}
