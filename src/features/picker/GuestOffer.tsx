import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/ui';
import { TECHNIQUE_RULES } from '../../domain/techniqueRules';
import type { IdeaFile, TechniqueId } from '../../domain/types';
import { useAppState } from '../../store/hooks';
import { formatGuestNames, listGuests } from '../sharing/guests';

interface GuestOfferProps {
  sourceFile: IdeaFile;
  techniqueId: TechniqueId;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function GuestOffer({
  sourceFile: { members, collaborative },
  techniqueId,
  isOn,
  onChange,
}: GuestOfferProps): ReactElement {
  const isConnected = useAppState(state => state.isConnected);
  const names = formatGuestNames(listGuests(members));
  const access =
    collaborative && TECHNIQUE_RULES[techniqueId].canCollaborate
      ? `${names} will keep the same access.`
      : `${names} will be able to read it.`;
  return (
    <SwitchRow
      title="Bring the same guests"
      subtitle={
        isConnected
          ? access
          : 'This needs a connection. You can invite them later, from Share.'
      }
      disabled={!isConnected && !isOn}
      isOn={isOn}
      onChange={onChange}
    />
  );
}
