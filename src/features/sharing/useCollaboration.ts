import { useState } from 'react';
import { useOverlay } from '../../components/overlay';
import type { GuestRole, Member } from '../../domain/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { formatGuestNames } from './guests';
import type { SharedFile } from './useSharedFile';

export interface Collaboration {
  /** The requested value while a request is in flight, and otherwise the file's. */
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
      message: `${formatGuestNames(viewers)} can only read this file at the moment.`,
      actions: [
        { label: 'Let them edit', onPress: () => setRoles(viewers, 'editor') },
      ],
      cancelLabel: 'Not now',
    });
  }

  async function saveCollaborative(isOn: boolean): Promise<boolean> {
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

  const [setCollaborative] = useExclusiveAction(saveCollaborative);

  const [startWithCode, isStarting] = useExclusiveAction(async () => {
    if (await saveCollaborative(true)) {
      reportRefusal(await actions.createJoinCode(file.id));
    }
  });

  async function demoteAndSwitchOff(): Promise<void> {
    if (await setRoles(editors, 'viewer')) {
      await setCollaborative(false);
    }
  }

  function confirmSwitchOff(): void {
    openDialog({
      title: 'Switch collaboration off?',
      message: `${formatGuestNames(editors)} won’t be able to open this file, unless you let them stay to read it.`,
      actions: [
        { label: 'Switch off and let them read', onPress: demoteAndSwitchOff },
        {
          label: 'Switch off',
          variant: 'secondary',
          onPress: () => setCollaborative(false),
        },
      ],
    });
  }

  return {
    isOn: requestedValue ?? file.collaborative,
    setIsOn: isOn =>
      !isOn && editors.length > 0 ? confirmSwitchOff() : setCollaborative(isOn),
    startWithCode,
    isStarting,
  };
}
