import type { ReactElement } from 'react';
import { ScrollBody, SwitchRow } from '../../components/ui';
import { InviteForm } from './InviteForm';
import { JoinCodeOffer } from './JoinCodeOffer';
import { JoinCodeSection } from './JoinCodeSection';
import { MemberList } from './MemberList';
import { useCollaboration } from './useCollaboration';
import type { SharedFile } from './useSharedFile';

interface OwnerViewProps {
  file: SharedFile;
  isOffline: boolean;
  startsAtGuests: boolean;
}

export function OwnerView({
  file,
  isOffline,
  startsAtGuests,
}: OwnerViewProps): ReactElement {
  const collaboration = useCollaboration(file);
  return (
    <ScrollBody>
      {file.canCollaborate && (
        <SwitchRow
          title="Collaborative"
          subtitle={
            collaboration.isOn
              ? 'Editors can add and change entries'
              : 'Only you can write in this file'
          }
          isOn={collaboration.isOn}
          disabled={isOffline}
          onChange={collaboration.setIsOn}
        />
      )}
      {file.joinCode === null ? (
        <JoinCodeOffer
          file={file}
          collaboration={collaboration}
          isOffline={isOffline}
        />
      ) : (
        <JoinCodeSection
          file={file}
          code={file.joinCode}
          isOffline={isOffline}
        />
      )}
      <InviteForm file={file} isOffline={isOffline} />
      <MemberList
        file={file}
        isOffline={isOffline}
        scrollsIntoView={startsAtGuests}
      />
    </ScrollBody>
  );
}
