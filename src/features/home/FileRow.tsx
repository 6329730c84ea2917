import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getMemberIdentity } from '../../components/members';
import { AvatarGroup, Glyph, IconTile, ListRow } from '../../components/ui';
import { LockKeyIcon } from '../../components/ui/icons';
import { canOpenFile } from '../../domain/access';
import type { SyncStatus } from '../../domain/syncStatus';
import { getTechnique } from '../../techniques/registry';
import type { FileContent } from '../../techniques/types';
import { SYNC_STATE_DISPLAY } from '../sync/SyncStatusLabel';
import { describeFile } from './homeModel';
import { useFileActions } from './useFileActions';

interface FileRowProps extends FileContent {
  relativeTime: string;
  syncMark: SyncStatus['state'] | null;
  userId: string | null;
}

export const FileRow = memo(function FileRowView({
  file,
  entries,
  relativeTime,
  syncMark,
  userId,
}: FileRowProps): ReactElement {
  const { openFile, openFileMenu } = useFileActions(file);
  const technique = getTechnique(file.technique);
  const canOpen = canOpenFile(file);
  const avatars = file.members
    .filter(member => member.userId !== userId)
    .map(member => getMemberIdentity(file.members, member.userId));
  const detail = canOpen ? relativeTime : 'Collaboration is off';
  return (
    <ListRow
      leading={
        <IconTile
          icon={technique.icon}
          accent={canOpen ? technique.accent : undefined}
        />
      }
      title={file.title}
      subtitle={`${describeFile({ file, entries })} · ${detail}`}
      tone={canOpen ? undefined : 'textTertiary'}
      trailing={
        canOpen ? (
          <>
            {syncMark && <SyncMark state={syncMark} />}
            {avatars.length > 0 && <AvatarGroup avatars={avatars} />}
          </>
        ) : (
          <Glyph icon={LockKeyIcon} tone="textTertiary" />
        )
      }
      onPress={openFile}
      onLongPress={openFileMenu}
    />
  );
});

function SyncMark({ state }: { state: SyncStatus['state'] }): ReactElement {
  const { label, icon, tone } = SYNC_STATE_DISPLAY[state];
  return (
    <View role="img" aria-label={label}>
      <Glyph icon={icon} tone={tone} />
    </View>
  );
}
