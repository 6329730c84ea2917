import type { ReactElement } from 'react';
import { getMemberIdentity } from '../../components/members';
import { useOverlay } from '../../components/overlay';
import { Avatar, IconButton, ListRow } from '../../components/ui';
import { PencilSimpleIcon } from '../../components/ui/icons';
import type { User } from '../../domain/types';
import { NameSheet } from './NameSheet';

export function ProfileRow({ user }: { user: User }): ReactElement {
  const { openSheet } = useOverlay();
  const identity = getMemberIdentity([{ ...user, userId: user.id }], user.id);
  return (
    <ListRow
      title={user.displayName || 'No name yet'}
      subtitle={user.email}
      leading={<Avatar {...identity} size={52} />}
      accessory={
        <IconButton
          icon={PencilSimpleIcon}
          label="Change your name"
          size={20}
          onPress={() =>
            openSheet({
              label: 'Change your name',
              content: <NameSheet name={user.displayName} />,
            })
          }
        />
      }
    />
  );
}
