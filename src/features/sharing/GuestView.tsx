import type { ReactElement } from 'react';
import { Button, ScreenFooter, ScrollBody } from '../../components/ui';
import { SignOutIcon } from '../../components/ui/icons';
import { MemberList } from './MemberList';
import { useLeaveFile } from './useLeaveFile';
import type { SharedFile } from './useSharedFile';

interface GuestViewProps {
  file: SharedFile;
  isOffline: boolean;
}

export function GuestView({ file, isOffline }: GuestViewProps): ReactElement {
  const [confirmLeave, isLeaving] = useLeaveFile(file);
  return (
    <>
      <ScrollBody>
        <MemberList file={file} isOffline={isOffline} />
      </ScrollBody>
      <ScreenFooter>
        <Button
          label="Leave this file"
          icon={SignOutIcon}
          variant="secondary"
          disabled={isOffline}
          isBusy={isLeaving}
          onPress={confirmLeave}
        />
      </ScreenFooter>
    </>
  );
}
